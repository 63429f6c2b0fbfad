import { toFormValues } from '@/features/dreams/editor/dreamFormValues';
import { UNREADABLE_VALUE } from '@/storage/fieldCodec';
import type { Draft } from '@/types/entities';
import {
  buildAssociationItem,
  buildAssociationSession,
  buildDream,
  buildMemoryItem,
} from '@dev/factories';
import { readJournalContents } from '@tests/support/encryptedDatabase';
import { exportZip, restoreZip } from '@tests/support/journalArchive';
import { openSeededDatabase, openTestDatabase } from '@tests/support/openTestDatabase';

const TEXT = 'The cellar door was open';

const session = buildAssociationSession();
const dream = buildDream({ narrative: UNREADABLE_VALUE });
const associationItem = buildAssociationItem({ sessionId: session.id, note: UNREADABLE_VALUE });
const memoryItem = buildMemoryItem({ text: UNREADABLE_VALUE });
const dreamDraftBody = JSON.stringify(toFormValues({ ...dream, narrative: TEXT }));

async function exportAndRestore(draft: Draft) {
  const database = await openSeededDatabase({
    dreams: [dream],
    associationSessions: [session],
    associationItems: [associationItem],
    memoryItems: [memoryItem],
    drafts: [draft],
  });
  const emptyDatabase = await openTestDatabase();
  await restoreZip(emptyDatabase, await exportZip(database));
  return emptyDatabase.runTransaction(readJournalContents);
}

describe.each([
  ['dream', dream.id, dreamDraftBody, { dreams: [{ narrative: TEXT }] }],
  ['associationNote', associationItem.id, TEXT, { associationItems: [{ note: TEXT }] }],
  [
    'memoryItem',
    memoryItem.id,
    `theme\n${TEXT}`,
    { memoryItems: [{ text: TEXT, isWithheld: true }] },
  ],
] as const)('a %s draft whose owner is unreadable', (kind, ownerId, body, expectedRows) => {
  const draft = { kind, ownerId, body, updatedAt: dream.updatedAt };

  it('survives an export and a restore', async () => {
    expect((await exportAndRestore(draft)).drafts).toMatchObject([draft]);
  });

  it('gives its text to the restored owner', async () => {
    expect(await exportAndRestore(draft)).toMatchObject(expectedRows);
  });
});
