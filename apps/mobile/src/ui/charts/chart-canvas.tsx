import { type EChartsCoreOption, init, use as register } from 'echarts/core';
import { install as lineChart } from 'echarts/lib/chart/line/install.js';
import { install as pieChart } from 'echarts/lib/chart/pie/install.js';
import { install as grid } from 'echarts/lib/component/grid/installSimple.js';
import { useEffect, useRef } from 'react';
import { chartRenderer } from '../../platform/chart-renderer';

const { Surface, renderer, name } = chartRenderer;
register([renderer, pieChart, lineChart, grid]);

export interface ChartProps {
  option: EChartsCoreOption;
  width: number;
  height: number;
  onPress?(index: number): void;
}

export function ChartCanvas({ option, width, height, onPress }: ChartProps) {
  const surface = useRef<HTMLElement>(null);

  useEffect(() => {
    const chart = init(surface.current, 'light', { renderer: name as 'svg', width, height });
    chart.setOption({ animation: false, ...option });
    chart.on('click', ({ dataIndex }) => onPress?.(dataIndex));
    return () => chart.dispose();
  }, [option, width, height, onPress]);

  return <Surface ref={surface} />;
}
