import type { Feature } from '../platform/feature';
import { releaseMail } from './mails';
import { releaseRoutes } from './routes';

export const release: Feature = { routes: releaseRoutes, mails: [releaseMail] };
