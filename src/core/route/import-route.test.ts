import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { routeGpx } from '@dev/routes/route-gpx';
import { at, corners, importFile, plan, road, slopes, type Corner } from '@test/support/routes';
import { countPoints, distanceBetweenM } from '../geo/position';
import { NoRouteError } from '../gpx/read';
import { importRoute, MAX_FILE_BYTES } from './import-route';

const NAME = 'Über den Paß';
const LINE = road(corners('0,0 600,0 600,400'), 100, slopes([1000, 2]));
const CLEAN = routeGpx(NAME, [LINE], [{ ...at([300, 10]), name: 'Café' }]);
const UNDECLARED = CLEAN.slice(CLEAN.indexOf('<gpx'));
const AS_ROUTE_POINTS = CLEAN.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte');
const ORIGIN_POINT = '<trkpt lat="0.0" lon="0.0"/>';
const declaring = (encoding: string) => CLEAN.replace('UTF-8', encoding);
const inTrack = (xml: string) => CLEAN.replace('<trkseg>', `${xml}<trkseg>`);

async function refusalOf(contents: string | Uint8Array): Promise<string> {
  const error = await importFile(contents).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(NoRouteError);
  return error.message;
}

test('a clean file gives its name, distance, altitudes and waypoints', async () => {
  const route = await importFile(CLEAN);
  expect(route).toMatchObject({ name: NAME, waypoints: [{ name: 'Café' }] });
  expect(route.distanceM).toBeCloseTo(1000, -1);
  expect(route.ascentM).toBeCloseTo(20, 0);
  expect(route.visits).toEqual([{ name: 'Café', distanceM: expect.closeTo(300, -1) }]);
});

test.each<[string, string | Uint8Array]>([
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['UTF-16', Buffer.from(`\ufeff${declaring('UTF-16')}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${declaring('UTF-16')}`, 'utf16le').swap16()],
  ['Latin-1', Buffer.from(declaring('ISO-8859-1'), 'latin1')],
  ['UTF-16 with no byte-order mark or declaration', Buffer.from(UNDECLARED, 'utf16le')],
  ['Latin-1 declared as UTF-8', Buffer.from(CLEAN, 'latin1')],
  ['Latin-1 with no declaration', Buffer.from(UNDECLARED, 'latin1')],
  ['UTF-8 declared as Latin-1', declaring('ISO-8859-1')],
  ['UTF-8 declared as UTF-16', declaring('UTF-16')],
  ['a declared encoding that has no decoder', declaring('ISO-2022-KR')],
  ['an HTML charset in a description', inTrack('<desc><![CDATA[<meta charset="latin1">]]></desc>')],
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['no line ends', CLEAN.replaceAll('\n', '')],
  ['single quotes', CLEAN.replaceAll('"', "'")],
  ['space around equals signs', CLEAN.replaceAll('="', '\t=\n "')],
  ['space around values', CLEAN.replace(/>([^<\n]+)</g, '>\n  $1\n<')],
  ['a comment before the root', CLEAN.replace('<gpx', '<!-- <trk> is next --><gpx')],
  ['an undeclared prefix', CLEAN.replace(/<(\/?)(?=\w)/g, '<$1ns2:')],
  ['its name in CDATA', CLEAN.replace(NAME, `<![CDATA[${NAME}]]>`)],
  ['numbered characters', CLEAN.replace('Ü', '&#220;').replace('ß', '&#xDF;')],
  ['route points', AS_ROUTE_POINTS],
  [
    'route points and a track of zero length',
    AS_ROUTE_POINTS.replace('</gpx>', `<trk>${'<trkpt lat="1" lon="1"/>'.repeat(2)}</trk></gpx>`),
  ],
  ['its name only on the route beside the track', CLEAN.replace(/<trk>(.*)/, '<rte>$1</rte><trk>')],
  ['first points at 0° N 0° E', CLEAN.replace('<trkseg>', `<trkseg>${ORIGIN_POINT.repeat(3)}`)],
  ['a later point at 0° N 0° E', CLEAN.replace('</trkpt>', `</trkpt>${ORIGIN_POINT}`)],
  [
    'turns beside the track',
    CLEAN.replace('<trk>', '<rte><rtept lat="1" lon="1"/><rtept lat="2" lon="2"/></rte><trk>'),
  ],
  [
    'other names',
    inTrack('<extensions><name>Style</name></extensions>').replace(
      '<ele>',
      '<name>Turn</name><ele>',
    ),
  ],
  [
    'a point without a position',
    CLEAN.replace('</trkseg>', '<trkpt lat="" lon=""><ele>9</ele></trkpt></trkseg>'),
  ],
  ['junk after its end', `${CLEAN}\0\0</html>`],
  ['megabytes of comment', inTrack(`<!--${'x'.repeat(9e6)}-->`)],
  ['megabytes of description', inTrack(`<desc><![CDATA[${'x'.repeat(9e6)}]]></desc>`)],
  ['deep nesting', inTrack('<a>'.repeat(200_000) + '</a>'.repeat(200_000))],
])('a file with %s gives the same route', async (_, contents) => {
  expect(await importFile(contents)).toEqual(await importFile(CLEAN));
});

test('it does not matter where in the file a slice ends', async () => {
  const xml = inTrack('<link href="a>b"/>').replaceAll('lat=', 'lat = ');
  const expected = await importFile(CLEAN);
  for (let offset = 0; offset < 500; offset++) {
    const padded = xml.replace('<gpx', `${' '.repeat(32_768 - offset)}<gpx`);
    expect(await importFile(padded)).toEqual(expected);
  }
});

test.each([
  ['A &amp; B &lt;1/2&gt; &#128690;', 'A & B <1/2> 🚲'],
  ['<![CDATA[A &amp; B]]>', 'A &amp; B'],
  ['Two\n    lines', 'Two lines'],
  [' ', 'ROUTE'],
])('the name %j in ROUTE.GPX is %j', async (written, name) => {
  expect((await importFile(routeGpx(written, [LINE]), 'ROUTE.GPX')).name).toBe(name);
});

test.each(['<ele></ele>', '<ele/>', '<ele>-32768</ele>', '<ele>NaN</ele>'])(
  '%s is no altitude, not 0',
  async (ele) => {
    const route = await importFile(CLEAN.replace(/<ele>.*<\/ele>/g, ele));
    expect(route.lines.flat().map(({ altM }) => altM)).toEqual(LINE.map(() => null));
    expect(route).toMatchObject({ ascentM: null, profile: null, climbs: [] });
  },
);

test.each([
  { where: 'start', fromM: 0, toM: 60 },
  { where: 'middle', fromM: 400, toM: 500 },
  { where: 'end', fromM: 940, toM: 1000 },
])('altitudes of 0 at the $where of a road at 400 m are missing values', async ({ fromM, toM }) => {
  const getAltitudeM = (alongM: number) => (alongM >= fromM && alongM <= toM ? 0 : 400);
  const route = await plan([road(corners('0,0 1000,0'), 20, getAltitudeM)]);
  expect(new Set(route.profile!.altsM)).toEqual(new Set([400]));
});

test('altitudes of 0 on a road that climbs from sea level are kept', async () => {
  const getAltitudeM = (alongM: number) => Math.max(0, alongM - 3000) * 0.1;
  const route = await plan([road(corners('0,0 4000,0'), 500, getAltitudeM)]);
  expect(route.ascentM).toBeCloseTo(100, 0);
});

test('longitudes past 180 are wrapped, not dropped', async () => {
  const route = await plan([[179.98, 179.99, 180.01].map((lon) => ({ lat: -16.8, lon }))]);
  expect(route.lines.flat().map(({ lon }) => lon)).toEqual([179.98, 179.99, -179.99]);
});

test('a Garmin route follows the road between its route points', async () => {
  const route = await importFile(`<gpx><rte>
    <rtept lat="0" lon="0"><extensions><gpxx:RoutePointExtension>
      <gpxx:rpt lat="0" lon="0.01"/>
    </gpxx:RoutePointExtension></extensions></rtept>
    <rtept lat="0.01" lon="0.01"/>
  </rte></gpx>`);
  expect(route.distanceM).toBeCloseTo(2223.9, 1);
});

test('the gap between two segments 50 km apart is not drawn, counted or climbed', async () => {
  const route = await plan([
    road(corners('0,0 1000,0'), 20, () => 100),
    road(corners('51000,0 52000,0'), 20, () => 900),
  ]);
  expect(route.lines).toHaveLength(2);
  expect(route.outline).toHaveLength(2);
  expect(route.distanceM).toBeCloseTo(2000, -1);
  expect(route).toMatchObject({ ascentM: 0, climbs: [] });
});

describe('refusals', () => {
  test.each([
    ['', 'empty'],
    ['lat,lon\n46,8', 'not a GPX file'],
    ['<!doctype html><html><body>Sign in<br></body></html>', 'not a GPX file'],
    [routeGpx('None', [[]]), 'no track or route points'],
    [routeGpx('Pins', [], [{ ...at([0, 0]), name: 'Pin' }]), 'only waypoints'],
    [routeGpx('Dot', [[at([0, 0]), at([0, 0])]]), 'do not form a line'],
    [CLEAN.replaceAll('46.', '46,'), 'lat="46,0000'],
    [CLEAN.replace('</trkseg>', ''), 'damaged at “</trk>”'],
    [inTrack(`<a ${'b '.repeat(4e6)}/>`), 'damaged'],
    [inTrack(`<a ${'b="<>" '.repeat(1e6)}/>`), 'damaged'],
  ])('name the cause (%#)', async (contents, cause) => {
    expect(await refusalOf(contents)).toContain(cause);
  });

  test('a download cut off anywhere never gives half a route', async () => {
    for (let length = CLEAN.indexOf('<wpt'); length < CLEAN.length; length++) {
      expect(await refusalOf(CLEAN.slice(0, length))).toContain('cut off');
    }
  });

  test('a file over 10 MB is not read', async () => {
    const file = {
      name: 'big.gpx',
      sizeBytes: MAX_FILE_BYTES + 1,
      read: () => expect.unreachable(),
    };
    await expect(importRoute(file, async () => undefined)).rejects.toThrow('larger than 10 MB');
  });
});

test('entities that a file declares are neither expanded nor fetched', async () => {
  const laughs = Array.from(
    { length: 30 },
    (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`,
  );
  const doctype = `<!DOCTYPE gpx [<!ENTITY e0 "ha">${laughs.join('')}<!ENTITY other SYSTEM "package.json">]>`;
  const xml = routeGpx('&e30; &other;', [LINE]).replace('<gpx', `${doctype}<gpx`);
  expect((await importFile(xml)).name).toBe('&e30; &other;');
});

test('a mutated file gives a sound route or a refusal', async () => {
  const insertion = fc.oneof(
    fc.constantFrom(
      '',
      '<',
      '>',
      '"',
      '&#',
      '-',
      'e9',
      '<!--',
      '<![CDATA[',
      '<trkseg/>',
      '<gpx>',
      '</gpx>',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const edit = fc.tuple(fc.noBias(fc.nat(CLEAN.length)), fc.nat(3), insertion);
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 3 }), async (edits) => {
      const mutated = edits.reduce(
        (xml, [index, cut, added]) => xml.slice(0, index) + added + xml.slice(index + cut),
        CLEAN,
      );
      await importFile(mutated).then(
        (route) => {
          expect(route.distanceM).toBeGreaterThan(0);
          expect(route.distanceM - route.lines.at(-1)!.at(-1)!.distanceM).toBeCloseTo(0, 0);
          expect(route.profile?.altsM.every(Number.isFinite)).not.toBe(false);
        },
        (error) => expect(error).toBeInstanceOf(NoRouteError),
      );
    }),
    { numRuns: 2000 },
  );
});

describe('decimation', () => {
  test('keeps every corner, the full length, and a hill on a straight road', async () => {
    const stairs = Array.from({ length: 101 }, (_, n): Corner => [
      ((n + 1) >> 1) * 997,
      (n >> 1) * 3,
    ]);
    const route = await plan([road(stairs, 2, slopes([3000, 0], [800, 8], [800, -8]))]);
    const kept = route.lines.flat();
    expect(kept).toHaveLength(5000);
    for (const corner of stairs) {
      expect(kept.some((point) => distanceBetweenM(point, at(corner)) < 0.2)).toBe(true);
    }
    expect(route.distanceM / 50_000).toBeCloseTo(1, 2);
    expect(route.climbs).toHaveLength(1);
  });

  test('holds for thousands of tiny segments, and keeps the widest gap open', async () => {
    const starts = Array.from({ length: 8000 }, (_, n) => n * 15 + (n < 4000 ? 0 : 50_000));
    const route = await plan(starts.map((eastM) => [at([eastM, 0]), at([eastM + 10, 0])]));
    expect(countPoints(route.lines)).toBeLessThanOrEqual(5000);
    expect(countPoints(route.outline)).toBeLessThanOrEqual(80);
    expect(route.distanceM / 80_000).toBeCloseTo(1, 2);
    expect(route.lines.some(([first]) => distanceBetweenM(first!, at([110_000, 0])) < 1)).toBe(
      true,
    );
  });
});
