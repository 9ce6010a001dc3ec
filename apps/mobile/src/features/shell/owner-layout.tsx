import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useObservable } from '../../data/observable';
import { createQueryClient } from '../../data/server-data';
import { session } from '../../data/session';
import { usePresence } from '../../data/use-presence';
import { VaultContext } from '../../data/use-vault';
import { openVault, type Vault } from '../../data/vault';
import { Opening } from './opening';

function OwnerScreens({ ownerId }: { ownerId: string }) {
  const [vault, setVault] = useState<Vault | 'failed'>();
  const reportPresence = usePresence();

  useEffect(() => void openVault(ownerId).then(setVault, () => setVault('failed')), [ownerId]);
  useEffect(() => (typeof vault === 'object' ? vault.start() : undefined), [vault]);

  return (
    <View
      style={{ flex: 1 }}
      onStartShouldSetResponderCapture={() => {
        reportPresence();
        return false;
      }}
    >
      {typeof vault === 'object' ? (
        <VaultContext value={vault}>
          <Stack screenOptions={{ headerShown: false }} />
        </VaultContext>
      ) : (
        <Opening hasFailed={vault === 'failed'} />
      )}
    </View>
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
