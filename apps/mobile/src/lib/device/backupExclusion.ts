import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

import { excludeDirectory } from '../../../modules/backup-exclusion';

/**
 * Call at each launch: on iOS the exclusion is a file attribute, which file operations can reset.
 * On Android the manifest disables backups; see plugins/withoutAndroidBackup.js.
 */
export async function excludeDatabaseFromBackup(): Promise<void> {
  if (Platform.OS === 'ios') await excludeDirectory(defaultDatabaseDirectory as string);
}
