import * as z from 'zod/mini';
import { MAX_NAME_LENGTH } from '../typed-input';
import { SCOPES } from './field';
import { FIELD_TYPES } from './field-table';

export const MAX_PAGES = 10;
export const MAX_SLOTS = { phone: 8, watch: 6 } as const;

export const dataSlotSchema = z.object({
  fieldType: z.enum(FIELD_TYPES, 'This version of the app does not have that field.'),
  scope: z.enum(SCOPES, 'This version of the app does not have that scope.'),
});

export const dataPageSchema = z
  .object({
    id: z.string(),
    device: z.enum(['phone', 'watch']),
    order: z.int(),
    name: z
      .string()
      .check(
        z.minLength(1, 'A page needs a name.'),
        z.maxLength(MAX_NAME_LENGTH, `A page's name has at most ${MAX_NAME_LENGTH} characters.`),
      ),
    kind: z.enum(['fields', 'map']),
    slots: z.array(dataSlotSchema),
  })
  .check(
    z.refine(({ device, kind }) => device === 'phone' || kind === 'fields', {
      error: 'The watch has no map page.',
    }),
    z.refine(({ kind, slots }) => kind === 'map' || slots.length > 0, {
      error: 'A page needs at least one field.',
    }),
    z.refine(({ device, slots }) => slots.length <= MAX_SLOTS[device], {
      error: `A page holds up to ${MAX_SLOTS.phone} fields on the phone and ${MAX_SLOTS.watch} on the watch.`,
    }),
  );

export type DataSlot = z.infer<typeof dataSlotSchema>;
export type DataPage = z.infer<typeof dataPageSchema>;
export type PageDevice = DataPage['device'];

/** A page apart from its place in a device's list. */
export type PageContent = Omit<DataPage, 'device' | 'order'>;

/** Appends " copy" to the name, unless the result would exceed `MAX_NAME_LENGTH`. */
export function copyPage({ name, kind, slots }: PageContent): Omit<PageContent, 'id'> {
  const copyName = `${name} copy`;
  return { name: copyName.length <= MAX_NAME_LENGTH ? copyName : name, kind, slots };
}

/** Numbers one device's pages, or throws the first rule that they break. */
export function arrangePages(device: PageDevice, pages: readonly PageContent[]): DataPage[] {
  if (pages.length === 0) throw new Error('The last page cannot be deleted.');
  if (pages.length > MAX_PAGES) throw new Error(`There is room for ${MAX_PAGES} pages.`);
  return pages.map((page, order) => {
    const { data, error } = dataPageSchema.safeParse({ ...page, device, order });
    if (error) throw new Error(error.issues[0]?.message);
    return data;
  });
}
