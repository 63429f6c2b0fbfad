import { clamp } from 'date-fns/clamp';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { DreamSection } from '@/navigation/routes/dreams';
import type {
  AssociationItem,
  AssociationSession,
  Dream,
  MemoryItem,
  Message,
  PersonaId,
} from '@/types/entities';
import { parseCalendarDate } from '@/utils/dates';

export const SEARCH_KINDS = [
  'dream',
  'interpretation',
  'message',
  'associationItem',
  'memoryItem',
] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

export interface SearchField {
  text: string;
  section?: DreamSection;
}

/** The unit of search: all of a query's terms must occur in its title and fields. */
export interface SearchDocument {
  kind: SearchKind;
  id: string;
  /** The ID of the dream, conversation, session or memory item whose screen shows the document. */
  ownerId: string;
  date: Date;
  title: string;
  fields: SearchField[];
  isAiGenerated: boolean;
  personaId?: PersonaId | null;
}

const BLOCK_MARKERS = /^(?:#{1,6}|[>*-]) +/gm;
const EMPHASIZED_TEXT = /(\*{1,3}|\b_{1,3})([^\s*_](?:.*?\S)??)\1/g;

function removeMarkdown(text: string): string {
  return text.replace(BLOCK_MARKERS, '').replace(EMPHASIZED_TEXT, '$2');
}

export function buildDreamDocuments(dream: Dream): SearchDocument[] {
  const { id, title, interpretation } = dream;
  const day = parseCalendarDate(dream.dreamDate);
  // An instant within the dream's date that preserves the order of the dream list.
  const date = clamp(new Date(dream.createdAt), { start: startOfDay(day), end: endOfDay(day) });
  const associations = Object.entries(dream.associations).map((entry) =>
    entry.filter(Boolean).join(': '),
  );
  const fields: SearchField[] = [
    { section: 'narrative', text: dream.narrative },
    { section: 'associations', text: associations.join(' · ') },
    { section: 'tags', text: [...dream.images, ...dream.themes].join(' · ') },
  ];
  const documents: SearchDocument[] = [
    { kind: 'dream', id, ownerId: id, date, title, fields, isAiGenerated: false },
  ];
  if (interpretation !== null) {
    documents.push({
      kind: 'interpretation',
      id,
      ownerId: id,
      date,
      title,
      fields: [{ section: 'interpretation', text: removeMarkdown(interpretation) }],
      isAiGenerated: true,
    });
  }
  return documents;
}

export function buildMessageDocument(message: Message): SearchDocument {
  const isReply = message.role === 'persona';
  return {
    kind: 'message',
    id: message.id,
    ownerId: message.conversationId,
    date: new Date(message.createdAt),
    title: '',
    fields: [{ text: message.body }],
    isAiGenerated: isReply,
    personaId: isReply ? message.personaId : null,
  };
}

export function buildAssociationItemDocument(
  session: AssociationSession,
  item: AssociationItem,
): SearchDocument {
  return {
    kind: 'associationItem',
    id: item.id,
    ownerId: session.id,
    date: new Date(session.startedAt),
    title: item.stimulus,
    fields: [{ text: item.response }, { text: item.note }],
    isAiGenerated: false,
  };
}

export function buildMemoryItemDocument(item: MemoryItem): SearchDocument {
  const isMarkdown = item.kind === 'narrative' && item.isAiGenerated;
  return {
    kind: 'memoryItem',
    id: item.id,
    ownerId: item.id,
    date: new Date(item.updatedAt),
    title: '',
    fields: [{ text: isMarkdown ? removeMarkdown(item.text) : item.text }],
    isAiGenerated: item.isAiGenerated,
  };
}
