import type { Feature } from '../platform/feature';
import { advancePlans } from './advance';
import { ownerMails } from './mails';
import { planRoutes } from './routes';
import { testHookRoutes } from './test-hook-routes';

export const handover: Feature = {
  routes(app, ctx) {
    planRoutes(app, ctx);
    testHookRoutes(app, ctx);
  },
  mails: ownerMails,
  chores: { advancePlans },
};
