import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { senderOf, waitingFile } from './device-files';
import { asErrand } from './errands';
import { temporaryFolder } from './temporary-folder';
import type { FilePickers, PickedFile } from './types';

/** Takes over a picker's copy, so that it is cleared with the other temporary files if it is never saved. */
async function adopt(uri: string, name: string): Promise<PickedFile> {
  const file = new File(uri);
  await file.move(new File(temporaryFolder('incoming').make(), randomUUID()));
  return {
    name,
    sizeBytes: file.size,
    bytes: () => file.bytes(),
    send: senderOf(file),
    keepAs: (documentId) => file.move(waitingFile(documentId)),
  };
}

const adoptPhotos = ({ assets }: ImagePickerResult) =>
  Promise.all((assets ?? []).map(({ uri, fileName }) => adopt(uri, fileName ?? 'Photo')));

export const filePickers: FilePickers = {
  async files({ mimeTypes, multiple }) {
    try {
      // iOS names types by UTI.
      const type = mimeTypes && (Platform.OS === 'ios' ? ['com.adobe.pdf', 'public.image'] : mimeTypes);
      const picked: PickedFile[] = [];
      const chosen = await asErrand(() => pick({ allowMultiSelection: multiple, ...(type && { type }) }));
      for (const { uri, name } of chosen) {
        const [copy] = await keepLocalCopy({
          files: [{ uri, fileName: 'picked' }],
          destination: 'cachesDirectory',
        });
        if (copy.status === 'error') throw new Error(copy.copyError);
        picked.push(await adopt(copy.localUri, name ?? ''));
      }
      return picked;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },

  async camera() {
    if (!(await asErrand(requestCameraPermissionsAsync)).granted)
      throw new Error('The camera is not allowed');
    return adoptPhotos(await asErrand(() => launchCameraAsync({ quality: 0.8 })));
  },

  // The system's own photo picker needs no permission.
  photos: async () =>
    adoptPhotos(await asErrand(() => launchImageLibraryAsync({ allowsMultipleSelection: true, quality: 1 }))),

  openSettings: () => Linking.openSettings(),
};
