import { View } from 'react-native';
import { useColors } from './theme';
import { radius, space } from './tokens';

/** Always stands beside the same figure in words. */
export function Progress({ fraction }: { fraction: number }) {
  const colors = useColors();
  const bar = { height: space.sm, borderRadius: radius.full };
  return (
    <View style={{ ...bar, flexGrow: 1, backgroundColor: colors.sunken }}>
      <View style={{ ...bar, width: `${fraction * 100}%`, backgroundColor: colors.accent }} />
    </View>
  );
}
