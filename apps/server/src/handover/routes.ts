import { getPlan, postActivity, putPlan, revokeAllGrants } from '@organizer/core/api/plan';
import { startOf } from '@organizer/core/dates/calendar-date';
import { contactsOf } from '../contacts/contacts';
import type { Context } from '../platform/context';
import { transact } from '../platform/db/database';
import type { App } from '../platform/http/app-type';
import { ApiError, fieldError } from '../platform/http/errors';
import { revoke } from '../release/grants';
import { changePlan, recordActivity } from './activity';
import { viewPlan } from './plan-view';

export function planRoutes(app: App, ctx: Context): void {
  app.route({ ...getPlan, handler: ({ ownerId }) => viewPlan(ctx, ownerId) });

  app.route({
    ...putPlan,
    async handler({ ownerId, body: { pausedUntil: day, ...choice } }) {
      const pausedUntil = day ? startOf(day) : null;
      if (pausedUntil !== null && (choice.status !== 'paused' || pausedUntil <= ctx.clock.now()))
        throw fieldError(400, 'invalid', 'pausedUntil', 'To pause until a date, choose one after today.');
      await transact(ctx.db, async (trx) => {
        if (choice.status === 'active' && (await contactsOf(ctx, trx, ownerId)).length === 0) {
          throw new ApiError(409, 'contact_required', 'Add a trusted contact first.');
        }
        await changePlan(ctx, trx, ownerId, choice.status ? { ...choice, pausedUntil } : choice);
      });
      return viewPlan(ctx, ownerId);
    },
  });

  app.route({
    ...postActivity,
    async handler({ ownerId }) {
      await recordActivity(ctx, ctx.db, ownerId);
      return viewPlan(ctx, ownerId);
    },
  });

  app.route({
    ...revokeAllGrants,
    handler: ({ ownerId }) =>
      transact(ctx.db, async (trx) => {
        await changePlan(ctx, trx, ownerId);
        for (const contact of await contactsOf(ctx, trx, ownerId)) await revoke(ctx, trx, contact);
        return {};
      }),
  });
}
