import { excludeDirectory } from '../../../modules/backup-exclusion';
import { excludeDatabaseFromBackup } from './backupExclusion';

jest.mock('expo-sqlite', () => ({}));
jest.mock('../../../modules/backup-exclusion');

it('does not call the native module, which exists on iOS only', async () => {
  await excludeDatabaseFromBackup();

  expect(excludeDirectory).not.toHaveBeenCalled();
});
