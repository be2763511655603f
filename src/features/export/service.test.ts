import { readFit } from '@dev/export/read-fit';
import { createDevice } from '@dev/headless/device';
import { importRide } from '@test/support/logged-ride';
import { DOMParser, onWarningStopParsing, type Element } from '@xmldom/xmldom';
import { describe, expect, test, vi } from 'vitest';

const GPX = 'http://www.topografix.com/GPX/1/1';
const GARMIN = 'http://www.garmin.com/xmlschemas/TrackPointExtension/v1';
const WITH_LAPS_AND_PAUSE = {
  seconds: 1200,
  buttons: { 120: 'lap', 300: 'pause', 900: 'resume', 1000: 'lap' },
} as const;

async function withRide(plan?: Parameters<typeof importRide>[1]) {
  const device = createDevice();
  const app = await device.launch();
  const id = await importRide(app, plan);
  return {
    device,
    app,
    id,
    sheet: app.phone.exports,
    fit: async () => readFit(await app.exports.rideBytes(id, 'fit')),
    async gpx() {
      const text = new TextDecoder().decode(await app.exports.rideBytes(id, 'gpx'));
      const xml = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
        text,
        'text/xml',
      );
      return (name: string) => [...xml.getElementsByTagNameNS(GPX, name)];
    },
  };
}

const timeOf = (date: unknown) => new Date(date as Date).toISOString().slice(11, 19);
const sum = (values: (number | undefined)[]) => values.reduce<number>((all, one) => all + one!, 0);
const descendants = (element: Element) =>
  [...element.getElementsByTagName('*')].map(({ parentNode, namespaceURI, localName }) => [
    parentNode!.localName,
    namespaceURI,
    localName,
  ]);

describe('FIT', () => {
  test('holds the totals that Summary shows, and every reading', async () => {
    const { app, id, fit } = await withRide(WITH_LAPS_AND_PAUSE);
    const { totals } = (await app.rides.get(id))!;
    const { file_ids, sessions, records } = await fit();
    expect(file_ids).toMatchObject([{ type: 'activity' }]);
    expect(sessions).toMatchObject([
      {
        sport: 'cycling',
        total_distance: expect.closeTo(totals.distanceM, 1),
        total_moving_time: expect.closeTo(totals.movingTimeS, 2),
        total_ascent: Math.round(totals.ascentM),
        total_calories: Math.round(totals.energyKcal),
        avg_speed: expect.closeTo(totals.avgSpeedMps, 2),
        max_speed: 8,
        avg_heart_rate: Math.round(totals.avgHr!),
        max_heart_rate: 149,
        avg_cadence: 87,
        max_power: 249,
        normalized_power: Math.round(totals.normalizedPowerW!),
      },
    ]);
    expect(records![63]).toMatchObject({
      position_lat: expect.closeTo(46.004528, 5),
      position_long: expect.closeTo(7, 6),
      distance: expect.closeTo(504, 0),
      speed: 8,
      heart_rate: 143,
      cadence: 88,
      power: 213,
    });
  });

  test('laps, session and activity agree, and timer events bracket a pause', async () => {
    const { laps, sessions, activity, events, records } = await (
      await withRide(WITH_LAPS_AND_PAUSE)
    ).fit();
    expect(laps).toMatchObject([
      { total_elapsed_time: 120, total_timer_time: 120, lap_trigger: 'manual' },
      { total_elapsed_time: 880, total_timer_time: 280, lap_trigger: 'manual' },
      { total_elapsed_time: 200, total_timer_time: 200, lap_trigger: 'session_end' },
    ]);
    const total_distance = expect.closeTo(sum(laps!.map((lap) => lap.total_distance)), 1);
    expect(sessions).toMatchObject([
      { total_elapsed_time: 1200, total_timer_time: 600, num_laps: 3, total_distance },
    ]);
    expect(activity).toMatchObject({ total_timer_time: 600, num_sessions: 1 });
    expect(events!.map(({ event_type, timestamp }) => [event_type, timeOf(timestamp)])).toEqual([
      ['start', '09:00:00'],
      ['stop_all', '09:05:00'],
      ['start', '09:15:00'],
      ['stop_all', '09:20:00'],
    ]);
    const times = records!.map(({ timestamp }) => timeOf(timestamp));
    expect(times).toHaveLength(601);
    expect(times.filter((time) => time > '09:05:00' && time < '09:15:00')).toEqual([]);
  });

  test('a ride finished during a pause stops its timer once', async () => {
    const { events } = await (await withRide({ seconds: 200, buttons: { 150: 'pause' } })).fit();
    expect(events!.map(({ event_type }) => event_type)).toEqual(['start', 'stop_all']);
  });

  test('holds more than 255 laps', async () => {
    const lapPresses = Array.from({ length: 299 }, (_, index) => [2 * index + 2, 'lap']);
    const { fit } = await withRide({ seconds: 600, buttons: Object.fromEntries(lapPresses) });
    const { laps, sessions } = await fit();
    expect(laps).toHaveLength(300);
    expect(sessions).toMatchObject([{ num_laps: 300 }]);
  });

  test('at 22:37 in UTC+10 the timestamp is UTC, and the local one 10 hours later', async () => {
    const { fit } = await withRide({ startedAt: '2027-05-01T12:37:00.900Z', utcOffsetMin: 600 });
    const { activity, sessions } = await fit();
    expect(sessions![0]!.start_time).toEqual(new Date('2027-05-01T12:37:00Z'));
    expect(activity).toMatchObject({
      timestamp: new Date('2027-05-01T12:39:00Z'),
      local_timestamp: new Date('2027-05-01T22:39:00Z'),
    });
  });
});

describe('GPX', () => {
  test('has a segment for each side of a pause', async () => {
    const find = await (await withRide(WITH_LAPS_AND_PAUSE)).gpx();
    const ends = find('trkseg').map((segment) => {
      const times = [...segment.getElementsByTagName('time')];
      return [times[0], times.at(-1)].map((time) => timeOf(time!.textContent));
    });
    expect(ends).toEqual([
      ['09:00:00', '09:05:00'],
      ['09:15:01', '09:20:00'],
    ]);
  });

  test('puts heart rate and cadence in Garmin’s extension, and power beside it', async () => {
    const point = (await (await withRide()).gpx())('trkpt')[63]!;
    expect(descendants(point)).toEqual([
      ['trkpt', GPX, 'ele'],
      ['trkpt', GPX, 'time'],
      ['trkpt', GPX, 'extensions'],
      ['extensions', GPX, 'power'],
      ['extensions', GARMIN, 'TrackPointExtension'],
      ['TrackPointExtension', GARMIN, 'hr'],
      ['TrackPointExtension', GARMIN, 'cad'],
    ]);
    const read = (name: string) => point.getElementsByTagNameNS('*', name)[0]!.textContent;
    expect(['hr', 'cad', 'power'].map(read)).toEqual(['143', '88', '213']);
  });

  test('keeps the zeros of coasting, and writes nothing for no reading', async () => {
    const change = (second: number) => {
      const reading = second < 60 ? 0 : null;
      return { hr: null, cadenceRpm: reading, powerW: reading };
    };
    const points = (await (await withRide({ change })).gpx())('trkpt');
    const names = (index: number) => descendants(points[index]!).map(([, , name]) => name);
    expect(names(10)).toEqual(['ele', 'time', 'extensions', 'power', 'TrackPointExtension', 'cad']);
    expect(names(100)).toEqual(['ele', 'time']);
  });

  test('writes the date line as −180', async () => {
    const change = (second: number) => ({
      fix: { lat: second / 20_000, lon: 180, altM: null, speedMps: 5.6, hAccM: 4, vAccM: null },
    });
    const points = (await (await withRide({ change })).gpx())('trkpt');
    expect(new Set(points.map((point) => point.getAttribute('lon')))).toEqual(
      new Set(['-180.0000000']),
    );
  });

  test.each([
    ['A & B <1/2> "☕"', 'A & B <1/2> "☕"'],
    [']]> &amp; 🚴', ']]> &amp; 🚴'],
    ['Bell\u0007 end\uffff', 'Bell end'],
  ])('a ride named %j stays text', async (name, expected) => {
    const { app, id, gpx } = await withRide();
    await app.rides.update(id, { name });
    const names = (await gpx())('name').map(({ textContent }) => textContent);
    expect(names).toEqual([expected, expected]);
  });
});

describe('sharing', () => {
  test('offers the whole file under a safe name', async () => {
    const { app, id, sheet } = await withRide({ seconds: 2000 });
    await app.rides.update(id, { name: 'A & B <1/2> "☕"' });
    await app.exports.shareRide(id, 'fit');
    expect(sheet.lastShared.get()!.name).toBe('A & B 1 2 ☕.fit');
    expect((await readFit(sheet.lastShared.get()!.bytes)).records).toHaveLength(2001);
  });

  test('only the latest file stays in the cache, for the receiving app to read', async () => {
    const { app, id, sheet } = await withRide();
    await app.rides.update(id, { name: 'Loop' });
    await app.exports.shareRide(id, 'fit');
    await app.exports.shareRide(id, 'gpx');
    expect(sheet.cachedFiles.get()).toEqual(['Loop.gpx']);
  });

  test('deleting the ride deletes the cached file', async () => {
    const { device, app, id, sheet } = await withRide();
    await app.exports.shareRide(id, 'gpx');
    await app.rides.remove(id);
    await device.clock.advance(0);
    expect(sheet.cachedFiles.get()).toBeNull();
  });

  test('the next launch deletes the cached file', async () => {
    const { device, app, id } = await withRide();
    await app.exports.shareRide(id, 'gpx');
    expect((await device.launch()).phone.exports.cachedFiles.get()).toBeNull();
  });

  test('a full disk is named, and leaves no part of a file', async () => {
    const { app, id, sheet } = await withRide();
    sheet.cacheFull.set(true);
    await expect(app.exports.shareRide(id, 'gpx')).rejects.toThrow('No space left');
    expect([sheet.lastShared.get(), sheet.cachedFiles.get()]).toEqual([null, null]);
  });

  test('an indoor ride is refused as GPX, and whole as FIT', async () => {
    const { app, id, fit } = await withRide({ change: () => ({ fix: null }) });
    await expect(app.exports.shareRide(id, 'gpx')).rejects.toThrow('Export it as FIT');
    expect((await fit()).records!.filter(({ power }) => power)).toHaveLength(121);
  });

  test('a ride deleted during its export is not offered in part', async () => {
    const { app, id, sheet } = await withRide({ seconds: 5000 });
    const sharing = expect(app.exports.shareRide(id, 'gpx')).rejects.toThrow('has been deleted');
    await app.clock.breathe();
    await app.rides.remove(id);
    await sharing;
    expect([sheet.lastShared.get(), sheet.cachedFiles.get()]).toEqual([null, null]);
  });

  test.each(['fit', 'gpx'] as const)(
    '%s lets the screen through every 600 points',
    async (format) => {
      const { app, id } = await withRide({ seconds: 6000 });
      const breathe = vi.spyOn(app.clock, 'breathe');
      await app.exports.shareRide(id, format);
      expect(breathe.mock.calls.length).toBeGreaterThanOrEqual(10);
    },
  );
});
