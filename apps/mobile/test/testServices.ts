import { randomUUID } from 'node:crypto';

import type { Cue } from '@plinth/domain';

import { createFakeBilling, type FakeBillingOptions } from '../dev/billing.fake';
import { BrowserDateTimePicker } from '../dev/browser/BrowserDateTimePicker';
import { createFakeFlagStorage } from '../dev/flagStorage.fake';
import { createFakeReminders } from '../dev/reminders.fake';
import type { Database } from '../src/lib/database/connection';
import { Pager } from '../src/lib/device/Pager';
import type { Services } from '../src/lib/services';
import type { ErrorCode } from '../src/lib/services/crashLogger';
import type { CsvExport, PdfExport } from '../src/lib/services/fileExports';

export type TestServices = ReturnType<typeof createTestServices>;

interface TestServicesOptions {
  database: Database;
  hasSeenCueIntroduction: boolean;
  billingOptions: FakeBillingOptions;
}

function createAsyncMock<Arguments extends unknown[] = []>() {
  return jest.fn<Promise<void>, Arguments>(() => Promise.resolve());
}

function createFakeAudio() {
  const sounds = { playSound: createAsyncMock<[Cue, number]>(), releasePlayers: jest.fn() };
  return { ...sounds, loadCueSounds: jest.fn(async () => sounds) };
}

function createFakeKeepAwake() {
  const keepAwake = {
    isLocked: false,
    async acquireLock() {
      keepAwake.isLocked = true;
    },
    async releaseLock() {
      keepAwake.isLocked = false;
    },
  };
  return keepAwake;
}

function createFakeCallState() {
  const listeners = new Set<() => void>();
  return {
    addCallListener(listener: () => void) {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    },
    receiveCall: () => listeners.forEach((listener) => listener()),
  };
}

/** Real SQLite and the real pager, with recording fakes for the rest of the device. */
export function createTestServices(options: TestServicesOptions) {
  return {
    openDatabase: jest.fn(async () => options.database),
    createId: () => randomUUID(),
    flagStorage: createFakeFlagStorage(options.hasSeenCueIntroduction),
    audio: createFakeAudio(),
    haptics: { playPulse: createAsyncMock() },
    keepAwake: createFakeKeepAwake(),
    callState: createFakeCallState(),
    screenPrivacy: { setProtection: createAsyncMock<[boolean]>() },
    reminders: createFakeReminders(),
    fileExports: {
      sharePdf: createAsyncMock<[PdfExport]>(),
      shareCsv: createAsyncMock<[CsvExport]>(),
      deleteFiles: createAsyncMock(),
    },
    billing: createFakeBilling(options.billingOptions),
    crashLogger: { recordError: jest.fn<void, [ErrorCode, unknown]>() },
    Pager,
    DateTimePicker: BrowserDateTimePicker,
  } satisfies Services;
}
