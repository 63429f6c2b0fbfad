import { buildDream } from '@dev/factories';
import { buildSampleJournal } from '@dev/sampleJournal';
import { buildMessageJournal } from '@tests/support/searchJournal';

import { expect, test } from '../support/fixtures';
import { enableEncryption, submitPassphrase } from '../support/lockSteps';

test('searches the sample journal with encryption on', async ({ app, page, t }) => {
  async function listResults(query: string) {
    await app.pressButton('common.search');
    await page.getByRole('searchbox').fill(query);
    await page.getByText(/^\d+ results$/).waitFor();
    return page.getByRole('button', { name: query }).allInnerTexts();
  }
  await app.openSignedInApp({ journal: buildSampleJournal(new Date()) });
  const plaintextResults = await listResults('cello');
  await app.pressButton('common.back');
  await enableEncryption({ app, page, t });
  await page.reload();
  await submitPassphrase(app);

  const encryptedResults = await listResults('cello');

  expect(encryptedResults).toContainEqual(expect.stringContaining('the cello from my dream'));
  expect(encryptedResults).toEqual(plaintextResults);
});

test('opens a dream at its matching interpretation', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal: buildSampleJournal(new Date()) });
  await app.pressButton('common.search');
  await page.getByRole('radio', { name: t('search.filters.interpretation') }).click();
  await page.getByRole('searchbox').fill('cello');

  await page.getByRole('button', { name: 'cello' }).first().click();

  await page.getByRole('heading', { name: t('dreams.interpretation.title') }).waitFor();
  await expect(page.getByText('what you put down at nineteen').last()).toBeInViewport();
});

test('opens a long conversation at the matching message', async ({ app, page, t }) => {
  const otherBodies = new Array<string>(150).fill('Another message');
  const journal = buildMessageJournal([
    ...otherBodies,
    'Just after',
    'The lantern',
    ...otherBodies,
  ]);
  await app.openSignedInApp({ journal });
  await app.pressButton('common.search');
  await page.getByRole('searchbox', { name: t('search.inputLabel') }).fill('lantern');

  await page.getByRole('button', { name: 'The lantern' }).click();

  await expect(page.getByText('Just after')).toBeInViewport();
  await expect(page.getByText('The lantern').last()).toBeInViewport();
});

test('opens a long dream at the matching line', async ({ app, page }) => {
  const otherText = 'The corridor went on. '.repeat(300);
  const narrative = `${otherText}A lantern appeared. ${otherText}I woke.`;
  await app.openSignedInApp({ journal: { dreams: [buildDream({ narrative })] } });
  await app.pressButton('common.search');
  await page.getByRole('searchbox').fill('lantern');

  await page.getByRole('button', { name: 'lantern' }).click();

  const isMatchInViewport = () =>
    page.getByText('I woke.').evaluate((element, offset) => {
      const range = new Range();
      range.setStart(element.firstChild!, offset);
      const { top } = range.getBoundingClientRect();
      return top > 0 && top < innerHeight;
    }, narrative.indexOf('lantern'));
  await expect.poll(isMatchInViewport).toBe(true);
});

test('keeps the scroll position after a result is edited', async ({ app, page, t }) => {
  const dreams = Array.from({ length: 28 }, (_, index) => {
    const day = String(index + 1).padStart(2, '0');
    return buildDream({ dreamDate: `2026-02-${day}`, narrative: `Lantern ${day}` });
  });
  await app.openSignedInApp({ journal: { dreams } });
  await app.pressButton('common.search');
  await page.getByRole('searchbox').fill('lantern');
  await page.getByRole('button', { name: 'Lantern 10' }).click();

  await app.pressButton('common.edit');
  await page.getByLabel(t('dreams.editor.narrative')).fill('An edited lantern');
  await app.pressButton('dreams.editor.save');
  await page.getByLabel(t('dreams.editor.narrative')).waitFor({ state: 'detached' });
  await app.pressButton('common.back');

  await expect(page.getByRole('button', { name: 'An edited lantern' })).toBeInViewport();
});

test('scrolls the first chip into view when the filter is cleared', async ({ app, page, t }) => {
  await app.openSignedInApp();
  await app.pressButton('common.search');
  await page.getByRole('searchbox').fill('lantern');
  await page.getByRole('radio', { name: t('search.filters.memoryItem') }).click();

  await app.pressButton('search.searchEverything');

  await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
});
