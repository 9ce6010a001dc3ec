import { asSpoken } from '@organizer/core/handover/passphrase';
import { hashPassword, isPassword } from '../auth/passwords';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { type Contact, updateContact } from './contacts';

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
