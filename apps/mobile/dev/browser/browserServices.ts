import { randomUUID } from 'expo-crypto';

import { createAudio } from '../../src/lib/device/audio';
import type { Services } from '../../src/lib/services';
import { nativeModuleStandIns } from '../nativeModuleStandIns';
import { createFakeReminders } from '../reminders.fake';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserExports } from './browserExports';
import { BrowserPager } from './BrowserPager';

const doNothing = () => Promise.resolve();

export const browserServices: Omit<Services, 'openDatabase' | 'flagStorage' | 'billing'> = {
  ...nativeModuleStandIns,
  createId: randomUUID,
  audio: createAudio(),
  haptics: { playPulse: doNothing },
  keepAwake: { acquireLock: doNothing, releaseLock: doNothing },
  screenPrivacy: { setProtection: doNothing },
  reminders: createFakeReminders(),
  fileExports: browserExports,
  Pager: BrowserPager,
  DateTimePicker: BrowserDateTimePicker,
};
