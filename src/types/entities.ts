// The journal's entities. An instant is an ISO 8601 string in UTC, and an ID is a UUID.

import type { ApiSchemas } from './api';

export type PersonaId = ApiSchemas['PersonaId'];

/** A date as `YYYY-MM-DD`. It never passes through a time zone. */
export type CalendarDate = string;

/** An entity as read from storage. If `isUnreadable`, decoding failed and its texts are empty. */
export type Stored<Entity> = Entity & { isUnreadable: boolean };

export interface Conversation {
  id: string;
  /** The persona that replies next. */
  personaId: PersonaId;
  systemPromptKey: ApiSchemas['SystemPromptKey'];
  /** The dream or association session that the conversation started from. */
  sourceId: string | null;
  status: 'active' | 'ended';
  title: string;
  startedAt: string;
  updatedAt: string;
  endedAt: string | null;
}

export interface Message {
  id: string;
  conversationId: string;
  /** Orders the conversation, since the phone's clock can move backwards. */
  sequence: number;
  role: 'user' | 'persona' | 'system';
  personaId: PersonaId | null;
  /** Empty on a system message, whose text is translated from `systemEvent` when shown. */
  body: string;
  systemEvent: 'personaSwitch' | 'closing' | null;
  deliveryStatus: 'sent' | 'unsent';
  safetyFlag: boolean;
  createdAt: string;
}

export interface DreamTags {
  images: string[];
  themes: string[];
}

export interface Dream extends DreamTags {
  id: string;
  title: string;
  dreamDate: CalendarDate;
  narrative: string;
  mood: number;
  /** Maps each image to the dreamer's association with it. */
  associations: Record<string, string>;
  /** The subset of `images` and `themes` that the user added or renamed. */
  userTags: DreamTags;
  interpretation: string | null;
  interpretedAt: string | null;
  /** True if `narrative` or `associations` differ from what `interpretation` was based on. */
  isInterpretationOutdated: boolean;
  /** The flag that came with `interpretation`. */
  safetyFlag: boolean;
  createdAt: string;
  updatedAt: string;
}

export interface AssociationSession {
  id: string;
  startedAt: string;
  wordListVersion: string;
  locale: ApiSchemas['Locale'];
  completed: boolean;
}

export interface AssociationItem {
  id: string;
  sessionId: string;
  index: number;
  stimulus: string;
  response: string;
  latencyMs: number;
  flagged: boolean;
  flagReason: 'slow' | 'empty' | 'repeat' | null;
  note: string;
}

export interface MemoryItem {
  id: string;
  kind: ApiSchemas['MemoryKind'];
  text: string;
  sourceType: 'conversation' | 'dream' | 'association' | 'manual';
  /** The ID of the conversation, dream or association session. */
  sourceId: string | null;
  /** True for a narrative that may still describe a deleted item, and so is not sent. */
  isWithheld: boolean;
  /** True for an accepted suggestion, generated narrative or remembered reply, also if edited. */
  isAiGenerated: boolean;
  createdAt: string;
  updatedAt: string;
}

export interface DraftKey {
  kind: 'message' | 'dream' | 'associationNote' | 'memoryItem';
  /** The ID of the entity that the draft belongs to, or `new` before that entity exists. */
  ownerId: string;
}

export interface Draft extends DraftKey {
  body: string;
  updatedAt: string;
}
