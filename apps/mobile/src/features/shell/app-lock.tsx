import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AppState, View } from 'react-native';
import { useDeviceSwitch } from '../../data/device-switches';
import { deviceLock } from '../../platform/device-lock';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/placeholders';
import { Screen } from '../../ui/screen';

/** Locks at launch and whenever the app leaves the screen. What is behind the lock keeps its state. */
export function AppLock({ children }: { children: ReactNode }) {
  const [isOn] = useDeviceSwitch('app-lock');
  const [isLocked, setLocked] = useState(isOn);

  // A phone whose passcode was removed can prove nothing, and must not shut its owner out.
  const unlock = useCallback(async () => setLocked((await deviceLock?.ask()) === 'failed'), []);

  useEffect(() => {
    void deviceLock?.hideInSwitcher(isOn);
    if (!isOn) return;
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && setLocked(true),
    );
    return () => subscription.remove();
  }, [isOn]);

  // Asks once for each locking: on Android the passcode screen itself sends the app to the background.
  useEffect(() => {
    if (!isLocked) return;
    if (AppState.currentState !== 'background') return void unlock();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      void unlock();
    });
    return () => subscription.remove();
  }, [isLocked, unlock]);

  return (
    <>
      <View style={{ flex: 1, display: isLocked ? 'none' : 'flex' }}>{children}</View>
      {isLocked && (
        <Screen title="Locked">
          <EmptyState
            icon="logo"
            title="Unlock to continue"
            text="Use your face, your fingerprint or this device’s passcode."
            action={<Button label="Unlock" onPress={unlock} />}
          />
        </Screen>
      )}
    </>
  );
}
