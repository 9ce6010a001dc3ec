import type { OnUncaughtError } from './types';

export const onUncaughtError: OnUncaughtError = (listener) => {
  const listening = new AbortController();
  window.addEventListener('error', ({ error }) => listener(error), listening);
  window.addEventListener('unhandledrejection', ({ reason }) => listener(reason), listening);
  return () => listening.abort();
};
