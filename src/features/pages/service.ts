import type { Basics } from '../basics';
import { openPageStore } from './page-store';
import { createReadings, type ReadingSources } from './readings';

export type PagesService = Awaited<ReturnType<typeof createPagesService>>;

export async function createPagesService(services: Basics & ReadingSources) {
  return { ...(await openPageStore(services)), readingAtom: createReadings(services) };
}
