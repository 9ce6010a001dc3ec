import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, useDeferredValue } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useObservable } from '../../data/observable';
import { syncPositionOf } from '../../data/sync-position';
import { SnapshotContext, useSnapshot, useVault } from '../../data/use-vault';
import { useFocusReturn } from '../../platform/focus-return';
import { Screen } from '../../ui/screen';
import { Synced } from './synced';

/** The screen in front shows a change at once. Those behind it follow when there is time, or as they come forward. */
function SnapshotScope({ children }: PropsWithChildren) {
  const latest = useObservable(useVault().snapshot);
  const lagging = useDeferredValue(latest);
  return <SnapshotContext value={useIsFocused() ? latest : lagging}>{children}</SnapshotContext>;
}

/** A link can open a screen before the first sync, when an asset would seem deleted and an import would match nothing. */
const OnceArrived = ({ children }: PropsWithChildren) =>
  syncPositionOf(useSnapshot()).isComplete ? (
    children
  ) : (
    <Screen title="Opening…" back="/">
      <Synced />
    </Screen>
  );

/** In a browser the other screens lie behind this one, where the keyboard would go on reaching them. */
const Page = (props: ViewProps) => (
  <View
    {...props}
    style={[{ flex: 1 }, !useIsFocused() && Platform.select<object>({ web: { visibility: 'hidden' } })]}
  />
);

/** With no scope, as one around all the tabs would wake the hidden ones too. */
export const StackLayer = ({ children }: PropsWithChildren) => (
  <Page {...useFocusReturn(useIsFocused())}>{children}</Page>
);

export const TabPage = ({ children }: PropsWithChildren) => (
  <Page>
    <SnapshotScope>{children}</SnapshotScope>
  </Page>
);

/** Any screen that opens over the tabs. */
export const StackPage = ({ children }: PropsWithChildren) => (
  <StackLayer>
    <SnapshotScope>
      <OnceArrived>{children}</OnceArrived>
    </SnapshotScope>
  </StackLayer>
);
