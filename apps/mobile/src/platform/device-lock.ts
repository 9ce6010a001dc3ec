import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { asErrand } from './errands';
import type { DeviceLock } from './types';

export const deviceLock: DeviceLock | null = {
  async ask() {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no-passcode';
    // The system falls back to the passcode when biometrics are missing or fail.
    const { success } = await asErrand(() =>
      authenticateAsync({
        promptMessage: 'Unlock Personal Asset Organizer',
        disableDeviceFallback: false,
      }),
    );
    return success ? 'passed' : 'failed';
  },
  hideInSwitcher(isHidden) {
    // Android blanks the switcher's picture only together with screenshots.
    if (Platform.OS === 'android') return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    return isHidden ? enableAppSwitcherProtectionAsync(1) : disableAppSwitcherProtectionAsync();
  },
};
