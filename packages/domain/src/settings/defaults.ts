import type { Settings } from '../records';

export const DEFAULT_SETTINGS: Settings = {
  discreet: false,
  sound: true,
  haptics: true,
  volume: 0.6,
  reminderTimes: [],
};
