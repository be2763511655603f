import { expect, test } from 'vitest';
import { parseName, parseNumber } from './typed-input';

const WEIGHT = { min: 20, max: 250, unit: 'kg', decimals: 1 };

test.each([
  ['72,5', 72.5],
  [' 72.5 ', 72.5],
  ['72,', 72],
  ['20', 20],
  ['250', 250],
  ['72.46', 72.5],
])('"%s" is %d', (text, expected) => {
  expect(parseNumber(text, WEIGHT)).toBe(expected);
});

test.each(['', '19,9', '251', '-70', '7e1', '0x40', '70 kg', '7,0,0'])(
  '"%s" is refused with the range',
  (text) => {
    expect(() => parseNumber(text, WEIGHT)).toThrow('Enter a number from 20 to 250 kg.');
  },
);

test('a name is one trimmed line, and not blank', () => {
  expect(parseName('  A & B\n<1/2> ')).toBe('A & B <1/2>');
  expect(() => parseName(' \n')).toThrow('Enter a name.');
});
