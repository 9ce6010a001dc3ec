import { crashSchema } from '../text/crash';
import { endpoint } from './endpoint';
import { doneSchema } from './problem';

export const reportCrash = endpoint({
  method: 'POST',
  url: '/crashes',
  schema: {
    summary: 'Log an error of the app, and pass it to Sentry if SENTRY_DSN is set',
    body: crashSchema,
    response: { 200: doneSchema },
  },
});
