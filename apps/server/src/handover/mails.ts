import { DAY } from '@organizer/core/dates/instant';
import { afterWarningAccepted, GRACE_DAYS, releaseDateOf } from '@organizer/core/handover/plan';
import { getOwner } from '../account/owners';
import { type Contact, contactsOf, findContact, updateContact } from '../contacts/contacts';
import { aboutContact } from '../contacts/mails';
import type { Context } from '../platform/context';
import { signToken } from '../platform/keys/codes';
import type { MailKind } from '../platform/mail/outbox';
import { dayOf, LOCALE } from '../platform/mail/wording';
import { lockPlan, readPlan, savePlan } from './plans';

const namesOf = (contacts: Contact[]) => new Intl.ListFormat(LOCALE).format(contacts.map(({ name }) => name));
const signInButton = ({ config }: Context, button = 'Sign in to stop the handover') => ({
  button,
  url: `${config.PUBLIC_URL}/app/`,
});

/** Its notice starts when the mailer accepts it, or says that the mailbox is gone. */
export const warningMail: MailKind<{ ownerId: string }> = {
  name: 'warning',
  async compose(ctx, { ownerId }) {
    const owner = await getOwner(ctx, ctx.db, ownerId);
    const plan = await readPlan(ctx, ctx.db, ownerId);
    const contacts = await contactsOf(ctx, ctx.db, ownerId);
    const confirmed = contacts.filter(({ verifiedAt }) => verifiedAt);
    const unconfirmed = contacts.filter(({ verifiedAt }) => !verifiedAt);
    const releaseAt = releaseDateOf(plan, ctx.clock.now());
    return {
      to: owner.email,
      subject:
        releaseAt > ctx.clock.now()
          ? `Please sign in before ${dayOf(releaseAt)}`
          : 'Please sign in: your handover has no confirmed contact',
      heading: `${owner.name}, are you still there?`,
      blocks: [
        `Your last visit was on ${dayOf(plan.lastActiveAt)}. Nothing has been shared since then.`,
        confirmed.length > 0
          ? `Unless you sign in before ${dayOf(releaseAt)}, ${namesOf(confirmed)} will receive what you chose.`
          : 'No contact has confirmed their address, so nothing can be handed over until one does.',
        {
          button: 'I’m still here',
          url: `${ctx.config.PUBLIC_URL}/check-in/${signToken(ctx.keys, 'check-in', `${ownerId}.${plan.lastActiveAt}`)}`,
        },
        `Or sign in to the app. Either one restarts your ${plan.periodMonths} months.`,
        unconfirmed.length > 0 && {
          footnote: `${namesOf(unconfirmed)} will receive nothing until the invitation is confirmed.`,
        },
        { footnote: 'No genuine e-mail from us asks for your password.' },
      ],
    };
  },
  async onOutcome(ctx, trx, { ownerId }) {
    await savePlan(
      ctx,
      trx,
      ownerId,
      afterWarningAccepted(await lockPlan(ctx, trx, ownerId), ctx.clock.now()),
    );
  },
};

export const lateContactMail: MailKind<{ contactId: string }> = {
  name: 'late-contact',
  compose: aboutContact((ctx, contact, owner) => ({
    to: owner.email,
    subject: `${contact.name} is now part of your handover`,
    heading: `${contact.name} has confirmed`,
    blocks: [
      `Unless you sign in, ${contact.name} will receive the items you chose. That will not happen before ${dayOf(ctx.clock.now() + GRACE_DAYS * DAY)}.`,
      signInButton(ctx),
    ],
  })),
  async onOutcome(ctx, trx, { contactId }) {
    const contact = await findContact(ctx, trx, contactId);
    if (!contact) return;
    const plan = await lockPlan(ctx, trx, contact.ownerId);
    await updateContact(trx, contactId, { ready_at: ctx.clock.now() + GRACE_DAYS * DAY });
    await savePlan(ctx, trx, contact.ownerId, plan);
  },
};

export const releasedMail: MailKind<{ ownerId: string }> = {
  name: 'released',
  async compose(ctx, { ownerId }) {
    const served = (await contactsOf(ctx, ctx.db, ownerId)).filter(({ servedAt }) => servedAt);
    return {
      to: (await getOwner(ctx, ctx.db, ownerId)).email,
      subject: 'Your handover has been released',
      heading: 'Your handover has been released',
      blocks: [
        `We did not hear from you, so we have given ${namesOf(served)} access to the items you chose.`,
        'If you are well, sign in. You can see who has opened them and close their access. What was already seen cannot be taken back.',
        signInButton(ctx, 'Sign in'),
      ],
    };
  },
};

export const ownerMails = [warningMail, lateContactMail, releasedMail];
