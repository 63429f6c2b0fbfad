import { expect, test } from '../support/fixtures';

test('empty tabs', async ({ app, page }) => {
  await app.openSignedInApp();
  for (const tab of ['DreamList', 'AssociationHistory', 'Reflection', 'DialogueList'] as const) {
    await app.openTab(tab);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await app.captureScreen(`empty-${tab}`);
  }
});
