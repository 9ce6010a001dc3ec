import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { Context } from '../context';
import { type Db, transact } from './database';

/** For the job: one row's failure stops no other, and requests are answered in between. */
export async function eachInTransaction<Row>(
  ctx: Context,
  rows: readonly Row[],
  during: string,
  work: (trx: Db, row: Row) => Promise<unknown>,
): Promise<void> {
  for (const row of rows) {
    await transact(ctx.db, (trx) => work(trx, row)).catch((error) => ctx.report(error, during));
    await yieldToRequests();
  }
}
