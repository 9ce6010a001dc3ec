import {
  previewPackage,
  putAccess,
  putDisclosure,
  rehearse,
  revokeGrant,
} from '@organizer/core/api/contacts';
import { lockPlan } from '../handover/plans';
import type { Context } from '../platform/context';
import { transact } from '../platform/db/database';
import type { App } from '../platform/http/app-type';
import { ApiError } from '../platform/http/errors';
import { queueMail } from '../platform/mail/outbox';
import { spend } from '../platform/throttle';
import { grantPackage, revoke } from '../release/grants';
import { packageFor } from '../release/package';
import { revisionOf } from './contact-view';
import { storeDisclosure, updateContact } from './contacts';
import { invitationMail, invitations, stillNamedMail } from './mails';
import { changeContact, ownContact } from './own-contact';
import { hashPassphrase, storePassphraseHash } from './passphrase';

/** What a contact receives, and on what terms. */
export function disclosureRoutes(app: App, ctx: Context): void {
  app.route({
    ...putDisclosure,
    bodyLimit: 2 * 2 ** 20,
    handler: (request) =>
      changeContact(ctx, request, (trx, contact) => {
        const { revision, ...disclosure } = request.body;
        // A form left open on one device must not bring back what was withdrawn on another.
        if (revision && revision !== revisionOf(ctx, contact))
          throw new ApiError(
            409,
            'changed_elsewhere',
            'These choices were changed on another device. Please look at them again.',
          );
        return storeDisclosure(ctx, trx, contact, disclosure);
      }),
  });

  app.route({
    ...putAccess,
    async handler(request) {
      const { requestWaitDays, passphrase } = request.body;
      const hash = passphrase && (await hashPassphrase(passphrase));
      return changeContact(ctx, request, async (trx, contact) => {
        if (requestWaitDays !== undefined)
          await updateContact(trx, contact.id, { request_wait_days: requestWaitDays });
        if (hash !== undefined) await storePassphraseHash(ctx, trx, contact, hash);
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
      await spend(ctx, invitations, ownerId);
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
