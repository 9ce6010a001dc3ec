import { MINUTE } from '@organizer/core/dates/instant';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { readToken, signToken } from './codes';

const LINK_LIFETIME = 15 * MINUTE;

/** An address under `/${route}/` that stands in for a sign-in, since a browser's download cannot send a token. */
export const signedLink = (ctx: Context, route: string, ...ids: string[]): { url: string } => ({
  url: `${ctx.config.PUBLIC_URL}/${route}/${signToken(ctx.keys, `link/${route}`, [ctx.clock.now() + LINK_LIFETIME, ...ids].join('.'))}`,
});

export function idsInLink(ctx: Context, route: string, token: string): string[] {
  const [expiresAt, ...ids] = readToken(ctx.keys, `link/${route}`, token);
  if (Number(expiresAt) > ctx.clock.now()) return ids;
  throw new ApiError(403, 'link_expired', 'This link no longer works. Please start again from the app.');
}
