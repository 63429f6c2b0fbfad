// Texts have no length limit here, so that a later change of a limit cannot block a restore.

// Metro does no tree shaking, and this entry point is a fifth of the size of zod/mini.
import { z } from 'zod/v3';

import { SUPPORTED_LOCALES } from '@/i18n/supportedLocales';

import type { TableEntities, TableName } from '../journalTables';

const id = z.string().min(1);
const personaId = z.enum(['mirror', 'shadow', 'wise', 'child', 'anima']);
const tags = { images: z.array(z.string()), themes: z.array(z.string()) };

// SQL sorts instants as text, so each is converted to the one spelling that the app writes.
const convertedInstant = z
  .string()
  .transform((text) => text.replace(' ', 'T'))
  .pipe(z.string().datetime({ offset: true }))
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString());
// That spelling is tried first, because each transform allocates over a kilobyte.
const instant = z.string().datetime({ precision: 3 }).or(convertedInstant);

// Parsing with z.record would drop an image that is named "__proto__".
const textRecord = z.record(z.string());
const associations = z.custom<Record<string, string>>(
  (value) => textRecord.safeParse(value).success,
);

export const ENTITY_SCHEMAS: {
  [Name in TableName]: z.ZodType<TableEntities[Name], z.ZodTypeDef, unknown>;
} = {
  conversations: z.object({
    id,
    personaId,
    systemPromptKey: z.enum(['dialogue', 'dream', 'associationTest']),
    sourceId: id.nullable(),
    status: z.enum(['active', 'ended']),
    title: z.string(),
    startedAt: instant,
    updatedAt: instant,
    endedAt: instant.nullable(),
  }),
  messages: z.object({
    id,
    conversationId: id,
    sequence: z.number().int().safe(),
    role: z.enum(['user', 'persona', 'system']),
    personaId: personaId.nullable(),
    body: z.string(),
    systemEvent: z.enum(['personaSwitch', 'closing']).nullable(),
    deliveryStatus: z.enum(['sent', 'unsent']),
    safetyFlag: z.boolean(),
    createdAt: instant,
  }),
  dreams: z.object({
    id,
    title: z.string(),
    dreamDate: z.string().date(),
    narrative: z.string(),
    mood: z.number().int().min(1).max(5),
    associations,
    ...tags,
    userTags: z.object(tags),
    interpretation: z.string().nullable(),
    interpretedAt: instant.nullable(),
    isInterpretationOutdated: z.boolean(),
    safetyFlag: z.boolean(),
    createdAt: instant,
    updatedAt: instant,
  }),
  associationSessions: z.object({
    id,
    startedAt: instant,
    wordListVersion: z.string(),
    locale: z.enum(SUPPORTED_LOCALES),
    completed: z.boolean(),
  }),
  associationItems: z.object({
    id,
    sessionId: id,
    index: z.number().int().safe().nonnegative(),
    stimulus: z.string(),
    response: z.string(),
    latencyMs: z.number().safe().nonnegative(),
    flagged: z.boolean(),
    flagReason: z.enum(['slow', 'empty', 'repeat']).nullable(),
    note: z.string(),
  }),
  memoryItems: z.object({
    id,
    kind: z.enum(['theme', 'question', 'narrative']),
    text: z.string(),
    sourceType: z.enum(['conversation', 'dream', 'association', 'manual']),
    sourceId: id.nullable(),
    isWithheld: z.boolean(),
    isAiGenerated: z.boolean(),
    createdAt: instant,
    updatedAt: instant,
  }),
  drafts: z.object({
    kind: z.enum(['message', 'dream', 'associationNote', 'memoryItem']),
    ownerId: id,
    body: z.string(),
    updatedAt: instant,
  }),
};
