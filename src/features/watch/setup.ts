import type { PageContent } from '@/core/fields/data-page';
import { FIELD_GROUPS, FIELDS } from '@/core/fields/field-table';
import type { Settings } from '@/core/settings';
import type { Setup } from '@/core/watch/protocol';
import { createTheme } from '@/ui/theme';

/** The configuration that the watch needs to render its screens and to record by itself. */
export function buildSetup(
  { units, accent, hrMax, autoSegment }: Settings,
  pages: readonly PageContent[],
): Omit<Setup, 'editSeq' | 'storedRideIds'> {
  const theme = createTheme('dark', accent);
  return {
    units,
    hrMax,
    autoSegment,
    accent: theme.colors.accent,
    zoneColors: theme.effort,
    pages: pages.map(({ id, name, slots }) => ({ id, name, slots })),
    fieldGroups: FIELD_GROUPS.map(({ title, types }) => ({
      title,
      fields: types.map((type) => ({
        type,
        label: FIELDS[type].label,
        scoped: FIELDS[type].scoped,
      })),
    })),
  };
}
