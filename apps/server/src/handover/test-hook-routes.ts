import { addMonths, DAY } from '@organizer/core/dates/instant';
import { isOn, type Plan } from '@organizer/core/handover/plan';
import { emailSchema } from '@organizer/core/text/schemas';
import { z } from 'zod';
import { findOwnerId } from '../account/owners';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import type { App } from '../platform/http/app-type';
import { ApiError, notFound } from '../platform/http/errors';
import { lockPlan, savePlan } from './plans';

export function testHookRoutes(app: App, ctx: Context): void {
  if (!ctx.config.TEST_HOOKS || !ctx.config.ADMIN_TOKEN) return;
  const config = { access: 'admin' } as const;

  const rewritePlan = (email: string, rewrite: (plan: Plan, trx: Db, ownerId: string) => Promise<Plan>) =>
    transact(ctx.db, async (trx) => {
      const ownerId = await findOwnerId(ctx, trx, email);
      if (!ownerId) throw notFound('account');
      await savePlan(ctx, trx, ownerId, await rewrite(await lockPlan(ctx, trx, ownerId), trx, ownerId));
      return {};
    });

  const at = z.union([z.iso.datetime({ offset: true }), z.iso.date(), z.int()], 'Give an ISO date and time.');
  app.post(
    '/admin/test/last-active',
    {
      config,
      schema: { summary: 'Set when an owner was last active', body: z.object({ email: emailSchema, at }) },
    },
    ({ body }) =>
      rewritePlan(body.email, async (plan) => ({ ...plan, lastActiveAt: new Date(body.at).getTime() })),
  );

  app.post(
    '/admin/test/force-deadline',
    {
      config,
      schema: {
        summary: 'Put a plan at its deadline, with its warning served',
        body: z.object({ email: emailSchema }),
      },
    },
    ({ body }) =>
      rewritePlan(body.email, async (plan, trx, ownerId) => {
        if (!isOn(plan.status)) throw new ApiError(409, 'plan_not_on', 'This handover is not on.');
        await trx
          .updateTable('contacts')
          .set((contact) => ({ ready_at: contact.ref('verified_at') }))
          .where('owner_id', '=', ownerId)
          .execute();
        const now = ctx.clock.now();
        return {
          ...plan,
          status: plan.status === 'released' ? 'released' : 'warning',
          // A day more, since going back whole months can clamp the day.
          lastActiveAt: addMonths(now, -plan.periodMonths) - DAY,
          noticeOwedDays: 0,
          noticeEndsAt: now,
        };
      }),
  );
}
