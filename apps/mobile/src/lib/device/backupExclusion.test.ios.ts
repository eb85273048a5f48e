import { excludeDirectory } from '../../../modules/backup-exclusion';
import { excludeDatabaseFromBackup } from './backupExclusion';

jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/Documents/SQLite' }));
jest.mock('../../../modules/backup-exclusion');

it('excludes the directory in which expo-sqlite stores databases', async () => {
  await excludeDatabaseFromBackup();

  expect(excludeDirectory).toHaveBeenCalledWith('/Documents/SQLite');
});

it('rejects instead of throwing at launch if the native module is missing', async () => {
  jest.mocked(excludeDirectory).mockImplementationOnce(() => {
    throw new Error('Cannot find native module');
  });

  await expect(excludeDatabaseFromBackup()).rejects.toThrow('Cannot find native module');
});
