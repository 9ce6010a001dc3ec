import { useSyncExternalStore } from 'react';
import { useVault } from './use-vault';

/** A choice that belongs to this device, is off at first, and goes with its copy at sign-out. */
export function useDeviceSwitch(name: 'hide-amounts' | 'app-lock' | 'guide-dismissed' | 'notifications') {
  const { remember, snapshot } = useVault();
  const isOn = useSyncExternalStore(snapshot.subscribe, () => snapshot.get().settings.get(name) === true);
  return [isOn, (next: boolean) => remember(name, next)] as const;
}
