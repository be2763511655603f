import fc from 'fast-check';
import { expect, test } from 'vitest';
import { utf8 } from '@/core/bytes';
import { safeFileName } from './file-name';

test.each([
  ['Morning ride', 'Morning ride.gpx'],
  ['A & B <1/2> "☕"', 'A & B 1 2 ☕.gpx'],
  ['../../etc/passwd', 'etc passwd.gpx'],
  ['Col d’Izoard\r\n100%?', 'Col d’Izoard 100.gpx'],
  ['富士山', '富士山.gpx'],
  ['To be continued...', 'To be continued.gpx'],
  ['con', 'Ride con.gpx'],
  [' .. ', 'Ride.gpx'],
  ['🚴'.repeat(120), `${'🚴'.repeat(60)}.gpx`],
])('%j is saved as %j', (title, name) => {
  expect(safeFileName(title, 'gpx')).toBe(name);
});

test('any text gives one visible file of at most 255 bytes', () => {
  const unit = fc.oneof(
    fc.constantFrom(...'./\\ \0🚴'),
    fc.nat(0xffff).map((code) => String.fromCharCode(code)),
  );
  fc.assert(
    fc.property(fc.string({ unit, size: 'large' }), (title) => {
      const name = safeFileName(title, 'fit');
      expect(name).toMatch(/^[^./\\\s][^/\\\p{Cc}\p{Cs}]*\.fit$/u);
      expect(utf8(name).length).toBeLessThanOrEqual(255);
    }),
  );
});
