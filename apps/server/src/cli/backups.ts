import { resolve } from 'node:path';
import { toIso } from '@organizer/core/dates/instant';
import { countOf } from '@organizer/core/text/count';
import type { Config } from '../config';
import { backUp } from '../platform/backup/back-up';
import { restore } from '../platform/backup/restore';
import { OperatorError } from '../platform/operator-error';
import { markRestored } from '../platform/restored';
import { withContext } from './with-context';

const AFTERWARDS =
  'At the next start every owner is asked to sign in and check their contacts, and nothing is released or opened for 7 days.';

function checkFiles(lacking: string[], what: string): void {
  if (lacking.length > 0)
    throw new OperatorError(
      `${countOf(lacking.length, 'file is', 'files are')} damaged or missing, and not ${what}:\n${lacking.slice(0, 20).join('\n')}`,
    );
}

export async function backup(config: Config, folder?: string): Promise<void> {
  if (config.DATABASE_URL)
    throw new OperatorError('Back PostgreSQL up with its own tools, as docs/cluster.md describes.');
  const { manifest, copied, ...made } = await withContext(config, ({ db, clock }) =>
    backUp(db, { ...config, BACKUP_DIR: resolve(folder ?? config.BACKUP_DIR) }, clock.now()),
  );
  console.log(
    `Backed up the database and ${countOf(Object.keys(manifest.files).length, 'file')} (${copied} new) to ${made.folder}`,
  );
  checkFiles(manifest.lacking, 'in this backup');
}

export async function restoreBackup(config: Config, source: string): Promise<void> {
  if (config.DATABASE_URL)
    throw new OperatorError(
      'Restore PostgreSQL with its own tools, and then run "asset-organizer restored".',
    );
  const { manifest, lacking } = await restore(config, resolve(source));
  console.log(`Restored the backup of ${toIso(manifest.createdAt)} to ${config.DATA_DIR}.\n${AFTERWARDS}`);
  checkFiles(lacking, 'restored');
}

export async function noteRestored(config: Config): Promise<void> {
  await withContext(config, ({ db }) => markRestored(db, config));
  console.log(AFTERWARDS);
}
