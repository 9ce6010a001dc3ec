import { randomBytes } from 'node:crypto';
import { DAY, MINUTE } from '@organizer/core/dates/instant';
import { Secret, TOTP } from 'otpauth';
import { tellOwner } from '../account/notices';
import { getOwner } from '../account/owners';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import { ApiError, fieldError } from '../platform/http/errors';
import { forgive, spend, type Throttle } from '../platform/throttle';

const RECOVERY_CODES = 10;
const throttles: Throttle[] = [
  { name: 'second factor', max: 10, window: 15 * MINUTE },
  { name: 'second factor in a day', max: 30, window: DAY },
];

const tidy = (code: string) => code.replace(/[\s-]/g, '').toLowerCase();
const recoveryDigest = (ctx: Context, ownerId: string, code: string) =>
  ctx.keys.digest(`recovery/${ownerId}`, tidy(code));
const rowOf = (db: Db, ownerId: string) =>
  db.selectFrom('authenticators').selectAll().where('owner_id', '=', ownerId).executeTakeFirst();

/** Takes the code of this half minute or its neighbors, and each only once. */
async function takeCode(
  ctx: Context,
  db: Db,
  ownerId: string,
  sealed: Buffer,
  typed: string,
): Promise<boolean> {
  const totp = new TOTP({
    secret: (await ctx.keys.forOwner(db, ownerId)).open<string>(`authenticator/${ownerId}`, sealed),
  });
  const timestamp = ctx.clock.now();
  const offset = /^\d{6}$/.test(tidy(typed))
    ? totp.validate({ token: tidy(typed), timestamp, window: 1 })
    : null;
  if (offset === null) return false;
  const step = totp.counter({ timestamp }) + offset;
  const { numUpdatedRows } = await db
    .updateTable('authenticators')
    .set({ used_step: step })
    .where('owner_id', '=', ownerId)
    .where((row) => row('used_step', 'is', null).or('used_step', '<', step))
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

async function takeRecoveryCode(ctx: Context, ownerId: string, typed: string): Promise<boolean> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('recovery_codes')
    .where('owner_id', '=', ownerId)
    .where('digest', '=', recoveryDigest(ctx, ownerId, typed))
    .executeTakeFirst();
  if (numDeletedRows > 0n) await tellOwner(ctx, ctx.db, ownerId, 'One of your recovery codes was used');
  return numDeletedRows > 0n;
}

/** Passes at once for an owner who has none. Call it only after the first factor was right. */
export async function checkSecondFactor(
  ctx: Context,
  ownerId: string,
  typed: string | undefined,
): Promise<void> {
  const row = await rowOf(ctx.db, ownerId);
  if (!row?.used_step) return;
  if (!typed)
    throw fieldError(
      401,
      'second_factor',
      'secondFactor',
      'Enter the code from your authenticator app, or a recovery code.',
    );
  // A recovery code is too long to guess, so it still lets the owner in while someone else's guesses are held back.
  if (await takeRecoveryCode(ctx, ownerId, typed)) return;
  for (const throttle of throttles) await spend(ctx, throttle, ownerId);
  if (!(await takeCode(ctx, ctx.db, ownerId, row.sealed, typed)))
    throw fieldError(
      401,
      'second_factor',
      'secondFactor',
      'That code is wrong, or was already used. Wait for the next one.',
    );
  for (const throttle of throttles) await forgive(ctx, throttle, ownerId);
}

export async function viewAuthenticator({ db }: Context, ownerId: string) {
  if (!(await rowOf(db, ownerId))?.used_step) return null;
  return {
    recoveryCodesLeft: (
      await db.selectFrom('recovery_codes').select('digest').where('owner_id', '=', ownerId).execute()
    ).length,
  };
}

export async function makeSecret(ctx: Context, ownerId: string): Promise<{ secret: string; uri: string }> {
  const secret = new Secret({ size: 20 }).base32;
  const sealed = (await ctx.keys.forOwner(ctx.db, ownerId)).seal(`authenticator/${ownerId}`, secret);
  const stored = await ctx.db
    .insertInto('authenticators')
    .values({ owner_id: ownerId, sealed })
    .onConflict((conflict) =>
      conflict.column('owner_id').doUpdateSet({ sealed }).where('authenticators.used_step', 'is', null),
    )
    .returning('owner_id')
    .executeTakeFirst();
  if (!stored)
    throw new ApiError(409, 'already_on', 'An authenticator app is already in use. Turn it off first.');
  const { email } = await getOwner(ctx, ctx.db, ownerId);
  return { secret, uri: new TOTP({ issuer: 'Personal Asset Organizer', label: email, secret }).toString() };
}

/** Gives back the recovery codes. */
export const turnOn = (ctx: Context, ownerId: string, typed: string): Promise<string[]> =>
  transact(ctx.db, async (trx) => {
    const row = await rowOf(trx, ownerId);
    if (!row || row.used_step || !(await takeCode(ctx, trx, ownerId, row.sealed, typed)))
      throw fieldError(400, 'wrong_code', 'code', 'That is not the code that the app shows now.');
    const codes = Array.from({ length: RECOVERY_CODES }, () =>
      randomBytes(10)
        .toString('hex')
        .replace(/.{5}(?!$)/g, '$&-'),
    );
    await trx
      .insertInto('recovery_codes')
      .values(codes.map((code) => ({ owner_id: ownerId, digest: recoveryDigest(ctx, ownerId, code) })))
      .execute();
    await tellOwner(ctx, trx, ownerId, 'An authenticator app now guards your sign-in');
    return codes;
  });

export const turnOff = (ctx: Context, ownerId: string): Promise<void> =>
  transact(ctx.db, async (trx) => {
    const row = await trx
      .deleteFrom('authenticators')
      .where('owner_id', '=', ownerId)
      .returning('used_step')
      .executeTakeFirst();
    await trx.deleteFrom('recovery_codes').where('owner_id', '=', ownerId).execute();
    if (row?.used_step) await tellOwner(ctx, trx, ownerId, 'Your authenticator app was turned off');
  });
