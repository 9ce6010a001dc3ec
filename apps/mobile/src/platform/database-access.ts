import { getRandomBytes } from 'expo-crypto';
import { deviceStorage } from './device-storage';
import type { DatabaseAccess } from './types';

export const databaseAccess: DatabaseAccess = {
  async key() {
    const known = await deviceStorage.get('database-key');
    if (known) return known;
    const key = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');
    await deviceStorage.set('database-key', key);
    return key;
  },
  // A phone runs one copy of the app.
  exclusively: async () => {},
  takeOver: () => {},
};
