import { DAY } from '@organizer/core/dates/instant';
import { afterNoticeAccepted, GRACE_DAYS } from '@organizer/core/handover/notice';
import { releaseDateOf } from '@organizer/core/handover/plan';
import { type Contact, contactsOf, findContact, updateContact } from '../contacts/contacts';
import type { MailKind } from '../platform/mail/outbox';
import { dayOf, deadlineDayOf, inTimeFor, LOCALE } from '../platform/mail/wording';
import { checkInButton, countsAsNotice, signInButton, type ToOwner, toOwner } from './owner-mail';
import { lockPlan, savePlan } from './plans';

const namesOf = (contacts: Contact[]) => new Intl.ListFormat(LOCALE).format(contacts.map(({ name }) => name));

const warningUnder = (subjectStart: string) =>
  toOwner(async (ctx, owner, plan) => {
    const contacts = await contactsOf(ctx, ctx.db, owner.id);
    const confirmed = contacts.filter(({ verifiedAt }) => verifiedAt);
    const unconfirmed = contacts.filter(({ verifiedAt }) => !verifiedAt);
    const served = contacts.filter(({ servedAt }) => servedAt);
    const now = ctx.clock.now();
    const releaseAt = releaseDateOf(plan, now);
    return {
      subject:
        releaseAt > now || confirmed.length > 0
          ? `${subjectStart} ${inTimeFor(releaseAt, now)}`
          : `${subjectStart}: your handover has no confirmed contact`,
      heading: `${owner.name}, are you still there?`,
      blocks: [
        `We have not heard from you since ${dayOf(plan.lastActiveAt)}.`,
        served.length > 0 && `${namesOf(served)} asked early, and already received what you chose.`,
        confirmed.length > 0
          ? `Unless you sign in ${inTimeFor(releaseAt, now)}, ${namesOf(confirmed)} will receive what you chose.`
          : 'No contact has confirmed their address, so nothing can be handed over until one does.',
        checkInButton(ctx, owner, plan),
        `Or sign in to the app. Either one restarts your ${plan.periodMonths} months.`,
        unconfirmed.length > 0 && {
          footnote: `${namesOf(unconfirmed)} will receive nothing until the invitation is confirmed.`,
        },
        { footnote: 'No genuine e-mail from us asks for your password.' },
      ],
    };
  });

export const warningMail: MailKind<ToOwner> = {
  name: 'warning',
  compose: warningUnder('Please sign in'),
  async onOutcome(ctx, trx, params, outcome) {
    if (!countsAsNotice(params, outcome)) return;
    const { ownerId } = params;
    await savePlan(
      ctx,
      trx,
      ownerId,
      afterNoticeAccepted(await lockPlan(ctx, trx, ownerId), ctx.clock.now()),
    );
  },
};

export const reminderMail: MailKind<ToOwner> = {
  name: 'reminder',
  compose: warningUnder('Reminder: please sign in'),
};

export const lateContactMail: MailKind<ToOwner & { contactId: string }> = {
  name: 'late-contact',
  compose: toOwner(async (ctx, owner, plan, { contactId }) => {
    const contact = await findContact(ctx, ctx.db, contactId);
    if (!contact) return null;
    return {
      subject: `${contact.name} is now part of your handover`,
      heading: `${contact.name} has confirmed`,
      blocks: [
        `Unless you sign in, ${contact.name} will receive the items you chose. That will not happen before ${deadlineDayOf(ctx.clock.now() + GRACE_DAYS * DAY)}.`,
        checkInButton(ctx, owner, plan),
      ],
    };
  }),
  async onOutcome(ctx, trx, params, outcome) {
    if (!countsAsNotice(params, outcome)) return;
    const plan = await lockPlan(ctx, trx, params.ownerId);
    await updateContact(trx, params.contactId, { ready_at: ctx.clock.now() + GRACE_DAYS * DAY });
    await savePlan(ctx, trx, params.ownerId, plan);
  },
};

export const releasedMail: MailKind<ToOwner> = {
  name: 'released',
  compose: toOwner(async (ctx, owner) => ({
    subject: 'Your handover has been released',
    heading: 'Your handover has been released',
    blocks: [
      `We did not hear from you, so we have given ${namesOf((await contactsOf(ctx, ctx.db, owner.id)).filter(({ servedAt }) => servedAt))} access to the items you chose.`,
      'If you are well, sign in. You can see who has opened them and close their access. What was already seen cannot be taken back.',
      signInButton(ctx),
    ],
  })),
};

/** The mail that an owner's silence causes, and their return cancels. */
export const silenceMails = [warningMail, reminderMail, lateContactMail, releasedMail];
