import { buildSampleJournal } from '@dev/sampleJournal';
import { revokeToken } from '@tests/support/devApi';
import { buildExportZip } from '@tests/support/journalArchive';

import { chooseRestoreFile } from '../support/backupSteps';
import { expect, test } from '../support/fixtures';
import { interceptStatements } from '../support/interceptStatements';

test('restore', async ({ app, page, t }) => {
  const journal = buildSampleJournal(new Date());
  const [editedDream, ...otherDreams] = journal.dreams.slice(0, 5);
  const dreams = [{ ...editedDream!, title: 'Edited' }, ...otherDreams];
  await app.openSignedInApp({ journal: { dreams } });
  await app.openTab('Settings');
  await app.pressButton('backup.restore.action');
  await app.captureScreen('restore-choice');

  const zipBytes = await buildExportZip(journal);
  await chooseRestoreFile(app, page, zipBytes.subarray(0, 100));
  await page.getByRole('alert').waitFor();
  await app.captureScreen('restore-refusal');

  await chooseRestoreFile(app, page, zipBytes);
  await page.getByText(t('backup.preview.title')).waitFor();
  await app.captureScreen('restore-preview');

  await page.getByRole('checkbox').nth(2).click();
  await app.captureScreen('restore-memory');

  await app.pressButton('backup.preview.confirm');
  await page.getByText(t('backup.summary.restored.title')).waitFor();
  await app.captureScreen('restore-summary');
});

test('export progress', async ({ app, page, t }) => {
  const interceptNextStatement = await interceptStatements(page);
  await app.openSignedInApp();
  await app.openTab('Settings');
  await page.getByText(t('backup.export.neverExported')).waitFor();
  await interceptNextStatement('COMMIT', 'block');
  await app.pressButton('backup.export.action');
  await page.getByRole('progressbar').waitFor();
  await app.captureScreen('export-progress');
});

test('restore progress', async ({ app, page, t }) => {
  const interceptNextStatement = await interceptStatements(page);
  await app.openSignedInApp();
  await app.openTab('Settings');
  await app.pressButton('backup.restore.action');
  await chooseRestoreFile(app, page, await buildExportZip(buildSampleJournal(new Date())));
  await page.getByText(t('backup.preview.title')).waitFor();
  await interceptNextStatement('COMMIT', 'block');
  await app.pressButton('backup.preview.confirm');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
  await app.captureScreen('restore-progress');
});

for (const [fault, messageKey] of [
  ['diskFull', 'errors.journalOpenFailed'],
  ['damagedFile', 'errors.journalDamaged.message'],
] as const) {
  test(`a journal that does not open: ${fault}`, async ({ app, page, t }) => {
    const interceptNextStatement = await interceptStatements(page);
    await app.openSignedInApp();
    await interceptNextStatement('journal_mode', fault);
    await page.reload();
    await page.getByText(t(messageKey)).waitFor();
    await app.captureScreen(`journal-${fault}`);
  });
}

test('export and deletion', async ({ app, page, t }) => {
  const { token } = await app.openSignedInApp();
  await app.openTab('Settings');
  await app.pressButton('backup.export.action');
  await page.getByText(t('backup.export.lastExported', { date: '' })).waitFor();
  await app.captureScreen('export-row');

  await app.pressButton('backup.deletion.data.action');
  await expect(page.getByRole('button', { disabled: true })).toHaveCount(0);
  await app.captureScreen('deletion-data');
  await app.pressButton('common.cancel');

  await app.pressButton('backup.deletion.account.action');
  await expect(page.getByRole('button', { disabled: true })).toHaveCount(0);
  await app.captureScreen('deletion-account');

  await revokeToken(token);
  await app.pressButton('backup.deletion.account.action');
  await page.getByText(t('backup.deletion.expired.message')).waitFor();
  await app.captureScreen('deletion-expired');

  await app.pressButton('backup.deletion.expired.phoneOnly');
  await page.getByText(t('backup.outcomes.phoneOnly.message')).waitFor();
  await app.captureScreen('deletion-notice');
});
