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
import { checkStrength, hashPassword, isPassword, loadPasswordHash, storePasswordHash } from './passwords';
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

export const admit = (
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

type Proof = { email: string; secondFactor?: string };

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

/** Gives back the account, or else the unfinished sign-up, whose password it is. */
export async function checkPassword(ctx: Context, email: string, password: string, client: string) {
  await spend(ctx, passwordsFromClient, `${email} ${client}`);
  await spend(ctx, passwordsForAddress, email);
  const ownerId = await findOwnerId(ctx, ctx.db, email);
  const signUp = ownerId ? undefined : await latestSignUp(ctx, email);
  if (!(await isPassword(password, ownerId ? await loadPasswordHash(ctx, ownerId) : signUp?.passwordHash))) {
    throw fieldError(401, 'wrong_password', 'password', 'Wrong password, or wrong e-mail. Check both.');
  }
  await forgive(ctx, passwordsFromClient, `${email} ${client}`);
  await forgive(ctx, passwordsForAddress, email);
  return { ownerId, signUp };
}

export async function signInWithPassword(
  ctx: Context,
  { email, password, secondFactor }: Proof & { password: string },
  client: string,
  device: string,
): Promise<TokenPair> {
  const { ownerId, signUp } = await checkPassword(ctx, email, password, client);
  if (ownerId)
    return checkSecondFactor(ctx, ownerId, secondFactor).then(() => admit(ctx, ctx.db, ownerId, device));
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
    await storePasswordHash(ctx, trx, ownerId, passwordHash);
    await trx.deleteFrom('sessions').where('owner_id', '=', ownerId).execute();
    return admit(ctx, trx, ownerId, device, 'Your password was reset');
  });
}
