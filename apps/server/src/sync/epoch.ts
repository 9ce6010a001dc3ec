import { randomUUID } from 'node:crypto';
import { type Context, perContext } from '../platform/context';
import type { Db } from '../platform/db/database';
import { readState, writeState } from '../platform/db/server-state';

/** Read once: the epoch changes only at a restore, while no server runs. */
const syncEpoch = perContext((): { value?: string } => ({}));

export async function currentEpoch(ctx: Context): Promise<string | undefined> {
  const epoch = syncEpoch(ctx);
  epoch.value ??= await readState(ctx.db, 'sync_epoch');
  return epoch.value;
}

/** Makes every device pull afresh and push back what the server lacks. */
export const startNewEpoch = (db: Db): Promise<void> => writeState(db, 'sync_epoch', randomUUID());
