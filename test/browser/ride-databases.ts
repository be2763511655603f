import type { Page } from '@playwright/test';
import type { Database as Sqlite } from 'better-sqlite3';
import { createRideSummarizer } from '@/core/engine/summarizer';
import { simplify } from '@/core/geo/simplify';
import type { SqlValue } from '@/storage/database';
import { writeResult } from '@/storage/rides/finished-rides';
import { insertRide, updateRecording } from '@/storage/rides/recordings';
import { appendToLog } from '@/storage/rides/ride-log';
import { createDevice } from '@dev/headless/device';
import { encodeBlob } from '@dev/workbench/blobs-as-text';
import { buildLoopLog } from '../support/loop-log';

const HOUR_MS = 3_600_000;
const SAMPLES_PER_COMMIT = 3;
const THUMBNAIL_POINTS = 48;
const ROWS_PER_INSERT = 500;
/** Parents before children, for the foreign keys. */
const RIDE_TABLES = ['rides', 'recordings', 'log_chunks', 'ride_results', 'track_chunks'];

/** The end of a year, when the year's totals have the most rides to sum. */
export const HISTORY_END_MS = Date.parse('2026-12-31T09:00:00Z');

const buildLog = (hours: number) => buildLoopLog({ durationS: hours * 3600, splitEveryS: 600 });

function buildIdentity(id: string, startMs: number) {
  return {
    id,
    startedAt: new Date(startMs).toISOString(),
    utcOffsetMin: 0,
  };
}

/** One ride a day, from "Ride 1" to HISTORY_END_MS, with no log or track: History reads neither. */
export async function buildHistoryDatabase(rideCount: number): Promise<Sqlite> {
  const summarizer = createRideSummarizer();
  for (const entry of buildLog(1)) summarizer.apply(entry);
  const result = summarizer.result();
  const outline = simplify(result.lines, THUMBNAIL_POINTS);

  const device = createDevice();
  const { database } = await device.launch();
  await database.write(async (db) => {
    for (let index = 0; index < rideCount; index++) {
      const { id, ...start } = buildIdentity(
        `ride-${index}`,
        HISTORY_END_MS - index * 24 * HOUR_MS,
      );
      await insertRide(
        db,
        { id, ...start, name: `Ride ${rideCount - index}`, state: 'paused' },
        'importing',
      );
      await writeResult(db, { rideId: id, revision: 0, ...start }, { ...result, outline });
      await updateRecording(db, id, { stage: 'summarized' });
    }
  });
  return device.sqlite;
}

export async function buildFinishedRideDatabase(hours: number): Promise<Sqlite> {
  const device = createDevice();
  const { recorder } = await device.launch();
  await recorder.importLog(
    buildIdentity('finished', Date.now() - hours * HOUR_MS),
    buildLog(hours),
  );
  return device.sqlite;
}

/** The state that a kill leaves after `hours` of recording. */
export async function buildKilledRideDatabase(hours: number): Promise<Sqlite> {
  const identity = buildIdentity('killed', Date.now() - hours * HOUR_MS);
  const entries = buildLog(hours).filter(({ kind }) => kind !== 'finish');
  const device = createDevice();
  const { database } = await device.launch();
  await database.write(async (db) => {
    await insertRide(db, { ...identity, name: 'Long ride', state: 'recording' }, 'running');
    for (let index = 0; index < entries.length; index += SAMPLES_PER_COMMIT) {
      await appendToLog(db, identity.id, 'live', entries.slice(index, index + SAMPLES_PER_COMMIT));
    }
  });
  return device.sqlite;
}

/** Replaces the workbench's rides with those of `source`. The app sees them at its next launch. */
export async function copyRides(source: Sqlite, page: Page): Promise<void> {
  await page.evaluate(async () => (await workbench.services).recorder.discard());
  await executeSql(page, 'DELETE FROM rides');
  for (const table of RIDE_TABLES) {
    const rows = source.prepare<[], SqlValue[]>(`SELECT * FROM ${table}`).raw().all();
    const tuples = rows.map((row) => `(${row.map(encodeBlob).map(formatSqlLiteral).join()})`);
    for (let index = 0; index < tuples.length; index += ROWS_PER_INSERT) {
      const values = tuples.slice(index, index + ROWS_PER_INSERT).join();
      await executeSql(page, `INSERT INTO ${table} VALUES ${values}`);
    }
  }
}

function formatSqlLiteral(value: SqlValue): string {
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value);
}

function executeSql(page: Page, sql: string): Promise<void> {
  return page.evaluate(async (statement) => {
    const { database } = await workbench.services;
    await database.write((db) => db.run(statement));
  }, sql);
}
