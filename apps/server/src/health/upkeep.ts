import { statfs } from 'node:fs/promises';
import { DAY, SECOND, toIso } from '@organizer/core/dates/instant';
import { countOf } from '@organizer/core/text/count';
import { formatFileSize } from '@organizer/core/text/file-size';
import { newestManifest } from '../platform/backup/layout';
import type { Context } from '../platform/context';
import { readState } from '../platform/db/server-state';
import { currentKeyVersion } from '../platform/keys/master-key';
import { isRotationCut } from '../platform/keys/rotation';
import { currentRates } from '../rates/sources';

const LITTLE_ROOM = 2 ** 30;
const OLD_RATES = 90 * DAY;

// Each gives what is wrong, if anything is.

export async function keyTrouble({ db, config }: Context): Promise<string | undefined> {
  if (await isRotationCut(db, config.MASTER_KEY_FILE))
    return 'A rotation was cut short, or undone by a restore. To finish it, run: asset-organizer key rotate';
  if ((await readState(db, 'exported_key_version')) !== String(currentKeyVersion(config.MASTER_KEY_FILE)))
    return 'No copy of the current master key was made. Run: asset-organizer key export FILE';
}

export async function backupTrouble({ config, clock }: Context): Promise<string | undefined> {
  if (config.DATABASE_URL || config.BACKUP_DAYS === 0) return undefined;
  const last = await newestManifest(config.BACKUP_DIR, clock.now());
  if (!last) return `There is no backup in ${config.BACKUP_DIR}. Run: asset-organizer backup`;
  if (clock.now() - last.createdAt > 2 * DAY) return `The last backup was made at ${toIso(last.createdAt)}.`;
  if (last.lacking.length > 0)
    return `The last backup lacks ${countOf(last.lacking.length, 'damaged or missing file')}.`;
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
