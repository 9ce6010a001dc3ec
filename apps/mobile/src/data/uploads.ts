import { announceDocument, uploadFile } from '@organizer/core/api/documents';
import { deviceFiles } from '../platform/device-files';
import { answerOf, Refused, urlOf } from './http';
import { observable } from './observable';
import { api, authorized } from './session';
import type { Store, Upload } from './store';

/** The file that is on its way now. They go one at a time. */
export const uploadProgress = observable<{ id: string; fraction: number } | null>(null);

/** Gives the reason if the file cannot be taken. Throws if it is only worth trying later. */
async function failureOf(store: Store, id: string, { sizeBytes }: Upload): Promise<string | undefined> {
  const documentNow = () => store.snapshot.get().register.documents.get(id);
  const { title = '', folder = 'other' } = documentNow() ?? {};
  // Deleting the document is how an upload is canceled.
  const canceling = new AbortController();
  const stopWatching = store.snapshot.subscribe(() => documentNow() || canceling.abort());
  try {
    const { uploadState } = await api(announceDocument, { body: { id, title, folder, sizeBytes } });
    if (uploadState === 'uploaded') return undefined;
    const send = await deviceFiles.waiting(id);
    if (!send) return 'The file is no longer on this device. Delete this document and add it again.';
    const sending = {
      signal: canceling.signal,
      onProgress: (fraction: number) => uploadProgress.set({ id, fraction }),
    };
    await authorized((headers) =>
      answerOf(send(urlOf(uploadFile, { params: { id } }), { headers, ...sending })),
    );
    return undefined;
  } catch (error) {
    if (canceling.signal.aborted) return undefined;
    if (error instanceof Refused && error.status !== 401 && error.status !== 429) return error.message;
    throw error;
  } finally {
    stopWatching();
    uploadProgress.set(null);
  }
}

/** The device's copy of a file goes only once the server's record shows that it has the file, or was deleted. */
export async function sendUploads(store: Store, sync: () => Promise<void>): Promise<void> {
  const isWaiting = (id: string) => store.snapshot.get().register.documents.get(id)?.file === null;
  for (const [id, upload] of store.snapshot.get().uploads) {
    if (isWaiting(id) && !upload.failure) {
      const failure = await failureOf(store, id, upload);
      await (failure ? store.update(() => ({ uploads: [[id, { ...upload, failure }]] })) : sync());
    }
    if (isWaiting(id)) continue;
    await deviceFiles.discard(id);
    await store.update(() => ({ uploads: [[id, undefined]] }));
  }
}
