import type { UseFocusReturn } from './types';

// On a phone the system's own stack moves the focus.
export const useFocusReturn: UseFocusReturn = () => ({});
