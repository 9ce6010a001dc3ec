import { localDateOf } from '@organizer/core/dates/calendar-date';
import { createContext, useContext } from 'react';
import { useObservable } from './observable';
import { serverNow } from './sync-position';
import type { Vault } from './vault';

export const VaultContext = createContext<Vault | null>(null);

export function useVault(): Vault {
  const vault = useContext(VaultContext);
  if (!vault) throw new Error('This screen needs a signed-in owner');
  return vault;
}

export const useSnapshot = () => useObservable(useVault().snapshot);

/** By the server's clock, so that a wrong device clock cannot date a value into the future. */
export const useToday = () => localDateOf(serverNow(useSnapshot()));
