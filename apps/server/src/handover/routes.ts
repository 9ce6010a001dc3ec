import { getPlan, postActivity, putPlan } from '@organizer/core/api/plan';
import { contactsOf } from '../contacts/contacts';
import type { Context } from '../platform/context';
import { transact } from '../platform/db/database';
import type { App } from '../platform/http/app-type';
import { ApiError } from '../platform/http/errors';
import { changePlan, recordActivity } from './activity';
import { viewPlan } from './plans';

export function planRoutes(app: App, ctx: Context): void {
  app.route({ ...getPlan, handler: ({ ownerId }) => viewPlan(ctx, ownerId) });

  app.route({
    ...putPlan,
    async handler({ ownerId, body }) {
      await transact(ctx.db, async (trx) => {
        if (body.status === 'active' && (await contactsOf(ctx, trx, ownerId)).length === 0) {
          throw new ApiError(409, 'contact_required', 'Add a trusted contact first.');
        }
        await changePlan(ctx, trx, ownerId, body);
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
}
