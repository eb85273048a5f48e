import * as ScreenCapture from 'expo-screen-capture';

import { screenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

it('enables the app switcher blur at full intensity', async () => {
  await screenPrivacy.setProtection(true);

  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

it('disables the app switcher blur', async () => {
  await screenPrivacy.setProtection(false);

  expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
});
