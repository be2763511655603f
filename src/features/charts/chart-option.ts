import type { EChartsOption } from 'echarts';
import { color as echartsColor } from 'echarts/core';
import { font, type Theme } from '@/ui/theme';
import type { Axis } from './axes';
import { MARGIN_PT, type Plot } from './plot';

export function buildChartOption(
  { across, up, points }: Plot,
  color: string,
  colors: Theme['colors'],
): EChartsOption {
  const toAxis = ({ min, max, step, label }: Axis, labelsEnds: boolean) => ({
    type: 'value' as const,
    min,
    max,
    interval: step,
    axisLine: { show: false },
    axisTick: { show: false },
    axisLabel: {
      formatter: (value: number) => label(value),
      color: colors.muted,
      fontFamily: font.text,
      fontSize: 12,
      showMinLabel: labelsEnds,
      showMaxLabel: labelsEnds,
    },
  });
  // react-native-svg ignores the alpha of a stop's colour. ECharts moves it to `stop-opacity`
  // only from the `rgba()` notation.
  const fade = [
    { offset: 0, color: echartsColor.modifyAlpha(color, 0.4) },
    { offset: 1, color: echartsColor.modifyAlpha(color, 0.05) },
  ];
  return {
    animation: false,
    grid: { ...MARGIN_PT, outerBoundsMode: 'none' },
    xAxis: { ...toAxis(across, false), splitLine: { show: false } },
    yAxis: {
      ...toAxis(up, true),
      position: 'right',
      splitLine: { lineStyle: { color: colors.rule, width: 0.5 } },
    },
    series: {
      type: 'line',
      data: points,
      silent: true,
      showSymbol: false,
      lineStyle: { color, width: 1.25, join: 'round' },
      areaStyle: {
        origin: 'start',
        opacity: 1,
        color: { type: 'linear', x: 0, y: 0, x2: 0, y2: 1, colorStops: fade },
      },
    },
  };
}
