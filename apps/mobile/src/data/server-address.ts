import { connection } from '../platform/connection';
import { deviceStorage } from '../platform/device-storage';
import { observable } from './observable';

const SAVED = 'server';

export const serverUrl = observable(connection.serverUrl);

export async function restoreServerAddress(): Promise<void> {
  serverUrl.set((await deviceStorage.get(SAVED)) ?? connection.serverUrl);
}

export async function setServerAddress(url: string): Promise<void> {
  await deviceStorage.set(SAVED, url);
  serverUrl.set(url);
}
