import type { Passkeys } from './types';

// A phone app must name its servers when it is built, and this one works with any.
export const passkeys: Passkeys | null = null;
