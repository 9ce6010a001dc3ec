import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Context, perContext } from '../context';
import { type Db, transact } from './database';

type Work = (trx: Db) => Promise<unknown>;

interface Batch {
  works: Work[];
  results: Promise<unknown[]>;
}

const gathering = perContext((): { batch?: Batch } => ({}));

function startBatch(ctx: Context): Batch {
  const works: Work[] = [];
  const results = nextTurn().then(() => {
    gathering(ctx).batch = undefined;
    return transact(ctx.db, async (trx) => {
      const results = [];
      for (const work of works) results.push(await work(trx));
      return results;
    });
  });
  return { works, results };
}

/**
 * Like transact(), but work that arrives together shares one wait for the disk. Nobody is answered before it ends.
 * `work` must be safe to repeat: if another's fails, each is run again by itself.
 */
export async function inSharedCommit<T>(ctx: Context, work: (trx: Db) => Promise<T>): Promise<T> {
  // PostgreSQL does this by itself, and without making one owner wait for another's lock.
  if (ctx.config.DATABASE_URL) return transact(ctx.db, work);
  const next = gathering(ctx);
  next.batch ??= startBatch(ctx);
  const { works, results } = next.batch;
  const place = works.push(work) - 1;
  try {
    return (await results)[place] as T;
  } catch (error) {
    if (works.length === 1) throw error;
    return transact(ctx.db, work);
  }
}
