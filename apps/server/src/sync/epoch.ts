import { type Context, perContext } from '../platform/context';
import { readState } from '../platform/db/server-state';

/** Read once: the epoch changes only at a restore, while no server runs. */
const syncEpoch = perContext((): { value?: string } => ({}));

export async function currentEpoch(ctx: Context): Promise<string | undefined> {
  const epoch = syncEpoch(ctx);
  epoch.value ??= await readState(ctx.db, 'sync_epoch');
  return epoch.value;
}
