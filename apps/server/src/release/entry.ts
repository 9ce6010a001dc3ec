import type { HandoverEvent } from '@organizer/core/api/plan';
import { DAY } from '@organizer/core/dates/instant';
import type { Contact } from '../contacts/contacts';
import { passesPassphrase } from '../contacts/passphrase';
import { recordEvent } from '../history/events';
import type { Context } from '../platform/context';
import { readToken, signToken } from '../platform/keys/codes';
import { forgive, spend, type Throttle } from '../platform/throttle';
import type { Grant } from './grants';
import { OPEN_FOR } from './mails';

const MAX_TRIES = 10;
// Whoever has the mailbox can get new codes, and with each of them new tries.
const passphraseTries: Throttle = { name: 'passphrase tries', max: 20, window: DAY };

export interface Access {
  grant: Grant;
  contact: Contact;
}

export type Refusal = 'wrong-code' | 'wrong-passphrase' | 'spent';

// A new passphrase ends a pass. A new code does not, as anyone who knows the address can have one sent.
const purposeOf = ({ grant, contact }: Access) => `release-pass/${grant.id}/${contact.passphraseHash}`;

/** What the code buys, for a cookie. */
export const passFor = (ctx: Context, access: Access): string =>
  signToken(ctx.keys, purposeOf(access), String(ctx.clock.now() + OPEN_FOR));

export const isPass = (ctx: Context, access: Access, cookie: string): boolean =>
  Number(readToken(ctx.keys, purposeOf(access), cookie)[0]) > ctx.clock.now();

export const recordVisit = (
  ctx: Context,
  { grant, contact }: Access,
  type: HandoverEvent['type'],
  what: string,
): Promise<void> =>
  recordEvent(ctx, ctx.db, grant.owner_id, {
    type,
    title: `${grant.rehearsal ? 'In a rehearsal, you' : contact.name} ${type} ${what}`,
  });

/** The try is counted first, so that guesses made in parallel are counted too. */
export async function enter(
  ctx: Context,
  access: Access,
  typed: { code: string; passphrase: string },
): Promise<Refusal | null> {
  const { id } = access.grant;
  const grant = ctx.db.updateTable('grants').where('id', '=', id);
  const tried = await grant
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('tries', '<', MAX_TRIES)
    .returningAll()
    .executeTakeFirst();
  if (!tried) return 'spent';
  if (!ctx.keys.matches(`release-code/${id}`, typed.code, tried.code_digest ?? '')) return 'wrong-code';
  await spend(ctx, passphraseTries, id);
  if (!(await passesPassphrase(access.contact, typed.passphrase))) {
    await recordEvent(ctx, ctx.db, access.grant.owner_id, {
      type: 'opened',
      title: `${access.grant.rehearsal ? 'In a rehearsal, you' : 'Someone'} had the code of ${access.contact.name}, but not the passphrase`,
    });
    return 'wrong-passphrase';
  }
  await forgive(ctx, passphraseTries, id);
  await grant.set({ tries: 0, opened_at: tried.opened_at ?? ctx.clock.now() }).execute();
  await recordVisit(ctx, access, 'opened', 'the package');
  return null;
}
