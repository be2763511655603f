import { FIELD_GROUPS, FIELDS } from './field-table';

const wordsOf = (text: string) => text.toLowerCase().match(/\d+|[^\s\d(),/:]+/g) ?? [];

/** The groups, cut down to the fields in which each word of the query begins some word. */
export function searchFields(query: string): typeof FIELD_GROUPS {
  const wanted = wordsOf(query);
  return FIELD_GROUPS.map(({ title, types }) => ({
    title,
    types: types.filter((type) => {
      const words = wordsOf(`${FIELDS[type].label} ${FIELDS[type].description} ${title}`);
      return wanted.every((start) => words.some((word) => word.startsWith(start)));
    }),
  })).filter(({ types }) => types.length > 0);
}
