import { buildSampleJournal } from '@dev/sampleJournal';
import { buildMessageJournal } from '@tests/support/searchJournal';

import { expect, test } from '../support/fixtures';
import { backgroundApp } from '../support/lockSteps';

test('search', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal: buildSampleJournal(new Date()) });
  await app.pressButton('common.search');
  await expect(page.getByText(t('search.prompt'))).toBeVisible();
  await app.captureScreen('search-prompt');

  await page.getByRole('searchbox').fill('cello');
  await expect(page.getByText(t('search.kinds.message')).first()).toBeVisible();
  await app.captureScreen('search-results');

  await page.getByRole('searchbox').fill('kitchen');
  await expect(page.getByText('The flooded kitchen').first()).toBeVisible();
  await app.captureScreen('search-title-match');

  await page.getByRole('radio', { name: t('search.filters.memoryItem') }).click();
  await expect(page.getByText(t('search.noFilteredResults'))).toBeVisible();
  await app.captureScreen('search-no-results');
});

test('dictation in the dream editor', async ({ app, page, t }) => {
  await app.openSignedInApp();
  await app.openTab('DreamList');
  await app.pressButton('dreams.list.record');
  await app.pressButton('dictation.start');
  await expect(page.getByLabel(t('dreams.editor.narrative'))).toHaveValue(/other bank/);
  await app.captureScreen('dictation-dream');

  await app.pressButton('dictation.stop');
  await page.evaluate(() => (previewDependencies.speechRecognizer.isPermissionGranted = false));
  await app.pressButton('dictation.start');
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScreen('dictation-denied');
});

test('dictation in the composer', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal: buildMessageJournal(['I keep postponing the call']) });
  await page.getByText('I keep postponing the call').click();
  await app.pressButton('dictation.start');
  await expect(page.getByRole('textbox', { name: t('dialogue.composer.label') })).toHaveValue(
    /dusk/,
  );
  await app.captureScreen('dictation-composer');
});

test('reminder', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal: { settings: { reminderTime: '06:45' } } });
  await app.openTab('Settings');
  await page
    .getByRole('button', { name: t('reminders.time') })
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await app.captureScreen('reminder-on');

  await page.evaluate(() => (previewDependencies.reminderScheduler.permission = 'denied'));
  await backgroundApp(page);
  await expect(page.getByText(t('reminders.permission.blocked'))).toBeVisible();
  await app.captureScreen('reminder-blocked');

  await app.pressButton('reminders.permission.title');
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScreen('reminder-denied');
});
