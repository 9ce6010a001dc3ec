import type { GuardExits } from './types';

// On a phone, every way back goes through the router.
export const guardExits: GuardExits = () => () => {};
