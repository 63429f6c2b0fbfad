import { buildConversation, buildMessage } from '@dev/factories';
import { buildSampleJournal } from '@dev/sampleJournal';
import { buildAssociationJournal } from '@tests/support/associationJournal';

import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

async function openSuggestions(app: PreviewApp, body: string) {
  const conversation = buildConversation();
  const conversationId = conversation.id;
  const messages = [
    buildMessage({ conversationId, body }),
    buildMessage({ conversationId, role: 'persona', personaId: 'mirror' }),
  ];
  await app.openSignedInApp({ journal: { conversations: [conversation], messages } });
  await app.pressButton('dialogue.list.endAndReflect');
}

test('Reflection', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal: buildSampleJournal(new Date()) });
  await app.openTab('Reflection');
  await expect(page.getByText(t('memory.item.shared')).first()).toBeVisible();
  await app.captureScreen('memory-reflection');

  await page
    .getByRole('button', { name: t('memory.item.delete', { text: '' }) })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScreen('memory-deletion');

  await page.getByRole('checkbox').click();
  await app.pressButton('common.delete');
  await page
    .getByText(t('memory.item.withheld'))
    .evaluate((notice) => notice.scrollIntoView({ block: 'center' }));
  await app.captureScreen('memory-narrative-withheld');

  await app.pressButton('memory.narrative.refresh');
  await page
    .getByRole('heading', { name: t('memory.narrative.proposalTitle') })
    .evaluate((heading) => heading.scrollIntoView());
  await app.captureScreen('memory-narrative-proposal');

  await app.pressButton('memory.narrative.dismiss');
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.captureScreen('memory-narrative-dismissal');

  await app.pressButton('memory.narrative.dismiss');
  await page
    .getByRole('button', { name: t('memory.narrative.upgrade') })
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await app.captureScreen('memory-narrative-limit');

  await app.pressButton('memory.narrative.upgrade');
  await page.getByText('$7.99').waitFor();
  await app.captureScreen('paywall-narrative');
  await app.pressButton('common.close');

  await page.getByRole('switch').click();
  await expect(page.getByText(t('memory.toggle.disabled'))).toBeVisible();
  await app.captureScreen('memory-off');
});

test('memory editor', async ({ app, page, t }) => {
  await app.openSignedInApp();
  await app.openTab('Reflection');
  await app.pressButton('memory.add');
  await app.enterText('memory.form.text', 'Saying yes when I mean no');
  await app.captureScreen('memory-editor');

  await app.pressButton('common.save');
  await expect(page.getByText(t('memory.item.shared'))).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await app.captureScreen('memory-first-item');

  await page.getByRole('button', { name: t('memory.item.edit', { text: '' }) }).click();
  await page.getByRole('textbox').waitFor();
  await app.captureScreen('memory-editor-stored');
});

test('Remember', async ({ app, appLocale, page, t }) => {
  await app.openSignedInApp({
    journal: buildAssociationJournal({ locale: appLocale, answers: { 2: { response: '' } } }),
  });
  await app.openTab('AssociationHistory');
  await page.getByText(t('associationTest.result.flagCount', { count: 1 })).click();
  await page.getByRole('button', { name: t('memory.remember') }).click();
  await expect(page.getByRole('radio')).toHaveCount(3);
  await app.captureScreen('memory-remember');
});

test('Remember while memory is off', async ({ app, page }) => {
  const conversation = buildConversation();
  await app.openSignedInApp({
    journal: {
      conversations: [conversation],
      messages: [buildMessage({ conversationId: conversation.id })],
      settings: { memoryEnabled: false },
    },
  });
  await page.getByText(conversation.title).click();
  await app.pressButton('memory.remember');
  await page.getByRole('dialog').waitFor();
  await app.captureScreen('memory-remember-off');
});

for (const [state, body, visibleKey] of [
  ['loading', '#stall', 'memory.suggestions.loading'],
  ['error', '#fail', 'errors.server'],
  ['candidates', 'I keep postponing the call', 'memory.suggestions.introduction'],
] as const) {
  test(`suggestions: ${state}`, async ({ app, page, t }) => {
    await openSuggestions(app, body);
    await expect(page.getByText(t(visibleKey))).toBeVisible();
    await app.captureScreen(`memory-suggestions-${state}`);
  });
}

test('suggestions: accepted', async ({ app, page, t }) => {
  await openSuggestions(app, 'I keep postponing the call');
  await page
    .getByRole('button', { name: t('memory.suggestions.acceptItem', { text: '' }) })
    .first()
    .click();
  await page.getByText(t('memory.saved')).waitFor();
  await app.captureScreen('memory-suggestions-accepted');
});
