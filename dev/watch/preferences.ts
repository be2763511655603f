import { DEFAULT_PAGES } from '@/core/fields/default-pages';
import type { FieldType } from '@/core/fields/field-table';
import { defaultSettings } from '@/core/settings';
import type { Edit, Setup } from '@/core/watch/protocol';
import { setupOf } from '@/features/watch/setup';
import type { World } from '../world';

/** The fields that the watch can show with no phone. */
// prettier-ignore
export const OWN_FIELDS: FieldType[] = [
  'speed', 'avgSpeed', 'maxSpeed', 'distance', 'time', 'hr', 'avgHr', 'maxHr', 'hrZone',
  'altitude', 'grade', 'ascent', 'descent', 'maxElev', 'minElev', 'activityRings',
];

/** What a watch has before it has met the phone. */
export function initialSetup(): Setup {
  const setup = setupOf(defaultSettings('metric'), DEFAULT_PAGES.watch);
  const fieldGroups = setup.fieldGroups
    .map(({ title, fields }) => ({
      title,
      fields: fields.filter(({ type }) => OWN_FIELDS.includes(type)),
    }))
    .filter(({ fields }) => fields.length > 0);
  return { ...setup, fieldGroups, editSeq: 0, storedRideIds: [] };
}

export type NewEdit<Each = Edit> = Each extends unknown ? Omit<Each, 'seq'> : never;

/** As targets/watch/Core/Preferences.swift. */
export function createPreferences({ remember, clock }: World) {
  const fromPhone = remember('watch.setup', initialSetup());
  const edits = remember<Edit[]>('watch.edits', []);
  const subjectOf = (edit: NewEdit) => (edit.type === 'page' ? edit.pageId : edit.type);

  function withEdit(setup: Setup, edit: Edit): Setup {
    if (edit.type === 'units') return { ...setup, units: edit.units };
    const pages = setup.pages.map((page) =>
      page.id === edit.pageId ? { ...page, slots: edit.slots as typeof page.slots } : page,
    );
    return { ...setup, pages };
  }

  return {
    edits: edits.get,
    setup: () => edits.get().reduce(withEdit, fromPhone.get()),
    add(edit: NewEdit) {
      const seq = Math.max(clock.nowMs(), (edits.get().at(-1)?.seq ?? fromPhone.get().editSeq) + 1);
      const others = edits.get().filter((old) => subjectOf(old) !== subjectOf(edit));
      edits.set([...others, { ...edit, seq }]);
    },
    adopt(setup: Setup) {
      fromPhone.set(setup);
      edits.set(edits.get().filter(({ seq }) => seq > setup.editSeq));
    },
  };
}
