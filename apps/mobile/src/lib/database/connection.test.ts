import { openTestDatabase } from '../../../test/testDatabase';
import { createConnection } from './connection';

it('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const connection = createConnection(openTestDatabase());
  await connection.runScript('CREATE TABLE item (name TEXT)');

  await Promise.allSettled([
    connection.runTransaction(async (database) => {
      await database.runAsync('INSERT INTO item VALUES (?)', ['inside']);
      throw new Error('Transaction failed');
    }),
    connection.runStatement('INSERT INTO item VALUES (?)', ['outside']),
  ]);

  expect(await connection.selectRows('SELECT name FROM item')).toEqual([{ name: 'outside' }]);
});
