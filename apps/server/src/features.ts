import { admin } from './admin/feature';
import { auth } from './auth/feature';
import type { Feature } from './platform/feature';
import { sync } from './sync/feature';

/** The job runs their chores in this order. */
export const features: readonly Feature[] = [auth, sync, admin];
