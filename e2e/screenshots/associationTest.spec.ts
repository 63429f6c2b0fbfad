import type { Page } from '@playwright/test';

import type { Locale } from '@/types/api';
import { buildAssociationJournal } from '@tests/support/associationJournal';

import { expect, test } from '../support/fixtures';

const RESPONSES =
  'heart grass deep choir - road harbour bill light warm table answer snow rose joy home still bed father soup'.split(
    ' ',
  );

function buildJournal(locale: Locale) {
  const answers = RESPONSES.map((response, index) => ({
    response,
    latencyMs: 1400 + ((index * 370) % 900),
  }));
  const note = 'The lake behind our old house. I was never allowed to swim past the jetty.';
  return buildAssociationJournal(
    {
      locale,
      startedAt: '2026-09-04T21:10:00.000Z',
      answers: { 2: { latencyMs: 5000 }, 18: { response: '' } },
    },
    {
      locale,
      startedAt: '2026-10-19T07:45:00.000Z',
      wordListVersion: 'jung-2-v1',
      answers: { 1: { latencyMs: 5000 } },
    },
    {
      locale,
      startedAt: '2026-12-28T22:30:00.000Z',
      answers: {
        ...answers,
        2: { response: 'deep', latencyMs: 5200, note },
        4: { response: '', latencyMs: 4100 },
        18: { response: 'father', latencyMs: 3300 },
      },
    },
  );
}

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('taking a word test', async ({ app, page, t }) => {
  await app.openSignedInApp();
  await app.openTab('AssociationHistory');
  await app.pressButton('associationTest.history.start');
  await app.captureScreen('association-intro');

  await app.pressButton('associationTest.intro.begin');
  await app.enterText('associationTest.test.response', 'rain');
  await app.captureScreen('association-practice');

  await app.pressButton('associationTest.test.next');
  await app.enterText('associationTest.test.response', 'heart');
  await app.pressButton('associationTest.test.next');
  await expect(page.getByRole('textbox')).toBeEmpty();
  await app.captureScreen('association-word');

  await app.pressButton('common.close');
  await expect(page.getByText(t('associationTest.history.unfinished'))).toBeVisible();
  await app.captureScreen('association-unfinished');
});

test('word test history and result', async ({ app, appLocale, page, t }) => {
  await app.openSignedInApp({ journal: buildJournal(appLocale) });
  await app.openTab('AssociationHistory');
  await expect(page.getByText(t('associationTest.recurring.title'))).toBeVisible();
  await app.captureScreen('association-history');

  await page.getByRole('button', { name: /28/ }).first().click();
  await expect(page.getByText(t('associationTest.chart.title'))).toBeVisible();
  await app.captureScreen('association-result');

  await scrollToHeading(page, t('associationTest.result.answersTitle'));
  await app.captureScreen('association-answers');

  await scrollToHeading(page, t('associationTest.result.flaggedTitle'));
  await app.captureScreen('association-flagged');

  await page.getByRole('button', { name: t('associationTest.note.edit') }).click();
  await app.captureScreen('association-note');
});

test('a result without flagged words', async ({ app, appLocale, page, t }) => {
  const answers = RESPONSES.map((_, index) => ({ latencyMs: index % 3 === 0 ? 1100 : 1800 }));
  await app.openSignedInApp({ journal: buildAssociationJournal({ locale: appLocale, answers }) });
  await app.openTab('AssociationHistory');
  await page.getByText(t('associationTest.result.noFlags')).click();
  await page.getByText(t('associationTest.result.noFlagsHint')).waitFor();
  await app.captureScreen('association-no-flags');
});
