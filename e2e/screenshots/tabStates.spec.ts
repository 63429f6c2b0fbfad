import { expect, test } from '../support/fixtures';
import { interceptStatements } from '../support/interceptStatements';

test('empty tabs', async ({ app, page }) => {
  await app.openSignedInApp();
  for (const tab of ['DreamList', 'AssociationHistory', 'Reflection', 'DialogueList'] as const) {
    await app.openTab(tab);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await app.captureScreen(`empty-${tab}`);
  }
});

for (const [state, fault, role, labelKey] of [
  ['loading', 'block', 'progressbar', 'common.loading'],
  ['error', 'diskFull', 'button', 'common.retry'],
] as const) {
  test(`a tab's ${state} state`, async ({ app, page, t }) => {
    const interceptNextStatement = await interceptStatements(page);
    await app.openSignedInApp();
    await page.getByText(t('dialogue.list.empty')).waitFor();
    await interceptNextStatement('BEGIN', fault);
    await app.openTab('DreamList');
    // A trial click fails if a floating control covers the element.
    await page.getByRole(role, { name: t(labelKey) }).click({ trial: true });
    await app.captureScreen(`tab-${state}`);
  });
}
