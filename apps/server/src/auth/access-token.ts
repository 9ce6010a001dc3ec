import { MINUTE, SECOND } from '@organizer/core/dates/instant';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { type Context, perContext } from '../platform/context';

const LIFETIME = 15 * MINUTE;

export interface Bearer {
  ownerId: string;
  sessionId: string;
  generation: number;
}

type Claims = { sub: string; sid: string; gen: number; exp: number };

const signingKey = perContext((ctx) => ctx.keys.server.derive('access tokens'));
// Checking a signature costs more than the rest of an empty pull.
const verified = perContext(() => new LRUCache<string, Claims>({ max: 10_000 }));

export const signAccessToken = (ctx: Context, bearer: Bearer): Promise<string> =>
  new SignJWT({ sid: bearer.sessionId, gen: bearer.generation })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(bearer.ownerId)
    .setExpirationTime(new Date(ctx.clock.now() + LIFETIME))
    .sign(signingKey(ctx));

export async function readAccessToken(ctx: Context, token: string): Promise<Bearer | null> {
  const now = ctx.clock.now();
  const claims =
    verified(ctx).get(token) ??
    (await jwtVerify<Claims>(token, signingKey(ctx), {
      algorithms: ['HS256'],
      currentDate: new Date(now),
    }).then(
      ({ payload }) => payload,
      () => null,
    ));
  if (!claims || claims.exp * SECOND <= now) return null;
  verified(ctx).set(token, claims);
  return { ownerId: claims.sub, sessionId: claims.sid, generation: claims.gen };
}
