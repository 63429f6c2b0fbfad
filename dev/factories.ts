// Entities with valid defaults, for tests and benchmarks.

import type {
  AssociationItem,
  AssociationSession,
  Conversation,
  Dream,
  MemoryItem,
  Message,
} from '@/types/entities';

const DEFAULT_INSTANT = '2026-03-15T09:00:00.000Z';

let lastSequence = 0;

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: crypto.randomUUID(),
    personaId: 'mirror',
    systemPromptKey: 'dialogue',
    sourceId: null,
    status: 'active',
    title: 'I keep postponing the call',
    startedAt: DEFAULT_INSTANT,
    updatedAt: DEFAULT_INSTANT,
    endedAt: null,
    ...overrides,
  };
}

/** Messages sort in the order in which they are built. */
export function buildMessage(
  overrides: Partial<Message> & Pick<Message, 'conversationId'>,
): Message {
  return {
    id: crypto.randomUUID(),
    sequence: ++lastSequence,
    role: 'user',
    personaId: null,
    body: 'I keep postponing the call',
    systemEvent: null,
    deliveryStatus: 'sent',
    safetyFlag: false,
    createdAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildDream(overrides: Partial<Dream> = {}): Dream {
  return {
    id: crypto.randomUUID(),
    title: 'The flooded house',
    dreamDate: '2026-03-15',
    narrative: 'Water was rising through the floor of the kitchen.',
    mood: 3,
    associations: {},
    images: [],
    themes: [],
    userTags: { images: [], themes: [] },
    interpretation: null,
    interpretedAt: null,
    isInterpretationOutdated: false,
    safetyFlag: false,
    createdAt: DEFAULT_INSTANT,
    updatedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildAssociationSession(
  overrides: Partial<AssociationSession> = {},
): AssociationSession {
  return {
    id: crypto.randomUUID(),
    startedAt: DEFAULT_INSTANT,
    wordListVersion: 'jung-1-v1',
    locale: 'en',
    completed: true,
    ...overrides,
  };
}

export function buildAssociationItem(
  overrides: Partial<AssociationItem> & Pick<AssociationItem, 'sessionId'>,
): AssociationItem {
  return {
    id: crypto.randomUUID(),
    index: 0,
    stimulus: 'head',
    response: 'thought',
    latencyMs: 1800,
    flagged: false,
    flagReason: null,
    note: '',
    ...overrides,
  };
}

export function buildMemoryItem(overrides: Partial<MemoryItem> = {}): MemoryItem {
  return {
    id: crypto.randomUUID(),
    kind: 'theme',
    text: 'Saying yes when I mean no',
    sourceType: 'manual',
    sourceId: null,
    isWithheld: false,
    isAiGenerated: false,
    createdAt: DEFAULT_INSTANT,
    updatedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}
