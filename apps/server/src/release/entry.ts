import type { HandoverEvent } from '@organizer/core/api/plan';
import type { Contact } from '../contacts/contacts';
import { passesPassphrase } from '../contacts/passphrase';
import { recordEvent } from '../history/events';
import type { Context } from '../platform/context';
import type { Grant } from './grants';

const MAX_TRIES = 10;

export interface Access {
  grant: Grant;
  contact: Contact;
}

export type Refusal = 'wrong-code' | 'wrong-passphrase' | 'spent';

/** What the cookie is made from. A new code or a new passphrase ends it. */
export const passOf = ({ grant, contact }: Access): string =>
  `${grant.id} ${grant.code_digest}${contact.passphraseHash ?? ''}`;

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
  if (!(await passesPassphrase(access.contact, typed.passphrase))) return 'wrong-passphrase';
  await grant.set({ tries: 0, opened_at: tried.opened_at ?? ctx.clock.now() }).execute();
  await recordVisit(ctx, access, 'opened', 'the package');
  return null;
}
