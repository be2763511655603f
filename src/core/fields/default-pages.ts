import { MAX_SLOTS, type DataSlot, type PageContent, type PageDevice } from './data-page';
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

function template(name: string, ...types: FieldType[]): Omit<PageContent, 'id'> {
  return { name, kind: 'fields', slots: slotsOf('ride', ...types) };
}

const TEMPLATES: Omit<PageContent, 'id'>[] = [
  template('Simple', 'speed', 'time', 'distance'),
  template('Heart rate', 'hr', 'hrZone', 'hrPercent', 'avgHr', 'maxHr'),
  template(
    'Power',
    'power3s',
    'powerZone',
    'cadence',
    'avgPower',
    'normalizedPower',
    'intensity',
    'trainingStress',
  ),
  template('Route', 'distanceLeft', 'nextWaypoint', 'ascentLeft', 'timeLeft', 'arrivalTime'),
  template(
    'Long day',
    'distance',
    'elapsedTime',
    'overallSpeed',
    'stoppedTime',
    'clock',
    'sunset',
    'battery',
    'activityRings',
  ),
  { name: 'Map', kind: 'map', slots: [] },
];

/** What a new page can start from. */
export function pageTemplates(device: PageDevice): Omit<PageContent, 'id'>[] {
  return TEMPLATES.filter(({ kind }) => device === 'phone' || kind === 'fields').map((page) => ({
    ...page,
    slots: page.slots.slice(0, MAX_SLOTS[device]),
  }));
}
