import { atom, type Atom, type Store } from 'jotai/vanilla';
import { defaultSettings, settingsSchema, type Settings } from '@/core/settings';
import type { Units } from '@/core/units';
import type { Database } from '@/storage/database';
import { readPreference, writePreference } from '@/storage/preferences';

export interface SettingsStore {
  atom: Atom<Settings>;
  /** Resolves once the change is stored. A change that cannot be stored is not applied. */
  update(change: Partial<Settings>): Promise<void>;
}

export async function openSettings(
  store: Store,
  database: Database,
  localeUnits: Units,
): Promise<SettingsStore> {
  const stored: Record<string, unknown> = {};
  await database.read(async (db) => {
    for (const [name, schema] of Object.entries(settingsSchema.shape)) {
      const value = await readPreference<unknown>(db, `settings.${name}`, schema);
      if (value !== undefined) stored[name] = value;
    }
  });
  const settingsAtom = atom<Settings>({ ...defaultSettings(localeUnits), ...stored });

  return {
    atom: settingsAtom,
    async update(change) {
      settingsSchema.parse({ ...store.get(settingsAtom), ...change });
      await database.write(async (db) => {
        for (const [name, value] of Object.entries(change)) {
          await writePreference(db, `settings.${name}`, value);
        }
      });
      store.set(settingsAtom, (settings) => ({ ...settings, ...change }));
    },
  };
}
