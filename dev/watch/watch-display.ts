import type { ActivityRings } from '@/core/activity-rings';
import type { DataSlot } from '@/core/fields/data-page';
import { readSlot } from '@/core/fields/reading';
import { isShortRide } from '@/core/ride/totals';
import { defaultSettings } from '@/core/settings';
import { NO_VALUE } from '@/core/units';
import { getSlotKey, type Action, type WatchValue } from '@/core/watch/protocol';
import { getBackup } from './backup';
import type { Owner } from './journal-store';
import { STANDALONE_FIELDS } from './preferences';
import type { WatchModel } from './watch-model';

// Mirrors targets/watch/Core/WatchModel+Display.swift and RideDisplay.swift.

export interface RideDisplay {
  id: string;
  owner: Owner;
  isPaused: boolean;
  isShort: boolean;
  isDisconnected: boolean;
  recordsRoute: boolean;
  notice?: string;
}

export function isActionAllowed(
  { isPaused, isDisconnected, recordsRoute }: RideDisplay,
  action: Action,
): boolean {
  if (action === 'finish' || action === 'discard') return true;
  return (recordsRoute || !isDisconnected) && isPaused === (action === 'resume');
}

export function describeRide(model: WatchModel): RideDisplay | undefined {
  const journal = model.journals.getCurrent();
  if (!journal) return undefined;
  const { rideId: id, owner } = journal;
  const { isPaused, interruptedAt, getSnapshot } = model.liveRides.get(journal);
  const isDisconnected = owner === 'phone' && model.connection.isDisconnected();
  const recordsRoute = owner !== 'phone' || getBackup(model) !== undefined;
  const isShort = isShortRide(getSnapshot().ride);
  const common = { id, owner, isDisconnected, recordsRoute };
  if (showsOwnValues(common)) {
    const backupNotice = isDisconnected && !isPaused ? 'Recording on watch' : undefined;
    return {
      ...common,
      isPaused,
      isShort,
      notice: interruptedAt ? 'Recording stopped' : backupNotice,
    };
  }
  const phoneRide = model.phoneRide?.id === id ? model.phoneRide : undefined;
  return {
    ...common,
    isPaused: phoneRide?.paused === true,
    isShort: phoneRide?.short === true && !isDisconnected && (!recordsRoute || isShort),
    notice: isDisconnected ? 'iPhone out of reach' : phoneRide?.notice,
  };
}

function showsOwnValues(ride: Pick<RideDisplay, 'owner' | 'isDisconnected' | 'recordsRoute'>) {
  return ride.owner !== 'phone' || (ride.isDisconnected && ride.recordsRoute);
}

export function getStartHint({ journals, connection }: WatchModel): string {
  const { length } = journals.listOutbox();
  if (length === 0) return connection.isReachable ? 'Records on iPhone' : 'Records on this watch';
  return length === 1 ? '1 ride waits for iPhone' : `${length} rides wait for iPhone`;
}

export function getReading(
  model: WatchModel,
  slot: DataSlot,
  rings: ActivityRings | null = null,
): WatchValue {
  const { phoneValues } = model;
  const journal = model.journals.getCurrent();
  const ride = describeRide(model);
  const usesPhoneValues = ride && !showsOwnValues(ride);
  if (usesPhoneValues && !ride.isDisconnected && phoneValues?.rideId === ride.id) {
    const value = phoneValues.values[getSlotKey(slot)];
    if (value) return value;
  }
  const isComputedLocally =
    journal && (!usesPhoneValues || ['hr', 'hrZone'].includes(slot.fieldType));
  const { units, hrMax } = model.preferences.getSetup();
  const { label, text, unit, zone } = readSlot(slot, {
    live: isComputedLocally ? model.liveRides.get(journal).getSnapshot() : null,
    settings: { ...defaultSettings(units), hrMax },
    guidance: null,
    rings,
    uses24HourClock: true,
    nowMs: 0,
    sunsetMs: null,
    batteryPercent: null,
  });
  return STANDALONE_FIELDS.includes(slot.fieldType)
    ? { label, text, unit, zone: zone?.number }
    : { label, text: NO_VALUE, unit: '' };
}
