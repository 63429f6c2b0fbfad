import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getDatabaseFileName } from '@/storage/databaseFiles';
import { buildConversation } from '@dev/factories';
import { prepareSignedInDevice, renderApp } from '@tests/renderApp';
import { pressButton } from '@tests/support/interactions';

const DAMAGE_MESSAGE = /file is damaged/;
const NEW_JOURNAL_LABEL = 'Start a new journal';

function overwriteHeader(bytes: Buffer) {
  return bytes.fill('x', 0, 100);
}

function truncateFile(bytes: Buffer) {
  return bytes.subarray(0, bytes.length / 2);
}

async function renderDamagedJournal(damageFile = overwriteHeader) {
  const { dependencies, journalId } = await prepareSignedInDevice();
  const filePath = path.join(dependencies.databaseDirectory, getDatabaseFileName(journalId));
  const damagedBytes = damageFile(readFileSync(filePath));
  writeFileSync(filePath, damagedBytes);
  return {
    ...renderApp(dependencies),
    isFileUnchanged: () => readFileSync(filePath).equals(damagedBytes),
  };
}

async function startNewJournal() {
  await pressButton(NEW_JOURNAL_LABEL);
  await screen.findByRole('heading', { name: 'Start a new journal?' });
  await pressButton(NEW_JOURNAL_LABEL);
  await screen.findAllByRole('tab');
}

describe('with a damaged file', () => {
  it.each([
    ['an overwritten header', overwriteHeader],
    ['missing pages', truncateFile],
  ])('leaves a file with %s unchanged', async (_description, damageFile) => {
    const { isFileUnchanged } = await renderDamagedJournal(damageFile);

    await screen.findByText(DAMAGE_MESSAGE);

    expect(isFileUnchanged()).toBe(true);
  });

  it('leaves the file unchanged when the user starts a new journal', async () => {
    const { isFileUnchanged } = await renderDamagedJournal();

    await startNewJournal();

    expect(isFileUnchanged()).toBe(true);
  });

  it('opens the new journal after a relaunch', async () => {
    const { relaunchApp } = await renderDamagedJournal();
    await startNewJournal();

    relaunchApp();

    expect(await screen.findByRole('tab', { name: 'Dreams' })).toBeOnTheScreen();
  });

  it('opens no empty journal unless the user confirms it', async () => {
    const { relaunchApp } = await renderDamagedJournal();
    await pressButton(NEW_JOURNAL_LABEL);
    await pressButton('Cancel');

    relaunchApp();

    expect(await screen.findByText(DAMAGE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('after a temporary failure', () => {
  const conversation = buildConversation();

  async function renderFailedJournal() {
    const { dependencies } = await prepareSignedInDevice({
      journal: { conversations: [conversation] },
    });
    jest.spyOn(dependencies, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
    renderApp(dependencies);
    await screen.findByText(/Your journal could not be opened/);
  }

  it('opens the same journal on Retry', async () => {
    await renderFailedJournal();

    await pressButton('Retry');

    expect(await screen.findByText(conversation.title)).toBeOnTheScreen();
  });

  it('does not offer a new journal', async () => {
    await renderFailedJournal();

    expect(screen.queryByRole('button', { name: NEW_JOURNAL_LABEL })).toBeNull();
  });

  it('lets the user sign out', async () => {
    await renderFailedJournal();

    await pressButton('Sign out');
    await screen.findByRole('heading', { name: 'Sign out?' });
    await pressButton('Sign out');

    expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  });
});

it('asks for an update when the journal has a newer schema', async () => {
  const { dependencies, runTransaction } = await prepareSignedInDevice();
  await runTransaction(({ connection }) => connection.execAsync('PRAGMA user_version = 999'));

  renderApp(dependencies);

  expect(await screen.findByText(/Update the app to open it/)).toBeOnTheScreen();
});
