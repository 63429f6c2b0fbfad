import fc from 'fast-check';

import type { Journal } from '@/features/backup/journalTables';
import { SUPPORTED_LOCALES } from '@/i18n/supportedLocales';
import type { DraftKey } from '@/types/entities';

const id = fc.noShrink(fc.noBias(fc.uuid()));
const text = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.constantFrom('__proto__', 'constructor', 'Куќа ?*|/"', '\uFEFFa\r\n\0', "'); DROP TABLE x;--"),
);
const instant = fc
  .date({ min: new Date('1970-01-02'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const personaId = fc.constantFrom('mirror', 'shadow', 'wise', 'child', 'anima');
const tags = { images: buildList(text), themes: buildList(text) };

function buildList<Item>(item: fc.Arbitrary<Item>) {
  return fc.array(item, { maxLength: 4 });
}

const conversation = fc.record({
  id,
  personaId,
  systemPromptKey: fc.constantFrom('dialogue', 'dream', 'associationTest'),
  sourceId: fc.option(id),
  status: fc.constantFrom('active', 'ended'),
  title: text,
  startedAt: instant,
  updatedAt: instant,
  endedAt: fc.option(instant),
});

const message = fc.record({
  id,
  sequence: fc.nat(),
  role: fc.constantFrom('user', 'persona', 'system'),
  personaId: fc.option(personaId),
  body: text,
  systemEvent: fc.constantFrom(null, 'personaSwitch', 'closing'),
  deliveryStatus: fc.constantFrom('sent', 'unsent'),
  safetyFlag: fc.boolean(),
  createdAt: instant,
});

const dream = fc.record({
  id,
  title: text,
  dreamDate: instant.map((value) => value.slice(0, 10)),
  narrative: text,
  mood: fc.integer({ min: 1, max: 5 }),
  associations: buildList(fc.tuple(text, text)).map((entries) => Object.fromEntries(entries)),
  ...tags,
  userTags: fc.record(tags),
  interpretation: fc.option(text),
  interpretedAt: fc.option(instant),
  isInterpretationOutdated: fc.boolean(),
  safetyFlag: fc.boolean(),
  createdAt: instant,
  updatedAt: instant,
});

const session = fc.record({
  id,
  startedAt: instant,
  wordListVersion: fc.string(),
  locale: fc.constantFrom(...SUPPORTED_LOCALES),
  completed: fc.boolean(),
});

const associationItem = fc.record({
  id,
  stimulus: text,
  response: text,
  latencyMs: fc.nat(),
  flagged: fc.boolean(),
  flagReason: fc.constantFrom(null, 'slow', 'empty', 'repeat'),
  note: text,
});

const memoryItem = fc.record({
  id,
  kind: fc.constantFrom('theme', 'question', 'narrative'),
  text,
  sourceType: fc.constantFrom('conversation', 'dream', 'association', 'manual'),
  sourceId: fc.option(id),
  isWithheld: fc.boolean(),
  isAiGenerated: fc.boolean(),
  createdAt: instant,
  updatedAt: instant,
});

/** Whole journals, in which every message, answer and draft has its parent. */
export const journalArbitrary = fc
  .record({
    threads: buildList(fc.tuple(conversation, buildList(message))),
    tests: buildList(fc.tuple(session, buildList(associationItem))),
    dreams: buildList(dream),
    memoryItems: buildList(memoryItem),
    draftFields: fc.record({ body: text, updatedAt: instant }),
  })
  .map(({ threads, tests, dreams, memoryItems, draftFields }): Journal => {
    const conversations = threads.map(([parent]) => parent);
    const associationItems = tests.flatMap(([parent, items]) =>
      items.map((item, index) => ({ ...item, index, sessionId: parent.id })),
    );
    const buildDrafts = (kind: DraftKey['kind'], owners: { id: string }[]) =>
      owners.map((owner) => ({ ...draftFields, kind, ownerId: owner.id }));
    return {
      conversations,
      messages: threads.flatMap(([parent, messages]) =>
        messages.map((fields) => ({ ...fields, conversationId: parent.id })),
      ),
      dreams,
      associationSessions: tests.map(([parent]) => parent),
      associationItems,
      memoryItems,
      drafts: [
        ...buildDrafts('message', conversations),
        ...buildDrafts('dream', [...dreams, { id: 'new' }]),
        ...buildDrafts('associationNote', associationItems),
        ...buildDrafts('memoryItem', memoryItems),
      ],
    };
  });
