import { z } from 'zod';
import { connection } from '../platform/connection';
import { deviceStorage } from '../platform/device-storage';
import { observable } from './observable';

const SAVED = 'server';
// 10.0.2.2 is how an Android emulator reaches the computer that it runs on.
const LOCAL = /^http:\/\/(localhost|127\.0\.0\.1|10\.0\.2\.2)(:\d+)?$/;

export const serverUrl = observable(connection.serverUrl);

export const serverAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((text) => (text.includes('://') ? text : `https://${text}`).replace(/(\/app)?\/?$/, ''))
  .regex(/^https?:\/\/[a-z0-9.-]{1,253}(:\d{1,5})?$/, 'Enter an address such as organizer.example.com.')
  .refine(
    (url) => url.startsWith('https:') || LOCAL.test(url),
    'Use https. Plain http would show your password to the network.',
  );

export async function restoreServerAddress(): Promise<void> {
  serverUrl.set((await deviceStorage.get(SAVED)) ?? connection.serverUrl);
}

export async function setServerAddress(url: string): Promise<void> {
  await deviceStorage.set(SAVED, url);
  serverUrl.set(url);
}
