import { COOKIE_SESSION_HEADER, type Tokens } from '@organizer/core/api/sessions';
import { SECOND } from '@organizer/core/dates/instant';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import { SESSION_IDLE_LIMIT, type TokenPair } from './sessions';

const COOKIE = 'organizer_session';

const cookieOptions = ({ config }: Context) =>
  ({
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: config.isHttps,
  }) as const;

// Another site cannot add this header, so it cannot make use of the cookie.
const usesCookie = (request: FastifyRequest) => COOKIE_SESSION_HEADER in request.headers;

/** A browser's scripts never see the refresh token. */
export function handOutTokens(ctx: Context, reply: FastifyReply, pair: TokenPair): Tokens {
  if (!usesCookie(reply.request)) return pair;
  const { refreshToken, ...rest } = pair;
  reply.setCookie(COOKIE, refreshToken, { ...cookieOptions(ctx), maxAge: SESSION_IDLE_LIMIT / SECOND });
  return rest;
}

export const refreshTokenOf = (request: FastifyRequest & { body: { refreshToken?: string } }): string =>
  request.body.refreshToken ?? ((usesCookie(request) && request.cookies[COOKIE]) || '');

export function clearSessionCookie(ctx: Context, reply: FastifyReply): void {
  reply.clearCookie(COOKIE, cookieOptions(ctx));
}
