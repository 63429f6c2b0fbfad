import { buildDream } from '@dev/factories';
import { openTestDatabase } from '@tests/support/openTestDatabase';

import { insertDream, updateDream } from '../dreamRepository';

it.each([
  ['deleted', 'DELETE FROM dreams'],
  ['unreadable', "UPDATE dreams SET images = '{'"],
])('writes nothing to a dream that is %s', async (_state, sql) => {
  const database = await openTestDatabase();
  const dream = buildDream();
  const readRows = () =>
    database.runTransaction(({ connection }) => connection.getAllAsync('SELECT * FROM dreams', []));
  await database.runTransaction(async (transaction) => {
    await insertDream(transaction, dream);
    await transaction.connection.execAsync(sql);
  });
  const expectedRows = await readRows();

  await database.runTransaction((transaction) =>
    updateDream(transaction, dream.id, () => ({ interpretation: 'A reading.' })),
  );

  expect(await readRows()).toEqual(expectedRows);
});
