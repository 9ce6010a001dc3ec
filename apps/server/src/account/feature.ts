import type { Feature } from '../platform/feature';
import { accountRoutes } from './routes';

export const account: Feature = { routes: accountRoutes };
