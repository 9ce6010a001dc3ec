import { DAY } from '@organizer/core/dates/instant';
import { aboutContact } from '../contacts/mails';
import { signToken } from '../platform/keys/codes';
import type { MailKind } from '../platform/mail/outbox';
import { dayOf } from '../platform/mail/wording';

const OPEN_FOR = 7 * DAY;

type Params = { contactId: string; grantId: string; code: string };

/** The code starts to work, and its seven days start to run, only when the mailer accepts this. */
export const releaseMail: MailKind<Params> = {
  name: 'release',
  insistent: true,
  compose: aboutContact<Params>(({ keys, config, clock }, contact, owner, { grantId, code }) => ({
    to: contact.email,
    subject: `${owner.name} asked us to share something with you`,
    heading: `${contact.name}, this is from ${owner.name}`,
    blocks: [
      `${owner.name} named you as a trusted contact, and asked us to write to you after many months without a sign-in. We don’t know the reason for the silence.`,
      'Open the page and enter this code. No account is needed.',
      { code },
      { button: 'Open the page', url: `${config.PUBLIC_URL}/release/${signToken(keys, 'release', grantId)}` },
      `There is no hurry. The code works until ${dayOf(clock.now() + OPEN_FOR)}. After that, the same page can send you a new one.`,
      { footnote: 'The page costs nothing, and never wants a password.' },
    ],
  })),
  async onOutcome({ keys, clock }, trx, { grantId, code }, outcome) {
    if (outcome !== 'accepted') return;
    await trx
      .updateTable('grants')
      .set({
        code_digest: keys.digest(`release-code/${grantId}`, code),
        expires_at: clock.now() + OPEN_FOR,
        tries: 0,
      })
      .where('id', '=', grantId)
      .execute();
  },
};
