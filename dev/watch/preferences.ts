import { DEFAULT_PAGES } from '@/core/fields/default-pages';
import type { FieldType } from '@/core/fields/field-table';
import { defaultSettings } from '@/core/settings';
import type { Edit, Setup } from '@/core/watch/protocol';
import { buildSetup } from '@/features/watch/setup';
import type { World } from '../world';

/** The fields that the watch can show with no phone. */
export const STANDALONE_FIELDS: FieldType[] = [
  'speed',
  'avgSpeed',
  'maxSpeed',
  'distance',
  'time',
  'hr',
  'avgHr',
  'maxHr',
  'hrZone',
  'altitude',
  'grade',
  'ascent',
  'descent',
  'maxElev',
  'minElev',
  'activityRings',
];

/** The setup of a watch that has not yet received one from the phone. */
export function createInitialSetup(): Setup {
  const setup = buildSetup(defaultSettings('metric'), DEFAULT_PAGES.watch);
  const fieldGroups = setup.fieldGroups
    .map(({ title, fields }) => ({
      title,
      fields: fields.filter(({ type }) => STANDALONE_FIELDS.includes(type)),
    }))
    .filter(({ fields }) => fields.length > 0);
  return { ...setup, fieldGroups, editSeq: 0, storedRideIds: [] };
}

export type NewEdit<Each = Edit> = Each extends unknown ? Omit<Each, 'seq'> : never;

/** Mirrors targets/watch/Core/Preferences.swift. */
export function createPreferences({ remember, clock }: World) {
  const fromPhone = remember('watch.setup', createInitialSetup());
  const edits = remember<Edit[]>('watch.edits', []);
  const getEditKey = (edit: NewEdit) => (edit.type === 'page' ? edit.pageId : edit.type);

  function applyEdit(setup: Setup, edit: Edit): Setup {
    if (edit.type === 'units') return { ...setup, units: edit.units };
    const pages = setup.pages.map((page) =>
      page.id === edit.pageId ? { ...page, slots: edit.slots as typeof page.slots } : page,
    );
    return { ...setup, pages };
  }

  return {
    getEdits: edits.get,
    getSetup: () => edits.get().reduce(applyEdit, fromPhone.get()),
    addEdit(edit: NewEdit) {
      const seq = Math.max(clock.nowMs(), (edits.get().at(-1)?.seq ?? fromPhone.get().editSeq) + 1);
      const others = edits.get().filter((old) => getEditKey(old) !== getEditKey(edit));
      edits.set([...others, { ...edit, seq }]);
    },
    applySetup(setup: Setup) {
      fromPhone.set(setup);
      edits.set(edits.get().filter(({ seq }) => seq > setup.editSeq));
    },
  };
}
