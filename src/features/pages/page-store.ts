import { atom, type Atom } from 'jotai/vanilla';
import {
  arrangePages,
  MAX_PAGES,
  type DataPage,
  type DataSlot,
  type PageContent,
  type PageDevice,
} from '@/core/fields/data-page';
import { DEFAULT_PAGES } from '@/core/fields/default-pages';
import { moved } from '@/core/moved';
import { createSerialQueue } from '@/core/serial-queue';
import { readPages, replacePages } from '@/storage/pages';
import type { Basics } from '../basics';

/** Each change resolves once it is stored. One that breaks a rule or cannot be stored is not applied. */
export async function openPageStore({
  store,
  database,
  newId,
}: Pick<Basics, 'store' | 'database' | 'newId'>) {
  async function load(device: PageDevice) {
    const stored = await database.read((db) => readPages(db, device));
    const pages = stored.length > 0 ? stored.slice(0, MAX_PAGES) : DEFAULT_PAGES[device];
    return atom(arrangePages(device, pages));
  }
  const atoms = { phone: await load('phone'), watch: await load('watch') };
  const enqueue = createSerialQueue();

  const change = (device: PageDevice, edit: (pages: DataPage[]) => readonly PageContent[]) =>
    enqueue(async () => {
      const pages = arrangePages(device, edit(store.get(atoms[device])));
      await database.write((db) => replacePages(db, device, pages));
      store.set(atoms[device], pages);
    });

  const deviceOf = (id: string): PageDevice =>
    store.get(atoms.watch).some((page) => page.id === id) ? 'watch' : 'phone';

  const changePage = (id: string, edit: (page: DataPage) => Partial<PageContent>) =>
    change(deviceOf(id), (pages) =>
      pages.map((page) => (page.id === id ? { ...page, ...edit(page) } : page)),
    );

  const changeSlots = (id: string, edit: (slots: DataSlot[]) => DataSlot[]) =>
    changePage(id, ({ slots }) => ({ slots: edit(slots) }));

  return {
    phoneAtom: atoms.phone as Atom<DataPage[]>,
    watchAtom: atoms.watch as Atom<DataPage[]>,

    /** Gives the new page's id. */
    async add(device: PageDevice, page: Omit<PageContent, 'id'>): Promise<string> {
      const id = newId();
      await change(device, (pages) => [...pages, { ...page, id }]);
      return id;
    },
    rename: (id: string, name: string) => changePage(id, () => ({ name })),
    remove: (id: string) => change(deviceOf(id), (pages) => pages.filter((page) => page.id !== id)),
    move: (device: PageDevice, from: number, to: number) =>
      change(device, (pages) => moved(pages, from, to)),
    replaceWatchPages: (pages: readonly PageContent[]) => change('watch', () => pages),

    replaceSlots: (id: string, slots: DataSlot[]) => changeSlots(id, () => slots),
    addSlot: (id: string, slot: DataSlot) => changeSlots(id, (slots) => [...slots, slot]),
    setSlot: (id: string, index: number, slot: DataSlot) =>
      changeSlots(id, (slots) => slots.map((old, at) => (at === index ? slot : old))),
    removeSlot: (id: string, index: number) =>
      changeSlots(id, (slots) => slots.filter((_, at) => at !== index)),
    moveSlot: (id: string, from: number, to: number) =>
      changeSlots(id, (slots) => moved(slots, from, to)),
  };
}
