import { buildConversation, buildMessage } from '@dev/factories';

import { test } from '../support/fixtures';

test('crisis sheet', async ({ app, page, t }) => {
  async function pickRegion(regionCode: 'IE' | 'ZZ') {
    await page.getByRole('radio', { name: t(`safety.regions.${regionCode}`) }).click();
  }

  await app.openSignedInApp();
  await app.openTab('Settings');
  await app.pressButton('safety.crisisHelp');
  await app.captureScreen('crisis-sheet');

  await page.getByText(t('safety.region.change')).click();
  await app.captureScreen('crisis-regions');

  await pickRegion('IE');
  await app.captureScreen('crisis-two-lines');

  await page.getByText(t('safety.region.change')).click();
  await pickRegion('ZZ');
  await app.captureScreen('crisis-unknown-region');
});

test('report', async ({ app, page }) => {
  const conversation = buildConversation();
  const conversationId = conversation.id;
  const body =
    'You say “postponing”, as if the call were already decided. What would it make real?';
  const messages = [
    buildMessage({ conversationId }),
    buildMessage({ conversationId, role: 'persona', personaId: 'mirror', body }),
  ];
  await app.openSignedInApp({ journal: { conversations: [conversation], messages } });
  await page.getByText(conversation.title).click();
  await app.pressButton('safety.report.action');
  await app.captureScreen('report');
});
