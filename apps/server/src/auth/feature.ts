import cookie from '@fastify/cookie';
import type { Feature } from '../platform/feature';
import { credentialRoutes } from './credential-routes';
import { forgetOldCodes } from './email-codes';
import { alreadySignedUpMail, codeMail } from './mails';
import { sessionRoutes } from './session-routes';
import { forgetIdleSessions } from './sessions';
import { signInRoutes } from './sign-in-routes';

export const auth: Feature = {
  routes(app, ctx) {
    app.register(cookie);
    signInRoutes(app, ctx);
    sessionRoutes(app, ctx);
    credentialRoutes(app, ctx);
  },
  mails: [codeMail, alreadySignedUpMail],
  chores: { forgetOldCodes, forgetIdleSessions },
  // The backup would bring back a device that was signed out since. A device keeps its copy and its queue meanwhile.
  async onRestored(_ctx, trx) {
    await trx.deleteFrom('sessions').execute();
    await trx.deleteFrom('email_codes').execute();
  },
};
