import { useSnapshot, useVault } from './use-vault';

/** A choice that belongs to this device, is off at first, and goes with its copy at sign-out. */
export function useDeviceSwitch(name: 'hide-amounts' | 'app-lock' | 'guide-dismissed' | 'notifications') {
  const { remember } = useVault();
  return [useSnapshot().settings.get(name) === true, (isOn: boolean) => remember(name, isOn)] as const;
}
