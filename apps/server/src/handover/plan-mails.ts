import { DAY } from '@organizer/core/dates/instant';
import { GRACE_DAYS } from '@organizer/core/handover/notice';
import { getOwner } from '../account/owners';
import { signToken } from '../platform/keys/codes';
import type { MailKind } from '../platform/mail/outbox';
import { dayOf } from '../platform/mail/wording';
import { endSuspension } from '../release/follow-up';
import { countsAsNotice, signInButton, type ToOwner, toOwner } from './owner-mail';
import { recipientsOf } from './plans';
import { findSecondAddress } from './second-address';

const CONFIRM_DAYS = 7;

export const pausedMail: MailKind<ToOwner> = {
  name: 'paused',
  compose: toOwner((ctx, _owner, { status, pausedUntil }) =>
    status !== 'paused'
      ? null
      : {
          subject: 'Your handover is still paused',
          heading: 'Your handover is still paused',
          blocks: [
            'While it is paused, your contacts receive nothing, however long you are away.',
            pausedUntil
              ? `It starts again on ${dayOf(pausedUntil)}.`
              : 'It stays paused until you resume it.',
            signInButton(ctx),
          ],
        },
  ),
};

export const resumedMail: MailKind<ToOwner> = {
  name: 'resumed',
  compose: toOwner((ctx, _owner, { periodMonths, lastActiveAt }) => ({
    subject: 'Your handover is on again',
    heading: 'Your pause has ended',
    blocks: [
      `Your ${periodMonths} months began again on ${dayOf(lastActiveAt)}. There is nothing that you need to do.`,
      signInButton(ctx),
    ],
  })),
};

export const restoredMail: MailKind<ToOwner> = {
  name: 'restored',
  compose: toOwner(async (ctx, owner) => ({
    subject: 'Please check your trusted contacts',
    heading: 'The server was restored from a backup',
    blocks: [
      'A contact that you removed lately, an item that you withdrew or access that you closed may have come back. So may an earlier password.',
      (await recipientsOf(ctx.db, owner.id)).some(({ servedAt }) => servedAt) &&
        'In that backup your handover had been released. Unless you close that access, it opens again.',
      `Please sign in, on each of your devices, and check your contacts and what each one receives. Nothing is handed over, or can be opened, for ${GRACE_DAYS} days.`,
      signInButton(ctx),
    ],
  })),
  async onOutcome(ctx, trx, params, outcome) {
    if (countsAsNotice(params, outcome))
      await endSuspension(trx, params.ownerId, ctx.clock.now() + GRACE_DAYS * DAY);
  },
};

export const confirmAgainMail: MailKind<ToOwner> = {
  name: 'confirm-again',
  compose: toOwner((ctx) => ({
    subject: 'Your trusted contacts must confirm again',
    heading: 'This server now sends real e-mail',
    blocks: [
      'Until now its e-mail never left the computer, so nothing has shown that your contacts’ addresses are right. We are inviting each of them again. They receive nothing until they confirm.',
      'Please check their addresses, and tell them to expect our e-mail.',
      signInButton(ctx),
    ],
  })),
};

export const secondAddressMail: MailKind<{ ownerId: string }> = {
  name: 'second-address',
  async compose(ctx, { ownerId }) {
    const address = await findSecondAddress(ctx, ctx.db, ownerId);
    if (!address || address.isVerified) return null;
    const token = signToken(
      ctx.keys,
      'second-address',
      `${ownerId}.${address.id}.${ctx.clock.now() + CONFIRM_DAYS * DAY}`,
    );
    return {
      to: address.email,
      subject: 'Confirm your second address',
      heading: 'Confirm your second address',
      blocks: [
        `The owner of the account ${(await getOwner(ctx, ctx.db, ownerId)).email} asked for its handover warnings to come here too.`,
        { button: 'Confirm this address', url: `${ctx.config.PUBLIC_URL}/second-address/${token}` },
        {
          footnote: `The link works for ${CONFIRM_DAYS} days. If this is not your account, ignore this e-mail.`,
        },
      ],
    };
  },
};

export const planMails = [pausedMail, resumedMail, restoredMail, confirmAgainMail, secondAddressMail];
