import { SECOND } from '@organizer/core/dates/instant';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { sendCrash } from '../../data/crashes';
import { useObservable } from '../../data/observable';
import { session } from '../../data/session';
import { connection } from '../../platform/connection';
import { onUncaughtError } from '../../platform/uncaught-errors';
import { Theme, useColors } from '../../ui/theme';
import { useAwaitedLink } from './awaited-link';
import { ownerScreens } from './owner-screen';
import { startUp } from './start-up';

function RootScreens() {
  const { status } = useObservable(session);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => void startUp().catch(setFailure), []);
  useEffect(() => onUncaughtError(sendCrash), []);
  // While the owner types their password.
  useEffect(() => {
    const timer = setTimeout(ownerScreens.fetchAhead, SECOND);
    return () => clearTimeout(timer);
  }, []);
  useAwaitedLink(status);
  const backgroundColor = useColors().bg;
  // The keychain refuses while the phone is locked. The error screen offers another try.
  if (failure) throw failure;
  if (status === 'loading') return null;
  return (
    <>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}>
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
    </>
  );
}

export const RootLayout = () => (
  <Theme>
    <RootScreens />
  </Theme>
);
