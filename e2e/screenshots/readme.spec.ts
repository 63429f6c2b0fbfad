// The README's images in docs/images/ are copies of these captures: `welcome`, `conversation` and
// `associations` in the dark variant, `dreams` and `reflection` in the light one.

import { buildSampleJournal } from '@dev/sampleJournal';

import { test } from '../support/fixtures';

test('README: welcome', async ({ app, page, t }) => {
  await app.openApp();
  await page.getByText(t('auth.welcome.tagline')).waitFor();
  await app.captureScreen('readme-welcome');
});

test('README: sample journal', async ({ app, page, t }) => {
  await app.openSignedInApp({
    account: { entitlement: 'premium' },
    journal: buildSampleJournal(new Date()),
  });
  await page.getByRole('button', { name: 'the cello from my dream' }).click();
  await page.getByText('You would scrape and wobble').waitFor();
  await app.captureScreen('readme-conversation');
  await app.pressButton('common.back');

  await app.openTab('DreamList');
  await page.getByRole('button', { name: 'The room behind the pantry' }).click();
  await page.getByRole('heading', { name: t('dreams.interpretation.title') }).waitFor();
  await app.captureScreen('readme-dreams');
  await app.pressButton('common.back');

  await app.openTab('AssociationHistory');
  await page.getByRole('button', { name: 'angry' }).last().click();
  await page.getByText(t('associationTest.chart.title')).waitFor();
  await app.captureScreen('readme-associations');
  await app.pressButton('common.back');

  await app.openTab('Reflection');
  await page.getByText(t('memory.item.shared')).first().waitFor();
  await app.captureScreen('readme-reflection');
});
