import type { Basics } from '../basics';

export function announceSplits(_: Basics): void {}
