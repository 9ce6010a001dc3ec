import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { asErrand } from './errands';
import { temporaryFolder } from './temporary-folder';
import type { Downloads } from './types';

/** Android's file addresses refuse brackets, bars and carets, and a name has 255 bytes at most. */
const asFileName = (name: string) => name.replace(/[\\/[\]|^]/g, '-').replace(/^(.{60}).+(\.\w+)$/u, '$1$2');

async function shareCopy(name: string, fill: (file: File) => unknown, mimeType?: string): Promise<void> {
  const outgoing = temporaryFolder('outgoing');
  outgoing.clear();
  const file = new File(outgoing.make(), asFileName(name));
  await fill(file);
  await asErrand(() => shareAsync(file.uri, { mimeType }));
  // Android's share sheet returns before the other app has read the file, so there it stays until the next copy or start.
  if (Platform.OS === 'ios') outgoing.clear();
}

export const downloads: Downloads = {
  save: (url, name, onProgress) =>
    shareCopy(name, (file) =>
      File.downloadFileAsync(url, file, {
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      }),
    ),

  share: (bytes, name, mimeType) => shareCopy(name, (file) => file.write(bytes), mimeType),

  clear() {
    temporaryFolder('incoming').clear();
    temporaryFolder('outgoing').clear();
  },
};
