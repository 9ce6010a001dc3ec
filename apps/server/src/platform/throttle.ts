import { MINUTE } from '@organizer/core/dates/instant';
import { countOf } from '@organizer/core/text/count';
import type { Context } from './context';
import { ApiError } from './http/errors';

export interface Throttle {
  name: string;
  max: number;
  window: number;
}

const keyOf = (ctx: Context, { name }: Throttle, subject: string) =>
  ctx.keys.digest(`throttle/${name}`, subject);

/** Kept in the database, so that a restart forgives nothing and all processes count together. */
async function countUse(ctx: Context, throttle: Throttle, subject: string) {
  const [key, now] = [keyOf(ctx, throttle, subject), ctx.clock.now()];
  await ctx.db.deleteFrom('throttles').where('key', '=', key).where('resets_at', '<=', now).execute();
  return ctx.db
    .insertInto('throttles')
    .values({ key, count: 1, resets_at: now + throttle.window })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => ({ count: row('throttles.count', '+', 1) })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Counts one use, and says whether it is allowed. */
export const isWithin = async (ctx: Context, throttle: Throttle, subject: string): Promise<boolean> =>
  (await countUse(ctx, throttle, subject)).count <= throttle.max;

/** Counts one use, and refuses past the limit. */
export async function spend(ctx: Context, throttle: Throttle, subject: string): Promise<void> {
  const { count, resets_at } = await countUse(ctx, throttle, subject);
  if (count <= throttle.max) return;
  const minutes = Math.ceil((resets_at - ctx.clock.now()) / MINUTE);
  const wait = minutes > 90 ? countOf(Math.ceil(minutes / 60), 'hour') : countOf(minutes, 'minute');
  throw new ApiError(429, 'too_many_tries', `That was tried too often. Please try again in ${wait}.`);
}

export async function forgive(ctx: Context, throttle: Throttle, subject: string): Promise<void> {
  await ctx.db
    .deleteFrom('throttles')
    .where('key', '=', keyOf(ctx, throttle, subject))
    .execute();
}

export async function forgetOldThrottles({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('throttles').where('resets_at', '<=', clock.now()).execute();
}
