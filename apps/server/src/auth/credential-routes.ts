import {
  changePassword,
  confirmIdentity,
  confirmNewAddress,
  requestNewAddress,
} from '@organizer/core/api/account';
import { tellOwner } from '../account/notices';
import { findOwnerId, getOwner, storeProfile } from '../account/owners';
import { contactsOf } from '../contacts/contacts';
import { spendInvitation } from '../contacts/mails';
import { changePlan } from '../handover/activity';
import { deleteSecondAddress, findSecondAddress } from '../handover/second-address';
import type { Context } from '../platform/context';
import { transact } from '../platform/db/database';
import type { App } from '../platform/http/app-type';
import { fieldError } from '../platform/http/errors';
import { checkSecondFactor } from '../security/authenticator';
import { forgetCodesFor, mailCode, redeemCode } from './email-codes';
import { confirmPassword } from './password-sign-in';
import { checkStrength, hashPassword, replacePassword } from './passwords';

export function credentialRoutes(app: App, ctx: Context): void {
  app.route({
    ...confirmIdentity,
    async handler({ ownerId, sessionId, body: { password = '', code, secondFactor } }) {
      const { email } = await getOwner(ctx, ctx.db, ownerId);
      const secondStep = () => checkSecondFactor(ctx, ownerId, secondFactor);
      if (code) await redeemCode(ctx, 'sign-in', { email, code, client: sessionId }, secondStep);
      else await confirmPassword(ctx, email, password, sessionId).then(secondStep);
      await ctx.db
        .updateTable('sessions')
        .set({ signed_in_at: ctx.clock.now() })
        .where('id', '=', sessionId)
        .execute();
      return {};
    },
  });

  app.route({
    ...changePassword,
    async handler({ ownerId, sessionId, body: { password } }) {
      await checkStrength(password, await getOwner(ctx, ctx.db, ownerId));
      const hash = await hashPassword(password);
      return transact(ctx.db, async (trx) => {
        await replacePassword(ctx, trx, { ownerId, sessionId }, hash);
        await tellOwner(ctx, trx, ownerId, 'Your password was changed');
        return {};
      });
    },
  });

  app.route({
    ...requestNewAddress,
    async handler({ ownerId, body: { email } }) {
      const holder = await findOwnerId(ctx, ctx.db, email);
      if (holder === ownerId) throw fieldError(400, 'same_address', 'email', 'That is your address already.');
      await spendInvitation(ctx, ownerId, email);
      // Another account's address gets no code, and the answer does not say so.
      if (!holder) await mailCode(ctx, email, `address/${ownerId}`, { ownerId });
      return {};
    },
  });

  app.route({
    ...confirmNewAddress,
    async handler({ ownerId, sessionId, body }) {
      await redeemCode(ctx, `address/${ownerId}`, { ...body, client: sessionId });
      return transact(ctx.db, async (trx) => {
        await changePlan(ctx, trx, ownerId);
        if (
          (await findOwnerId(ctx, trx, body.email)) ||
          (await contactsOf(ctx, trx, ownerId)).some(({ email }) => email === body.email)
        )
          throw fieldError(
            409,
            'address_in_use',
            'email',
            'This address belongs to one of your contacts, or to another account.',
          );
        const owner = await getOwner(ctx, trx, ownerId);
        await tellOwner(ctx, trx, ownerId, `Your account’s address was changed to ${body.email}`);
        await forgetCodesFor(ctx, trx, owner.email);
        await storeProfile(ctx, trx, { ...owner, email: body.email });
        if ((await findSecondAddress(ctx, trx, ownerId))?.email === body.email)
          await deleteSecondAddress(trx, ownerId);
        return {};
      });
    },
  });
}
