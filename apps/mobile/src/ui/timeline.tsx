import { View } from 'react-native';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Line } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { radius, space, tones } from './tokens';

export interface Stage {
  title: string;
  detail: string;
  when: string;
  icon: IconName;
  isDone: boolean;
  isCurrent?: boolean;
}

const RING = 2;

export function Timeline({ stages, tone }: { stages: Stage[]; tone: 'accent' | 'warn' }) {
  const colors = useColors();
  return (
    <Card>
      <View role="list">
        {stages.map(({ title, detail, when, icon, isDone, isCurrent }, index) => {
          const next = stages[index + 1];
          return (
            <Line key={title} role="listitem" gap="md" style={{ alignItems: 'stretch' }}>
              <View style={{ alignItems: 'center' }}>
                <View
                  style={{
                    padding: space.sm - RING,
                    borderWidth: RING,
                    borderRadius: radius.full,
                    borderColor: colors[isDone || isCurrent ? tone : 'sunken'],
                    backgroundColor: colors[isDone ? tone : isCurrent ? tones[tone].fill : 'sunken'],
                  }}
                >
                  <Icon
                    name={isDone ? 'check' : icon}
                    color={isDone ? 'surface' : isCurrent ? tone : 'muted'}
                    size={16}
                  />
                </View>
                {next && (
                  <View
                    style={{
                      flex: 1,
                      width: 2,
                      backgroundColor: colors[next.isDone || next.isCurrent ? tone : 'line'],
                    }}
                  />
                )}
              </View>
              <View style={{ flex: 1, paddingBottom: next ? space.md : 0 }}>
                <Line style={{ flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 }}>
                  <Text variant="row">{title}</Text>
                  <Text variant="label">{when}</Text>
                </Line>
                <Text variant="secondary">{detail}</Text>
              </View>
            </Line>
          );
        })}
      </View>
    </Card>
  );
}
