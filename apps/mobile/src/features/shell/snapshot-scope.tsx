import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { useObservable } from '../../data/observable';
import { SnapshotContext, useVault } from '../../data/use-vault';

/** The screen in front shows a change at once. Those behind it follow when there is time, or as they come forward. */
function SnapshotScope({ children }: { children: ReactNode }) {
  const latest = useObservable(useVault().snapshot);
  const lagging = useDeferredValue(latest);
  return <SnapshotContext value={useIsFocused() ? latest : lagging}>{children}</SnapshotContext>;
}

/** For a navigator's `screenLayout`. Each tab has its own, as a scope around them all would wake the hidden ones too. */
export const inSnapshotScope = ({ route, children }: { route: { name: string }; children: ReactElement }) =>
  route.name === '(tabs)' ? children : <SnapshotScope>{children}</SnapshotScope>;
