import { buildAssociationJournal } from '@tests/support/associationJournal';

import { expect, test } from '../support/fixtures';

test('takes a word test offline, and keeps a note on the slow word', async ({
  app,
  context,
  page,
  t,
}) => {
  await page.clock.install();
  await app.openSignedInApp();
  await app.openTab('AssociationHistory');
  await context.setOffline(true);
  await app.pressButton('associationTest.history.start');
  await app.pressButton('associationTest.intro.begin');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('rain\n');

  // Only the keyboard is used, so the loop fails if the input ever loses focus.
  for (let position = 1; position <= 20; position++) {
    await expect(
      page.getByText(t('associationTest.test.position', { position, total: 20 })),
    ).toBeVisible();
    await page.clock.fastForward(position === 3 ? 10_000 : 1000);
    await page.keyboard.type('stone\n');
  }

  await expect(page.getByRole('heading', { name: 'water' })).toBeVisible();
  await expect(page.getByText(t('associationTest.flags.markedPause.name')).first()).toBeVisible();

  await page.getByRole('button', { name: `${t('associationTest.note.add')}: water` }).click();
  await page.getByRole('textbox').fill('The lake behind our house');
  await app.pressButton('common.save');
  await expect(page.getByRole('textbox')).toBeHidden();
  await context.setOffline(false);
  await page.reload();
  await app.openTab('AssociationHistory');
  await page.getByRole('button', { name: 'water' }).click();

  await expect(page.getByText('The lake behind our house')).toBeVisible();
});

test('opens a result at a recurring word', async ({ app, page }) => {
  const emptyAnswer = { response: '' };
  await app.openSignedInApp({
    journal: buildAssociationJournal(
      { answers: { 18: emptyAnswer }, startedAt: '2026-01-10T09:00:00.000Z' },
      { answers: { 0: emptyAnswer, 2: emptyAnswer, 4: emptyAnswer, 18: emptyAnswer } },
    ),
  });
  await app.openTab('AssociationHistory');

  await app.pressButton('associationTest.recurring.wordLabel', { stimulus: 'pride', count: 2 });

  await expect(page.getByRole('heading', { name: 'pride' })).toBeInViewport();
});

test('opens a result at an unflagged answer that a search found', async ({ app, page }) => {
  await app.openSignedInApp({
    journal: buildAssociationJournal({
      answers: { 2: { response: '' }, 12: { response: 'snowdrift' } },
    }),
  });
  await app.pressButton('common.search');
  await page.getByRole('searchbox').fill('snow');

  await page.getByRole('button', { name: /snow/ }).click();

  await expect(page.getByText('snowdrift', { exact: true }).last()).toBeInViewport();
  await expect(page.getByText('stem', { exact: true })).toBeInViewport();
});
