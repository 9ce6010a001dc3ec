import type { Feature } from '../platform/feature';
import { printoutRoutes } from './routes';

export const printouts: Feature = { routes: printoutRoutes };
