import type { Feature } from '../platform/feature';
import { noticeMail } from './notices';
import { accountRoutes } from './routes';

export const account: Feature = { routes: accountRoutes, mails: [noticeMail] };
