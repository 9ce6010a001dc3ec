import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePresence } from '../../data/use-presence';
import { PressListener } from '../../ui/touchable';

/** Any touch inside shows that the owner is here. The lock screen lies outside, as anyone can touch that. */
export function Presence({ children }: { children: ReactNode }) {
  const report = usePresence();
  return (
    <View
      style={{ flex: 1 }}
      onStartShouldSetResponderCapture={() => {
        report();
        return false;
      }}
    >
      <PressListener value={report}>{children}</PressListener>
    </View>
  );
}
