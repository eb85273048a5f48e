import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../services';

const MAX_BLUR_INTENSITY = 1;

function setAppSwitcherBlur(isProtected: boolean): Promise<void> {
  return isProtected
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** Android's secure window flag blanks the app switcher, and also blocks screenshots. */
function setSecureWindow(isProtected: boolean): Promise<void> {
  return isProtected
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export const screenPrivacy: ScreenPrivacy = {
  setProtection: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureWindow,
};
