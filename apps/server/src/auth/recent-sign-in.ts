import { MINUTE } from '@organizer/core/dates/instant';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import { ApiError, routeOf } from '../platform/http/errors';

const RECENT = 15 * MINUTE;

/** For what someone who finds a device signed in must not do. The app asks for the password, and tries again. */
export function requireRecentSignIn(ctx: Context, request: FastifyRequest): void {
  if (ctx.clock.now() - request.signedInAt > RECENT)
    throw new ApiError(403, 'confirm_identity', 'Please confirm that it is you first.');
  ctx.log.info({ route: routeOf(request), ownerId: request.ownerId }, 'allowed');
}
