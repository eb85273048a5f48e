import { screenPrivacy } from './screenPrivacy';

const mockWindow = { isSecure: false };

// Only the native module is faked, because the library's JavaScript skips repeated calls.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: async () => (mockWindow.isSecure = true),
  allowScreenCapture: async () => (mockWindow.isSecure = false),
}));

beforeEach(() => screenPrivacy.setProtection(false));

it('sets the secure flag when protection is enabled', async () => {
  await screenPrivacy.setProtection(true);

  expect(mockWindow.isSecure).toBe(true);
});

it('applies the last of two overlapping calls', async () => {
  await Promise.all([screenPrivacy.setProtection(true), screenPrivacy.setProtection(false)]);

  expect(mockWindow.isSecure).toBe(false);
});

it('sets the secure flag again on the window of a recreated activity', async () => {
  await screenPrivacy.setProtection(true);
  mockWindow.isSecure = false;

  await screenPrivacy.setProtection(true);

  expect(mockWindow.isSecure).toBe(true);
});
