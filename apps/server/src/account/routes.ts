import { deleteAccount, getAccount } from '@organizer/core/api/account';
import { forgetCodesFor } from '../auth/email-codes';
import type { Context } from '../platform/context';
import { transact } from '../platform/db/database';
import type { App } from '../platform/http/app-type';
import { fieldError } from '../platform/http/errors';
import { getOwner } from './owners';

export function accountRoutes(app: App, ctx: Context): void {
  app.route({ ...getAccount, handler: ({ ownerId }) => getOwner(ctx, ctx.db, ownerId) });

  app.route({
    ...deleteAccount,
    handler: ({ ownerId, body }) =>
      transact(ctx.db, async (trx) => {
        const { email } = await getOwner(ctx, trx, ownerId);
        if (body.email !== email)
          throw fieldError(400, 'wrong_address', 'email', 'That is not this account’s address.');
        for (const feature of ctx.features) await feature.onAccountDeleted?.(ctx, trx, ownerId);
        await forgetCodesFor(ctx, trx, email);
        await trx.deleteFrom('owners').where('id', '=', ownerId).execute();
        return {};
      }),
  });
}
