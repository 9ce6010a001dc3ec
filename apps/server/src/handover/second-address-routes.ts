import { putSecondAddress, removeSecondAddress } from '@organizer/core/api/plan';
import { tellOwner } from '../account/notices';
import { getOwner } from '../account/owners';
import { contactsOf } from '../contacts/contacts';
import { spendInvitation } from '../contacts/mails';
import type { Context } from '../platform/context';
import { transact } from '../platform/db/database';
import { html } from '../platform/html';
import type { App } from '../platform/http/app-type';
import { fieldError } from '../platform/http/errors';
import { readToken } from '../platform/keys/codes';
import { queueMail } from '../platform/mail/outbox';
import { linkedPage, plainPage, sendPage, servePages } from '../platform/pages/page';
import { changePlan } from './activity';
import { secondAddressMail } from './plan-mails';
import { deleteSecondAddress, findSecondAddress, storeSecondAddress } from './second-address';

export function secondAddressRoutes(app: App, ctx: Context): void {
  app.route({
    ...putSecondAddress,
    async handler({ ownerId, body: { email } }) {
      await spendInvitation(ctx, ownerId, email);
      return transact(ctx.db, async (trx) => {
        await changePlan(ctx, trx, ownerId);
        const taken = [await getOwner(ctx, trx, ownerId), ...(await contactsOf(ctx, trx, ownerId))];
        if (taken.some((person) => person.email === email))
          throw fieldError(
            400,
            'address_in_use',
            'email',
            'Use an address of your own, other than the one you sign in with.',
          );
        const known = await findSecondAddress(ctx, trx, ownerId);
        if (known?.email === email && known.isVerified) return {};
        await storeSecondAddress(ctx, trx, ownerId, email);
        await tellOwner(ctx, trx, ownerId, `${email} was named as your second address`);
        await queueMail(ctx, trx, secondAddressMail, { ownerId }, { ownerId });
        return {};
      });
    },
  });

  app.route({
    ...removeSecondAddress,
    handler: ({ ownerId }) =>
      transact(ctx.db, async (trx) => {
        await changePlan(ctx, trx, ownerId);
        await deleteSecondAddress(trx, ownerId);
        await tellOwner(ctx, trx, ownerId, 'Your second address was removed');
        return {};
      }),
  });

  app.register(async (pages: App) => {
    await servePages(pages, ctx);
    pages.route({
      ...linkedPage,
      method: ['GET', 'POST'],
      url: '/second-address/:token',
      async handler({ method, params }, reply) {
        const [ownerId = '', id, expiresAt] = readToken(ctx.keys, 'second-address', params.token);
        const address = await findSecondAddress(ctx, ctx.db, ownerId);
        if (!address || address.id !== id || Number(expiresAt) <= ctx.clock.now())
          return sendPage(
            reply,
            plainPage('This link has expired', 'Enter the address in the app again to get a new one.'),
            410,
          );
        if (method !== 'POST')
          return sendPage(reply, {
            heading: 'Send your warnings here too?',
            body: html`<p class="muted">This address will get every warning about your handover.</p><form method="post"><button>Confirm this address</button></form>`,
          });
        await ctx.db
          .updateTable('second_addresses')
          .set({ verified_at: ctx.clock.now() })
          .where('id', '=', id)
          .execute();
        return sendPage(reply, plainPage('Thank you, the address is confirmed', 'You can close this page.'));
      },
    });
  });
}
