import type { Feature } from '../platform/feature';
import { transferRoutes } from './routes';

export const transfer: Feature = { routes: transferRoutes };
