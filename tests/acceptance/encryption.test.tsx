import { screen } from '@testing-library/react-native';

import { renderSignedInApp } from '@tests/renderApp';
import {
  buildJournalWithText,
  findFilesContaining,
  TEST_PASSPHRASE,
} from '@tests/support/encryptedDatabase';
import { openTab } from '@tests/support/interactions';
import { enableEncryption, submitPassphrase } from '@tests/support/lockSteps';

const SECRET_TEXT = 'I never sent the letter';

async function renderAppAndEnableEncryption() {
  const app = await renderSignedInApp({ journal: buildJournalWithText(SECRET_TEXT) });
  expect(findFilesContaining(app.dependencies.databaseDirectory, SECRET_TEXT)).not.toEqual([]);
  await enableEncryption();
  return app;
}

describe('acceptance 10: enabling encryption', () => {
  it('leaves no written text in the bytes of the local store', async () => {
    const { dependencies } = await renderAppAndEnableEncryption();

    expect(findFilesContaining(dependencies.databaseDirectory, SECRET_TEXT)).toEqual([]);
  });

  it('makes a relaunch ask for the passphrase, which opens the journal', async () => {
    const { relaunchApp } = await renderAppAndEnableEncryption();

    relaunchApp();
    await submitPassphrase(TEST_PASSPHRASE);

    await openTab('Reflection');
    expect(await screen.findByText(SECRET_TEXT)).toBeOnTheScreen();
  });

  it('makes a wrong passphrase show an error', async () => {
    const { relaunchApp } = await renderAppAndEnableEncryption();

    relaunchApp();
    await submitPassphrase('not the passphrase');

    expect(await screen.findByText(/That passphrase is not right/)).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab', { includeHiddenElements: true })).toEqual([]);
  });
});
