import { Directory, File, Paths } from 'expo-file-system';
import type { DeviceFiles, SendFile } from './types';

export const waitingFile = (documentId: string) => new File(Paths.document, `upload-${documentId}`);
const keptFolder = () => new Directory(Paths.document, 'kept');

export const senderOf =
  (file: File): SendFile =>
  async (url, { onProgress, ...options }) => {
    const { body, status } = await file.upload(url, {
      ...options,
      httpMethod: 'PUT',
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return new Response(body, { status });
  };

export const deviceFiles: DeviceFiles = {
  waiting: async (documentId) => (waitingFile(documentId).exists ? senderOf(waitingFile(documentId)) : null),

  async discard(documentId) {
    if (waitingFile(documentId).exists) waitingFile(documentId).delete();
  },

  async read(name) {
    const file = new File(keptFolder(), name);
    return file.exists ? file.bytes() : null;
  },

  async write(name, bytes) {
    keptFolder().create({ idempotent: true });
    new File(keptFolder(), name).write(bytes);
  },

  async removeAll(prefix) {
    for (const file of keptFolder().exists ? keptFolder().list() : [])
      if (file.name.startsWith(prefix)) file.delete();
  },
};
