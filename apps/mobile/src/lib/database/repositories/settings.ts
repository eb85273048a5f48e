import { DEFAULT_SETTINGS, type Settings } from '@plinth/domain';

import type { Connection } from '../connection';

interface SettingsRow {
  discreet: number;
  sound: number;
  haptics: number;
  volume: number;
  reminderTimes: string;
}

export async function readSettings(connection: Connection): Promise<Settings> {
  const [row] = await connection.selectRows<SettingsRow>(
    'SELECT discreet, sound, haptics, volume, reminder_times AS reminderTimes FROM settings',
  );
  if (!row) return DEFAULT_SETTINGS;
  return {
    discreet: row.discreet === 1,
    sound: row.sound === 1,
    haptics: row.haptics === 1,
    volume: row.volume,
    reminderTimes: JSON.parse(row.reminderTimes) as string[],
  };
}

export function writeSettings(connection: Connection, settings: Settings): Promise<void> {
  return connection.runStatement(
    `REPLACE INTO settings (singleton, discreet, sound, haptics, volume, reminder_times)
     VALUES (1, ?, ?, ?, ?, ?)`,
    [
      Number(settings.discreet),
      Number(settings.sound),
      Number(settings.haptics),
      settings.volume,
      JSON.stringify(settings.reminderTimes),
    ],
  );
}
