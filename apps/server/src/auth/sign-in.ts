import { PREFERENCES_ID } from '@organizer/core/register/preferences';
import { createOwner, findOwnerId } from '../account/owners';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import { evenPause } from '../platform/even-pause';
import { fieldError } from '../platform/http/errors';
import { spend } from '../platform/throttle';
import { checkSecondFactor } from '../security/authenticator';
import { writeRegister } from '../sync/register-writer';
import { admit, type Proof } from './admission';
import { latestSignUp, mailCode, mailSignUp, mailsToAddress, redeemCode, type SignUp } from './email-codes';
import { checkStrength, hashPassword, replacePassword, storePasswordHash } from './passwords';
import type { TokenPair } from './sessions';

function maySignUp({ config }: Context, email: string): boolean {
  const allowed = (config.ALLOWED_SIGN_UPS ?? '*').toLowerCase().split(/[\s,;]+/);
  const domain = email.split('@')[1];
  return allowed.some((entry) => ['*', email, domain, `@${domain}`].includes(entry));
}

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
  return mailSignUp(ctx, email, { ...profile, passwordHash: await hashPassword(password) });
}

export async function sendCode(ctx: Context, email: string, purpose: 'sign-in' | 'reset'): Promise<void> {
  const pause = evenPause(ctx);
  await spend(ctx, mailsToAddress, email);
  const ownerId = await findOwnerId(ctx, ctx.db, email);
  const signUp = await latestSignUp(ctx, email);
  if (ownerId) await mailCode(ctx, email, purpose, { ownerId });
  // Anyone can begin a sign-up for an address, so its password never passes to another code.
  else if (signUp) await mailCode(ctx, email, purpose, { signUp: { ...signUp, passwordHash: undefined } });
  await pause;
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
