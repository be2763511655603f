import Sqlite from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { nodeConnection } from '@dev/headless/node-sqlite';
import { openDatabase } from './database';

const FIRST = [
  'CREATE TABLE bikes (id INTEGER PRIMARY KEY)',
  'CREATE TABLE wheels (bike INTEGER REFERENCES bikes ON DELETE CASCADE)',
  'INSERT INTO bikes VALUES (1)',
  'INSERT INTO wheels VALUES (1), (1)',
];

async function openFirstVersion() {
  const sqlite = new Sqlite(':memory:');
  const open = (migrations: string[][]) => openDatabase(nodeConnection(sqlite), migrations);
  const wheels = () => sqlite.prepare('SELECT count(*) FROM wheels').pluck().get();
  return { sqlite, open, wheels, database: await open([FIRST]) };
}

test('a migration that rebuilds a table keeps the rows that refer to it', async () => {
  const { open, wheels } = await openFirstVersion();
  const database = await open([
    FIRST,
    [
      'CREATE TABLE next (id INTEGER PRIMARY KEY, name TEXT)',
      'INSERT INTO next (id) SELECT id FROM bikes',
      'DROP TABLE bikes',
      'ALTER TABLE next RENAME TO bikes',
    ],
  ]);
  expect(wheels()).toBe(2);

  await database.write((db) => db.run(sql`DELETE FROM bikes`));
  expect(wheels()).toBe(0);
});

test('a migration that fails changes nothing', async () => {
  const { sqlite, open, wheels } = await openFirstVersion();
  await expect(open([FIRST, ['DELETE FROM wheels', 'DROP TABLE bells']])).rejects.toThrow('bells');
  expect(wheels()).toBe(2);
  expect(sqlite.pragma('user_version', { simple: true })).toBe(1);
});

test('a database from a newer release is refused', async () => {
  const { open } = await openFirstVersion();
  await expect(open([])).rejects.toThrow('saved by a newer version');
});

test('a write that fails is undone, unseen by a read and harmless to the next write', async () => {
  const { database, wheels } = await openFirstVersion();
  const [failed, read] = await Promise.allSettled([
    database.write(async (db) => {
      await db.run(sql`DELETE FROM wheels`);
      await db.run(sql`INSERT INTO wheels VALUES (${47})`);
    }),
    database.read((db) => db.values(sql`SELECT count(*) FROM wheels`)),
    database.write((db) => db.run(sql`INSERT INTO wheels VALUES (1)`)),
  ]);
  expect(failed).toMatchObject({ reason: { message: 'FOREIGN KEY constraint failed' } });
  expect(read).toMatchObject({ value: [[2]] });
  expect(wheels()).toBe(3);
});
