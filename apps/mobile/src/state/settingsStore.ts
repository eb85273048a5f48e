import type { Settings } from '@plinth/domain';
import { createStore } from 'zustand';

import type { Connection } from '../lib/database/connection';
import { readSettings, writeSettings } from '../lib/database/repositories/settings';
import { createTaskQueue } from '../lib/taskQueue';

export interface SettingsState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export async function loadSettingsStore(connection: Connection) {
  const storedSettings = await readSettings(connection);
  // Each update merges into the result of the previous one, so two quick changes both apply.
  const enqueueTask = createTaskQueue();

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings,
    updateSettings: (changes) =>
      enqueueTask(async () => {
        const settings = { ...get().settings, ...changes };
        await writeSettings(connection, settings);
        set({ settings });
      }),
  }));
}
