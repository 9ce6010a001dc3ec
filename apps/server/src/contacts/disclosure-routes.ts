import {
  previewPackage,
  putAccess,
  putDisclosure,
  rehearse,
  revokeGrant,
} from '@organizer/core/api/contacts';
import { DAY } from '@organizer/core/dates/instant';
import { easesAccess, sharesMore } from '@organizer/core/handover/widening';
import { tellOwner } from '../account/notices';
import { requireRecentSignIn } from '../auth/recent-sign-in';
import { lockPlan } from '../handover/plans';
import type { Context } from '../platform/context';
import { transact } from '../platform/db/database';
import type { App } from '../platform/http/app-type';
import { ApiError } from '../platform/http/errors';
import { queueMail } from '../platform/mail/outbox';
import { spend, type Throttle } from '../platform/throttle';
import { grantPackage, revoke } from '../release/grants';
import { packageFor } from '../release/package';
import { salvageRegister } from '../sync/records';
import { revisionOf, withoutDeleted } from './contact-view';
import { storeDisclosure, updateContact } from './contacts';
import { invitationMail, stillNamedMail } from './mails';
import { changeContact, ownContact } from './own-contact';
import { hashPassphrase, storePassphraseHash } from './passphrase';

const rehearsals: Throttle = { name: 'rehearsals', max: 20, window: DAY };

/** What a contact receives, and on what terms. */
export function disclosureRoutes(app: App, ctx: Context): void {
  app.route({
    ...putDisclosure,
    bodyLimit: 2 * 2 ** 20,
    handler: (request) =>
      changeContact(ctx, request, async (trx, contact) => {
        const { revision, ...disclosure } = request.body;
        // A form left open on one device must not bring back what was withdrawn on another.
        if (revision && revision !== revisionOf(ctx, contact))
          throw new ApiError(
            409,
            'changed_elsewhere',
            'These choices were changed on another device. Please look at them again.',
          );
        if (JSON.stringify(disclosure) === JSON.stringify(contact.disclosure)) return;
        const { register } = await salvageRegister(ctx, trx, contact.ownerId);
        const before = await withoutDeleted(ctx, trx, contact.ownerId, contact.disclosure);
        if (sharesMore(before, disclosure, register)) requireRecentSignIn(ctx, request);
        await storeDisclosure(ctx, trx, contact, disclosure);
        await tellOwner(ctx, trx, contact.ownerId, `What ${contact.name} would receive was changed`);
      }),
  });

  app.route({
    ...putAccess,
    async handler(request) {
      const { requestWaitDays, passphrase } = request.body;
      const hash = passphrase && (await hashPassphrase(passphrase));
      return changeContact(ctx, request, async (trx, contact) => {
        if (easesAccess({ ...contact, hasPassphrase: contact.passphraseHash !== null }, request.body))
          requireRecentSignIn(ctx, request);
        if (requestWaitDays !== undefined)
          await updateContact(trx, contact.id, { request_wait_days: requestWaitDays });
        if (hash !== undefined) await storePassphraseHash(ctx, trx, contact, hash);
        await tellOwner(ctx, trx, contact.ownerId, `How ${contact.name} would get their package was changed`);
      });
    },
  });

  app.route({
    ...previewPackage,
    handler: async (request) => packageFor(ctx, await ownContact(ctx, ctx.db, request)),
  });

  app.route({
    ...rehearse,
    async handler(request) {
      const { ownerId } = request;
      await spend(ctx, rehearsals, ownerId);
      return transact(ctx.db, async (trx) => {
        await lockPlan(ctx, trx, ownerId);
        const contact = await ownContact(ctx, trx, request);
        for (const mail of [invitationMail, stillNamedMail])
          await queueMail(ctx, trx, mail, { contactId: contact.id, isRehearsal: true }, { ownerId });
        await grantPackage(ctx, trx, contact, { rehearsal: 1 });
        await trx
          .updateTable('plans')
          .set({ rehearsed_at: ctx.clock.now() })
          .where('owner_id', '=', ownerId)
          .execute();
        return {};
      });
    },
  });

  app.route({
    ...revokeGrant,
    handler: (request) => changeContact(ctx, request, (trx, contact) => revoke(ctx, trx, contact)),
  });
}
