import mitt, { type Emitter } from 'mitt';
import type { Lines } from '@/core/geo/position';
import type { FinishedRide, Ride, TrackPoint } from '@/core/ride/ride';
import * as finished from '@/storage/rides/finished-rides';
import { removeRide, updateRide } from '@/storage/rides/recordings';
import type { Basics } from '../basics';

export interface ListedRide extends Ride {
  /** A few dozen points, for a thumbnail. */
  outline: Lines;
  /** Moving time, or timer time if the ride has no distance. */
  durationS: number;
}

export interface PeriodTotals {
  rideCount: number;
  distanceM: number;
  /** The sum of `ListedRide.durationS`. */
  durationS: number;
  ascentM: number;
}

export type RideChange = Partial<
  Pick<Ride, 'name' | 'healthSaved' | 'uploadStatus' | 'remoteActivityId'>
>;

/** The finished rides. */
export interface RideLibrary {
  /** Newest first. `after` is the last ride of the page before. */
  list(page: { limit: number; after?: Ride }): Promise<ListedRide[]>;
  /** Of the rides whose local start date is `localDate` ("2027-01-04") or later. */
  totalsSince(localDate: string): Promise<PeriodTotals>;
  get(rideId: string): Promise<FinishedRide | null>;
  /** The accepted track in order, in pieces small enough to handle between two frames. */
  track(rideId: string): AsyncIterable<TrackPoint[]>;
  update(rideId: string, change: RideChange): Promise<void>;
  remove(rideId: string): Promise<void>;
  /** Each carries the ride's id, and follows the commit. */
  events: Emitter<{ added: string; changed: string; removed: string }>;
}

export function createRideLibrary({
  database,
  clock,
}: Pick<Basics, 'database' | 'clock'>): RideLibrary {
  const events: RideLibrary['events'] = mitt();
  return {
    events,
    list: ({ limit, after }) => database.read((db) => finished.listRides(db, limit, after)),
    totalsSince: (localDate) => database.read((db) => finished.sumRidesSince(db, localDate)),
    get: (rideId) => database.read((db) => finished.readFinishedRide(db, rideId)),
    async *track(rideId) {
      for (let position = 0; ; position++) {
        const points = await database.read((db) => finished.readTrackChunk(db, rideId, position));
        if (!points) return;
        yield points;
        await clock.breathe();
      }
    },
    async update(rideId, change) {
      await database.write((db) => updateRide(db, rideId, change));
      events.emit('changed', rideId);
    },
    async remove(rideId) {
      await database.write((db) => removeRide(db, rideId));
      events.emit('removed', rideId);
    },
  };
}
