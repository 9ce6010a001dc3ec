import { announceDocument, uploadFile } from '@organizer/core/api/documents';
import type { VaultDocument } from '@organizer/core/register/document';
import { deviceFiles } from '../platform/device-files';
import { answerOf, Refused, urlOf } from './http';
import { api, authorized } from './session';
import type { Store, Upload } from './store';

/** Gives the reason if the file cannot be taken. Throws if it is only worth trying later. */
async function failureOf(
  { id, title, folder }: VaultDocument,
  { sizeBytes }: Upload,
): Promise<string | undefined> {
  try {
    const { uploadState } = await api(announceDocument, { body: { id, title, folder, sizeBytes } });
    if (uploadState === 'uploaded') return undefined;
    const sendFile = await deviceFiles.kept(id);
    if (!sendFile) return 'The file is no longer on this device. Delete this document and add it again.';
    await authorized((headers) => answerOf(sendFile(urlOf(uploadFile, { params: { id } }), headers)));
    return undefined;
  } catch (error) {
    if (error instanceof Refused && error.status !== 401 && error.status !== 429) return error.message;
    throw error;
  }
}

/** The device's copy of a file goes only once the server's record shows that it has the file, or was deleted. */
export async function sendUploads(store: Store, sync: () => Promise<void>): Promise<void> {
  for (const [id, upload] of store.snapshot.get().uploads) {
    const document = store.snapshot.get().register.documents.get(id);
    if (document && !document.file && !upload.failure) {
      const failure = await failureOf(document, upload);
      await (failure ? store.update(() => ({ uploads: [[id, { ...upload, failure }]] })) : sync());
    }
    if (store.snapshot.get().register.documents.get(id)?.file === null) continue;
    await deviceFiles.discard(id);
    await store.update(() => ({ uploads: [[id, undefined]] }));
  }
}
