import { buildConversation, buildMessage } from '@dev/factories';

import { sendMessage } from '../support/dialogue';
import { test } from '../support/fixtures';

const TITLE = 'My brother got the job, and I said I was happy for him.';
const conversation = buildConversation({ personaId: 'shadow', title: TITLE });
const dreamConversation = buildConversation({
  personaId: 'child',
  systemPromptKey: 'dream',
  sourceId: 'dream',
  title: '',
  updatedAt: '2026-03-09T07:10:00.000Z',
});
const DREAM_DRAFT = 'I want to speak with the flooded kitchen from my dream.';
const conversationId = conversation.id;

const journal = {
  conversations: [
    conversation,
    dreamConversation,
    buildConversation({
      personaId: 'wise',
      status: 'ended',
      title: 'Half of me wants to move back home, and half of me cannot breathe there.',
      updatedAt: '2026-03-12T21:30:00.000Z',
    }),
    buildConversation({ status: 'ended', updatedAt: '2026-03-02T22:00:00.000Z' }),
  ],
  messages: [
    buildMessage({ conversationId, body: TITLE }),
    buildMessage({
      conversationId,
      role: 'persona',
      personaId: 'mirror',
      body: 'You said you were happy. You did not write that you were. What sits between the two?',
    }),
    buildMessage({
      conversationId,
      role: 'system',
      systemEvent: 'personaSwitch',
      personaId: 'shadow',
      body: '',
    }),
  ],
  drafts: [
    {
      kind: 'message' as const,
      ownerId: dreamConversation.id,
      body: DREAM_DRAFT,
      updatedAt: dreamConversation.updatedAt,
    },
  ],
};

test('starting a conversation', async ({ app, page, t }) => {
  await app.openSignedInApp();
  await app.pressButton('dialogue.newConversation');
  await page.getByText(t('dialogue.picker.hint')).waitFor();
  await app.captureScreen('dialogue-picker');

  await page.getByRole('button', { name: t('personas.mirror.description') }).click();
  await page.getByText(t('dialogue.aiNotice')).waitFor();
  await app.captureScreen('dialogue-new');

  await sendMessage(app, `${t('dialogue.openings.mirror.first')} #fail`);
  await page.getByText(t('dialogue.message.unsent')).waitFor();
  await app.captureScreen('dialogue-unsent');

  await app.pressButton('common.edit');
  await sendMessage(app, `${t('dialogue.openings.mirror.second')} #stall`);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await app.captureScreen('dialogue-streaming');
});

test('holding a conversation', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal, account: { messageCount: 16 } });
  await page.getByText(t('dialogue.list.endAndReflect')).waitFor();
  await app.captureScreen('dialogue-list');

  await page.getByRole('button', { name: TITLE }).click();
  await sendMessage(app, 'I suppose I was a little disappointed.');
  await page
    .getByRole('button', { name: t('safety.report.action') })
    .nth(1)
    .waitFor();
  await app.captureScreen('dialogue-conversation');

  await app.pressButton('dialogue.switch.chipLabel', { persona: t('personas.shadow.name') });
  await app.captureScreen('dialogue-switch');
  await app.pressButton('common.close');

  await app.pressButton('dialogue.menu.open');
  await app.captureScreen('dialogue-menu');

  await app.pressButton('dialogue.menu.end');
  await page.getByText(t('dialogue.ended.suggest')).waitFor();
  await app.captureScreen('dialogue-ended');

  await app.pressButton('dialogue.menu.open');
  await app.pressButton('dialogue.menu.delete');
  await page.getByText(t('dialogue.deletion.message')).waitFor();
  await app.captureScreen('dialogue-deletion');
});

test('a reply with the safety flag', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal });
  await page.getByRole('button', { name: TITLE }).click();
  await sendMessage(app, 'Everything feels far away. #crisis');
  await app.pressButton('common.close');
  await page.getByRole('button', { name: t('safety.findHelp') }).waitFor();
  await app.captureScreen('dialogue-safety-flag');
});

test('a conversation that cannot send', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal, account: { messageCount: 20 } });
  await page.getByRole('button', { name: DREAM_DRAFT }).click();
  await page.getByText(t('dialogue.source.dream')).waitFor();
  await app.captureScreen('dialogue-locked');

  await app.pressButton('common.back');
  await page.getByRole('button', { name: TITLE }).click();
  await sendMessage(app, 'I want to die');
  await app.pressButton('common.close');
  await app.captureScreen('dialogue-limit-help');
});

test('a conversation offline', async ({ app, page, t }) => {
  await app.openSignedInApp({ journal });
  await page.getByRole('button', { name: TITLE }).click();
  await app.enterText('dialogue.composer.label', `${TITLE} `.repeat(16));
  await page.context().setOffline(true);
  await page.getByText(t('errors.needsConnection')).waitFor();
  await app.captureScreen('dialogue-offline');
});
