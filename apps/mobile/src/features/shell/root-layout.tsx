import { SECOND } from '@organizer/core/dates/instant';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { sendCrash } from '../../data/crashes';
import { useObservable } from '../../data/observable';
import { restoreSession, session } from '../../data/session';
import { connection } from '../../platform/connection';
import { onUncaughtError } from '../../platform/uncaught-errors';
import { Theme } from '../../ui/theme';
import { ownerScreens } from './owner-screen';

export function RootLayout() {
  const { status } = useObservable(session);
  useEffect(() => void restoreSession(), []);
  useEffect(() => onUncaughtError(sendCrash), []);
  // While the owner types their password.
  useEffect(() => {
    const timer = setTimeout(ownerScreens.fetchAhead, SECOND);
    return () => clearTimeout(timer);
  }, []);
  if (status === 'loading') return null;

  return (
    <Theme>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'signed-in'}>
          <Stack.Screen name="(owner)" />
        </Stack.Protected>
        <Stack.Protected guard={status !== 'signed-in'}>
          {['sign-in', 'sign-up', 'code', 'reset'].map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={status !== 'signed-in' && connection.canChangeServer}>
          <Stack.Screen name="server" />
        </Stack.Protected>
      </Stack>
    </Theme>
  );
}
