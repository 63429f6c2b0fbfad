// Storage-level steps for an encrypted journal. They need neither Jest nor a rendered app.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listAssociationItems } from '@/storage/associationItemRepository';
import { listAssociationSessions } from '@/storage/associationSessionRepository';
import { listConversations } from '@/storage/conversationRepository';
import { listDrafts } from '@/storage/draftRepository';
import { listDreams } from '@/storage/dreamRepository';
import type { JournalDatabase, Transaction } from '@/storage/JournalDatabase';
import { createJournalKey, deriveJournalKey } from '@/storage/journalKey';
import { listMemoryItems } from '@/storage/memoryItemRepository';
import { listMessages } from '@/storage/messageRepository';
import { rekeyJournal } from '@/storage/rekeyJournal';
import { getSecuritySettings } from '@/storage/securityRepository';
import {
  buildAssociationItem,
  buildAssociationSession,
  buildConversation,
  buildDream,
  buildMemoryItem,
  buildMessage,
} from '@dev/factories';
import type { JournalContents } from '@dev/insertJournalContents';

import { nodeCrypto } from './nodeCrypto';

export const TEST_PASSPHRASE = 'lantern over still water';

/** Encrypts `database` under `passphrase`, or decrypts it if that is null. It stays readable. */
export async function setPassphrase(database: JournalDatabase, passphrase: string | null) {
  const key = passphrase === null ? null : await createJournalKey(nodeCrypto, passphrase);
  await rekeyJournal(database, key);
  return key;
}

/** Returns whether `passphrase` opens `database`. Null opens only a plaintext journal. */
export async function unlockDatabase(database: JournalDatabase, passphrase: string | null) {
  const { keyRecord } = await database.runTransaction(getSecuritySettings);
  if (keyRecord === null || passphrase === null) {
    return keyRecord === null && passphrase === null;
  }
  const key = await deriveJournalKey(nodeCrypto, passphrase, keyRecord);
  if (key) {
    await database.setCodec(key.codec);
  }
  return key !== null;
}

/** One entity of each kind, with `text` in every field that holds writing. */
export function buildJournalWithText(text: string) {
  const conversation = buildConversation({ title: text });
  const session = buildAssociationSession();
  const tags = { images: [text], themes: [text] };
  // The narrative is long enough to need overflow pages.
  const dreamTexts = { title: text, narrative: text.repeat(1000), interpretation: text };
  return {
    conversations: [conversation],
    messages: [buildMessage({ conversationId: conversation.id, body: text })],
    dreams: [
      buildDream({ ...dreamTexts, ...tags, userTags: tags, associations: { [text]: text } }),
    ],
    associationSessions: [session],
    associationItems: [
      buildAssociationItem({ sessionId: session.id, stimulus: text, response: text, note: text }),
    ],
    memoryItems: [buildMemoryItem({ text })],
    drafts: [
      { kind: 'message', ownerId: conversation.id, body: text, updatedAt: session.startedAt },
    ],
  } satisfies Partial<JournalContents>;
}

/** Reads up to 1,000 entities of each kind through the repositories. */
export async function readJournalContents(transaction: Transaction) {
  const request = { cursor: null, pageSize: 1000 };
  const sessions = (await listAssociationSessions(transaction, request)).items;
  const items = await Promise.all(sessions.map(({ id }) => listAssociationItems(transaction, id)));
  return {
    conversations: (await listConversations(transaction, request)).items,
    messages: (await listMessages(transaction, request)).items,
    dreams: (await listDreams(transaction, request)).items,
    associationSessions: sessions,
    associationItems: items.flat(),
    memoryItems: (await listMemoryItems(transaction, request)).items,
    drafts: await listDrafts(transaction),
  };
}

/** Returns the names of the files in `directory` whose bytes contain `text`. */
export function findFilesContaining(directory: string, text: string) {
  return readdirSync(directory).filter((fileName) =>
    readFileSync(path.join(directory, fileName)).includes(text),
  );
}
