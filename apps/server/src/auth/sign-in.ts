import { HOUR, MINUTE } from '@organizer/core/dates/instant';
import { PREFERENCES_ID } from '@organizer/core/register/preferences';
import { v7 as orderedId } from 'uuid';
import { tellOwner } from '../account/notices';
import { createOwner, findOwnerId } from '../account/owners';
import { recordActivity } from '../handover/activity';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import { fieldError } from '../platform/http/errors';
import { queueMail } from '../platform/mail/outbox';
import { forgive, spend, type Throttle } from '../platform/throttle';
import { checkSecondFactor } from '../security/authenticator';
import { writeRegister } from '../sync/register-writer';
import { latestSignUp, mailCode, redeemCode, type SignUp } from './email-codes';
import { alreadySignedUpMail } from './mails';
import {
  checkStrength,
  hashPassword,
  isPassword,
  loadPasswordHash,
  replacePassword,
  storePasswordHash,
} from './passwords';
import { startSession, type TokenPair } from './sessions';

const mailsToAddress: Throttle = { name: 'code mails', max: 10, window: HOUR };
// Counted for each client first, so that one stranger's guesses do not lock the owner out.
const passwordsFromClient: Throttle = { name: 'passwords from a client', max: 10, window: 15 * MINUTE };
const passwordsForAddress: Throttle = { name: 'passwords for an address', max: 100, window: HOUR };

function maySignUp({ config }: Context, email: string): boolean {
  const allowed = (config.ALLOWED_SIGN_UPS ?? '*').toLowerCase().split(/[\s,;]+/);
  const domain = email.split('@')[1];
  return allowed.some((entry) => ['*', email, domain, `@${domain}`].includes(entry));
}

const wrongPassword = () =>
  fieldError(401, 'wrong_password', 'password', 'Wrong password, or wrong e-mail. Check both.');

const admit = (
  ctx: Context,
  db: Db,
  ownerId: string,
  device: string,
  news: string | null = `A new sign-in: ${device}`,
): Promise<TokenPair> =>
  transact(db, async (trx) => {
    await recordActivity(ctx, trx, ownerId);
    if (news) await tellOwner(ctx, trx, ownerId, news);
    return startSession(ctx, trx, ownerId, device);
  });

/** For a proof that a new password may have ended while it was being checked. */
export const admitIf = (
  ctx: Context,
  ownerId: string,
  device: string,
  stillHolds: (trx: Db) => Promise<unknown>,
): Promise<TokenPair> =>
  transact(ctx.db, async (trx) => {
    const tokens = await admit(ctx, trx, ownerId, device);
    if (!(await stillHolds(trx))) throw wrongPassword();
    return tokens;
  });

type Proof = { email: string; client: string; secondFactor?: string };

const secondStepFor =
  (ctx: Context, { email, secondFactor }: Proof) =>
  async () => {
    const ownerId = await findOwnerId(ctx, ctx.db, email);
    if (ownerId) await checkSecondFactor(ctx, ownerId, secondFactor);
  };

/** The owner of an address that has just been proved, created now if a sign-up was waiting for that. */
async function ownerAt(ctx: Context, trx: Db, email: string, signUp: SignUp | undefined): Promise<string> {
  const known = await findOwnerId(ctx, trx, email);
  if (known) return known;
  if (!signUp) throw fieldError(401, 'wrong_code', 'code', 'That code has expired.');
  const { name, passwordHash, baseCurrency = 'USD' } = signUp;
  const { id } = await createOwner(ctx, trx, { email, name });
  if (passwordHash) await storePasswordHash(ctx, trx, id, passwordHash);
  await writeRegister(ctx, trx, id, (register) =>
    register.apply({
      type: 'preferences',
      id: PREFERENCES_ID,
      fields: { baseCurrency },
      stamps: { baseCurrency: 0 },
    }),
  );
  return id;
}

export async function beginSignUp(
  ctx: Context,
  { email, password, ...profile }: Omit<SignUp, 'passwordHash'> & { email: string; password: string },
): Promise<string> {
  if (!maySignUp(ctx, email)) {
    throw fieldError(
      403,
      'sign_up_closed',
      'email',
      'This address cannot sign up here. Ask whoever runs this server.',
    );
  }
  await checkStrength(password, { email, name: profile.name });
  await spend(ctx, mailsToAddress, email);
  const passwordHash = await hashPassword(password);
  const ownerId = await findOwnerId(ctx, ctx.db, email);
  if (!ownerId) return mailCode(ctx, email, 'sign-in', { signUp: { ...profile, passwordHash } });
  await queueMail(ctx, ctx.db, alreadySignedUpMail, { to: email }, { ownerId });
  return orderedId();
}

export async function sendCode(ctx: Context, email: string, purpose: 'sign-in' | 'reset'): Promise<void> {
  await spend(ctx, mailsToAddress, email);
  const ownerId = await findOwnerId(ctx, ctx.db, email);
  const signUp = await latestSignUp(ctx, email);
  if (ownerId) await mailCode(ctx, email, purpose, { ownerId });
  // Anyone can begin a sign-up for an address, so its password never passes to another code.
  else if (signUp) await mailCode(ctx, email, purpose, { signUp: { ...signUp, passwordHash: undefined } });
}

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

export async function signInWithCode(
  ctx: Context,
  proof: Proof & { code: string; codeId?: string },
  device: string,
): Promise<TokenPair> {
  const signUp = await redeemCode(ctx, 'sign-in', proof, secondStepFor(ctx, proof));
  return transact(ctx.db, async (trx) =>
    admit(ctx, trx, await ownerAt(ctx, trx, proof.email, signUp), device, signUp && null),
  );
}

export async function resetPassword(
  ctx: Context,
  reset: Proof & { code: string; password: string },
  device: string,
): Promise<TokenPair> {
  await checkStrength(reset.password, reset);
  const signUp = await redeemCode(ctx, 'reset', reset, secondStepFor(ctx, reset));
  const passwordHash = await hashPassword(reset.password);
  return transact(ctx.db, async (trx) => {
    const ownerId = await ownerAt(ctx, trx, reset.email, signUp);
    await replacePassword(ctx, trx, { ownerId }, passwordHash);
    return admit(ctx, trx, ownerId, device, 'Your password was reset');
  });
}
