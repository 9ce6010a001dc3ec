import type { Feature } from '../platform/feature';
import { forgetOldCodes } from './email-codes';
import { alreadySignedUpMail, codeMail } from './mails';
import { sessionRoutes } from './session-routes';
import { signInRoutes } from './sign-in-routes';

export const auth: Feature = {
  routes(app, ctx) {
    signInRoutes(app, ctx);
    sessionRoutes(app, ctx);
  },
  mails: [codeMail, alreadySignedUpMail],
  chores: { forgetOldCodes },
};
