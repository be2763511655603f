import { FIELD_GROUPS, FIELDS } from './field-table';

/** Lets "lap time" and "prev distance" match the fields that have a scope. */
const SCOPE_KEYWORDS = 'lap segment previous';

const splitWords = (text: string) => text.toLowerCase().match(/\d+|[^\s\d(),/:-]+/g) ?? [];

/** Filters `FIELD_GROUPS` to the fields in which every word of `query` is a prefix of some word. */
export function searchFields(query: string): typeof FIELD_GROUPS {
  const prefixes = splitWords(query);
  return FIELD_GROUPS.map((group) => ({
    ...group,
    types: group.types.filter((type) => {
      const { label, description, scoped } = FIELDS[type];
      const words = splitWords(
        `${label} ${description} ${group.title} ${scoped ? SCOPE_KEYWORDS : ''}`,
      );
      return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
    }),
  })).filter(({ types }) => types.length > 0);
}
