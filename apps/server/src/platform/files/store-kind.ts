import type { Config } from '../../config';
import type { Db } from '../db/database';
import { readState, writeState } from '../db/server-state';
import { OperatorError } from '../operator-error';

const kindIn = ({ S3_URL }: Config) => (S3_URL ? 's3' : 'disk');

export const storeKindOf = async (db: Db): Promise<string> => (await readState(db, 'file_store')) ?? 'disk';

export const noteStoreKind = (db: Db, config: Config): Promise<void> =>
  writeState(db, 'file_store', kindIn(config));

/** With the wrong store, old files would be missing and new ones would land apart from them. */
export async function checkStoreKind(db: Db, config: Config): Promise<void> {
  if ((await storeKindOf(db)) === kindIn(config)) return;
  if (await db.selectFrom('files').select('document_id').limit(1).executeTakeFirst())
    throw new OperatorError(
      config.S3_URL
        ? 'S3_URL is set, but the files are on the disk. Run "asset-organizer move" first.'
        : 'The files are in an S3 store. Set S3_URL.',
    );
  await noteStoreKind(db, config);
}
