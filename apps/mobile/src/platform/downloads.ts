import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Downloads } from './types';

const outgoing = () => new Directory(Paths.cache, 'outgoing');

function clear(): void {
  if (outgoing().exists) outgoing().delete();
}

// Android's share sheet returns before the other app has read the file, so a copy stays until the next one, or the next start.
function temporaryFile(name: string): File {
  clear();
  const folder = new Directory(outgoing(), randomUUID());
  folder.create({ intermediates: true });
  return new File(folder, name.replace(/[\\/]/g, '-'));
}

export const downloads: Downloads = {
  async save(url, name, onProgress) {
    const file = temporaryFile(name);
    await File.downloadFileAsync(url, file, {
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
    await shareAsync(file.uri);
  },

  async share(bytes, name, mimeType) {
    const file = temporaryFile(name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },

  clear,
};
