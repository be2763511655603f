import type { Cancel } from '@/core/clock';
import { createRideSummarizer } from '@/core/engine/summarizer';
import { messageOf } from '@/core/errors';
import { simplify } from '@/core/geo/simplify';
import { isolateErrors } from '@/core/isolate-errors';
import type { TrackPoint } from '@/core/ride/ride';
import type { Queries } from '@/storage/database';
import { writeResult, writeTrackChunks } from '@/storage/rides/finished-rides';
import { trackFormat } from '@/storage/rides/formats';
import {
  listRecordings,
  readRecording,
  updateRecording,
  type Recording,
} from '@/storage/rides/recordings';
import type { Basics } from '../basics';
import type { RideLibrary } from '../rides/ride-library';
import { readLog } from './log-reader';

const POINTS_PER_CHUNK = 200;
// A longer transaction would keep a running ride's commits waiting.
const CHUNKS_PER_WRITE = 30;
const OUTLINE_POINTS = 48;
const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 600_000;

type FinishWork = (db: Queries, rideId: string) => Promise<void>;
export type SummariesDeps = Pick<Basics, 'database' | 'clock' | 'reportError'> & {
  rides: RideLibrary;
};

/** Turns ended logs into finished rides. Until its last transaction, an attempt changes nothing. */
export function createSummaries(deps: SummariesDeps) {
  const { database, clock, rides } = deps;
  const finishWork: FinishWork[] = [];
  const revisionWork: FinishWork[] = [];
  const underWay = new Map<string, Promise<void>>();
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let cancelRetry: Cancel | undefined;

  /** Writes nothing, and gives false, if the ride has gone or gained data meanwhile. */
  const writeIfCurrent = ({ rideId, revision }: Recording, work: (db: Queries) => Promise<void>) =>
    database.write(async (db) => {
      const isCurrent = (await readRecording(db, rideId))?.revision === revision;
      if (isCurrent) await work(db);
      return isCurrent;
    });

  async function summarize(recording: Recording) {
    const { rideId, endMs } = recording;
    const points: TrackPoint[] = [];
    const chunks: Uint8Array[] = [];
    let writtenCount = 0;
    const packPoints = () => chunks.push(trackFormat.pack(points.splice(0)));
    async function writeChunks(db: Queries) {
      await writeTrackChunks(db, recording, writtenCount, chunks);
      writtenCount += chunks.splice(0).length;
    }

    const summarizer = createRideSummarizer((point) => {
      if (points.push(point) === POINTS_PER_CHUNK) packPoints();
    });
    for await (const slice of readLog(deps, rideId, endMs! + 1)) {
      for (const entry of slice) summarizer.apply(entry);
      if (chunks.length >= CHUNKS_PER_WRITE && !(await writeIfCurrent(recording, writeChunks)))
        return;
    }
    summarizer.apply({ kind: 'finish', tMs: endMs! });
    if (points.length > 0) packPoints();
    await clock.breathe();
    const result = summarizer.result();
    await clock.breathe();
    const outline = simplify(result.lines, OUTLINE_POINTS);
    await clock.breathe();

    const isNew = recording.state !== 'finished';
    const isStored = await writeIfCurrent(recording, async (db) => {
      await writeChunks(db);
      await writeResult(db, recording, { ...result, outline });
      await updateRecording(db, rideId, { stage: 'summarized' });
      for (const work of isNew ? finishWork : revisionWork) await work(db, rideId);
    });
    if (!isStored) return;
    isolateErrors(() => rides.events.emit(isNew ? 'added' : 'changed', rideId), deps.reportError);
  }

  async function summarizeUntilCurrent(rideId: string) {
    const read = () => database.read((db) => readRecording(db, rideId));
    try {
      for (let next = await read(); next?.stage === 'ended'; next = await read())
        await summarize(next);
    } catch (error) {
      scheduleRetry();
      throw new Error(
        `The ride is kept, and goes into History once there is free storage. Cause: ${messageOf(error)}`,
      );
    } finally {
      underWay.delete(rideId);
    }
  }

  /** Resolves once the library has all that is stored of the ride, if it has ended. */
  function settle(rideId: string): Promise<void> {
    if (!underWay.has(rideId)) underWay.set(rideId, summarizeUntilCurrent(rideId));
    return underWay.get(rideId)!;
  }

  /** Completes summaries that a kill or a failed write interrupted. Rides fail independently. */
  async function settleAll() {
    const ended = await database.read((db) => listRecordings(db, 'ended'));
    await Promise.all(ended.map(({ rideId }) => settle(rideId)));
    retryDelayMs = MIN_RETRY_DELAY_MS;
  }

  function scheduleRetry() {
    cancelRetry?.();
    cancelRetry = clock.after(retryDelayMs, () => {
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
      settleAll().catch(scheduleRetry);
    });
  }

  return {
    settle,
    settleAll,
    withEachFinishedRide: (work: FinishWork) => void finishWork.push(work),
    addRevisionHook: (work: FinishWork) => void revisionWork.push(work),
  };
}
