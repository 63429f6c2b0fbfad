import type { Locator } from '@playwright/test';

import { buildDream } from '@dev/factories';
import { buildSampleJournal } from '@dev/sampleJournal';

import { expect, test } from '../support/fixtures';

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => {
    element.style.scrollMarginTop = '28px';
    element.scrollIntoView();
  });
}

test('dream list and detail', async ({ app, page, t }) => {
  await app.openSignedInApp({
    account: { entitlement: 'premium' },
    journal: buildSampleJournal(new Date()),
  });
  await app.openTab('DreamList');
  const card = page.getByRole('button', { name: 'The room behind the pantry' });
  await card.waitFor();
  await app.captureScreen('dream-list');

  await card.click();
  const interpretation = page.getByRole('heading', { name: t('dreams.interpretation.title') });
  await interpretation.waitFor();
  await app.captureScreen('dream-detail');
  await scrollToTop(interpretation);
  await app.captureScreen('dream-interpretation');
  await scrollToTop(page.getByRole('heading', { name: t('dreams.tags.title') }));
  await app.captureScreen('dream-tags');

  await page.getByRole('button', { name: 'cello', exact: true }).click();
  await app.captureScreen('dream-tag-actions');
  await app.pressButton('common.close');
  await app.pressButton('dreams.tags.images.add');
  await page.getByText(t('dreams.tags.suggestions')).waitFor();
  await app.captureScreen('dream-tag-add');
});

test('dream editor', async ({ app, page, t }) => {
  await app.openSignedInApp();
  await app.openTab('DreamList');
  await app.pressButton('dreams.list.record');
  await page.getByRole('radiogroup').waitFor();
  await app.captureScreen('dream-editor-empty');

  await app.pressButton('dreams.editor.save');
  await page.getByText(t('dreams.errors.narrativeRequired')).waitFor();
  await app.captureScreen('dream-editor-required');

  await app.enterText('dreams.editor.narrative', 'A heron stood in the hallway, reading my post.');
  await app.pressButton('common.back');
  await page.getByText(t('dreams.editor.draftKept')).waitFor({ state: 'hidden' });
  await app.pressButton('dreams.list.record');
  await page.getByText(t('common.draft.restored')).waitFor();
  await app.captureScreen('dream-editor-draft');

  for (const position of [1, 2]) {
    await app.pressButton('dreams.associations.add');
    const name = t('dreams.associations.numberedImage', { position });
    await page.getByRole('textbox', { name, exact: true }).fill('heron');
  }
  await page.getByText(t('dreams.errors.duplicateImage')).waitFor();
  await scrollToTop(page.getByText(t('dreams.tags.images.name'), { exact: true }).last());
  await app.captureScreen('dream-editor-associations');
});

test('editing and deleting a dream', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal: buildSampleJournal(new Date()) });
  await app.openTab('DreamList');
  await page.getByRole('button', { name: 'The room behind the pantry' }).click();
  await app.pressButton('dreams.deletion.action');
  await page.getByRole('checkbox', { name: t('memory.deletion.sourceItems') }).waitFor();
  await app.captureScreen('dream-deletion');

  await app.pressButton('common.cancel');
  await app.pressButton('common.edit');
  await scrollToTop(page.getByText(t('dreams.editor.title')));
  await app.captureScreen('dream-editor-mood');
});

test('dream without associations', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal: { dreams: [buildDream()] } });
  await app.openTab('DreamList');
  await page.getByRole('button', { name: 'The flooded house' }).click();
  await page.getByText(t('dreams.interpretation.intro')).waitFor();
  await app.captureScreen('dream-uninterpreted');

  await app.pressButton('dreams.interpretation.start');
  await page.getByRole('dialog').waitFor();
  await app.captureScreen('dream-association-prompt');
});

test('patterns', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal: buildSampleJournal(new Date()) });
  await app.openTab('DreamList');
  await app.pressButton('patterns.title');
  await page.getByRole('radio', { name: t('patterns.periods.allTime') }).click();
  await page.getByText(t('patterns.summary', { count: 14 })).waitFor();
  await app.captureScreen('patterns');

  await app.pressButton('patterns.namedCount', { name: 'water', count: 5 });
  await page.getByText(t('patterns.history.byMonth')).waitFor();
  await app.captureScreen('patterns-history');
  await scrollToTop(page.getByRole('heading', { name: t('dreams.associations.title') }));
  await app.captureScreen('patterns-history-dreams');

  await app.pressButton('patterns.rename.title');
  await app.captureScreen('patterns-rename');
});

test('patterns without dreams', async ({ app, page, t }) => {
  await app.openSignedInApp();
  await app.openTab('DreamList');
  await app.pressButton('patterns.title');
  await expect(page.getByText(t('patterns.emptyJournal'))).toBeVisible();
  await app.captureScreen('patterns-empty');
});

test('patterns without recent dreams', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal: { dreams: [buildDream({ dreamDate: '2020-03-15' })] } });
  await app.openTab('DreamList');
  await app.pressButton('patterns.title');
  await page.getByText(t('patterns.emptyPeriod')).waitFor();
  await app.captureScreen('patterns-empty-period');

  await app.pressButton('patterns.showAllTime');
  await page.getByText(t('patterns.images.empty')).waitFor();
  await app.captureScreen('patterns-no-tags');
});

test('an interpretation offline and in progress', async ({ app, page, t }) => {
  const dream = buildDream({
    narrative: 'Water was rising through the floor of the kitchen. #stall',
    associations: { water: 'Everything I have not answered.' },
  });
  await app.openSignedInApp({ journal: { dreams: [dream] } });
  await app.openTab('DreamList');
  await page.getByRole('button', { name: dream.title }).click();
  await page.context().setOffline(true);
  await page.getByText(t('errors.needsConnection')).scrollIntoViewIfNeeded();
  await app.captureScreen('dream-offline');

  await page.context().setOffline(false);
  await page.getByText(t('errors.needsConnection')).waitFor({ state: 'hidden' });
  await app.pressButton('dreams.interpretation.start');
  await page.getByText(t('dreams.interpretation.pending')).scrollIntoViewIfNeeded();
  await app.captureScreen('dream-interpreting');
});
