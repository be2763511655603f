import { expect, test } from 'vitest';
import { heartRateFormat, logFormat } from './formats';

// Bytes written by version 1.0.0. They are on riders' phones, so they must never be regenerated.
const LOG_BASE64 =
  'AYHAHwAKAoCQ5f4LgN3OrAHAjJJFgPDw5AH/P9IP8q24yAPhkPVtsugH+n5aggGwy3KcArABpAPIgwHuggGBQM4PA4FA0A8DgUDQDwKBwB/QDwYC//PIxQsAAACBQNAPAQ==';
const HEART_RATE_BASE64 = 'AQPSD5wC';

const RIDER_SETTINGS = { hrMax: 181, weightKg: 72.5, thresholdPowerW: 240 };

test('a released log unpacks with every column and event', () => {
  expect(logFormat.unpack(Buffer.from(LOG_BASE64, 'base64'))).toEqual([
    {
      kind: 'settings',
      tMs: 0,
      settings: { ...RIDER_SETTINGS, autoSegment: { mode: 'distance', value: 1609.344 } },
    },
    {
      kind: 'sample',
      tMs: 1001,
      fix: {
        lat: 47.8612345,
        lon: -11.5254321,
        altM: 640.25,
        speedMps: 8.125,
        hAccM: 4.5,
        vAccM: 6.5,
      },
      pressureHpa: 938.712,
      hr: 142,
      cadenceRpm: 88,
      powerW: 210,
      wheelM: 8.42,
      wheelSpeedMps: 8.375,
    },
    { kind: 'lap', tMs: 2000 },
    { kind: 'pause', tMs: 3000 },
    { kind: 'resume', tMs: 4000 },
    {
      kind: 'settings',
      tMs: 5000,
      settings: { ...RIDER_SETTINGS, autoSegment: { mode: 'time', value: 60 } },
    },
    { kind: 'finish', tMs: 6000 },
  ]);
});

test('released late heart rates unpack', () => {
  expect(heartRateFormat.unpack(Buffer.from(HEART_RATE_BASE64, 'base64'))).toEqual([
    { tMs: 1001, hr: 142 },
  ]);
});
