import { lazy, Suspense } from 'react';
import { View } from 'react-native';
import type { ChartProps } from './chart-canvas';

// Each chart has its figures in text beside it, so a screen does not wait for the drawing, or fail without it.
const ChartCanvas = lazy(() => import('./chart-canvas').catch(() => ({ default: () => <View /> })));

export const Chart = (props: ChartProps) => (
  <View aria-hidden style={{ position: 'absolute' }}>
    <Suspense>
      <ChartCanvas {...props} />
    </Suspense>
  </View>
);
