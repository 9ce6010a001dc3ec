import type { OnUncaughtError } from './types';

export const onUncaughtError: OnUncaughtError = (listener) => {
  const previous = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    previous(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(previous);
};
