import {
  addContact,
  editContact,
  inviteAgain,
  listContacts,
  removeContact,
} from '@organizer/core/api/contacts';
import { limits } from '@organizer/core/limits';
import { tellOwner } from '../account/notices';
import { getOwner } from '../account/owners';
import { changePlan } from '../handover/activity';
import { findSecondAddress } from '../handover/second-address';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import type { App } from '../platform/http/app-type';
import { ApiError, fieldError } from '../platform/http/errors';
import { cancelMail } from '../platform/mail/outbox';
import { viewContact } from './contact-view';
import { contactsOf, insertContact, storePerson } from './contacts';
import { forgetAddress, invite } from './invitations';
import { spendInvitation } from './mails';
import { changeContact, ownContact } from './own-contact';

export function contactRoutes(app: App, ctx: Context): void {
  async function checkAddressIsNew(trx: Db, ownerId: string, email: string): Promise<void> {
    const own = [await getOwner(ctx, trx, ownerId), await findSecondAddress(ctx, trx, ownerId)];
    if (own.some((address) => address?.email === email))
      throw fieldError(400, 'own_address', 'email', 'This is your own address. Enter your contact’s.');
    if ((await contactsOf(ctx, trx, ownerId)).some((other) => other.email === email))
      throw fieldError(409, 'duplicate_contact', 'email', 'You already have a contact with this address.');
  }

  app.route({
    ...listContacts,
    async handler({ ownerId }) {
      const contacts = await contactsOf(ctx, ctx.db, ownerId);
      return { contacts: await Promise.all(contacts.map((contact) => viewContact(ctx, contact))) };
    },
  });

  app.route({
    ...addContact,
    async handler({ ownerId, body: { name, email, relationship = '' } }) {
      await spendInvitation(ctx, ownerId, email);
      const contact = await transact(ctx.db, async (trx) => {
        await changePlan(ctx, trx, ownerId);
        await checkAddressIsNew(trx, ownerId, email);
        if ((await contactsOf(ctx, trx, ownerId)).length >= limits.contacts)
          throw new ApiError(
            409,
            'too_many_contacts',
            `You can name up to ${limits.contacts} contacts. Remove one first.`,
          );
        const added = await insertContact(ctx, trx, ownerId, { name, email, relationship });
        await invite(ctx, trx, added);
        await tellOwner(ctx, trx, ownerId, `${name} (${email}) was added as a trusted contact`);
        return added;
      });
      return viewContact(ctx, contact);
    },
  });

  app.route({
    ...editContact,
    async handler(request) {
      const { name, email, relationship = '' } = request.body;
      await spendInvitation(ctx, request.ownerId, email);
      return changeContact(ctx, request, async (trx, contact) => {
        if (email !== contact.email) {
          await checkAddressIsNew(trx, contact.ownerId, email);
          await forgetAddress(ctx, trx, contact);
          await tellOwner(
            ctx,
            trx,
            contact.ownerId,
            `The address of ${contact.name} was changed to ${email}`,
          );
          await invite(ctx, trx, contact);
        }
        await storePerson(ctx, trx, contact, { name, email, relationship });
      });
    },
  });

  app.route({
    ...inviteAgain,
    async handler(request) {
      await spendInvitation(ctx, request.ownerId, (await ownContact(ctx, ctx.db, request)).email);
      return changeContact(ctx, request, (trx, contact) => invite(ctx, trx, contact));
    },
  });

  app.route({
    ...removeContact,
    handler: (request) =>
      changeContact(ctx, request, async (trx, { id, ownerId, name }) => {
        await cancelMail(ctx, trx, { ownerId, topic: id });
        await tellOwner(ctx, trx, ownerId, `${name} was removed as a trusted contact`);
        await trx.deleteFrom('contacts').where('id', '=', id).execute();
      }),
  });
}
