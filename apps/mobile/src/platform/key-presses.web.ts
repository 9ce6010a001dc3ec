import type { OnKeyPress } from './types';

export const onKeyPress: OnKeyPress = (listener) => {
  const ifReal = (event: KeyboardEvent) => event.isTrusted && listener();
  document.addEventListener('keydown', ifReal, true);
  return () => document.removeEventListener('keydown', ifReal, true);
};
