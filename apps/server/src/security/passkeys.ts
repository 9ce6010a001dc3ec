import { randomUUID } from 'node:crypto';
import { MINUTE } from '@organizer/core/dates/instant';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { tellOwner } from '../account/notices';
import { getOwner } from '../account/owners';
import type { Context } from '../platform/context';
import { transact } from '../platform/db/database';
import { ApiError } from '../platform/http/errors';
import { readToken, signToken } from '../platform/keys/codes';
import { isWithin, type Throttle } from '../platform/throttle';
import { type Passkey, passkeysOf, unsealPasskey } from './stored-passkeys';

const MAX_PASSKEYS = 20;
const once: Throttle = { name: 'passkey challenges', max: 1, window: 10 * MINUTE };

type Credential = { id: string };

const refused = () =>
  new ApiError(401, 'wrong_passkey', 'That passkey was not accepted. Try again, or use your password.');
const hostOf = ({ config }: Context) => new URL(config.PUBLIC_URL).hostname;

/** Signed, so that nothing is stored until one is answered. */
const challengeFor = (ctx: Context, purpose: string) =>
  signToken(ctx.keys, `passkey/${purpose}`, `${ctx.clock.now() + once.window}.${randomUUID()}`);

const expectations = (ctx: Context, purpose: string) => ({
  expectedOrigin: ctx.config.PUBLIC_URL,
  expectedRPID: hostOf(ctx),
  requireUserVerification: true,
  expectedChallenge(encoded: string) {
    const [expiresAt, id = ''] = readToken(
      ctx.keys,
      `passkey/${purpose}`,
      Buffer.from(encoded, 'base64url').toString(),
    );
    return Number(expiresAt) > ctx.clock.now() && isWithin(ctx, once, id);
  },
});

export async function creationOptions(ctx: Context, ownerId: string) {
  const [{ email, name }, known] = [await getOwner(ctx, ctx.db, ownerId), await passkeysOf(ctx, ownerId)];
  if (known.length >= MAX_PASSKEYS)
    throw new ApiError(409, 'too_many_passkeys', `You can have ${MAX_PASSKEYS} passkeys. Remove one first.`);
  const options = await generateRegistrationOptions({
    ...{ rpName: 'Personal Asset Organizer', rpID: hostOf(ctx), challenge: challengeFor(ctx, ownerId) },
    ...{ userName: email, userDisplayName: name, userID: new TextEncoder().encode(ownerId) },
    excludeCredentials: known.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return { ...options };
}

export async function storePasskey(
  ctx: Context,
  ownerId: string,
  response: Credential,
  name: string,
): Promise<void> {
  const made = await verifyRegistrationResponse({
    response: response as never,
    ...expectations(ctx, ownerId),
  }).catch(() => null);
  if (!made?.verified) throw refused();
  const { id: credentialId, publicKey, counter } = made.registrationInfo.credential;
  const [id, passkey] = [
    randomUUID(),
    { name, credentialId, publicKey: Buffer.from(publicKey).toString('base64') } satisfies Passkey,
  ];
  await transact(ctx.db, async (trx) => {
    const sealed = (await ctx.keys.forOwner(trx, ownerId)).seal(`passkey/${id}`, passkey);
    await trx
      .insertInto('passkeys')
      .values({
        id,
        owner_id: ownerId,
        credential_digest: ctx.keys.digest('passkey', credentialId),
        sealed,
        counter,
        created_at: ctx.clock.now(),
      })
      .execute();
    await tellOwner(ctx, trx, ownerId, 'A passkey was added to your account');
  });
}

export const signInOptions = async (ctx: Context) => ({
  ...(await generateAuthenticationOptions({
    rpID: hostOf(ctx),
    challenge: challengeFor(ctx, 'sign-in'),
    userVerification: 'required',
  })),
});

export async function provenPasskey(
  ctx: Context,
  response: Credential,
): Promise<{ id: string; ownerId: string }> {
  const row = await ctx.db
    .selectFrom('passkeys')
    .selectAll()
    .where('credential_digest', '=', ctx.keys.digest('passkey', response.id))
    .executeTakeFirst();
  if (!row) throw refused();
  const { credentialId, publicKey } = await unsealPasskey(ctx, row);
  const credential = {
    id: credentialId,
    publicKey: new Uint8Array(Buffer.from(publicKey, 'base64')),
    counter: row.counter,
  };
  const proof = await verifyAuthenticationResponse({
    response: response as never,
    credential,
    ...expectations(ctx, 'sign-in'),
  }).catch(() => null);
  if (!proof?.verified) throw refused();
  await ctx.db
    .updateTable('passkeys')
    .set({ counter: proof.authenticationInfo.newCounter })
    .where('id', '=', row.id)
    .execute();
  return { id: row.id, ownerId: row.owner_id };
}
