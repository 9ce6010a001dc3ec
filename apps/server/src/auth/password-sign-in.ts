import { HOUR, MINUTE } from '@organizer/core/dates/instant';
import { findOwnerId } from '../account/owners';
import type { Context } from '../platform/context';
import { fieldError } from '../platform/http/errors';
import { forgive, spend, type Throttle } from '../platform/throttle';
import { checkSecondFactor } from '../security/authenticator';
import { admitIf, type Proof, wrongPassword } from './admission';
import { latestSignUp, mailCode, mailsToAddress } from './email-codes';
import { isPassword, loadPasswordHash } from './passwords';
import type { TokenPair } from './sessions';

// Counted for each client first, so that one stranger's guesses do not lock the owner out.
const passwordsFromClient: Throttle = { name: 'passwords from a client', max: 10, window: 15 * MINUTE };
const passwordsForAddress: Throttle = { name: 'passwords for an address', max: 100, window: HOUR };

const spendPasswordTry = (ctx: Context, email: string, client: string) =>
  spend(ctx, passwordsFromClient, `${email} ${client}`);

/** Counted for this sign-in alone, so that a stranger's guesses never hold back a device that is signed in. */
export async function confirmPassword(
  ctx: Context,
  email: string,
  password: string,
  sessionId: string,
): Promise<void> {
  await spendPasswordTry(ctx, email, sessionId);
  await checkPassword(ctx, email, password, sessionId);
}

/** Gives back the account, or else the unfinished sign-up, whose password it is. */
async function checkPassword(ctx: Context, email: string, password: string, client: string) {
  const ownerId = await findOwnerId(ctx, ctx.db, email);
  const signUp = ownerId ? undefined : await latestSignUp(ctx, email);
  const hash = ownerId ? await loadPasswordHash(ctx, ctx.db, ownerId) : signUp?.passwordHash;
  if (!(await isPassword(password, hash))) throw wrongPassword();
  await forgive(ctx, passwordsFromClient, `${email} ${client}`);
  return { ownerId, signUp, hash };
}

export async function signInWithPassword(
  ctx: Context,
  { email, client, password, secondFactor }: Proof & { password: string },
  device: string,
): Promise<TokenPair> {
  await spendPasswordTry(ctx, email, client);
  await spend(ctx, passwordsForAddress, email);
  const { ownerId, signUp, hash } = await checkPassword(ctx, email, password, client);
  await forgive(ctx, passwordsForAddress, email);
  if (ownerId) {
    await checkSecondFactor(ctx, ownerId, secondFactor);
    return admitIf(ctx, ownerId, device, async (trx) => (await loadPasswordHash(ctx, trx, ownerId)) === hash);
  }
  await spend(ctx, mailsToAddress, email);
  if (signUp) await mailCode(ctx, email, 'sign-in', { signUp });
  throw fieldError(
    403,
    'unverified',
    'email',
    'This address is not confirmed yet. We have sent it a new code.',
  );
}
