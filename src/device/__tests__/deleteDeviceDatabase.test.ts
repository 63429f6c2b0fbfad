import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync } from 'expo-sqlite';

import { deleteDeviceDatabase } from '../deleteDeviceDatabase';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn() }));

it('deletes a database that has no WAL', async () => {
  await deleteDeviceDatabase('journal.db');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('journal.db');
});

it('deletes a WAL that closing left behind', async () => {
  const walFile = new File(Paths.document, 'SQLite', 'journal.db-wal');
  walFile.create({ intermediates: true });

  await deleteDeviceDatabase('journal.db');

  expect(walFile.exists).toBe(false);
});
