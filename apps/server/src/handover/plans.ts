import { afterActivity, nextStep, type Plan } from '@organizer/core/handover/plan';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import type { HandoverTables } from '../platform/db/tables/handover';
import { noticeColumnsOf, noticeIn } from './notice-columns';

type PlanRow = HandoverTables['plans'];

const planOf = (row: PlanRow): Plan => ({
  status: row.status,
  periodMonths: row.period_months,
  lastActiveAt: row.last_active_at,
  ...noticeIn(row),
  pausedUntil: row.paused_until,
  unservedWarningAt: row.unserved_warning_at,
});

const columnsOf = (plan: Plan) => ({
  status: plan.status,
  period_months: plan.periodMonths,
  last_active_at: plan.lastActiveAt,
  ...noticeColumnsOf(plan),
  paused_until: plan.pausedUntil,
  unserved_warning_at: plan.unservedWarningAt,
});

const newPlan = (ctx: Context) => afterActivity({ status: 'off', periodMonths: 6 }, ctx.clock.now());

const findRow = (db: Db, ownerId: string) =>
  db.selectFrom('plans').selectAll().where('owner_id', '=', ownerId).executeTakeFirst();

export async function readPlan(ctx: Context, db: Db, ownerId: string): Promise<Plan> {
  const row = await findRow(db, ownerId);
  return row ? planOf(row) : newPlan(ctx);
}

/** Reads the plan and holds it until `trx` ends, so that the owner's return and the job never cross. */
export const lockPlan = (ctx: Context, trx: Db, ownerId: string): Promise<Plan> =>
  trx
    .insertInto('plans')
    .values({ owner_id: ownerId, ...columnsOf(newPlan(ctx)) })
    .onConflict((conflict) => conflict.column('owner_id').doUpdateSet({ owner_id: ownerId }))
    .returningAll()
    .executeTakeFirstOrThrow()
    .then(planOf);

export const recipientsOf = (db: Db, ownerId: string) =>
  db
    .selectFrom('contacts')
    .select(['id', 'ready_at as readyAt', 'served_at as servedAt'])
    .where('owner_id', '=', ownerId)
    .where('verified_at', 'is not', null)
    .execute();

/** Also works out when the job must next look, so call it after any change to who can be served. */
export async function savePlan(ctx: Context, trx: Db, ownerId: string, plan: Plan): Promise<void> {
  const due_at = nextStep(plan, await recipientsOf(trx, ownerId), ctx.clock.now())?.at ?? null;
  await trx
    .updateTable('plans')
    .set({ ...columnsOf(plan), due_at })
    .where('owner_id', '=', ownerId)
    .execute();
}
