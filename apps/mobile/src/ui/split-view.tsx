import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { size } from './tokens';

interface Props {
  isSplit: boolean;
  /** The list. */
  children: ReactNode;
  detail: ReactNode;
  whenNoDetail: string;
}

export function SplitView({ isSplit, children, detail, whenNoDetail }: Props) {
  const colors = useColors();
  const placeholder = (
    <View role="region" aria-label="Details" style={{ margin: 'auto' }}>
      <Text color="muted">{whenNoDetail}</Text>
    </View>
  );
  return (
    <View style={{ flex: 1, flexDirection: 'row', backgroundColor: colors.bg }}>
      <View
        style={
          isSplit ? { width: size.listPane, borderRightWidth: 1, borderColor: colors.line } : { flex: 1 }
        }
      >
        {children}
      </View>
      {isSplit && (detail ?? placeholder)}
    </View>
  );
}
