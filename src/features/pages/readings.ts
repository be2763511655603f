import { atom, type Atom, type Getter } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';
import { getTimes } from 'suncalc';
import type { ActivityRings } from '@/core/activity-rings';
import type { Cancel, Clock } from '@/core/clock';
import type { DataSlot } from '@/core/fields/data-page';
import { UNSTARTED_RIDE, type FieldInputs } from '@/core/fields/inputs';
import { looksTheSame, readSlot, type Reading } from '@/core/fields/reading';
import type { Position } from '@/core/geo/position';
import type { Guidance } from '@/core/route/route';
import type { MetricValues } from '@/core/sensors/profiles';
import type { Basics } from '../basics';
import type { GpsState, Recorder } from '../recording/recorder';
import type { PagesPlatform } from './platform';

export interface ReadingSources
  extends PagesPlatform, Pick<Basics, 'clock' | 'locale' | 'settings'> {
  recorder: Pick<Recorder, 'stateAtom' | 'liveAtom' | 'gpsAtom'>;
  guidance: { guidanceAtom: Atom<Guidance | null> };
  health: { ringsAtom: Atom<ActivityRings | null> };
  sensors: { currentValuesAtom: Atom<MetricValues> };
}

const MINUTE_MS = 60_000;
/** Sunset moves by under half a minute over this much latitude or longitude. */
const SAME_SUNSET_DEGREES = 0.05;

/**
 * Gives each slot's atom. It changes only when the slot would look different, and it depends only
 * on the inputs that its field reads, so the clock and the battery cost nothing until one is shown.
 */
export function createReadings(sources: ReadingSources): (slot: DataSlot) => Atom<Reading> {
  const inputsThrough = createInputs(sources);
  const atoms = new Map<string, Atom<Reading>>();
  return (slot) => {
    const key = `${slot.fieldType} ${slot.scope}`;
    let readingAtom = atoms.get(key);
    if (!readingAtom) {
      const latestAtom = atom((get) => readSlot(slot, inputsThrough(get)));
      readingAtom = selectAtom(latestAtom, (reading) => reading, looksTheSame);
      atoms.set(key, readingAtom);
    }
    return readingAtom;
  };
}

function createInputs(sources: ReadingSources): (get: Getter) => FieldInputs {
  const { clock, locale, settings, recorder, guidance, health, sensors } = sources;

  const minuteTickAtom = atom(0);
  minuteTickAtom.onMount = (set) => eachMinute(clock, () => set(clock.nowMs()));

  // Android reports only a low battery by itself, so the level has to be asked for.
  const batteryAtom = atom<number | null>(null);
  batteryAtom.onMount = (set) =>
    eachMinute(clock, () => void sources.readBatteryPercent().then(set, () => set(null)));

  const placeAtom = selectAtom(recorder.gpsAtom, roughPlace);
  const sunsetAtom = atom((get) => {
    const place = get(placeAtom);
    if (!place) return null;
    get(minuteTickAtom);
    return getTimes(new Date(clock.nowMs()), place.lat, place.lon).sunset?.getTime() ?? null;
  });

  // Before Start the fields show sensor values, so the rider can see that the sensors work.
  const unstartedRideAtom = atom((get) => {
    const { hr = null, cadenceRpm = null, powerW = null } = get(sensors.currentValuesAtom);
    const now = { ...UNSTARTED_RIDE.now, hr, cadenceRpm, powerW, power3sW: powerW };
    return { ...UNSTARTED_RIDE, now };
  });

  return (get) => ({
    uses24HourClock: locale.uses24HourClock,
    get live() {
      return (
        get(recorder.liveAtom) ??
        (get(recorder.stateAtom) === 'idle' ? get(unstartedRideAtom) : null)
      );
    },
    get guidance() {
      return get(guidance.guidanceAtom);
    },
    get rings() {
      return get(health.ringsAtom);
    },
    get settings() {
      return get(settings.atom);
    },
    get nowMs() {
      get(minuteTickAtom);
      return clock.nowMs();
    },
    get sunsetMs() {
      return get(sunsetAtom);
    },
    get batteryPercent() {
      return get(batteryAtom);
    },
  });
}

/** Runs now, and then on each minute of the wall clock. */
function eachMinute(clock: Clock, run: () => void): Cancel {
  let cancel: Cancel;
  function tick() {
    cancel = clock.after(MINUTE_MS - (clock.nowMs() % MINUTE_MS), tick);
    run();
  }
  tick();
  return () => cancel();
}

function roughPlace({ position }: GpsState, last: Position | null = null): Position | null {
  if (!position || !last) return position ?? last;
  const degrees = Math.hypot(position.lat - last.lat, position.lon - last.lon);
  return degrees < SAME_SUNSET_DEGREES ? last : position;
}
