// Only the package's root resolves to its browser form.
import { SVGRenderer, SvgChart } from '@wuba/react-native-echarts';
import type { ChartRenderer } from './types';

export const chartRenderer: ChartRenderer = { name: 'svg', renderer: SVGRenderer, Surface: SvgChart };
