import { NOT_PROOF } from '@organizer/core/handover/package-wording';
import { getOwner } from '../account/owners';
import type { Contact } from '../contacts/contacts';
import { readPlan } from '../handover/plans';
import { printoutOf } from '../platform/archive/printout';
import type { Context } from '../platform/context';

/** One page to give a contact in person. It names no asset, and holds no secret. */
export async function letterFor(ctx: Context, contact: Contact): Promise<Buffer> {
  const owner = await getOwner(ctx, ctx.db, contact.ownerId);
  const { periodMonths } = await readPlan(ctx, ctx.db, owner.id);
  const { PUBLIC_URL, MAIL_FROM } = ctx.config;
  return printoutOf([
    ['title', `For ${contact.name}`],
    [
      'paragraph',
      'I keep a list of what I own, and my important papers, in Personal Asset Organizer. I have named you as someone who should see a part of that list if anything happens to me. Please keep this letter.',
    ],
    ['heading', 'What to expect'],
    [
      'paragraph',
      `If I do not use it for ${periodMonths} months and answer none of its warnings, it writes to you at ${contact.email}. The e-mail comes from ${MAIL_FROM}, and holds a code and a link that begins with ${PUBLIC_URL}.`,
    ],
    [
      'paragraph',
      'You need no account, and it costs nothing. On that page you can read what I chose for you, and download it.',
    ],
    [
      'paragraph',
      contact.passphraseHash
        ? 'The page also asks for the passphrase that I gave you. Nobody can look it up, so keep it safe, and apart from this letter.'
        : '',
    ],
    ['heading', 'Where to ask'],
    ['item', `${PUBLIC_URL}/ask`],
    [
      'paragraph',
      contact.requestWaitDays
        ? `If you need it sooner, ask there. I will be told, and if I do not answer within ${contact.requestWaitDays} days, you receive it.`
        : '',
    ],
    ['paragraph', 'If you lose the e-mail, that page sends it again, for up to a year.'],
    ['heading', 'Until then'],
    [
      'paragraph',
      'Confirm your address when you are asked to, about once a year, and tell me if it changes.',
    ],
    ['paragraph', NOT_PROOF],
    ['item', owner.name],
  ]);
}
