import { MINUTE } from '@organizer/core/dates/instant';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AppState, BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useDeviceSetting } from '../../data/device-settings';
import { deviceLock } from '../../platform/device-lock';
import { isAwayOnErrand } from '../../platform/errands';
import { Button } from '../../ui/button';
import { IsLocked } from '../../ui/dialog';
import { EmptyState } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';

/** Enough to find a file or take a photo. After that, the phone may be in other hands. */
const ERRAND_LIMIT = 2 * MINUTE;

interface Locking {
  errandBeganAt?: number;
}

function LockScreen({ errandBeganAt, onOpen }: Locking & { onOpen(): void }) {
  // A phone whose passcode was removed can prove nothing, and must not shut its owner out.
  const ask = useCallback(async () => (await deviceLock?.ask()) !== 'failed' && onOpen(), [onOpen]);

  // Asks once for each locking: on Android the passcode screen itself sends the app to the background.
  useEffect(() => {
    const onReturn = () =>
      errandBeganAt && Math.abs(Date.now() - errandBeganAt) < ERRAND_LIMIT ? onOpen() : void ask();
    if (AppState.currentState !== 'background') return onReturn();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      onReturn();
    });
    return () => subscription.remove();
  }, [errandBeganAt, ask, onOpen]);

  // Neither the keyboard nor Android's back button may reach the screens behind.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen title="Locked">
        <EmptyState
          icon="logo"
          title="Unlock to continue"
          text="Use your face, your fingerprint or this device’s passcode."
          action={<Button label="Unlock" onPress={ask} />}
        />
      </Screen>
    </View>
  );
}

/** Locks at launch and whenever the app leaves the screen. What is behind the lock keeps its state and its place. */
export function AppLock({ children }: { children: ReactNode }) {
  const [isOn] = useDeviceSetting('app-lock');
  const [locking, setLocking] = useState<Locking | null>(isOn ? {} : null);
  const open = useCallback(() => setLocking(null), []);

  useEffect(() => {
    void deviceLock?.hideInSwitcher(isOn);
    if (!isOn) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'background') return;
      const leaving = isAwayOnErrand() ? { errandBeganAt: Date.now() } : {};
      // An errand never opens a lock that was already shut.
      setLocking((earlier) => earlier ?? leaving);
    });
    return () => subscription.remove();
  }, [isOn]);

  return (
    <>
      <View collapsable={false} aria-hidden={locking !== null} style={{ flex: 1, opacity: locking ? 0 : 1 }}>
        <IsLocked value={locking !== null}>{children}</IsLocked>
      </View>
      {locking && <LockScreen {...locking} onOpen={open} />}
    </>
  );
}
