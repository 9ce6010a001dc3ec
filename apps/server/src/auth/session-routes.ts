import { refreshSession, signOut } from '@organizer/core/api/sessions';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { signedOut } from './guard';
import { clearSessionCookie, handOutTokens, refreshTokenOf } from './session-cookie';
import { endSession, rotateSession } from './sessions';

export function sessionRoutes(app: App, ctx: Context): void {
  app.route({
    ...refreshSession,
    async handler(request, reply) {
      const pair = await rotateSession(ctx, refreshTokenOf(request));
      if (!pair) throw signedOut();
      return handOutTokens(ctx, reply, pair);
    },
  });

  app.route({
    ...signOut,
    async handler(request, reply) {
      await endSession(ctx, refreshTokenOf(request));
      clearSessionCookie(ctx, reply);
      return {};
    },
  });
}
