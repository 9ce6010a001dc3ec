import { randomUUID } from 'node:crypto';
import type { Tokens } from '@organizer/core/api/sessions';
import { DAY, MINUTE, toIso } from '@organizer/core/dates/instant';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { prepared } from '../platform/db/prepared';
import { readToken, signToken } from '../platform/keys/codes';
import { type Bearer, signAccessToken } from './access-token';

/** Longer than the longest handover period, so that opening the app is always enough to check in. */
export const SESSION_IDLE_LIMIT = 400 * DAY;
const REPEAT_GRACE = MINUTE;
const MAX_LISTED = 100;

export type TokenPair = Required<Tokens>;

// The token is a signed position in the session, so no token is stored and a repeat gets the same successor.
async function tokensFor(ctx: Context, bearer: Bearer): Promise<TokenPair> {
  const position = `${bearer.sessionId}.${bearer.generation}`;
  return {
    ownerId: bearer.ownerId,
    accessToken: await signAccessToken(ctx, bearer),
    refreshToken: signToken(ctx.keys, 'refresh', position),
  };
}

function readRefreshToken(ctx: Context, token: string) {
  const [sessionId, generation] = readToken(ctx.keys, 'refresh', token);
  return sessionId ? { sessionId, generation: Number(generation) } : null;
}

export async function startSession(
  ctx: Context,
  db: Db,
  ownerId: string,
  device: string,
): Promise<TokenPair> {
  const [id, now] = [randomUUID(), ctx.clock.now()];
  const sealed_device = (await ctx.keys.forOwner(db, ownerId)).seal(`device/${id}`, device);
  await db
    .insertInto('sessions')
    .values({
      id,
      owner_id: ownerId,
      generation: 0,
      received_at: now,
      signed_in_at: now,
      refreshed_at: now,
      sealed_device,
    })
    .execute();
  return tokensFor(ctx, { ownerId, sessionId: id, generation: 0 });
}

/**
 * The grace for a repeat runs from the successor's first use, not from its issue:
 * a device that lost the reply and then stayed offline for a week is still signed in.
 */
export async function rotateSession(ctx: Context, refreshToken: string): Promise<TokenPair | null> {
  const token = readRefreshToken(ctx, refreshToken);
  if (!token) return null;
  const { sessionId } = token;
  const [now, generation] = [ctx.clock.now(), token.generation + 1];

  await ctx.db
    .updateTable('sessions')
    .set({ generation, received_at: null, refreshed_at: now })
    .where('id', '=', sessionId)
    .where('generation', '<', generation)
    .where('refreshed_at', '>', now - SESSION_IDLE_LIMIT)
    .execute();
  const session = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (
    session?.generation === generation &&
    now - session.refreshed_at < SESSION_IDLE_LIMIT &&
    now - (session.received_at ?? now) <= REPEAT_GRACE
  ) {
    return tokensFor(ctx, { ownerId: session.owner_id, sessionId, generation });
  }
  await endSession(ctx, refreshToken);
  return null;
}

export async function endSession(ctx: Context, refreshToken: string): Promise<void> {
  const token = readRefreshToken(ctx, refreshToken);
  if (token) await ctx.db.deleteFrom('sessions').where('id', '=', token.sessionId).execute();
}

export async function devicesOf(ctx: Context, ownerId: string) {
  const sealer = await ctx.keys.forOwner(ctx.db, ownerId);
  const sessions = await ctx.db
    .selectFrom('sessions')
    .selectAll()
    .where('owner_id', '=', ownerId)
    .orderBy('refreshed_at', 'desc')
    .limit(MAX_LISTED)
    .execute();
  return sessions.map(({ id, sealed_device, refreshed_at }) => ({
    id,
    name: sealed_device ? sealer.open<string>(`device/${id}`, sealed_device) : 'A device',
    lastSeenAt: toIso(refreshed_at),
  }));
}

export const forgetIdleSessions = ({ db, clock }: Context): Promise<unknown> =>
  db
    .deleteFrom('sessions')
    .where('refreshed_at', '<=', clock.now() - SESSION_IDLE_LIMIT)
    .execute();

const findSession = prepared((db, { id }: { id: string }) =>
  db.selectFrom('sessions').select(['generation', 'received_at', 'signed_in_at']).where('id', '=', id),
);

export const isSignedIn = async (ctx: Context, sessionId: string): Promise<boolean> =>
  (await findSession(ctx, ctx.db, { id: sessionId })).length > 0;

/** Asked on every request, so that signing a device out works at once. Undefined if it was. */
export async function signInTimeOf(
  ctx: Context,
  { sessionId, generation }: Bearer,
): Promise<number | undefined> {
  const [session] = await findSession(ctx, ctx.db, { id: sessionId });
  if (session?.generation === generation && session.received_at === null) {
    await ctx.db
      .updateTable('sessions')
      .set({ received_at: ctx.clock.now() })
      .where('id', '=', sessionId)
      .where('generation', '=', generation)
      .execute();
  }
  return session?.signed_in_at;
}
