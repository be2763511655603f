import { expect, test } from 'vitest';
import type { Measurement } from './profiles';
import { createSourceSelector } from './source-selector';

/** Returns the selector's result for the last input. Source A has priority over source B. */
function selectLast(...inputs: [nowS: number, sourceId: 'A' | 'B', Measurement][]) {
  const selectValues = createSourceSelector();
  return inputs
    .map(([nowS, sourceId, measurement]) =>
      selectValues(sourceId, measurement, nowS * 1000, ['A', 'B']),
    )
    .at(-1);
}

test('of two active sources, the one with lower priority is dropped', () => {
  expect(selectLast([0, 'A', { powerW: 200 }], [0, 'B', { powerW: 190 }])).toEqual({});
});

test('each metric is selected separately', () => {
  const selected = selectLast([0, 'A', { powerW: 200 }], [0, 'B', { powerW: 190, cadenceRpm: 90 }]);
  expect(selected).toEqual({ cadenceRpm: 90 });
});

test('zeros from an idle source are dropped while another source is active', () => {
  expect(selectLast([0, 'B', { powerW: 200 }], [0, 'A', { powerW: 0 }])).toEqual({});
});

test('a zero from the selected source is passed on', () => {
  expect(selectLast([0, 'A', { powerW: 200 }], [1, 'A', { powerW: 0 }])).toEqual({ powerW: 0 });
});

test('a source stays selected between two revolutions at walking pace', () => {
  expect(selectLast([0, 'A', { wheelM: 2 }], [3, 'B', { wheelM: 2 }])).toEqual({});
});

test('the next source is selected after 4 s without a value', () => {
  expect(selectLast([0, 'A', { hr: 150 }], [4, 'B', { hr: 148 }])).toEqual({ hr: 148 });
});

test('a returning wheel sensor does not repeat the distance that another one reported', () => {
  const selected = selectLast(
    [0, 'A', { wheelM: 8 }],
    [59, 'B', { wheelM: 8 }],
    [60, 'A', { wheelM: 480 }],
  );
  expect(selected).toEqual({ wheelM: 0 });
});
