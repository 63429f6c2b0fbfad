import { buildConversation, buildDream, buildMessage } from '@dev/factories';
import { buildExportOptions } from '@tests/support/journalArchive';

import { renderConversation, renderDream } from '../export/renderMarkdown';

const { localization } = buildExportOptions();

const interpretedDream = buildDream({
  narrative: 'Water *everywhere*.',
  associations: { kitchen: 'Sunday lunches' },
  images: ['water', 'kitchen'],
  themes: ['overwhelm'],
  interpretation: 'The **kitchen** may matter.',
});

function splitBlocks(markdown: string) {
  return markdown.trimEnd().split('\n\n');
}

it('renders every part of a dream', () => {
  expect(splitBlocks(renderDream(interpretedDream, localization))).toEqual([
    '# The flooded house',
    'Sunday, March 15th, 2026 · Mood: Neutral',
    'Water \\*everywhere\\*.',
    '## Your associations',
    '### kitchen',
    'Sunday lunches',
    '## Images',
    '- water\n- kitchen',
    '## Themes',
    '- overwhelm',
    '## Interpretation (AI)',
    'The **kitchen** may matter.',
  ]);
});

it('leaves out the empty sections of a dream', () => {
  expect(renderDream(buildDream(), localization)).not.toContain('##');
});

it('writes headings and dates in the user’s language', () => {
  const markdown = renderDream(interpretedDream, buildExportOptions('de').localization);

  expect(markdown).toMatch(/Sonntag, 15\. März 2026.*## Themen.*\(KI\)/s);
});

it('renders each kind of message', () => {
  const createdAt = new Date(2026, 2, 15, 21, 30).toISOString();
  const conversation = buildConversation({ title: 'The call', startedAt: createdAt });
  const fields = { conversationId: conversation.id, createdAt };
  const messages = [
    buildMessage({ ...fields, body: '# Why?' }),
    buildMessage({ ...fields, role: 'system', systemEvent: 'personaSwitch', personaId: 'shadow' }),
    buildMessage({ ...fields, role: 'persona', personaId: 'shadow', body: 'You know why.' }),
    buildMessage({ ...fields, body: 'I do not.', deliveryStatus: 'unsent' }),
    buildMessage({ ...fields, role: 'system', systemEvent: 'closing' }),
  ];

  expect(splitBlocks(renderConversation(conversation, messages, localization))).toEqual([
    '# The call',
    'Sunday, March 15th, 2026',
    '## You · Mar 15, 2026, 9:30 PM',
    '\\# Why?',
    '---',
    '_Now speaking: Shadow_',
    '## Shadow (AI) · Mar 15, 2026, 9:30 PM',
    'You know why.',
    '## You · Mar 15, 2026, 9:30 PM · Not sent',
    'I do not.',
    expect.stringMatching(/^_The dialogue ends here/),
  ]);
});
