import { DAY } from '@organizer/core/dates/instant';
import { getOwner, type Owner } from '../account/owners';
import type { Context } from '../platform/context';
import { signToken } from '../platform/keys/codes';
import type { Letter } from '../platform/mail/letter';
import type { MailKind } from '../platform/mail/outbox';
import { spend, type Throttle } from '../platform/throttle';
import { type Contact, findContact } from './contacts';

const INVITATION_DAYS = 30;

const fromOwner: Throttle = { name: 'invitations', max: 30, window: DAY };
const toAddress: Throttle = { name: 'invitations to an address', max: 10, window: DAY };

/** Counts a mail that an owner has sent to an address of their choosing, so that the server is no use for spam. */
export async function spendInvitation(ctx: Context, ownerId: string, email: string): Promise<void> {
  await spend(ctx, fromOwner, ownerId);
  await spend(ctx, toAddress, email);
}

export type ToContact = { contactId: string; isRehearsal?: boolean };

/** Composes mail to a contact, and drops it if they have been removed meanwhile. A rehearsal's goes to the owner. */
export const aboutContact =
  <Params extends ToContact>(
    write: (ctx: Context, contact: Contact, owner: Owner, params: Params) => Omit<Letter, 'to'>,
  ) =>
  async (ctx: Context, params: Params): Promise<Letter | null> => {
    const contact = await findContact(ctx, ctx.db, params.contactId);
    if (!contact) return null;
    const owner = await getOwner(ctx, ctx.db, contact.ownerId);
    const letter = write(ctx, contact, owner, params);
    if (!params.isRehearsal) return { ...letter, to: contact.email };
    const footnote = `This is your rehearsal. Nothing was sent to ${contact.name}.`;
    return {
      ...letter,
      to: owner.email,
      subject: `Rehearsal: ${letter.subject}`,
      blocks: [...letter.blocks, { footnote }],
    };
  };

export const whatBeingNamedMeans = (ownerName: string): string =>
  `${ownerName} has named you as a trusted contact. Nothing is shared yet. If ${ownerName} does not use Personal Asset Organizer for many months, we will send you what they chose for you.`;

export function answerUrl(
  { keys, config, clock }: Context,
  contact: Contact,
  { isRehearsal }: ToContact,
  days = INVITATION_DAYS,
): string {
  const parts = [
    contact.id,
    clock.now() + days * DAY,
    contact.addressedAt,
    ...(isRehearsal ? ['rehearsal'] : []),
  ];
  return `${config.PUBLIC_URL}/invitation/${signToken(keys, 'invitation', parts.join('.'))}`;
}

export const invitationMail: MailKind<ToContact> = {
  name: 'invitation',
  compose: aboutContact((ctx, contact, owner, params) => ({
    subject: `${owner.name} has named you as a trusted contact`,
    heading: `${contact.name}, please confirm your address`,
    blocks: [
      whatBeingNamedMeans(owner.name),
      { button: 'Confirm or decline', url: answerUrl(ctx, contact, params) },
      {
        footnote: `The link works for ${INVITATION_DAYS} days. You need no account. If you don’t know ${owner.name} (${owner.email}), ignore this e-mail.`,
      },
    ],
  })),
};

export const stillNamedMail: MailKind<ToContact> = {
  name: 'still-named',
  compose: aboutContact((_ctx, contact, owner) => ({
    subject: `You are a trusted contact of ${owner.name}`,
    heading: `${contact.name}, a short reminder`,
    blocks: [whatBeingNamedMeans(owner.name), 'There is nothing that you need to do.'],
  })),
};
