import { describe, expect, test } from 'vitest';
import { ACCENT_HEX } from '@/core/settings';
import { createTheme } from './theme';

function luminance(hex: string) {
  const channel = (at: number) => {
    const share = parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

function contrast(a: string, b: string) {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(['light', 'dark'] as const)('in the %s theme', (scheme) => {
  test.each(Object.entries(ACCENT_HEX))(
    'all text reaches 4.5:1 with the %s accent',
    (_, accent) => {
      const { colors, effort } = createTheme(scheme, accent);
      const { text, muted, info, success, warning, danger, route } = colors;
      for (const ink of [text, muted, info, success, warning, danger, route, colors.accent]) {
        for (const ground of [colors.instrument, colors.background, colors.surface, colors.fill]) {
          expect.soft(contrast(ink, ground), `${ink} on ${ground}`).toBeGreaterThanOrEqual(4.5);
        }
      }
      for (const ground of [colors.accent, success, warning, danger, ...effort]) {
        expect.soft(contrast(colors.onAccent, ground), `on ${ground}`).toBeGreaterThanOrEqual(4.5);
      }
    },
  );
});
