import { DAY } from '@organizer/core/dates/instant';
import { aboutContact, type ToContact } from '../contacts/mails';
import { signToken } from '../platform/keys/codes';
import type { MailKind } from '../platform/mail/outbox';
import { dayOf } from '../platform/mail/wording';

export const OPEN_FOR = 7 * DAY;

type Params = ToContact & { grantId: string; code: string; isReminder?: boolean };

export const whyWeWrite = (ownerName: string): string =>
  `${ownerName} named you as a trusted contact, and asked us to give you this if we stopped hearing from them. We don’t know the reason for the silence.`;

/** The code starts to work, and its seven days start to run, only when the mailer accepts this. */
export const releaseMail: MailKind<Params> = {
  name: 'release',
  insistent: true,
  compose: aboutContact<Params>(({ keys, config, clock }, contact, owner, { grantId, code, isReminder }) => ({
    subject: `${isReminder ? 'Reminder: ' : ''}${owner.name} asked us to share something with you`,
    heading: `${contact.name}, this is from ${owner.name}`,
    blocks: [
      whyWeWrite(owner.name),
      'Open the page and enter this code. No account is needed.',
      { code },
      { button: 'Open the page', url: `${config.PUBLIC_URL}/release/${signToken(keys, 'release', grantId)}` },
      contact.passphraseHash !== null && `The page also asks for the passphrase that ${owner.name} gave you.`,
      `There is no hurry. The code works until ${dayOf(clock.now() + OPEN_FOR)}. After that, the same page can send you a new one.`,
      { footnote: 'The page costs nothing, and never wants a password of yours.' },
    ],
  })),
  async onOutcome({ keys, clock }, trx, { grantId, code }, outcome) {
    const grant = await trx.selectFrom('grants').selectAll().where('id', '=', grantId).executeTakeFirst();
    if (!grant || outcome !== 'accepted') return;
    const now = clock.now();
    // The year of fresh codes, too, starts only once a mail has gone out.
    if (!grant.code_digest && !grant.rehearsal)
      await trx
        .updateTable('contacts')
        .set({ served_at: now })
        .where('id', '=', grant.contact_id)
        .where('served_at', 'is not', null)
        .execute();
    // Each wait is as long as all before it: reminders come after 1, 2, 4, 8, 16 and 32 weeks.
    const remind_at = now + Math.max(OPEN_FOR, now - grant.released_at);
    await trx
      .updateTable('grants')
      .set({
        code_digest: keys.digest(`release-code/${grantId}`, code),
        expires_at: now + OPEN_FOR,
        tries: 0,
        remind_at,
      })
      .where('id', '=', grantId)
      .execute();
  },
};
