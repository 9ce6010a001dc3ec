import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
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
import { screenLayout } from './screen-layout';
import { SyncToasts } from './sync-toasts';

// Behind any other kind a browser gives a screen no size, and a list whose rows measure nothing draws them all.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

function OwnerScreens({ ownerId }: { ownerId: string }) {
  const [vault, setVault] = useState<Vault | 'failed'>();

  useEffect(() => void openVault(ownerId).then(setVault, () => setVault('failed')), [ownerId]);
  useEffect(() => (typeof vault === 'object' ? vault.start() : undefined), [vault]);

  // While the store opens.
  useEffect(charts.fetchAhead, []);
  if (typeof vault !== 'object') return <Opening hasFailed={vault === 'failed'} />;
  return (
    <VaultContext value={vault}>
      <ScheduledWarnings />
      <ChosenScheme>
        <AppLock>
          <Presence>
            <SyncToasts>
              <Stack screenLayout={screenLayout} screenOptions={{ headerShown: false, presentation }} />
            </SyncToasts>
            <IdentityDialog />
          </Presence>
        </AppLock>
      </ChosenScheme>
    </VaultContext>
  );
}

export function OwnerLayout() {
  const current = useObservable(session);
  const [queries] = useState(createQueryClient);
  useEffect(() => () => queries.clear(), [queries]);
  if (current.status !== 'signed-in') return null;
  return (
    <QueryClientProvider client={queries}>
      <OwnerScreens ownerId={current.ownerId} />
    </QueryClientProvider>
  );
}
