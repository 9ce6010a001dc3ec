import SkiaChart, { SkiaRenderer } from '@wuba/react-native-echarts/skiaChart';
import type { ChartRenderer } from './types';

export const chartRenderer: ChartRenderer = { name: 'skia', renderer: SkiaRenderer, Surface: SkiaChart };
