import { localDateOf } from '@organizer/core/dates/calendar-date';
import { type Context, createContext, useContext } from 'react';
import type { Snapshot } from './store';
import { serverNow } from './sync-position';
import type { Vault } from './vault';

export const VaultContext = createContext<Vault | null>(null);

export const SnapshotContext = createContext<Snapshot | null>(null);

function useOwners<T>(context: Context<T | null>): T {
  const value = useContext(context);
  if (!value) throw new Error('This screen needs a signed-in owner');
  return value;
}

export const useVault = (): Vault => useOwners(VaultContext);
export const useSnapshot = (): Snapshot => useOwners(SnapshotContext);

/** By the server's clock, so that a wrong device clock cannot date a value into the future. */
export const useToday = () => localDateOf(serverNow(useSnapshot()));
