import type { ViewPlatform } from '@/features/view-platform';

export const nativeViews: ViewPlatform = {};
