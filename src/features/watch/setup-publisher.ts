import { atom } from 'jotai/vanilla';
import { dataPageSchema } from '@/core/fields/data-page';
import type { Edit } from '@/core/watch/protocol';
import { currentRideSettings } from '../recording/ride-settings';
import { createDistinctAtom } from './distinct-atom';
import type { WatchContext } from './context';
import { buildSetup } from './setup';

/** Publishes pages and settings, and applies the watch's edits. The last write on the phone wins. */
export function startSetupPublisher(context: WatchContext) {
  const { store, settings, pages, pro, channel, acknowledgements } = context;
  const setupAtom = createDistinctAtom(
    atom((get) => {
      if (!get(context.pairedAtom)) return null;
      const hasPro = get(pro.unlockedAtom('autoSegments'));
      const rider = { ...get(settings.atom), ...currentRideSettings(context, hasPro) };
      return { ...buildSetup(rider, get(pages.watchAtom)), ...get(acknowledgements.atom) };
    }),
  );
  let changedSeq = 0;

  function send() {
    const setup = store.get(setupAtom);
    if (setup) channel.send({ type: 'setup', ...setup });
  }

  function publish() {
    const setup = store.get(setupAtom);
    if (setup) changedSeq = channel.updateContext({ type: 'setup', ...setup });
    if (store.get(context.reachableAtom)) send();
  }

  async function applyEdit(edit: Edit) {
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
    async handleSync(receivedSeq: number, edits: Edit[]): Promise<void> {
      if (receivedSeq < changedSeq) send();
      for (const edit of edits) {
        if (edit.seq <= store.get(acknowledgements.atom).editSeq) continue;
        await applyEdit(edit);
        await acknowledgements.save('editSeq', edit.seq);
      }
    },
  };
}
