import { fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { UNREADABLE_VALUE } from '@/storage/fieldCodec';
import { buildDream } from '@dev/factories';
import { renderSignedInApp, type SignedInOptions } from '@tests/renderApp';
import { findSharedFiles } from '@tests/support/backupSteps';
import { advanceClock, freezeClock } from '@tests/support/clock';
import { createTestDependencies } from '@tests/support/createTestDependencies';
import { pressAndroidBack, setAppState } from '@tests/support/deviceState';
import { openTab, pressButton } from '@tests/support/interactions';
import {
  backgroundApp,
  findBiometricFailure,
  renderLockedApp,
  renderUnlockedApp,
  unlockWithBiometrics,
} from '@tests/support/lockSteps';

import { MAX_ARCHIVE_MEGABYTES } from '../archive/archiveFormat';
import * as exportModule from '../export/exportJournal';

const EXPORT_LABEL = 'Export your journal';

async function renderSettings(options?: SignedInOptions) {
  const app = await renderSignedInApp(options);
  await openTab('Settings');
  await screen.findByText(/Not exported yet/);
  return app;
}

it('shows progress until the share sheet opens', async () => {
  const { dependencies } = await renderSettings();

  fireEvent.press(screen.getByRole('button', { name: EXPORT_LABEL }));

  expect(screen.getByRole('progressbar', { name: 'Preparing your export' })).toBeOnTheScreen();
  await findSharedFiles(dependencies);
});

it('shows when the journal was last exported', async () => {
  await renderSettings();
  freezeClock(new Date(2026, 2, 15, 21, 30));

  await pressButton(EXPORT_LABEL);

  expect(await screen.findByText(/Last prepared: Mar 15, 2026, 9:30 PM/)).toBeOnTheScreen();
});

it('shows a failure and records no export', async () => {
  const { dependencies } = await renderSettings();
  jest.spyOn(dependencies.fileSharing, 'shareZipFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton(EXPORT_LABEL);

  expect(await screen.findByText(/The export could not be made/)).toBeOnTheScreen();
  expect(screen.getByText(/Not exported yet/)).toBeOnTheScreen();
});

it('reports an unreadable row after sharing the others', async () => {
  const dreams = [buildDream(), buildDream({ title: UNREADABLE_VALUE })];
  const { dependencies } = await renderSettings({ journal: { dreams } });

  await pressButton(EXPORT_LABEL);

  expect(await screen.findByText(/1 damaged entry could not be read/)).toBeOnTheScreen();
  expect(dependencies.fileSharing.sharedFiles).toHaveLength(1);
});

it('warns that an export over the size limit cannot be restored', async () => {
  await renderSettings();
  const zipChunks = Array(MAX_ARCHIVE_MEGABYTES + 1).fill(new Uint8Array(1_000_000));
  jest
    .spyOn(exportModule, 'exportJournal')
    .mockResolvedValueOnce({ zipChunks, unreadableRowCount: 0 });

  await pressButton(EXPORT_LABEL);

  expect(await screen.findByText(/This export is over 200 MB/)).toBeOnTheScreen();
});

it('opens the share sheet only after unlocking if the app locked during the export', async () => {
  const app = await renderUnlockedApp({ hasLock: true });
  await openTab('Settings');
  const exportButton = await screen.findByRole('button', { name: EXPORT_LABEL });
  freezeClock();

  fireEvent.press(exportButton);
  setAppState('background');
  await waitForElementToBeRemoved(() => screen.getByText('Preparing your export'));
  advanceClock(120_000);
  setAppState('active');
  await findBiometricFailure();

  expect(app.dependencies.fileSharing.sharedFiles).toEqual([]);
  await unlockWithBiometrics(app);
  expect(await findSharedFiles(app.dependencies)).toHaveProperty(['journal.json']);
});

it('keeps a warning that opened below Unlock through Android back', async () => {
  const journal = { dreams: [buildDream({ title: UNREADABLE_VALUE })] };
  const app = await renderUnlockedApp({ hasLock: true, journal });
  jest.spyOn(app.dependencies.fileSharing, 'shareZipFile').mockImplementation(async () => {
    backgroundApp();
    await findBiometricFailure();
  });
  await openTab('Settings');
  await pressButton(EXPORT_LABEL);
  const warning = await screen.findByText(/1 damaged entry/, { includeHiddenElements: true });

  pressAndroidBack();

  expect(warning).toBeOnTheScreen();
});

it('deletes a leftover export at launch, before the journal is unlocked', async () => {
  const dependencies = createTestDependencies();
  dependencies.fileSharing.temporaryFileNames.push('umbral.zip');

  await renderLockedApp({ dependencies, isEncrypted: true });

  expect(dependencies.fileSharing.temporaryFileNames).toEqual([]);
});
