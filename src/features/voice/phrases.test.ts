import { expect, test } from 'vitest';
import { formatClimbPhrase, formatSegmentPhrase } from './phrases';

test.for([
  [1000, 121, 'metric', '1 kilometre in 2 minutes 1 second. Average 29.8 kilometres per hour.'],
  [500, 60, 'metric', '0.5 kilometres in 1 minute. Average 30 kilometres per hour.'],
  [32_187, 3600, 'imperial', '20 miles in 1 hour. Average 20 miles per hour.'],
  [0, 0.4, 'metric', '0 kilometres in 0 seconds. Average 0 kilometres per hour.'],
] as const)('formats a segment of %d m in %d s, %s', ([distanceM, timerTimeS, units, expected]) => {
  const segment = { index: 2, distanceM, timerTimeS, avgSpeedMps: distanceM / timerTimeS };
  expect(formatSegmentPhrase(segment, units)).toBe(`Segment 3: ${expected}`);
});

test.for([
  ['metric', 'Climb: 2.4 kilometres at 6 percent, rising 150 metres.'],
  ['imperial', 'Climb: 1.5 miles at 6 percent, rising 492 feet.'],
] as const)('formats a climb in %s units', ([units, expected]) => {
  const climb = { lengthM: 2400, heightM: 150, avgGradePercent: 6.25 };
  expect(formatClimbPhrase(climb, units)).toBe(expected);
});
