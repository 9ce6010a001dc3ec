import type { Connection } from './types';

export const connection: Connection = {
  serverUrl: window.location.origin,
  usesCookie: true,
  canChangeServer: false,
};
