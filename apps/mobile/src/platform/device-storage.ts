import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { DeviceStorage } from './types';

export const deviceStorage: DeviceStorage = {
  get: (name) => getItemAsync(name),
  set: (name, value) => setItemAsync(name, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  remove: (name) => deleteItemAsync(name),
};
