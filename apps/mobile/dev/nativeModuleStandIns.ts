import type { Services } from '../src/lib/services';

/** Stand-ins for the native code that Expo Go and a browser lack, other than billing. */
export const nativeModuleStandIns: Pick<Services, 'callState' | 'crashLogger'> = {
  callState: { addCallListener: () => ({ remove() {} }) },
  crashLogger: { recordError: (code, error) => console.error(code, error) },
};
