import type { Feature } from '../platform/feature';
import type { App } from '../platform/http/app-type';
import { advancePlans } from './advance';
import { checkInRoutes } from './check-in-routes';
import { holdAfterRestore } from './interruptions';
import { silenceMails } from './mails';
import { planMails } from './plan-mails';
import { planRoutes } from './routes';
import { secondAddressRoutes } from './second-address-routes';
import { testHookRoutes } from './test-hook-routes';

export const handover: Feature = {
  routes(app, ctx) {
    planRoutes(app, ctx);
    secondAddressRoutes(app, ctx);
    testHookRoutes(app, ctx);
    app.register((pages: App) => checkInRoutes(pages, ctx));
  },
  mails: [...silenceMails, ...planMails],
  onRestored: holdAfterRestore,
  chores: { advancePlans },
};
