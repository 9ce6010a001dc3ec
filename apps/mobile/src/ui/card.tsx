import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column, Line } from './stack';
import { Text } from './text';
import { useColors, useLayout } from './theme';
import { type Color, radius, space } from './tokens';

export function Card({ fill = 'surface', children }: { fill?: Color; children: ReactNode }) {
  const colors = useColors();
  const borderColor = colors[fill === 'surface' ? 'line' : fill];
  return (
    <Column
      gap="sm"
      style={{
        padding: space.lg,
        borderRadius: radius.card,
        borderWidth: 1,
        borderColor,
        backgroundColor: colors[fill],
      }}
    >
      {children}
    </Column>
  );
}

const slice = StyleSheet.create({
  any: { overflow: 'hidden', borderWidth: 1, borderBottomWidth: 0 },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});

/** One row's part of a card, for lists that draw their rows one at a time. */
export function CardSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  const colors = useColors();
  return (
    <View
      style={[
        slice.any,
        isFirst && slice.first,
        isLast && slice.last,
        { backgroundColor: colors.surface, borderColor: colors.line },
      ]}
    >
      {children}
    </View>
  );
}

/** A card of rows, with a line between each two. */
export function Rows({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

export interface SectionHeaderProps {
  title: string;
  icon?: IconName & Color;
  aside?: ReactNode;
}

const header = StyleSheet.create({
  any: { flexWrap: 'wrap', rowGap: 0 },
  // Nearer to what it names than to what came before.
  aboveCard: { paddingVertical: space.sm, paddingHorizontal: space.xs },
  // A button keeps its touch target, and makes the header no taller.
  action: { marginVertical: -11 },
});

function Header({ title, icon, aside, style }: SectionHeaderProps & Pick<ViewProps, 'style'>) {
  const { fontScale } = useLayout();
  return (
    <Line style={[header.any, style]}>
      {icon && <Icon name={icon} color={icon} />}
      <Text role="heading" aria-level={2} variant="section" style={{ flexGrow: 1 }}>
        {title}
      </Text>
      {typeof aside === 'string' ? (
        <Text variant="secondary">{aside}</Text>
      ) : (
        aside && <View style={fontScale <= 1 && header.action}>{aside}</View>
      )}
    </Line>
  );
}

export const CardTitle = (props: SectionHeaderProps) => <Header {...props} />;
export const SectionHeader = (props: SectionHeaderProps) => <Header {...props} style={header.aboveCard} />;

export const Section = ({ children, ...props }: SectionHeaderProps & { children: ReactNode }) => (
  <View>
    <SectionHeader {...props} />
    <Column gap="sm">{children}</Column>
  </View>
);
