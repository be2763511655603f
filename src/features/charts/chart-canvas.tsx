import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/lib/module/svg/svgChart';
import { init, use as register, type EChartsType } from 'echarts/core';
// Metro would bundle every kind of chart from the 'echarts/charts' index.
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import { memo, useEffect, useRef } from 'react';
import { createSerialQueue } from '@/core/serial-queue';
import { useTheme } from '@/ui/theme';
import { useServices } from '../use-services';
import { buildChartOption } from './chart-option';
import { CHART_HEIGHT_PT, type Plot } from './plot';

register(SVGRenderer);

/** ECharts renders synchronously, so charts that mount together render in separate tasks. */
const enqueueRender = createSerialQueue();

interface Props {
  plot: Plot;
  color: string;
  width: number;
}

export default memo(function ChartCanvas({ plot, color, width }: Props) {
  const { colors } = useTheme();
  const { clock } = useServices();
  const element = useRef(null);
  useEffect(() => {
    let chart: EChartsType | undefined;
    let isCancelled = false;
    void enqueueRender(async () => {
      await clock.breathe();
      if (isCancelled || !element.current) return;
      chart = init(element.current, null, { renderer: 'svg', width, height: CHART_HEIGHT_PT });
      chart.setOption(buildChartOption(plot, color, colors));
    });
    return () => {
      isCancelled = true;
      chart?.dispose();
    };
  }, [clock, plot, color, colors, width]);
  return <SvgChart ref={element} handleGesture={false} />;
});
