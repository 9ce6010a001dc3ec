import type { Notifications } from './types';

// A page cannot wake itself months later.
export const notifications: Notifications | null = null;
