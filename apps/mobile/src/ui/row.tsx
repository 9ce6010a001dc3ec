import type { ReactNode } from 'react';
import { type PressableProps, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Line } from './stack';
import { Note, type Status } from './status';
import { Text } from './text';
import { useColors, useLayout } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './touchable';

export interface RowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  title: string;
  /** A link among rows that are not, or the sum of the rows above. */
  titleAs?: 'link' | 'total';
  detail?: string;
  note?: Status | false;
  leading?: ReactNode;
  /** Below the words. */
  children?: ReactNode;
  /** A row that can be pressed shows an arrow unless it is given something else, or null. */
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress?(): void;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  // So that with large text an amount moves below its name, and is never cut.
  wrapping: { flex: 1, flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 2 },
});

// A card cuts off what lies outside it, so the focus ring is drawn inside the row.
const ringInside = { outlineOffset: -4, borderRadius: radius.card };

export function Row({
  title,
  titleAs,
  detail,
  note,
  leading,
  onPress,
  trailing = onPress && <Icon name="forward" />,
  isSelected,
  children,
  ...access
}: RowProps) {
  const colors = useColors();
  const { fontScale } = useLayout();
  const selection = isSelected && { backgroundColor: colors.accentSoft, borderRadius: 0 };
  const content = (
    <>
      {leading}
      <Line style={styles.wrapping}>
        <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 110 * fontScale }}>
          <Text variant={titleAs ? 'section' : 'row'} color={titleAs === 'link' ? 'accent' : 'text'}>
            {title}
            {titleAs === 'link' && '\u00a0›'}
          </Text>
          {detail ? <Text variant="secondary">{detail}</Text> : null}
          {note && <Note {...note} />}
          {children}
        </View>
        {trailing}
      </Line>
    </>
  );
  if (!onPress) return <View style={[styles.row, selection]}>{content}</View>;
  return (
    <Touchable {...access} onPress={onPress} style={[styles.row, ringInside, selection]}>
      {content}
    </Touchable>
  );
}
