import { randomUUID } from 'node:crypto';
import type { Config } from '../config';
import type { Context } from './context';
import { type Db, transact } from './db/database';
import { writeState } from './db/server-state';
import { noteStore } from './files/right-store';

/** The new epoch makes devices push back what the backup lacks. The store is taken as it is, even if files were lost. */
export const markRestored = (db: Db, config: Config): Promise<void> =>
  transact(db, async (trx) => {
    await noteStore(trx, config);
    await writeState(trx, 'sync_epoch', randomUUID());
    await writeState(trx, 'restored', 'yes');
  });

/** Left for the next start, so that the owners' days of grace cannot pass while the server is still off. */
export const settleRestore = (ctx: Context): Promise<void> =>
  transact(ctx.db, async (trx) => {
    const mark = await trx
      .deleteFrom('server_state')
      .where('name', '=', 'restored')
      .returning('name')
      .executeTakeFirst();
    if (mark) for (const feature of ctx.features) await feature.onRestored?.(ctx, trx);
  });
