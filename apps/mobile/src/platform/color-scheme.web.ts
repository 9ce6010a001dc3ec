import type { ApplyScheme } from './types';

export const applyScheme: ApplyScheme = (scheme) => {
  document.documentElement.style.colorScheme = scheme ?? '';
};
