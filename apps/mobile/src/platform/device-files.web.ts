import type { DeviceFiles, SendFile } from './types';

export const waitingFiles = () => caches.open('uploads');
const keptFiles = () => caches.open('kept');

// fetch() cannot tell how far an upload has come.
export const senderOf =
  (body: Blob): SendFile =>
  (url, { headers, signal, onProgress }) =>
    new Promise((answered, failed) => {
      signal?.throwIfAborted();
      const request = new XMLHttpRequest();
      request.open('PUT', url);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => answered(new Response(request.responseText, { status: request.status }));
      request.onloadend = failed;
      signal?.addEventListener('abort', () => request.abort());
      request.send(body);
    });

export const deviceFiles: DeviceFiles = {
  async waiting(documentId) {
    const body = await (await (await waitingFiles()).match(`/${documentId}`))?.blob();
    return body ? senderOf(body) : null;
  },

  async discard(documentId) {
    await (await waitingFiles()).delete(`/${documentId}`);
  },

  async read(name) {
    const stored = await (await keptFiles()).match(`/${name}`);
    return stored ? new Uint8Array(await stored.arrayBuffer()) : null;
  },

  write: async (name, bytes) => (await keptFiles()).put(`/${name}`, new Response(bytes as BodyInit)),

  async removeAll(prefix) {
    const files = await keptFiles();
    for (const key of await files.keys())
      if (new URL(key.url).pathname.startsWith(`/${prefix}`)) await files.delete(key);
  },
};
