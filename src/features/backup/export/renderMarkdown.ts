import { getDreamTitle } from '@/features/dreams/getDreamTitle';
import { getMoodLabel } from '@/features/dreams/moods';
import type { Localization } from '@/i18n';
import type { Conversation, Dream, Message, PersonaId } from '@/types/entities';
import { parseCalendarDate } from '@/utils/dates';

import { escapeEmbeddedContent, escapeLine, escapeText } from './escapeMarkdown';

export function renderDream(dream: Dream, { t, formatDate }: Localization): string {
  const date = formatDate(parseCalendarDate(dream.dreamDate), 'fullDate');
  const associationBlocks = Object.entries(dream.associations).flatMap(([image, text]) => [
    `### ${escapeLine(image)}`,
    escapeText(text),
  ]);
  const interpretationBlocks = [
    dream.isInterpretationOutdated ? `_${t('dreams.interpretation.outdated')}_` : '',
    escapeEmbeddedContent(dream.interpretation ?? ''),
  ];
  return joinBlocks([
    `# ${escapeLine(getDreamTitle(dream))}`,
    `${date} · ${t('dreams.detail.mood', { mood: getMoodLabel(dream.mood, t) })}`,
    escapeText(dream.narrative),
    ...renderSection(t('dreams.associations.title'), associationBlocks),
    ...renderSection(t('dreams.tags.images.title'), [renderList(dream.images)]),
    ...renderSection(t('dreams.tags.themes.title'), [renderList(dream.themes)]),
    ...renderSection(
      `${t('dreams.interpretation.title')} (${t('safety.aiLabel.text')})`,
      interpretationBlocks,
    ),
  ]);
}

/** `messages` must be in reading order. */
export function renderConversation(
  { title, startedAt, personaId }: Conversation,
  messages: Message[],
  localization: Localization,
): string {
  const { t, formatDate } = localization;
  return joinBlocks([
    `# ${escapeLine(title) || t(`personas.${personaId}.name`)}`,
    formatDate(new Date(startedAt), 'fullDate'),
    ...messages.flatMap((message) =>
      renderMessage(message, message.personaId ?? personaId, localization),
    ),
  ]);
}

function renderMessage(
  { role, systemEvent, deliveryStatus, createdAt, body }: Message,
  personaId: PersonaId,
  { t, formatDate }: Localization,
): string[] {
  const persona = t(`personas.${personaId}.name`);
  if (role === 'system') {
    return systemEvent === 'closing'
      ? [`_${t('dialogue.ended.closingLine')}_`]
      : ['---', `_${t('dialogue.switch.divider', { persona })}_`];
  }
  const author =
    role === 'user' ? t('backup.export.author') : `${persona} (${t('safety.aiLabel.text')})`;
  const status = deliveryStatus === 'unsent' ? ` · ${t('dialogue.message.unsent')}` : '';
  const time = formatDate(new Date(createdAt), 'dateTime');
  return [`## ${author} · ${time}${status}`, escapeText(body)];
}

/** A section without content is left out. */
function renderSection(heading: string, blocks: string[]): string[] {
  return blocks.some(Boolean) ? [`## ${heading}`, ...blocks] : [];
}

function renderList(items: string[]): string {
  return items.map((item) => `- ${escapeLine(item)}`).join('\n');
}

function joinBlocks(blocks: string[]): string {
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
