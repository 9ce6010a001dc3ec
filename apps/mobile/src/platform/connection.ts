import type { Connection } from './types';

declare const process: { env: { EXPO_PUBLIC_SERVER_URL?: string } };

export const connection: Connection = {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000',
  usesCookie: false,
  canChangeServer: true,
};
