import { atom } from 'jotai/vanilla';
import { dataPageSchema } from '@/core/fields/data-page';
import type { Edit } from '@/core/watch/protocol';
import { currentRideSettings } from '../recording/ride-settings';
import { changesOnly } from './changes-only';
import type { WatchContext } from './context';
import { setupOf } from './setup';

/** Keeps the watch's pages and units the phone's. An edit counts from when the phone takes it. */
export function shareSetup(context: WatchContext) {
  const { store, settings, pages, pro, channel, receipts } = context;
  const setupAtom = changesOnly(
    atom((get) => {
      if (!get(context.pairedAtom)) return null;
      const hasPro = get(pro.unlockedAtom('autoSegments'));
      const rider = { ...get(settings.atom), ...currentRideSettings(context, hasPro) };
      return { ...setupOf(rider, get(pages.watchAtom)), ...get(receipts.atom) };
    }),
  );
  let changedSeq = 0;

  function send() {
    const setup = store.get(setupAtom);
    if (setup) channel.send({ type: 'setup', ...setup });
  }

  function publish() {
    const setup = store.get(setupAtom);
    if (setup) changedSeq = channel.post({ type: 'setup', ...setup });
    if (store.get(context.reachableAtom)) send();
  }

  async function apply(edit: Edit) {
    if (edit.type === 'units') return settings.update({ units: edit.units });
    const all = store.get(pages.watchAtom);
    const page = all.find(({ id }) => id === edit.pageId);
    // The page may have been deleted on the phone meanwhile.
    const edited = dataPageSchema.safeParse({ ...page, slots: edit.slots }).data;
    if (edited) await pages.replaceWatchPages(all.map((old) => (old === page ? edited : old)));
  }

  store.sub(setupAtom, publish);
  publish();

  return {
    async catchUp(seenSeq: number, edits: Edit[]): Promise<void> {
      if (seenSeq < changedSeq) send();
      for (const edit of edits) {
        if (edit.seq <= store.get(receipts.atom).editSeq) continue;
        await apply(edit);
        await receipts.keep('editSeq', edit.seq);
      }
    },
  };
}
