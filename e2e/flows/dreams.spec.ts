import { buildDream } from '@dev/factories';

import { expect, test } from '../support/fixtures';

test('records a dream, interprets it and finds it in Patterns', async ({ app, page }) => {
  await app.openSignedInApp();
  await app.openTab('DreamList');

  await app.pressButton('dreams.list.record');
  await expect(page.getByRole('textbox', { name: 'What did you dream?' })).toBeFocused();
  await page.keyboard.type('A heron stood in the hallway.');
  await app.pressButton('dreams.associations.add');
  await expect(page.getByRole('textbox', { name: 'Image 1', exact: true })).toBeFocused();
  await page.keyboard.type('heron');
  await page.getByRole('textbox', { name: 'What image 1 brings to mind' }).fill('My grandfather');
  await app.pressButton('dreams.editor.save');

  await app.pressButton('dreams.interpretation.start');
  await expect(page.getByText('so the reading begins there')).toBeVisible();
  await expect(page.getByText('2 interpretations left this month')).toBeVisible();

  await app.pressButton('common.back');
  await app.pressButton('patterns.title');
  await page.getByRole('button', { name: 'heron: 1 dream' }).click();
  await expect(page.getByRole('button', { name: 'A heron stood in the hallway.' })).toBeVisible();
});

test('focuses a new association when the invitation is accepted', async ({ app, page }) => {
  await app.openSignedInApp({ journal: { dreams: [buildDream()] } });
  await app.openTab('DreamList');
  await page.getByRole('button', { name: 'The flooded house' }).click();
  await app.pressButton('dreams.interpretation.start');

  await page.getByRole('dialog').getByRole('button', { name: 'Add an association' }).click();

  await expect(page.getByRole('textbox', { name: 'Image 1', exact: true })).toBeFocused();
});

test('opens a search result at the section that matches', async ({ app, page }) => {
  const dream = buildDream({
    narrative: 'The water rose another step.\n'.repeat(80),
    associations: { heron: 'My grandfather' },
  });
  await app.openSignedInApp({ journal: { dreams: [dream] } });
  await app.pressButton('common.search');
  await page.getByLabel('Search your journal').fill('grandfather');

  await page.getByRole('button', { name: 'grandfather' }).click();

  await expect(page.getByRole('heading', { name: 'Your associations' })).toBeInViewport();
});

for (const [timezoneId, localDate] of [
  ['Pacific/Pago_Pago', 'Saturday, February 28th, 2026'],
  ['Pacific/Kiritimati', 'Monday, March 2nd, 2026'],
] as const) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('shows a dream on the date that it was given elsewhere', async ({ app, page }) => {
      await app.openSignedInApp({ journal: { dreams: [buildDream({ dreamDate: '2026-03-01' })] } });
      await app.openTab('DreamList');

      await expect(page.getByRole('heading', { name: 'March 2026' })).toBeVisible();
      await page.getByRole('button', { name: 'Mar 1, 2026' }).click();
      await expect(page.getByText('Sunday, March 1st, 2026')).toBeVisible();
    });

    test('gives a new dream the local date', async ({ app, page }) => {
      await page.clock.setSystemTime('2026-03-01T10:30:00Z');
      await app.openSignedInApp();
      await app.openTab('DreamList');

      await app.pressButton('dreams.list.record');

      await expect(page.getByText(localDate)).toBeVisible();
    });
  });
}
