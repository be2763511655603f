import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/lib/module/svg/svgChart';
import type { EChartsOption } from 'echarts';
import { init, use as register } from 'echarts/core';
// Metro would bundle every kind of chart from the 'echarts/charts' index.
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import { memo, useEffect, useRef } from 'react';
import { font, useTheme, type Theme } from '@/ui/theme';
import type { Axis } from './axes';
import { CHART_HEIGHT_PT, MARGIN_PT, type Plot } from './plot';

register(SVGRenderer);

interface Props {
  plot: Plot;
  color: string;
  width: number;
}

export default memo(function ChartCanvas({ plot, color, width }: Props) {
  const { colors } = useTheme();
  const element = useRef(null);
  useEffect(() => {
    const chart = init(element.current, null, { renderer: 'svg', width, height: CHART_HEIGHT_PT });
    chart.setOption(toOption(plot, color, colors));
    return () => chart.dispose();
  }, [plot, color, colors, width]);
  return <SvgChart ref={element} handleGesture={false} />;
});

function toOption(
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
  const fade = [
    { offset: 0, color: `${color}66` },
    { offset: 1, color: `${color}0D` },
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
