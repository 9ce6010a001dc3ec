import { DAY } from '@organizer/core/dates/instant';
import { getOwner, type Owner } from '../account/owners';
import type { Context } from '../platform/context';
import { signToken } from '../platform/keys/codes';
import type { Letter } from '../platform/mail/letter';
import type { MailKind } from '../platform/mail/outbox';
import { type Contact, findContact } from './contacts';

const INVITATION_DAYS = 30;

/** Composes mail about a contact, and drops it if they have been removed meanwhile. */
export const aboutContact =
  <Params extends { contactId: string }>(
    write: (ctx: Context, contact: Contact, owner: Owner, params: Params) => Letter,
  ) =>
  async (ctx: Context, params: Params): Promise<Letter | null> => {
    const contact = await findContact(ctx, ctx.db, params.contactId);
    return contact ? write(ctx, contact, await getOwner(ctx, ctx.db, contact.ownerId), params) : null;
  };

export const whatBeingNamedMeans = (ownerName: string): string =>
  `${ownerName} has named you as a trusted contact. Nothing is shared yet. If ${ownerName} does not use Personal Asset Organizer for many months, we will send you what they chose for you.`;

export const invitationMail: MailKind<{ contactId: string }> = {
  name: 'invitation',
  compose: aboutContact(({ keys, config, clock }, contact, owner) => ({
    to: contact.email,
    subject: `${owner.name} has named you as a trusted contact`,
    heading: `${contact.name}, please confirm your address`,
    blocks: [
      whatBeingNamedMeans(owner.name),
      {
        button: 'Confirm my address',
        url: `${config.PUBLIC_URL}/invitation/${signToken(keys, 'invitation', `${contact.id}.${clock.now() + INVITATION_DAYS * DAY}`)}`,
      },
      {
        footnote: `The link works for ${INVITATION_DAYS} days. You need no account. If you don’t know ${owner.name} (${owner.email}), ignore this e-mail.`,
      },
    ],
  })),
};

export const stillNamedMail: MailKind<{ contactId: string }> = {
  name: 'still-named',
  compose: aboutContact((_ctx, contact, owner) => ({
    to: contact.email,
    subject: `You are a trusted contact of ${owner.name}`,
    heading: `${contact.name}, a short reminder`,
    blocks: [whatBeingNamedMeans(owner.name), 'There is nothing that you need to do.'],
  })),
};
