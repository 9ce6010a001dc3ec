import type { Feature } from '../platform/feature';
import type { App } from '../platform/http/app-type';
import { advancePlans } from './advance';
import { checkInRoutes } from './check-in-routes';
import { ownerMails } from './mails';
import { planRoutes } from './routes';
import { testHookRoutes } from './test-hook-routes';

export const handover: Feature = {
  routes(app, ctx) {
    planRoutes(app, ctx);
    testHookRoutes(app, ctx);
    app.register((pages: App) => checkInRoutes(pages, ctx));
  },
  mails: ownerMails,
  chores: { advancePlans },
};
