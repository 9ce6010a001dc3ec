import { hash, verify } from '@node-rs/argon2';
import type { Profile } from '../account/owners';
import { lockPlan } from '../handover/plans';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { fieldError } from '../platform/http/errors';

/** argon2id, at the library's defaults. Normalized, as keyboards compose accents in different ways. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize('NFKC'));

/** Takes as long without a hash as with one, so that the time does not tell who has an account. */
export const isPassword = (password: string, passwordHash: string | undefined): Promise<boolean> =>
  passwordHash ? verify(passwordHash, password.normalize('NFKC')) : hashPassword(password).then(() => false);

export async function checkStrength(password: string, person: Partial<Profile>): Promise<void> {
  // Its word lists are loaded on first use, as they would slow every start.
  const advice = (await import('./password-advice')).adviceOn(password, person);
  if (advice)
    throw fieldError(
      400,
      'weak_password',
      'password',
      `This password is too easy to guess. ${advice} A few unrelated words work well.`,
    );
}

export async function storePasswordHash(
  ctx: Context,
  db: Db,
  ownerId: string,
  passwordHash: string,
): Promise<void> {
  const sealed_password = (await ctx.keys.forOwner(db, ownerId)).seal(`password/${ownerId}`, passwordHash);
  await db.updateTable('owners').set({ sealed_password }).where('id', '=', ownerId).execute();
}

/** Ends every way in that someone with the old password could have made for themselves. */
export async function replacePassword(
  ctx: Context,
  trx: Db,
  { ownerId, sessionId = '' }: { ownerId: string; sessionId?: string },
  passwordHash: string,
): Promise<void> {
  // A sign-in takes the same lock, so it comes wholly before this or sees the new password.
  await lockPlan(ctx, trx, ownerId);
  await storePasswordHash(ctx, trx, ownerId, passwordHash);
  await trx.deleteFrom('sessions').where('owner_id', '=', ownerId).where('id', '!=', sessionId).execute();
  await trx.deleteFrom('passkeys').where('owner_id', '=', ownerId).execute();
}

export async function loadPasswordHash(ctx: Context, db: Db, ownerId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('owners')
    .select('sealed_password')
    .where('id', '=', ownerId)
    .executeTakeFirst();
  if (!row?.sealed_password) return undefined;
  return (await ctx.keys.forOwner(db, ownerId)).open(`password/${ownerId}`, row.sealed_password);
}
