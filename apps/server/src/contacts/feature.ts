import type { Feature } from '../platform/feature';
import type { App } from '../platform/http/app-type';
import { addressCheckMail, checkAddresses, doubtMail } from './address-checks';
import { digestAddresses } from './contacts';
import { disclosureRoutes } from './disclosure-routes';
import { invitationRoutes } from './invitation-routes';
import { invitationMail, stillNamedMail } from './mails';
import { contactRoutes } from './routes';

export const contacts: Feature = {
  routes(app, ctx) {
    contactRoutes(app, ctx);
    disclosureRoutes(app, ctx);
    app.register((pages: App) => invitationRoutes(pages, ctx));
  },
  mails: [invitationMail, stillNamedMail, addressCheckMail, doubtMail],
  chores: { digestAddresses, checkAddresses },
};
