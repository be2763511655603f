import type { DataSlot, PageContent, PageDevice } from './data-page';
import type { Scope } from './field';
import type { FieldType } from './field-table';

export function slotsOf(scope: Scope, ...types: FieldType[]): DataSlot[] {
  return types.map((fieldType) => ({ fieldType, scope }));
}

/** The phone's first page needs no sensor, so that a first ride fills it. */
export const DEFAULT_PAGES: Record<PageDevice, PageContent[]> = {
  phone: [
    {
      id: 'main',
      name: 'Main',
      kind: 'fields',
      slots: slotsOf('ride', 'speed', 'time', 'distance', 'avgSpeed', 'ascent', 'maxSpeed'),
    },
    { id: 'map', name: 'Map', kind: 'map', slots: [] },
    {
      id: 'hills',
      name: 'Hills',
      kind: 'fields',
      slots: slotsOf('ride', 'grade', 'ascent', 'descent', 'altitude', 'maxElev'),
    },
    {
      id: 'effort',
      name: 'Effort',
      kind: 'fields',
      slots: slotsOf('ride', 'hr', 'power3s', 'hrZone', 'cadence', 'avgHr', 'energy'),
    },
    {
      id: 'segment',
      name: 'Segment',
      kind: 'fields',
      slots: [
        ...slotsOf('segment', 'time', 'distance', 'avgSpeed'),
        ...slotsOf('previousSegment', 'time', 'avgSpeed'),
      ],
    },
  ],
  watch: [
    {
      id: 'watch-main',
      name: 'Main',
      kind: 'fields',
      slots: slotsOf('ride', 'speed', 'time', 'distance', 'hr'),
    },
    {
      id: 'watch-effort',
      name: 'Effort',
      kind: 'fields',
      slots: slotsOf('ride', 'hr', 'hrZone', 'avgHr', 'ascent', 'activityRings'),
    },
  ],
};
