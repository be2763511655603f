import { eq } from 'drizzle-orm';
import { dataPageSchema, type DataPage, type PageDevice } from '@/core/fields/data-page';
import type { Queries } from './database';
import { dataPages } from './schema/pages';

/** Leaves out any page that is damaged. */
export async function readPages(db: Queries, device: PageDevice): Promise<DataPage[]> {
  const rows = await db
    .select()
    .from(dataPages)
    .where(eq(dataPages.device, device))
    .orderBy(dataPages.order);
  return rows.flatMap((row) => {
    try {
      return [dataPageSchema.parse({ ...row, slots: JSON.parse(row.slots) })];
    } catch {
      return [];
    }
  });
}

export async function replacePages(db: Queries, device: PageDevice, pages: DataPage[]) {
  await db.delete(dataPages).where(eq(dataPages.device, device));
  await db
    .insert(dataPages)
    .values(pages.map((page) => ({ ...page, slots: JSON.stringify(page.slots) })));
}
