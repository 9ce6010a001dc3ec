import { View } from 'react-native';
import { onDemand } from '../on-demand';
import type { ChartProps } from './chart-canvas';

export const charts = onDemand(() => import('./chart-canvas'));

/** Each chart has its figures in text beside it, so a screen does not wait for the drawing, or fail without it. */
export function Chart(props: ChartProps) {
  const ChartCanvas = charts.useLoaded().module?.ChartCanvas;
  return (
    <View aria-hidden style={{ position: 'absolute', pointerEvents: props.onPress ? 'auto' : 'none' }}>
      {ChartCanvas && <ChartCanvas key={`${props.width} ${props.height}`} {...props} />}
    </View>
  );
}
