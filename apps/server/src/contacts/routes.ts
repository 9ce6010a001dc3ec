import {
  addContact,
  type ContactView,
  inviteAgain,
  listContacts,
  previewPackage,
  putDisclosure,
  removeContact,
  revokeGrant,
} from '@organizer/core/api/contacts';
import { DAY, toIso } from '@organizer/core/dates/instant';
import { withoutDeleted } from '@organizer/core/handover/disclosure';
import { limits } from '@organizer/core/limits';
import { getOwner } from '../account/owners';
import { changePlan } from '../handover/activity';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import type { App } from '../platform/http/app-type';
import { ApiError, fieldError, notFound } from '../platform/http/errors';
import { cancelMail, queueMail } from '../platform/mail/outbox';
import { spend, type Throttle } from '../platform/throttle';
import { grantViewOf, revoke } from '../release/grants';
import { packageFor } from '../release/package';
import { loadRegister } from '../sync/records';
import { type Contact, contactsOf, findContact, insertContact, storeDisclosure } from './contacts';
import { invitationMail } from './mails';

const invitations: Throttle = { name: 'invitations', max: 30, window: DAY };

type ContactRequest = { ownerId: string; params: { id: string } };

export function contactRoutes(app: App, ctx: Context): void {
  async function ownContact(db: Db, { ownerId, params }: ContactRequest): Promise<Contact> {
    const contact = await findContact(ctx, db, params.id);
    if (contact?.ownerId !== ownerId) throw notFound('contact');
    return contact;
  }

  /** Any change to a contact is a change to the plan, and so shows that the owner is here. */
  const changeContact = (request: ContactRequest, change: (trx: Db, contact: Contact) => Promise<unknown>) =>
    transact(ctx.db, async (trx) => {
      await changePlan(ctx, trx, request.ownerId);
      await change(trx, await ownContact(trx, request));
      return {};
    });

  const invite = (trx: Db, { id, ownerId }: Contact) =>
    queueMail(ctx, trx, invitationMail, { contactId: id }, { ownerId, topic: id });

  const viewOf = async (contact: Contact): Promise<ContactView> => ({
    ...contact,
    createdAt: toIso(contact.createdAt),
    verifiedAt: contact.verifiedAt === null ? null : toIso(contact.verifiedAt),
    grant: await grantViewOf(ctx, contact.id),
  });

  app.route({
    ...listContacts,
    async handler({ ownerId }) {
      const register = await loadRegister(ctx, ctx.db, ownerId);
      const contacts = await contactsOf(ctx, ctx.db, ownerId);
      const views = contacts.map((contact) =>
        viewOf({ ...contact, disclosure: withoutDeleted(contact.disclosure, register) }),
      );
      return { contacts: await Promise.all(views) };
    },
  });

  app.route({
    ...addContact,
    async handler({ ownerId, body: { name, email, relationship = '' } }) {
      await spend(ctx, invitations, ownerId);
      const contact = await transact(ctx.db, async (trx) => {
        await changePlan(ctx, trx, ownerId);
        const others = await contactsOf(ctx, trx, ownerId);
        if (email === (await getOwner(ctx, trx, ownerId)).email) {
          throw fieldError(400, 'own_address', 'email', 'This is your own address. Enter your contact’s.');
        }
        if (others.some((other) => other.email === email)) {
          throw fieldError(
            409,
            'duplicate_contact',
            'email',
            'You already have a contact with this address.',
          );
        }
        if (others.length >= limits.contacts) {
          throw new ApiError(
            409,
            'too_many_contacts',
            `You can name up to ${limits.contacts} contacts. Remove one first.`,
          );
        }
        const added = await insertContact(ctx, trx, ownerId, { name, email, relationship });
        await invite(trx, added);
        return added;
      });
      return viewOf(contact);
    },
  });

  app.route({
    ...inviteAgain,
    async handler(request) {
      await spend(ctx, invitations, request.ownerId);
      return changeContact(request, invite);
    },
  });

  app.route({
    ...removeContact,
    handler: (request) =>
      changeContact(request, async (trx, { id, ownerId }) => {
        await cancelMail(ctx, trx, { ownerId, topic: id });
        await trx.deleteFrom('contacts').where('id', '=', id).execute();
      }),
  });

  app.route({
    ...putDisclosure,
    bodyLimit: 2 * 2 ** 20,
    handler: (request) =>
      changeContact(request, (trx, contact) => storeDisclosure(ctx, trx, contact, request.body)),
  });
  app.route({
    ...previewPackage,
    handler: async (request) => packageFor(ctx, await ownContact(ctx.db, request)),
  });
  app.route({
    ...revokeGrant,
    handler: (request) => changeContact(request, (trx, { id }) => revoke(ctx, trx, id)),
  });
}
