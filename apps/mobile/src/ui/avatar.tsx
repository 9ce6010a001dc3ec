import { View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { radius } from './tokens';

export function Avatar({ name }: { name: string }) {
  const initials = name
    .split(' ')
    .slice(0, 2)
    .map(([first]) => first?.toUpperCase());
  return (
    <View
      aria-hidden
      style={{
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.full,
        backgroundColor: useColors().sunken,
      }}
    >
      <Text variant="label" maxFontSizeMultiplier={1.1}>
        {initials.join('')}
      </Text>
    </View>
  );
}
