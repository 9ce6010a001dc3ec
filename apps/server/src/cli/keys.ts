import { readFile, writeFile } from 'node:fs/promises';
import { countOf } from '@organizer/core/text/count';
import { type Config, isInside } from '../config';
import { writeState } from '../platform/db/server-state';
import { currentKeyVersion } from '../platform/keys/master-key';
import { rotateMasterKey } from '../platform/keys/rotation';
import { OperatorError } from '../platform/operator-error';
import { withContext } from './with-context';

export const exportKey = (config: Config, path?: string): Promise<void> =>
  withContext(config, async ({ db }) => {
    if (path && [config.DATA_DIR, config.BACKUP_DIR].some((folder) => isInside(folder, path)))
      throw new OperatorError(
        'Name a file outside DATA_DIR and BACKUP_DIR, so that a copy of the data does not hold its key.',
      );
    const key = await readFile(config.MASTER_KEY_FILE);
    if (path)
      await writeFile(path, key, { mode: 0o600, flag: 'wx' }).catch((error) =>
        Promise.reject(new OperatorError(`The key was not written: ${error.message}`)),
      );
    else process.stdout.write(key);
    await writeState(db, 'exported_key_version', String(currentKeyVersion(config.MASTER_KEY_FILE)));
    console.error(
      `${path ? `The key is now in ${path}. ` : ''}Keep it off the server, and apart from the backups. Nothing can be read without it, and everything with it.`,
    );
  });

export const rotateKey = (config: Config): Promise<void> =>
  withContext(config, async ({ db }) => {
    const { version, rewrapped } = await rotateMasterKey(db, config.MASTER_KEY_FILE);
    console.log(
      `Master key ${version} now wraps everything (${countOf(rewrapped, 'key')} rewrapped). Your saved copy lacks it, so run "asset-organizer key export" now.`,
    );
  });
