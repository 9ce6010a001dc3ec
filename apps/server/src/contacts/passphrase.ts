import { folded } from '@organizer/core/text/folded';
import { hashPassword, isPassword } from '../auth/passwords';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { type Contact, updateContact } from './contacts';

/** It is said aloud and typed years later, so case, accents, spaces and punctuation do not count. */
const asSpoken = (passphrase: string) => folded(passphrase).replace(/[\s\p{P}]/gu, '');

export const hashPassphrase = (passphrase: string): Promise<string> => hashPassword(asSpoken(passphrase));

export const passesPassphrase = async ({ passphraseHash }: Contact, typed: string): Promise<boolean> =>
  !passphraseHash || isPassword(asSpoken(typed), passphraseHash);

export async function storePassphraseHash(
  ctx: Context,
  trx: Db,
  { id, ownerId }: Contact,
  hash: string | null,
): Promise<void> {
  const sealer = await ctx.keys.forOwner(trx, ownerId);
  await updateContact(trx, id, { sealed_passphrase: hash ? sealer.seal(`passphrase/${id}`, hash) : null });
}
