import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getDatabaseFileName } from '@/storage/openJournalDatabase';
import { prepareSignedInDevice, renderApp } from '@tests/renderApp';
import { pressButton } from '@tests/support/interactions';

const DAMAGED_CONTENTS = 'This is not a SQLite header. '.repeat(200);

it('leaves a file that fails to open untouched', async () => {
  const { dependencies, journalId } = await prepareSignedInDevice();
  const filePath = path.join(dependencies.databaseDirectory, getDatabaseFileName(journalId));
  writeFileSync(filePath, DAMAGED_CONTENTS);

  renderApp(dependencies);
  await screen.findByText(/Your journal could not be opened/);

  expect(readFileSync(filePath, 'utf8')).toBe(DAMAGED_CONTENTS);
});

it('opens the journal on Retry after a temporary failure', async () => {
  const { dependencies } = await prepareSignedInDevice();
  jest.spyOn(dependencies, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  renderApp(dependencies);

  await pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'Dreams' })).toBeOnTheScreen();
});

it('lets the user sign out of a journal that does not open', async () => {
  const { dependencies } = await prepareSignedInDevice();
  jest.spyOn(dependencies, 'openDatabase').mockRejectedValue(new Error('disk I/O error'));
  renderApp(dependencies);

  await pressButton('Sign out');
  await screen.findByRole('heading', { name: 'Sign out?' });
  await pressButton('Sign out');

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

it('asks for an update when the journal has a newer schema', async () => {
  const { dependencies, runTransaction } = await prepareSignedInDevice();
  await runTransaction(({ connection }) => connection.execAsync('PRAGMA user_version = 999'));

  renderApp(dependencies);

  expect(await screen.findByText(/Update the app to open it/)).toBeOnTheScreen();
});
