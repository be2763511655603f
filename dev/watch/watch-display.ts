import type { DataSlot } from '@/core/fields/data-page';
import { readSlot } from '@/core/fields/reading';
import { isShortRide } from '@/core/ride/totals';
import { defaultSettings } from '@/core/settings';
import { NO_VALUE } from '@/core/units';
import { slotKey, type Action, type WatchValue } from '@/core/watch/protocol';
import type { Owner } from './journal-shelf';
import { OWN_FIELDS } from './preferences';
import type { WatchModel } from './watch-model';

// As targets/watch/Core/WatchModel+Display.swift.

export interface RideDisplay {
  id: string;
  owner: Owner;
  isPaused: boolean;
  isShort: boolean;
  isPhoneLost: boolean;
  notice?: string;
}

export function allows({ isPaused, isPhoneLost }: RideDisplay, action: Action): boolean {
  if (action === 'finish' || action === 'discard') return true;
  return !isPhoneLost && isPaused === (action === 'resume');
}

export function describeRide(model: WatchModel): RideDisplay | undefined {
  const journal = model.shelf.current();
  if (!journal) return undefined;
  const { rideId: id, owner } = journal;
  if (owner !== 'phone') {
    const { isPaused, live } = model.ownRide.of(journal);
    const notice = model.wasInterrupted ? 'Recording stopped' : undefined;
    return { id, owner, isPaused, isShort: isShortRide(live().ride), isPhoneLost: false, notice };
  }
  const known = model.phoneRide?.id === id ? model.phoneRide : undefined;
  const isPhoneLost = model.contact.isLost();
  return {
    id,
    owner,
    isPaused: known?.paused === true,
    isShort: known?.short === true && !isPhoneLost,
    isPhoneLost,
    notice: isPhoneLost ? 'iPhone out of reach' : known?.notice,
  };
}

export function startHint({ shelf, contact }: WatchModel): string {
  const { length } = shelf.outbox();
  if (length === 0) return contact.isReachable ? 'Records on iPhone' : 'Records on this watch';
  return length === 1 ? '1 ride waits for iPhone' : `${length} rides wait for iPhone`;
}

export function readingOf(model: WatchModel, slot: DataSlot): WatchValue {
  const { phoneValues } = model;
  const journal = model.shelf.current();
  const isPhones = journal?.owner === 'phone';
  if (isPhones && !model.contact.isLost() && phoneValues?.rideId === journal.rideId) {
    const value = phoneValues.values[slotKey(slot)];
    if (value) return value;
  }
  const isKnown = journal && (!isPhones || ['hr', 'hrZone'].includes(slot.fieldType));
  const { units, hrMax } = model.preferences.setup();
  const { label, text, unit, zone } = readSlot(slot, {
    live: isKnown ? model.ownRide.of(journal).live() : null,
    settings: { ...defaultSettings(units), hrMax },
    guidance: null,
    rings: null,
    uses24HourClock: true,
    nowMs: 0,
    sunsetMs: null,
    batteryPercent: null,
  });
  return OWN_FIELDS.includes(slot.fieldType)
    ? { label, text, unit, zone: zone?.number }
    : { label, text: NO_VALUE, unit: '' };
}
