import { useSyncExternalStore } from 'react';
import type { Scheme } from '../platform/types';
import { useVault } from './use-vault';

const defaults = {
  scheme: 'automatic' as Scheme | 'automatic',
  'hide-amounts': false,
  'app-lock': false,
  'guide-dismissed': false,
  notifications: false,
};
type Settings = typeof defaults;

/** A choice that belongs to this device, and goes with its copy at sign-out. */
export function useDeviceSetting<Name extends keyof Settings>(name: Name) {
  const { remember, snapshot } = useVault();
  const chosen = useSyncExternalStore(snapshot.subscribe, () => snapshot.get().settings.get(name));
  return [
    (chosen ?? defaults[name]) as Settings[Name],
    (next: Settings[Name]) => remember(name, next),
  ] as const;
}
