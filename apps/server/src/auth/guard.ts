import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { ApiError } from '../platform/http/errors';
import { readAccessToken } from './access-token';
import { requireRecentSignIn } from './recent-sign-in';
import { signInTimeOf } from './sessions';

export const signedOut = (): ApiError => new ApiError(401, 'signed_out', 'Please sign in again.');

/** Closes every route that does not declare itself public, before its body is read. */
export function guardRoutes(app: App, ctx: Context): void {
  const { ADMIN_TOKEN } = ctx.config;
  app.decorateRequest('ownerId', '');
  app.decorateRequest('sessionId', '');
  app.decorateRequest('signedInAt', 0);

  app.addHook('onRequest', async (request) => {
    const { access = 'owner', needsRecentSignIn } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

    if (access === 'admin') {
      if (ADMIN_TOKEN && ctx.keys.matches('admin', token, ctx.keys.digest('admin', ADMIN_TOKEN))) return;
      throw new ApiError(401, 'admin_only', 'Send the ADMIN_TOKEN as a Bearer token.');
    }
    const bearer = await readAccessToken(ctx, token);
    const signedInAt = bearer && (await signInTimeOf(ctx, bearer));
    if (!bearer || !signedInAt) throw signedOut();
    request.ownerId = bearer.ownerId;
    request.sessionId = bearer.sessionId;
    request.signedInAt = signedInAt;
    if (needsRecentSignIn) requireRecentSignIn(ctx, request);
  });
}
