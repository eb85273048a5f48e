import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '../services';
import { createTaskQueue } from '../taskQueue';

const MAX_BLUR_INTENSITY = 1;

const enqueueTask = createTaskQueue();

/** Blurs the root view while the app is inactive. A `Modal` is presented above the blur. */
function setAppSwitcherBlur(isProtected: boolean): Promise<void> {
  return isProtected
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** Android's secure window flag blanks the app switcher, and also blocks screenshots. */
function setSecureWindow(isProtected: boolean): Promise<void> {
  return enqueueTask(async () => {
    // A recreated activity loses the flag, and the library ignores a second consecutive `prevent`.
    await ScreenCapture.allowScreenCaptureAsync();
    if (isProtected) await ScreenCapture.preventScreenCaptureAsync();
  });
}

export const screenPrivacy: ScreenPrivacy = {
  setProtection: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureWindow,
};
