import type { DataSlot } from '@/core/fields/data-page';
import { readSlot, type Reading } from '@/core/fields/reading';
import { sampleInputs } from '@/core/fields/sample-inputs';
import { useSettings } from '../settings/use-settings';
import { useServices } from '../use-services';

/** Reads a slot from the sample ride, in the rider's own units and zones. */
export function useSampleReading(): (slot: DataSlot) => Reading {
  const inputs = sampleInputs(useSettings(), useServices().locale.uses24HourClock);
  return (slot) => readSlot(slot, inputs);
}
