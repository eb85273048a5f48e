import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../database/schema';
import type { Services } from '../services';
import { createAudio } from './audio';
import { DateTimePicker } from './DateTimePicker';
import { fileExports } from './fileExports';
import { Pager } from './Pager';
import { reminders } from './reminders';
import { screenPrivacy } from './screenPrivacy';

const KEEP_AWAKE_LOCK = 'session';

/** The real services that need no native code beyond what Expo Go includes. */
export const expoServices: Omit<Services, 'billing' | 'callState' | 'crashLogger'> = {
  // On Android, a shared connection closes when the handle from an earlier mount is collected.
  openDatabase: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
  createId: randomUUID,
  flagStorage: AsyncStorage,
  audio: createAudio(),
  haptics: { playPulse: () => impactAsync(ImpactFeedbackStyle.Heavy) },
  keepAwake: {
    acquireLock: () => activateKeepAwakeAsync(KEEP_AWAKE_LOCK),
    releaseLock: () => deactivateKeepAwake(KEEP_AWAKE_LOCK),
  },
  screenPrivacy,
  reminders,
  fileExports,
  Pager,
  DateTimePicker,
};
