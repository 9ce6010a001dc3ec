import { HOUR } from '@organizer/core/dates/instant';
import { afterActivity, type Plan } from '@organizer/core/handover/plan';
import { stillNamedMail } from '../contacts/mails';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import { cancelMail } from '../platform/mail/outbox';
import { releaseMail } from '../release/mails';
import { ownerMails } from './mails';
import { lockPlan, savePlan } from './plans';

type Choice = Partial<Pick<Plan, 'status' | 'periodMonths'>>;

/** Stops whatever has not gone out yet. Grants that have stay until they expire or are revoked. */
async function welcomeBack(
  ctx: Context,
  trx: Db,
  ownerId: string,
  from: 'warning' | 'released',
): Promise<void> {
  await cancelMail(ctx, trx, { ownerId, kinds: [...ownerMails, stillNamedMail, releaseMail] });
  await trx.deleteFrom('grants').where('owner_id', '=', ownerId).where('code_digest', 'is', null).execute();
  await trx
    .updateTable('contacts')
    .set((contact) => ({ served_at: null, ready_at: contact.ref('verified_at') }))
    .where('owner_id', '=', ownerId)
    .execute();
  await trx
    .updateTable('plans')
    .set({ returned_from: from, returned_at: ctx.clock.now() })
    .where('owner_id', '=', ownerId)
    .execute();
}

/** Restarts the countdown, with the owner's new choices if there are any. */
export async function changePlan(ctx: Context, trx: Db, ownerId: string, choice: Choice = {}): Promise<void> {
  const plan = await lockPlan(ctx, trx, ownerId);
  if (plan.status === 'warning' || plan.status === 'released')
    await welcomeBack(ctx, trx, ownerId, plan.status);
  const { status = plan.status, periodMonths = plan.periodMonths } = choice;
  await savePlan(ctx, trx, ownerId, afterActivity({ status, periodMonths }, ctx.clock.now()));
}

/** Recorded at most once an hour, unless it ends a warning or a release. */
export const recordActivity = (ctx: Context, db: Db, ownerId: string): Promise<void> =>
  transact(db, async (trx) => {
    const plan = await lockPlan(ctx, trx, ownerId);
    const now = ctx.clock.now();
    const changesStatus = afterActivity(plan, now).status !== plan.status;
    if (changesStatus || Math.abs(now - plan.lastActiveAt) >= HOUR) await changePlan(ctx, trx, ownerId);
  });
