import type { ActivityRings } from '@/core/activity-rings';
import type { DataSlot } from '@/core/fields/data-page';
import { readSlot } from '@/core/fields/reading';
import { isShortRide } from '@/core/ride/totals';
import { defaultSettings } from '@/core/settings';
import { NO_VALUE } from '@/core/units';
import { getSlotKey, type Action, type WatchValue } from '@/core/watch/protocol';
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
  notice?: string;
}

export function isActionAllowed(
  { isPaused, isDisconnected }: RideDisplay,
  action: Action,
): boolean {
  if (action === 'finish' || action === 'discard') return true;
  return !isDisconnected && isPaused === (action === 'resume');
}

export function describeRide(model: WatchModel): RideDisplay | undefined {
  const journal = model.journals.getCurrent();
  if (!journal) return undefined;
  const { rideId: id, owner } = journal;
  if (owner !== 'phone') {
    const { isPaused, getSnapshot } = model.liveRides.get(journal);
    const notice = model.wasInterrupted ? 'Recording stopped' : undefined;
    return {
      id,
      owner,
      isPaused,
      isShort: isShortRide(getSnapshot().ride),
      isDisconnected: false,
      notice,
    };
  }
  const phoneRide = model.phoneRide?.id === id ? model.phoneRide : undefined;
  const isDisconnected = model.connection.isDisconnected();
  return {
    id,
    owner,
    isPaused: phoneRide?.paused === true,
    isShort: phoneRide?.short === true && !isDisconnected,
    isDisconnected,
    notice: isDisconnected ? 'iPhone out of reach' : phoneRide?.notice,
  };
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
  const isPhoneOwned = journal?.owner === 'phone';
  if (
    isPhoneOwned &&
    !model.connection.isDisconnected() &&
    phoneValues?.rideId === journal.rideId
  ) {
    const value = phoneValues.values[getSlotKey(slot)];
    if (value) return value;
  }
  const isComputedLocally = journal && (!isPhoneOwned || ['hr', 'hrZone'].includes(slot.fieldType));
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
