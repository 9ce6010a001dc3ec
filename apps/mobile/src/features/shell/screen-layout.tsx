import { useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';
import { Platform, View } from 'react-native';
import { useObservable } from '../../data/observable';
import { SnapshotContext, useVault } from '../../data/use-vault';

/** The screen in front shows a change at once. Those behind it follow when there is time, or as they come forward. */
function SnapshotScope({ children }: { children: ReactNode }) {
  const latest = useObservable(useVault().snapshot);
  const lagging = useDeferredValue(latest);
  return <SnapshotContext value={useIsFocused() ? latest : lagging}>{children}</SnapshotContext>;
}

/** In a browser the other screens lie behind this one, where the keyboard would go on reaching them. */
const Page = ({ children }: { children: ReactNode }) => (
  <View style={[{ flex: 1 }, !useIsFocused() && Platform.select<object>({ web: { visibility: 'hidden' } })]}>
    {children}
  </View>
);

/** Each tab has a scope of its own, as one around them all would wake the hidden ones too. */
export const screenLayout = ({ route, children }: { route: { name: string }; children: ReactNode }) => (
  <Page>{route.name === '(tabs)' ? children : <SnapshotScope>{children}</SnapshotScope>}</Page>
);
