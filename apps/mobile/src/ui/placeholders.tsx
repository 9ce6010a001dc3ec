import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { type IconName, IconTile } from './icon';
import { Column } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space } from './tokens';

export const EmptyState = ({
  icon,
  title,
  text,
  action,
}: {
  icon: IconName;
  title: string;
  text: string;
  action?: ReactNode;
}) => (
  <Card>
    <Column gap="sm" style={{ alignItems: 'center', paddingVertical: space.sm }}>
      <IconTile name={icon} />
      <Text role="heading" aria-level={2} variant="heading" style={{ textAlign: 'center' }}>
        {title}
      </Text>
      <Text variant="secondary" style={{ textAlign: 'center' }}>
        {text}
      </Text>
    </Column>
    {action}
  </Card>
);

export function Skeleton() {
  const backgroundColor = useColors().sunken;
  return (
    <Column role="progressbar" aria-label="Loading">
      {[120, 64, 192].map((height) => (
        <View key={height} style={{ height, borderRadius: radius.card, backgroundColor }} />
      ))}
    </Column>
  );
}
