import { statfs } from 'node:fs/promises';
import { DAY, SECOND, toIso } from '@organizer/core/dates/instant';
import { formatFileSize } from '@organizer/core/text/file-size';
import { newestBackupAt } from '../platform/backup/layout';
import type { Context } from '../platform/context';
import { readInstant, readState } from '../platform/db/server-state';
import { currentKeyVersion } from '../platform/keys/master-key';
import { currentRates } from '../rates/sources';

const LITTLE_ROOM = 2 ** 30;
const OLD_RATES = 90 * DAY;

// Each gives what is wrong, if anything is.

export const keyTrouble = async ({ db, config }: Context): Promise<string | undefined> =>
  (await readState(db, 'exported_key_version')) === String(currentKeyVersion(config.MASTER_KEY_FILE))
    ? undefined
    : 'No copy of the current master key was made. Run: asset-organizer key export FILE';

export async function backupTrouble({ db, config, clock }: Context): Promise<string | undefined> {
  if (config.DATABASE_URL || config.BACKUP_DAYS === 0) return undefined;
  const last = Math.min(await readInstant(db, 'backed_up_at'), await newestBackupAt(config.BACKUP_DIR));
  if (clock.now() - last <= 2 * DAY) return undefined;
  return last
    ? `The last whole backup was made at ${toIso(last)}.`
    : `There is no backup in ${config.BACKUP_DIR}. Run: asset-organizer backup`;
}

export async function diskTrouble({ config }: Context): Promise<string | undefined> {
  for (const folder of [config.DATA_DIR, config.BACKUP_DIR]) {
    const disk = await statfs(folder).catch(() => null);
    if (disk && disk.bavail * disk.bsize < LITTLE_ROOM)
      return `Only ${formatFileSize(disk.bavail * disk.bsize)} is free in ${folder}.`;
  }
}

export async function ratesTrouble(ctx: Context): Promise<string | undefined> {
  const at = (await currentRates(ctx)).timestamp * SECOND;
  return ctx.clock.now() - at > (ctx.config.RATES_URL ? 7 * DAY : OLD_RATES)
    ? `The newest exchange rates are from ${toIso(at).slice(0, 10)}. Set RATES_URL, or run: asset-organizer rates load FILE`
    : undefined;
}
