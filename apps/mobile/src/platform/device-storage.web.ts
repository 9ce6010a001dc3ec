import type { DeviceStorage } from './types';

export const deviceStorage: DeviceStorage = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
