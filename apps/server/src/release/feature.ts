import type { Feature } from '../platform/feature';
import { remindContacts, suspendGrants } from './follow-up';
import { releaseMail } from './mails';
import { releaseRoutes } from './routes';

export const release: Feature = {
  routes: releaseRoutes,
  mails: [releaseMail],
  chores: { remindContacts },
  onRestored: suspendGrants,
};
