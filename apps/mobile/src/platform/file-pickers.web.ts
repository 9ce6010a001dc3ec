import { getDocumentAsync } from 'expo-document-picker';
import { senderOf, waitingFiles } from './device-files.web';
import type { FilePickers, PickedFile } from './types';

const pickedFrom = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
  send: senderOf(file),
  keepAs: async (documentId) => (await waitingFiles()).put(`/${documentId}`, new Response(file)),
});

export const filePickers: FilePickers = {
  async files({ mimeTypes, multiple }) {
    // Browsers often know no type for HEIC.
    const { assets } = await getDocumentAsync({
      type: mimeTypes && [...mimeTypes, '.heic', '.heif'],
      multiple,
      base64: false,
    });
    return (assets ?? []).flatMap(({ file }) => (file ? pickedFrom(file) : []));
  },

  onDrop(listener) {
    const listening = new AbortController();
    // Left to itself, the browser would leave the app to show the file.
    document.addEventListener('dragover', (event) => event.preventDefault(), listening);
    document.addEventListener(
      'drop',
      (event) => {
        if (!event.dataTransfer?.files.length) return;
        event.preventDefault();
        listener(Array.from(event.dataTransfer.files, pickedFrom));
      },
      listening,
    );
    return () => listening.abort();
  },
};
