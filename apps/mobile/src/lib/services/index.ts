import { createContext, use } from 'react';

import type { Database } from '../database/connection';
import type { Billing } from './billing';
import type { CrashLogger } from './crashLogger';
import type { Audio, Haptics } from './cues';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { FileExports } from './fileExports';
import type { PagerComponent } from './pager';
import type { Reminders } from './reminders';

/** The methods of AsyncStorage that the app uses. */
export interface FlagStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeepAwake {
  acquireLock(): Promise<void>;
  releaseLock(): Promise<void>;
}

export interface CallState {
  /** Calls `listener` when a phone call rings or starts, until the subscription is removed. */
  addCallListener(listener: () => void): { remove(): void };
}

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher while `isProtected` is true. */
  setProtection(isProtected: boolean): Promise<void>;
}

/** Everything the app needs from the device. Each entry point builds its own. */
export interface Services {
  openDatabase: () => Promise<Database>;
  createId: () => string;
  flagStorage: FlagStorage;
  audio: Audio;
  haptics: Haptics;
  keepAwake: KeepAwake;
  callState: CallState;
  screenPrivacy: ScreenPrivacy;
  reminders: Reminders;
  fileExports: FileExports;
  billing: Billing;
  crashLogger: CrashLogger;
  Pager: PagerComponent;
  DateTimePicker: DateTimePickerComponent;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called below ServicesContext');
  return services;
}
