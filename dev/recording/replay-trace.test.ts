import { expect, test } from 'vitest';
import { createTraceLines } from '@test/support/traces';
import { replayTrace } from './replay-trace';
import { parseTrace } from './trace-file';

const lines = createTraceLines();

test('a replayed trace keeps its events and sensor values', async () => {
  const { totals, segments } = await replayTrace(lines.join('\n'));
  expect(segments).toHaveLength(2);
  expect(totals).toMatchObject({
    distanceM: expect.closeTo(2000, -2),
    elapsedTimeS: 262,
    timerTimeS: 202,
    maxElevM: expect.closeTo(640, 0),
    avgHr: 140,
    avgCadenceRpm: 90,
    normalizedPowerW: expect.closeTo(200),
  });
});

test('a trace with only times and positions gains no sensor values', async () => {
  const { totals } = await replayTrace('t,lat,lon\n0,47,11\n30,47.001,11\n60,47.002,11');
  expect(totals).toMatchObject({
    distanceM: expect.closeTo(222.5, 0),
    avgHr: null,
    maxElevM: null,
  });
});

test.each(
  Object.entries({
    'a byte-order mark and CRLF': `\uFEFF${lines.join('\r\n')}\r\n`,
    'mixed line endings and blank lines': lines
      .map((line, index) => line + ['\n', '\r\n\r\n', '\r'][index % 3])
      .join(''),
    quotes: lines.map((line) => `"${line.replaceAll(',', '","')}"`).join('\n'),
    spaces: lines.join('\n').replaceAll(',', ' , '),
    semicolons: lines.join('\n').replaceAll(',', ';'),
    tabs: lines.join('\n').replaceAll(',', '\t'),
    'an upper-case header': [lines[0]!.toUpperCase(), ...lines.slice(1)].join('\n'),
    'columns in another order': lines.map((line) => line.split(',').reverse().join()).join('\n'),
    'repeated and reordered rows': [lines[0], ...lines.slice(1).reverse(), ...lines.slice(1)].join(
      '\n',
    ),
  }),
)('a trace with %s parses to the same rows', (_, text) => {
  expect(parseTrace(text)).toEqual(parseTrace(lines.join('\n')));
});

test.each([
  ['', 'The trace has no rows.'],
  ['<gpx></gpx>', 'Line 1: the header has no "t" column.'],
  ['t,lat,lon\n0,47,11\n\n1,north,11', 'Line 4: lat is "north", which is not a number.'],
  ['t,lat,lon\n0,91,11', 'Line 2: lat is 91, outside -90 to 90.'],
  ['t,lat,lon\n0,47,11\n1,47', 'Line 3: it has 2 cells, and the header 3.'],
  ['t,lat,lon\n0,47,', 'Line 2: it has only one of lat and lon.'],
  ['t,lat,lon\n,47,11', 'Line 2: t is empty.'],
  ['t,event,lat,lon\n0,stop,,', 'Line 2: event is "stop", not pause, resume or lap.'],
  ['t,lat,lon\n0,"47,11', 'Line 2: Quoted field unterminated.'],
])('%j is rejected', (text, message) => {
  expect(() => parseTrace(text)).toThrow(message);
});
