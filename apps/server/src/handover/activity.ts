import { HOUR } from '@organizer/core/dates/instant';
import { afterActivity, isUnderWay, type Plan } from '@organizer/core/handover/plan';
import { stillNamedMail } from '../contacts/mails';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import { cancelMail } from '../platform/mail/outbox';
import { releaseMail } from '../release/mails';
import { endRequests } from '../requests/steps';
import { silenceMails } from './mails';
import { lockPlan, savePlan } from './plans';

type Choice = Partial<Pick<Plan, 'status' | 'periodMonths' | 'pausedUntil'>>;

/** The furthest that things went while the owner was away. A contact who asked early is served while the plan is active. */
export async function whatWasUnderWay(trx: Db, ownerId: string, { status }: Plan) {
  const contacts = await trx
    .selectFrom('contacts')
    .leftJoin('requests', 'requests.contact_id', 'contacts.id')
    .select(['served_at', 'requests.contact_id as asked'])
    .where('contacts.owner_id', '=', ownerId)
    .execute();
  if (contacts.some(({ served_at }) => served_at)) return 'released';
  if (isUnderWay(status)) return status;
  return contacts.some(({ asked }) => asked) ? 'request' : null;
}

/** Stops whatever has not gone out yet. Grants that have stay until they expire or are revoked. */
async function welcomeBack(
  ctx: Context,
  trx: Db,
  ownerId: string,
  from: 'warning' | 'released' | 'request',
): Promise<void> {
  await cancelMail(ctx, trx, { ownerId, kinds: [...silenceMails, stillNamedMail, releaseMail] });
  await endRequests(ctx, trx, ownerId);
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
  const from = await whatWasUnderWay(trx, ownerId, plan);
  if (from) await welcomeBack(ctx, trx, ownerId, from);
  const now = ctx.clock.now();
  // The visit comes first, so that a pause inherits nothing from the warning that it ends.
  await savePlan(ctx, trx, ownerId, afterActivity({ ...afterActivity(plan, now), ...choice }, now));
}

/** Recorded at most once an hour, unless it ends a warning, a release or a request. */
export const recordActivity = (ctx: Context, db: Db, ownerId: string): Promise<void> =>
  transact(db, async (trx) => {
    const plan = await lockPlan(ctx, trx, ownerId);
    if (Math.abs(ctx.clock.now() - plan.lastActiveAt) >= HOUR || (await whatWasUnderWay(trx, ownerId, plan)))
      await changePlan(ctx, trx, ownerId);
  });
