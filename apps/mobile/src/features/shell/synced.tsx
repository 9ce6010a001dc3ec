import { keyOf } from '@organizer/core/sync/record';
import { useNetworkState } from 'expo-network';
import type { ReactNode } from 'react';
import { useObservable } from '../../data/observable';
import type { Snapshot } from '../../data/store';
import { syncPositionOf } from '../../data/sync-position';
import { useSnapshot, useVault } from '../../data/use-vault';
import { Button } from '../../ui/button';
import { Skeleton } from '../../ui/placeholders';
import { Banner, type Status } from '../../ui/status';

export const pendingNote = ({ pendingKeys }: Snapshot, type: string, id: string): Status | false =>
  pendingKeys.has(keyOf({ type, id })) && { icon: 'pending', text: 'Pending, waiting to connect' };

// An owner who runs the server should hear that it is down, as no handover happens without it.
const OfflineBanner = () => (
  <Banner
    icon="offline"
    lead={useNetworkState().isInternetReachable ? 'The server does not answer.' : 'You’re offline.'}
    text="Your edits wait on this device until the connection is back."
  />
);

/** Says how syncing stands, and holds back its content until the whole register has arrived once. */
export function Synced({ children }: { children?: ReactNode }) {
  const { isOffline, edits } = useVault();
  const snapshot = useSnapshot();
  return (
    <>
      {useObservable(isOffline) && <OfflineBanner />}
      {[...snapshot.changes].map(([id, { refusal }]) =>
        refusal ? (
          <Banner
            key={id}
            icon="alert"
            tone="danger"
            lead="A change was not accepted."
            text={refusal}
            action={<Button variant="text" label="Dismiss" onPress={() => edits.dismissRefusal(id)} />}
          />
        ) : null,
      )}
      {syncPositionOf(snapshot).isComplete ? children : <Skeleton />}
    </>
  );
}
