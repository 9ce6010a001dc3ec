import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useObservable } from '../../data/observable';
import { createQueryClient } from '../../data/server-data';
import { session } from '../../data/session';
import { VaultContext } from '../../data/use-vault';
import { openVault, type Vault } from '../../data/vault';
import { charts } from '../../ui/charts/chart';
import { ScheduledWarnings } from '../handover/notifications';
import { IdentityDialog } from '../security/identity-dialog';
import { AppLock } from './app-lock';
import { ChosenScheme } from './chosen-scheme';
import { Opening } from './opening';
import { Presence } from './presence';
import { SyncToasts } from './sync-toasts';

function OwnerScreens({ ownerId, children }: PropsWithChildren<{ ownerId: string }>) {
  const [vault, setVault] = useState<Vault | 'failed'>();

  useEffect(() => void openVault(ownerId).then(setVault, () => setVault('failed')), [ownerId]);
  useEffect(() => (typeof vault === 'object' ? vault.start() : undefined), [vault]);

  // While the store opens.
  useEffect(() => void charts.fetchAhead(), []);
  if (typeof vault !== 'object') return <Opening hasFailed={vault === 'failed'} />;
  return (
    <VaultContext value={vault}>
      <ScheduledWarnings />
      <ChosenScheme>
        <AppLock>
          <Presence>
            <SyncToasts>{children}</SyncToasts>
            <IdentityDialog />
          </Presence>
        </AppLock>
      </ChosenScheme>
    </VaultContext>
  );
}

/** Shows its children once the owner's copy on this device is open. */
export function OpenVault({ children }: PropsWithChildren) {
  const current = useObservable(session);
  const [queries] = useState(createQueryClient);
  useEffect(() => () => queries.clear(), [queries]);
  if (current.status !== 'signed-in') return null;
  return (
    <QueryClientProvider client={queries}>
      <OwnerScreens ownerId={current.ownerId}>{children}</OwnerScreens>
    </QueryClientProvider>
  );
}
