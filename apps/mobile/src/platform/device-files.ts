import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import type { DeviceFiles } from './types';

const keptFile = (documentId: string) => new File(Paths.document, `upload-${documentId}`);

export const deviceFiles: DeviceFiles = {
  async pick(mimeTypes) {
    try {
      // iOS names types by UTI.
      const [{ uri, name, size }] = await pick({
        type: Platform.OS === 'ios' ? ['com.adobe.pdf', 'public.image'] : mimeTypes,
      });
      const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: 'picked' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') throw new Error(copy.copyError);
      const file = new File(copy.localUri);
      return {
        name: name ?? '',
        sizeBytes: size ?? file.size,
        keepAs: (documentId) => file.move(keptFile(documentId)),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
  async kept(documentId) {
    const file = keptFile(documentId);
    if (!file.exists) return null;
    return async (url, headers) => {
      const { body, status } = await file.upload(url, {
        httpMethod: 'PUT',
        headers,
        sessionType: 'foreground',
      });
      return new Response(body, { status });
    };
  },
  async discard(documentId) {
    const file = keptFile(documentId);
    if (file.exists) file.delete();
  },
  download: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
