import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Config } from '../../config';
import type { Db } from '../db/database';
import { readState, writeState } from '../db/server-state';
import { OperatorError } from '../operator-error';
import type { FileStore } from './file-store';

// With the wrong store, old files would be missing, from packages too, and new ones would land apart from them.

const SAMPLES = 10;

const kindIn = ({ S3_URL }: Config) => (S3_URL ? 's3' : 'disk');

/** Empty where the files lie beside the database, and so cannot be parted from it by a setting. */
const placeIn = ({ S3_URL, DATABASE_URL, DATA_DIR }: Config) => S3_URL ?? (DATABASE_URL ? DATA_DIR : '');

export const storeKindOf = async (db: Db): Promise<string> => (await readState(db, 'file_store')) ?? 'disk';

export async function noteStore(db: Db, config: Config): Promise<void> {
  await writeState(db, 'file_store', kindIn(config));
  await writeState(db, 'file_place', placeIn(config));
}

export async function checkStoreKind(db: Db, config: Config): Promise<void> {
  if ((await storeKindOf(db)) === kindIn(config)) return;
  if (await db.selectFrom('files').select('document_id').limit(1).executeTakeFirst())
    throw new OperatorError(
      config.S3_URL
        ? 'S3_URL is set, but the files are on the disk. Run "asset-organizer move" first.'
        : 'The files are in an S3 store. Set S3_URL.',
    );
  await writeState(db, 'file_store', kindIn(config));
}

/** Stores, reads and removes a few bytes, and gives the store's reason if it cannot. */
export async function storeTrouble(files: FileStore): Promise<string | undefined> {
  const folder = randomUUID();
  try {
    const draft = await files.draft(Readable.from([Buffer.from(folder)]));
    await draft.publish(`${folder}/probe`).finally(draft.discard);
    await files.read(`${folder}/probe`).toArray();
    await files.remove(folder);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return `The file store does not work: ${message || code}`;
  }
}

/** Only a new place is tried, so that a store's outage never keeps owners from checking in. */
export async function checkStorePlace(db: Db, config: Config, files: FileStore): Promise<void> {
  const [place, known] = [placeIn(config), await readState(db, 'file_place')];
  if (!place || place === known) return;
  const trouble = config.S3_URL && (await storeTrouble(files));
  if (trouble) throw new OperatorError(trouble);
  const newest = await db
    .selectFrom('files')
    .select(['owner_id', 'document_id'])
    .where('digest', 'is not', null)
    .orderBy('reserved_at', 'desc')
    .limit(SAMPLES)
    .execute();
  const reads = await Promise.allSettled(
    newest.map(({ owner_id, document_id }) => files.read(`${owner_id}/${document_id}`).some(() => true)),
  );
  if (reads.length > 0 && reads.every(({ status }) => status === 'rejected'))
    throw new OperatorError(
      `The stored files are not in ${place}${known ? `, but were in ${known}` : ''}. Correct the setting, or copy them there.`,
    );
  await noteStore(db, config);
}
