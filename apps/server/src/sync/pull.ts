import { sql } from 'kysely';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { prepared } from '../platform/db/prepared';
import { currentEpoch } from './epoch';
import { bindingOf } from './records';

const PAGE_RECORDS = 1_000;
const PAGE_BYTES = 4 * 2 ** 20;

type Since = { ownerId: string; after: number };

const changed = (db: Db, { ownerId, after }: Since) =>
  db.selectFrom('records').where('owner_id', '=', ownerId).where('seq', '>', after).orderBy('seq');

// With the limit as a parameter, SQLite would plan the query anew each time.
const sizesOfChanged = prepared((db, since: Since) =>
  changed(db, since).select(['seq', 'bytes']).limit(sql.lit(PAGE_RECORDS)),
);

/** One page of the answer to a pull, as JSON. Records are sealed as JSON, so they are joined and never parsed. */
export async function pullPage(ctx: Context, ownerId: string, after: number): Promise<string> {
  const sizes = await sizesOfChanged(ctx, ctx.db, { ownerId, after });

  let cursor = after;
  let pageBytes = 0;
  for (const { seq, bytes } of sizes) {
    if (pageBytes >= PAGE_BYTES) break;
    pageBytes += bytes;
    cursor = seq;
  }

  let records: Buffer[] = [];
  if (cursor > after) {
    const sealer = await ctx.keys.forOwner(ctx.db, ownerId);
    const rows = await changed(ctx.db, { ownerId, after })
      .select(['type', 'id', 'sealed'])
      .where('seq', '<=', cursor)
      .execute();
    records = rows.map((row) => sealer.openBytes(bindingOf(row), row.sealed));
  }
  // A record edited between the two queries has moved past the cursor, and must still be asked for.
  const more = records.length < sizes.length || sizes.length === PAGE_RECORDS;
  const head = JSON.stringify({ epoch: await currentEpoch(ctx), serverTime: ctx.clock.now(), cursor, more });
  return `${head.slice(0, -1)},"records":[${records.join()}]}`;
}
