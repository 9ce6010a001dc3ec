import { getDocumentAsync } from 'expo-document-picker';
import type { DeviceFiles } from './types';

const waitingFiles = () => caches.open('uploads');

export const deviceFiles: DeviceFiles = {
  async pick(mimeTypes) {
    const file = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      keepAs: async (documentId) => (await waitingFiles()).put(`/${documentId}`, new Response(file)),
    };
  },
  async kept(documentId) {
    const body = await (await (await waitingFiles()).match(`/${documentId}`))?.blob();
    return body ? (url, headers) => fetch(url, { method: 'PUT', headers, body }) : null;
  },
  async discard(documentId) {
    await (await waitingFiles()).delete(`/${documentId}`);
  },
  // The answer is an attachment, so the page stays.
  download: async (url) => window.location.assign(url),
};
