import { getRandomBytes } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { deviceStorage } from './device-storage';
import type { DatabaseAccess } from './types';

/** expo-sqlite makes it for its first database. */
const databaseFolder = () => new Directory(Paths.document, 'SQLite');

export const databaseAccess: DatabaseAccess = {
  async key() {
    const known = await deviceStorage.get('database-key');
    if (known) return known;
    // A copy that came from another phone, or whose key the system has dropped, can never be read again.
    if (databaseFolder().exists) databaseFolder().delete();
    const key = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');
    await deviceStorage.set('database-key', key);
    return key;
  },
  isNewInstall: () => !databaseFolder().exists,
  // A phone runs one copy of the app.
  exclusively: async () => {},
};
