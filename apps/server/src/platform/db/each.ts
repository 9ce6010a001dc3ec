import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Context } from '../context';
import { type Db, transact } from './database';
import { writeState } from './server-state';

/** The health route reads this, so that a plan which fails every hour does not go unseen. */
export async function noteJobFailure(ctx: Context, error: unknown, during: string): Promise<void> {
  ctx.report(error, during);
  await writeState(ctx.db, 'step_failed_at', String(ctx.clock.now())).catch(() => {});
}

/** For the job: one row's failure stops no other, and requests are answered in between. */
export async function eachInTransaction<Row>(
  ctx: Context,
  rows: readonly Row[],
  during: string,
  work: (trx: Db, row: Row) => Promise<unknown>,
): Promise<void> {
  for (const row of rows) {
    await transact(ctx.db, (trx) => work(trx, row)).catch((error) => noteJobFailure(ctx, error, during));
    await yieldToRequests();
  }
}
