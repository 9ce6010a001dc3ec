import { HOUR, MINUTE } from '@organizer/core/dates/instant';
import { findOwnerId } from '../account/owners';
import type { Context } from '../platform/context';
import { type ApiError, fieldError } from '../platform/http/errors';
import { forgive, spend, type Throttle } from '../platform/throttle';
import { checkSecondFactor } from '../security/authenticator';
import { admitIf, type Proof, wrongPassword } from './admission';
import { latestSignUp, mailSignUp, mailsToAddress } from './email-codes';
import { isPassword, loadPasswordHash } from './passwords';
import type { TokenPair } from './sessions';

// Counted for each client first, so that one stranger's guesses do not lock the owner out.
const passwordsFromClient: Throttle = { name: 'passwords from a client', max: 10, window: 15 * MINUTE };
const passwordsForAddress: Throttle = { name: 'passwords for an address', max: 100, window: HOUR };

const spendPasswordTry = (ctx: Context, email: string, client: string) =>
  spend(ctx, passwordsFromClient, `${email} ${client}`);

/** Gives back the account whose password it is. */
async function accountWith(ctx: Context, email: string, password: string, client: string) {
  const ownerId = await findOwnerId(ctx, ctx.db, email);
  const hash = ownerId && (await loadPasswordHash(ctx, ctx.db, ownerId));
  if (!(await isPassword(password, hash)) || !ownerId) return null;
  await forgive(ctx, passwordsFromClient, `${email} ${client}`);
  return { ownerId, hash };
}

/** Counted for this sign-in alone, so that a stranger's guesses never hold back a device that is signed in. */
export async function confirmPassword(
  ctx: Context,
  email: string,
  password: string,
  sessionId: string,
): Promise<void> {
  await spendPasswordTry(ctx, email, sessionId);
  if (!(await accountWith(ctx, email, password, sessionId)))
    throw fieldError(
      401,
      'wrong_password',
      'password',
      password ? 'That is not your password.' : 'Enter your password.',
    );
}

/** Anyone can begin a sign-up and so know its password, which therefore forgives no guesses. */
async function refusalOf(ctx: Context, email: string, password: string): Promise<ApiError> {
  const signUp = await latestSignUp(ctx, email);
  if (!signUp?.passwordHash || !(await isPassword(password, signUp.passwordHash))) return wrongPassword();
  await spend(ctx, mailsToAddress, email);
  await mailSignUp(ctx, email, signUp);
  return fieldError(
    403,
    'unverified',
    'email',
    'This address is not confirmed yet. We have sent it a new code.',
  );
}

export async function signInWithPassword(
  ctx: Context,
  { email, client, password, secondFactor }: Proof & { password: string },
  device: string,
): Promise<TokenPair> {
  await spendPasswordTry(ctx, email, client);
  await spend(ctx, passwordsForAddress, email);
  const account = await accountWith(ctx, email, password, client);
  if (!account) throw await refusalOf(ctx, email, password);
  const { ownerId, hash } = account;
  await forgive(ctx, passwordsForAddress, email);
  await checkSecondFactor(ctx, ownerId, secondFactor);
  return admitIf(ctx, ownerId, device, async (trx) => (await loadPasswordHash(ctx, trx, ownerId)) === hash);
}
