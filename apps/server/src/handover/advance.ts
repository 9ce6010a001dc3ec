import { nextStep } from '@organizer/core/handover/plan';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import { eachInTransaction } from '../platform/db/each';
import { advanceRequests } from '../requests/steps';
import { holdAfterInterruption } from './interruptions';
import { lockPlan, recipientsOf, savePlan } from './plans';
import { steps } from './steps';

async function advancePlan(ctx: Context, trx: Db, ownerId: string): Promise<void> {
  const [plan, now] = [await lockPlan(ctx, trx, ownerId), ctx.clock.now()];
  const next = nextStep(plan, await recipientsOf(trx, ownerId), now);
  await savePlan(
    ctx,
    trx,
    ownerId,
    next && now >= next.at ? await steps[next.step](ctx, trx, ownerId, plan) : plan,
  );
}

/** Moves each due plan and request one step. If a hold cannot be stored, nothing moves. */
export async function advancePlans(ctx: Context): Promise<void> {
  await transact(ctx.db, (trx) => holdAfterInterruption(ctx, trx));
  const due = await ctx.db
    .selectFrom('plans')
    .select('owner_id')
    .where('due_at', '<=', ctx.clock.now())
    .execute();
  await eachInTransaction(ctx, due, 'advancing a plan', (trx, { owner_id }) =>
    advancePlan(ctx, trx, owner_id),
  );
  await advanceRequests(ctx);
}
