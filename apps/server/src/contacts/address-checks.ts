import { addMonths, DAY } from '@organizer/core/dates/instant';
import { isUnderWay, type PlanStatus } from '@organizer/core/handover/plan';
import { mailOwner, signInButton, type ToOwner, toOwner } from '../handover/owner-mail';
import { lockPlan } from '../handover/plans';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { eachInTransaction } from '../platform/db/each';
import { type MailKind, queueMail } from '../platform/mail/outbox';
import { type Contact, findContact, updateContact } from './contacts';
import { invite } from './invitations';
import { aboutContact, answerUrl, type ToContact, whatBeingNamedMeans } from './mails';

const TIME_TO_ANSWER = 30 * DAY;
const LINK_DAYS = 365;

export const nextCheckAfter = (instant: number) => ({
  check_at: addMonths(instant, 12),
  check_sent_at: null,
});

export const addressCheckMail: MailKind<ToContact> = {
  name: 'address-check',
  compose: aboutContact((ctx, contact, owner, params) => ({
    subject: 'Is this still your address?',
    heading: `${contact.name}, we ask this once a year`,
    blocks: [
      whatBeingNamedMeans(owner.name),
      { button: 'Answer with one click', url: answerUrl(ctx, contact, params, LINK_DAYS) },
    ],
  })),
  onOutcome: ({ clock }, trx, { contactId }, outcome) =>
    updateContact(trx, contactId, { check_at: clock.now() + (outcome === 'accepted' ? TIME_TO_ANSWER : 0) }),
};

export const doubtMail: MailKind<ToOwner & { contactId: string }> = {
  name: 'contact-doubt',
  compose: toOwner(async (ctx, _owner, _plan, { contactId }) => {
    const contact = await findContact(ctx, ctx.db, contactId);
    if (!contact?.doubt) return null;
    const subject =
      contact.doubt === 'declined'
        ? `${contact.name} would rather not be your trusted contact`
        : `${contact.name} has not answered our yearly e-mail`;
    const standing = contact.verifiedAt
      ? `They stay in your handover, at ${contact.email}, until you change the address or remove them.`
      : 'They have not confirmed, so they receive nothing.';
    return {
      subject,
      heading: subject,
      blocks: [standing, 'It may help to talk to them.', signInButton(ctx)],
    };
  }),
};

export async function raiseDoubt(
  ctx: Context,
  trx: Db,
  { id, ownerId, verifiedAt }: Contact,
  doubt: 'declined' | 'silent',
): Promise<void> {
  await updateContact(trx, id, { doubt, ...(verifiedAt && nextCheckAfter(ctx.clock.now())) });
  await mailOwner(ctx, trx, doubtMail, { ownerId, contactId: id }, id);
}

/** For contacts from before real mail. It is repeated while the owner is not there to remind them, until they answer. */
async function inviteByRealMail(
  ctx: Context,
  trx: Db,
  contact: Contact,
  status: PlanStatus,
): Promise<unknown> {
  if (contact.doubt === 'declined') return updateContact(trx, contact.id, { check_at: null });
  const now = ctx.clock.now();
  const isDue = !contact.checkSentAt || isUnderWay(status);
  if (isDue) await invite(ctx, trx, contact);
  return updateContact(trx, contact.id, {
    check_at: now + TIME_TO_ANSWER,
    ...(isDue && { check_sent_at: now }),
  });
}

/** Asks each confirmed contact once a year, and tells the owner if no answer comes. */
export async function checkAddresses(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const due = await ctx.db
    .selectFrom('contacts')
    .select(['id', 'owner_id'])
    .where('check_at', '<=', now)
    .execute();
  await eachInTransaction(ctx, due, 'checking an address', async (trx, { id, owner_id: ownerId }) => {
    const [{ status }, contact] = [await lockPlan(ctx, trx, ownerId), await findContact(ctx, trx, id)];
    if (!contact?.checkAt || contact.checkAt > now) return;
    if (!contact.verifiedAt) return inviteByRealMail(ctx, trx, contact, status);
    const isQuietTime =
      (status === 'active' || status === 'paused') && !contact.servedAt && contact.doubt !== 'declined';
    if (!isQuietTime) return updateContact(trx, id, { check_at: now + TIME_TO_ANSWER });
    if (contact.checkSentAt) return raiseDoubt(ctx, trx, contact, 'silent');
    await updateContact(trx, id, { check_sent_at: now, check_at: now + TIME_TO_ANSWER });
    await queueMail(ctx, trx, addressCheckMail, { contactId: id }, { ownerId, topic: id });
  });
}
