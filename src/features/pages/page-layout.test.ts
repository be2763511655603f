import fc from 'fast-check';
import { expect, test } from 'vitest';
import { slotsOf } from '@/core/fields/default-pages';
import { FIELD_TYPES } from '@/core/fields/field-table';
import { layOutLegibleCells, layOutPage, valueSizeIn } from './page-layout';

const sideLength = fc.integer({ min: 200, max: 900 });
const pageSize = fc.record({ width: sideLength, height: sideLength });
const slotList = fc
  .array(fc.constantFrom(...FIELD_TYPES), { minLength: 1, maxLength: 8 })
  .map((types) => slotsOf('ride', ...types));

test('one cell per slot covers the whole page', () => {
  fc.assert(
    fc.property(slotList, pageSize, (slots, size) => {
      const cells = layOutPage(slots, size);
      const totalArea = cells.reduce((sum, cell) => sum + cell.width * cell.height, 0);
      expect(cells).toHaveLength(slots.length);
      expect(totalArea).toBeCloseTo(size.width * size.height);
    }),
  );
});

test('the first cell is the largest', () => {
  fc.assert(
    fc.property(slotList, pageSize, (slots, size) => {
      const [firstCell, ...otherCells] = layOutPage(slots, size);
      for (const cell of otherCells) {
        expect(cell.height).toBeLessThan(firstCell!.height);
        expect(cell.valueSize).toBeLessThanOrEqual(firstCell!.valueSize);
      }
    }),
  );
});

test.each([
  ['speed', ['0.0', '9.9', '11.1', '68.4']],
  ['grade', ['0.0', '−0.1', '12.5', '−40.0']],
  ['time', ['0:00', '9:59', '59:59']],
  ['power', ['0', '99', '999']],
] as const)('%s has one font size for %j', (type, texts) => {
  const [cell] = layOutPage(slotsOf('ride', type), { width: 390, height: 560 });
  expect(new Set(texts.map((text) => valueSizeIn(cell!, text))).size).toBe(1);
});

test('no slot is omitted on the smallest phone without a banner', () => {
  fc.assert(
    fc.property(slotList, (slots) => {
      expect(layOutLegibleCells(slots, { width: 320, height: 360 })).toHaveLength(slots.length);
    }),
  );
});

test.each([
  [243, 7],
  [148, 2],
  [20, 1],
])('a page of %i pt shows the first %i of 8 slots', (height, expectedCount) => {
  const slots = slotsOf('ride', ...FIELD_TYPES.slice(0, 8));
  expect(layOutLegibleCells(slots, { width: 320, height })).toHaveLength(expectedCount);
});
