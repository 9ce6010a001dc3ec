import { MINUTE } from '@organizer/core/dates/instant';
import { afterNoticeAccepted, noticeEndOf } from '@organizer/core/handover/notice';
import { findContact } from '../contacts/contacts';
import { aboutContact } from '../contacts/mails';
import { checkInButton, countsAsNotice, type ToOwner, toOwner } from '../handover/owner-mail';
import { lockPlan } from '../handover/plans';
import type { MailKind } from '../platform/mail/outbox';
import { inTimeFor } from '../platform/mail/wording';
import { findRequest, saveRequest } from './requests';

export const ASK_CODE_LIFETIME = 30 * MINUTE;

export const askCodeMail: MailKind<{ contactId: string; code: string }> = {
  name: 'ask-code',
  urgentFor: ASK_CODE_LIFETIME,
  compose: aboutContact((_ctx, contact, owner, { code }) => ({
    subject: `Your code to ask for what ${owner.name} left with us`,
    heading: `${contact.name}, here is your code`,
    blocks: [
      `Enter it on the page where you gave your address. We will then tell ${owner.name} that you have asked. If we hear nothing for ${contact.requestWaitDays} days, you receive what they chose for you.`,
      { code },
      { footnote: 'It works for half an hour. If you did not ask for it, there is nothing to do.' },
    ],
  })),
};

type AboutRequest = ToOwner & { contactId: string };

const requestUnder = (subjectStart: string) =>
  toOwner<AboutRequest>(async (ctx, owner, plan, params) => {
    const [request, contact] = [
      await findRequest(ctx.db, params),
      await findContact(ctx, ctx.db, params.contactId),
    ];
    if (!request || !contact) return null;
    const now = ctx.clock.now();
    return {
      subject: `${subjectStart}${contact.name} has asked for your handover`,
      heading: `${contact.name} has asked for what you chose`,
      blocks: [
        `You allowed ${contact.name} to ask early. Unless you refuse or sign in ${inTimeFor(noticeEndOf(request, now), now)}, they will receive it.`,
        checkInButton(ctx, owner, plan, 'I’m still here, refuse'),
        { footnote: 'No genuine e-mail from us asks for your password.' },
      ],
    };
  });

export const requestMail: MailKind<AboutRequest> = {
  name: 'request',
  compose: requestUnder(''),
  async onOutcome(ctx, trx, params, outcome) {
    await lockPlan(ctx, trx, params.ownerId);
    const request = await findRequest(trx, params);
    if (request && countsAsNotice(params, outcome))
      await saveRequest(ctx, trx, afterNoticeAccepted(request, ctx.clock.now()));
  },
};

export const requestReminderMail: MailKind<AboutRequest> = {
  name: 'request-reminder',
  compose: requestUnder('Reminder: '),
};

export const requestEndedMail: MailKind<{ contactId: string }> = {
  name: 'request-ended',
  compose: aboutContact(({ config }, contact, owner) => ({
    subject: 'Your request has ended',
    heading: `${contact.name}, your request has ended`,
    blocks: [
      `Nothing was shared. Most often this means that we have heard from ${owner.name}. You are still their trusted contact.`,
      { button: 'Ask again', url: `${config.PUBLIC_URL}/ask` },
    ],
  })),
};
