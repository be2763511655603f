import { init } from 'echarts';
import { expect, test } from 'vitest';
import { DEFAULT_ACCENT } from '@/core/settings';
import { createTheme } from '@/ui/theme';
import { timeAxis, valueAxis } from './axes';
import { buildChartOption } from './chart-option';
import type { Plot } from './plot';

test('the area fill fades by stop-opacity, the only alpha that react-native-svg reads', () => {
  const plot: Plot = {
    across: timeAxis(60),
    up: valueAxis([100, 200], 100, true),
    points: [
      [0, 100],
      [60, 200],
    ],
  };
  const chart = init(null, null, { renderer: 'svg', ssr: true, width: 300, height: 140 });
  chart.setOption(buildChartOption(plot, '#00727E', createTheme('light', DEFAULT_ACCENT).colors));
  const svg = chart.renderToSVGString();
  chart.dispose();

  expect(svg.match(/stop-opacity="[^"]*"/g)).toEqual(['stop-opacity="0.4"', 'stop-opacity="0.05"']);
});
