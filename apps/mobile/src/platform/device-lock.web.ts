import type { DeviceLock } from './types';

export const deviceLock: DeviceLock | null = null;
