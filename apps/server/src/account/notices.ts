import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { type MailKind, queueMail } from '../platform/mail/outbox';
import { dayOf } from '../platform/mail/wording';
import { getOwner } from './owners';

export const noticeMail: MailKind<{ to: string; what: string; at: number }> = {
  name: 'notice',
  compose: ({ config }, { to, what, at }) => ({
    to,
    subject: what,
    heading: what,
    blocks: [
      `This happened in your account on ${dayOf(at)}. If it was you, there is nothing to do.`,
      'If it was not, choose a new password now, which signs out every other device. Then check your trusted contacts.',
      { button: 'Open the app', url: `${config.PUBLIC_URL}/app/` },
    ],
  }),
};

/** To the address that the account has at this moment, so that a change of address cannot divert it. */
export async function tellOwner(ctx: Context, db: Db, ownerId: string, what: string): Promise<void> {
  const { email } = await getOwner(ctx, db, ownerId);
  await queueMail(ctx, db, noticeMail, { to: email, what, at: ctx.clock.now() }, { ownerId });
}
