import { type EChartsCoreOption, type EChartsType, init, use as register } from 'echarts/core';
import { install as lineChart } from 'echarts/lib/chart/line/install.js';
import { install as pieChart } from 'echarts/lib/chart/pie/install.js';
import { install as grid } from 'echarts/lib/component/grid/installSimple.js';
import { useEffect, useRef } from 'react';
import { chartRenderer } from '../../platform/chart-renderer';

export interface ChartProps {
  option: EChartsCoreOption;
  width: number;
  height: number;
  onPress?(index: number): void;
}

/** For one size. A new option is merged into the last, which is far quicker than starting again. */
export function ChartCanvas({ option, width, height, onPress }: ChartProps) {
  const { Surface, renderer, name } = chartRenderer;
  const surface = useRef<HTMLElement>(null);
  const chart = useRef<EChartsType>(null);

  useEffect(() => {
    // Not as this file loads, which is while the owner waits for their total. Repeats do nothing.
    register([renderer, pieChart, lineChart, grid]);
    chart.current = init(surface.current, 'light', { renderer: name as 'svg', width, height });
    return () => chart.current?.dispose();
  }, [width, height]);
  useEffect(() => chart.current?.setOption({ animation: false, ...option }), [option]);
  useEffect(() => {
    chart.current?.off('click');
    chart.current?.on('click', ({ dataIndex }) => onPress?.(dataIndex));
  }, [onPress]);

  return <Surface ref={surface} />;
}
