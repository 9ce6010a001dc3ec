import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { HOUR } from '@organizer/core/dates/instant';
import { afterInterruption, nextStep, type Plan } from '@organizer/core/handover/plan';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import { readState, writeState } from '../platform/db/server-state';
import { lockPlan, recipientsOf, savePlan } from './plans';
import { steps, warnOwner } from './steps';

const OUTAGE = 48 * HOUR;

/** Owners may have tried to check in while the server was down, or never have seen a warning that stayed local. */
async function holdAfterInterruption(ctx: Context, trx: Db): Promise<void> {
  const now = ctx.clock.now();
  const lastRun = Number((await readState(trx, 'job_ran_at')) ?? now);
  const isNewMailer = (await readState(trx, 'mail_transport')) === 'local' && ctx.mailer.transport === 'smtp';
  await writeState(trx, 'job_ran_at', String(now));
  await writeState(trx, 'mail_transport', ctx.mailer.transport);
  if (!isNewMailer && now - lastRun <= OUTAGE) return;

  const underWay = await trx
    .selectFrom('plans')
    .select('owner_id')
    .where('status', 'in', ['warning', 'released'])
    .execute();
  for (const { owner_id } of underWay) {
    const held = afterInterruption(
      await lockPlan(ctx, trx, owner_id),
      isNewMailer ? 'new-mailer' : 'outage',
      now,
    );
    if (!held) continue;
    await savePlan(ctx, trx, owner_id, held);
    if (held.status === 'warning') await warnOwner(ctx, trx, owner_id);
  }
}

async function takeDueStep(ctx: Context, trx: Db, ownerId: string, plan: Plan): Promise<Plan> {
  const now = ctx.clock.now();
  const next = nextStep(plan, await recipientsOf(trx, ownerId), now);
  return next && now >= next.at ? steps[next.step](ctx, trx, ownerId, plan) : plan;
}

/** Moves each due plan one step. If the hold cannot be stored, nothing moves. */
export async function advancePlans(ctx: Context): Promise<void> {
  await transact(ctx.db, (trx) => holdAfterInterruption(ctx, trx));

  const due = await ctx.db
    .selectFrom('plans')
    .select('owner_id')
    .where('due_at', '<=', ctx.clock.now())
    .execute();
  for (const { owner_id } of due) {
    await transact(ctx.db, async (trx) => {
      const plan = await lockPlan(ctx, trx, owner_id);
      await savePlan(ctx, trx, owner_id, await takeDueStep(ctx, trx, owner_id, plan));
    }).catch((error) => ctx.report(error, 'advancing a plan'));
    await yieldToRequests();
  }
}
