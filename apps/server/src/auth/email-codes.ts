import { DAY, HOUR } from '@organizer/core/dates/instant';
import { v7 as orderedId } from 'uuid';
import { emailDigest, findOwnerId } from '../account/owners';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import type { AccountTables } from '../platform/db/tables/accounts';
import { evenPause } from '../platform/even-pause';
import { fieldError } from '../platform/http/errors';
import { randomCode } from '../platform/keys/codes';
import { queueMail } from '../platform/mail/outbox';
import { forgive, spend, type Throttle } from '../platform/throttle';
import { alreadySignedUpMail, CODE_LIFETIME, codeMail } from './mails';

export const mailsToAddress: Throttle = { name: 'code mails', max: 10, window: HOUR };
const MAX_TRIES = 5;
// Each new code brings new tries, which over a year would add up to a fair chance.
const guessesFromClient: Throttle = { name: 'code guesses from a client', max: 15, window: DAY };
const guessesForAddress: Throttle = { name: 'code guesses for an address', max: 45, window: DAY };
/** The one before the latest still works, as mail can arrive out of order. */
const CODES_IN_USE = 2;
const KEEP_UNFINISHED_SIGN_UPS = 7 * DAY;

/** An account that exists only once its code is entered. */
export interface SignUp {
  name: string;
  baseCurrency?: string;
  passwordHash?: string;
}

type Purpose = AccountTables['email_codes']['purpose'];
type Addressee = { ownerId: string } | { signUp: SignUp };

const signUpIn = (ctx: Context, row?: { id: string; sealed: Buffer | null }) =>
  row?.sealed ? ctx.keys.server.open<SignUp>(`sign-up/${row.id}`, row.sealed) : undefined;

async function storeCode(ctx: Context, db: Db, email: string, purpose: Purpose, signUp?: SignUp, tries = 0) {
  const [id, code] = [orderedId(), randomCode(6)];
  await db
    .insertInto('email_codes')
    .values({
      id,
      email_digest: emailDigest(ctx, email),
      purpose,
      code_digest: ctx.keys.digest(`code/${id}`, code),
      sealed: signUp ? ctx.keys.server.seal(`sign-up/${id}`, signUp) : null,
      tries,
      created_at: ctx.clock.now(),
    })
    .execute();
  return { id, code };
}

/** Gives back the code's id. */
export const mailCode = (
  ctx: Context,
  email: string,
  purpose: Purpose,
  addressee: Addressee,
): Promise<string> =>
  transact(ctx.db, async (trx) => {
    const isSignUp = 'signUp' in addressee;
    const { id, code } = await storeCode(ctx, trx, email, purpose, isSignUp ? addressee.signUp : undefined);
    const occasion =
      purpose === 'reset' ? purpose : purpose !== 'sign-in' ? 'address' : isSignUp ? 'sign-up' : purpose;
    await queueMail(
      ctx,
      trx,
      codeMail,
      { to: email, code, occasion },
      { ownerId: isSignUp ? null : addressee.ownerId },
    );
    return id;
  });

/**
 * An address that has an account gets no code. Its sign-up is kept all the same, with no tries left,
 * or signing in with that sign-up's password would show a stranger whether there is an account.
 */
export async function mailSignUp(ctx: Context, email: string, signUp: SignUp): Promise<string> {
  const ownerId = await findOwnerId(ctx, ctx.db, email);
  if (!ownerId) return mailCode(ctx, email, 'sign-in', { signUp });
  return transact(ctx.db, async (trx) => {
    await queueMail(ctx, trx, alreadySignedUpMail, { to: email }, { ownerId });
    return (await storeCode(ctx, trx, email, 'sign-in', signUp, MAX_TRIES)).id;
  });
}

/**
 * Uses the code up, with every other code for that address, and gives back the sign-up that it was for.
 * `secondStep` runs once the code is known to be right. If it refuses, the code is still good.
 */
export async function redeemCode(
  ctx: Context,
  purpose: Purpose,
  { email, code, codeId, client }: { email: string; code: string; codeId?: string; client: string },
  secondStep?: () => Promise<void>,
): Promise<SignUp | undefined> {
  const pause = evenPause(ctx);
  // Also for an address with no codes, or a refusal would show who has an account.
  await spend(ctx, guessesFromClient, `${email} ${client}`);
  await spend(ctx, guessesForAddress, email);
  const address = emailDigest(ctx, email);
  // The try is counted first, so that guesses made in parallel are counted too.
  const live = await ctx.db
    .updateTable('email_codes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email_digest', '=', address)
    .where('purpose', '=', purpose)
    .where('tries', '<', MAX_TRIES)
    .where('created_at', '>', ctx.clock.now() - CODE_LIFETIME)
    .returningAll()
    .execute();
  const match = live
    .filter(({ id }) => id === (codeId ?? id))
    .sort((a, b) => (a.id < b.id ? 1 : -1))
    .slice(0, CODES_IN_USE)
    .find(({ id, code_digest }) => ctx.keys.matches(`code/${id}`, code, code_digest));
  if (match) {
    await forgive(ctx, guessesFromClient, `${email} ${client}`);
    await forgive(ctx, guessesForAddress, email);
    await secondStep?.();
  }
  const used =
    match &&
    (await ctx.db.deleteFrom('email_codes').where('email_digest', '=', address).returning('id').execute());
  if (!used?.some(({ id }) => id === match?.id)) {
    await pause;
    throw fieldError(
      401,
      'wrong_code',
      'code',
      'That code doesn’t match, or it has expired. Check the latest e-mail.',
    );
  }
  return signUpIn(ctx, match);
}

export async function latestSignUp(ctx: Context, email: string): Promise<SignUp | undefined> {
  const row = await ctx.db
    .selectFrom('email_codes')
    .select(['id', 'sealed'])
    .where('email_digest', '=', emailDigest(ctx, email))
    .orderBy('id', 'desc')
    .executeTakeFirst();
  return signUpIn(ctx, row);
}

export const forgetCodesFor = (ctx: Context, db: Db, email: string): Promise<unknown> =>
  db.deleteFrom('email_codes').where('email_digest', '=', emailDigest(ctx, email)).execute();

export async function forgetOldCodes({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('email_codes')
    .where('created_at', '<', clock.now() - KEEP_UNFINISHED_SIGN_UPS)
    .execute();
}
