import type { DeviceLock } from '@stickleaf/types';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

export const phoneLock: DeviceLock = {
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, requireConfirmation: false })).success,
  hideFromAppSwitcher(hidden) {
    if (Platform.OS === 'ios') {
      return hidden
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync();
    }
    // Android blanks an app's card only together with its screenshots.
    return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
