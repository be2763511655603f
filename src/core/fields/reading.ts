import type { DataSlot } from './data-page';
import type { Scope } from './field';
import { FIELDS } from './field-table';
import type { FieldValue } from './formats';
import type { FieldInputs } from './inputs';

/** One slot, ready to show on any display. */
export interface Reading extends FieldValue {
  label: string;
}

export const SCOPE_NAMES: Record<Scope, string> = {
  ride: 'Ride',
  segment: 'Segment',
  previousSegment: 'Previous segment',
};

const SCOPE_PREFIXES = { segment: 'Seg', previousSegment: 'Prev' };

/** "Max speed", "Seg max speed" or "Prev max speed". */
export function slotLabel({ fieldType, scope }: DataSlot): string {
  const { label, scoped } = FIELDS[fieldType];
  if (!scoped || scope === 'ride') return label;
  return `${SCOPE_PREFIXES[scope]} ${label.charAt(0).toLowerCase()}${label.slice(1)}`;
}

export function readSlot(slot: DataSlot, inputs: FieldInputs): Reading {
  const value = FIELDS[slot.fieldType].read(inputs, slot.scope);
  return { ...value, label: value.label || slotLabel(slot) };
}

export function looksTheSame(a: Reading, b: Reading): boolean {
  return (
    a.text === b.text &&
    a.unit === b.unit &&
    a.label === b.label &&
    a.zone?.number === b.zone?.number
  );
}
