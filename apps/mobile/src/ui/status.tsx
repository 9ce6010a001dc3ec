import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Line } from './stack';
import { Text } from './text';
import { useColors, useLayout } from './theme';
import { radius, space, type Tone, tones } from './tokens';

/** Always an icon and words, never color alone. */
export interface Status {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export function Note({ icon, text, tone = 'neutral' }: Status) {
  const { fontScale } = useLayout();
  return (
    <Line gap="xs" style={{ alignItems: 'flex-start' }}>
      <View style={{ paddingTop: 2 * fontScale }}>
        <Icon name={icon} color={tones[tone].ink} size={16 * fontScale} />
      </View>
      <Text variant="secondary" color={tones[tone].ink}>
        {text}
      </Text>
    </Line>
  );
}

export const ErrorNote = ({ message, id }: { message?: string; id?: string }) =>
  message ? (
    <View id={id} role="alert">
      <Note icon="alert" tone="danger" text={message} />
    </View>
  ) : null;

export function Badge({ tone = 'neutral', ...status }: Status) {
  const backgroundColor = useColors()[tones[tone].fill];
  return (
    <View
      role="status"
      style={{
        paddingVertical: space.xs,
        paddingHorizontal: space.md,
        borderRadius: radius.full,
        backgroundColor,
      }}
    >
      <Note tone={tone} {...status} />
    </View>
  );
}

export function Banner({
  icon,
  text,
  tone = 'neutral',
  lead,
  action,
}: Status & { lead?: string; action?: ReactNode }) {
  const backgroundColor = useColors()[tones[tone].fill];
  return (
    <Line
      gap="md"
      style={{ alignItems: 'flex-start', padding: space.md, borderRadius: radius.control, backgroundColor }}
    >
      <Icon name={icon} color={tones[tone].ink} />
      <View style={{ flex: 1 }}>
        <Text variant="secondary" color="text">
          {lead ? <Text variant="label" style={{ fontWeight: '600' }}>{`${lead} `}</Text> : null}
          {text}
        </Text>
        {action && <Line style={{ marginLeft: -space.xs, marginBottom: -space.sm }}>{action}</Line>}
      </View>
    </Line>
  );
}
