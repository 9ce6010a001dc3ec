import { Directory, Paths } from 'expo-file-system';

/** For phones only: where unencrypted copies lie on their way into or out of the app. */
export function temporaryFolder(name: 'incoming' | 'outgoing') {
  const folder = new Directory(Paths.cache, name);
  return {
    make(): Directory {
      folder.create({ idempotent: true });
      return folder;
    },
    clear(): void {
      if (folder.exists) folder.delete();
    },
  };
}
