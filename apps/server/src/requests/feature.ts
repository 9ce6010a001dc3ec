import type { Feature } from '../platform/feature';
import { askCodeMail, requestEndedMail, requestMail, requestReminderMail } from './mails';
import { requestRoutes } from './routes';

/** The handover's chore moves requests on, after it has applied any hold. */
export const requests: Feature = {
  routes: requestRoutes,
  mails: [askCodeMail, requestMail, requestReminderMail, requestEndedMail],
};
