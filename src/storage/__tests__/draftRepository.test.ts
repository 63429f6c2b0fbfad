import type { Draft } from '@/types/entities';
import { buildDream } from '@dev/factories';
import { openSeededDatabase, openTestDatabase } from '@tests/support/openTestDatabase';

import { listDrafts, NEW_OWNER_ID, saveDraft } from '../draftRepository';

function buildDraft(ownerId: string, body = 'A corridor'): Draft {
  return { kind: 'dream', ownerId, body, updatedAt: '2026-03-15T09:00:00.000Z' };
}

it('replaces the earlier draft with the same key', async () => {
  const database = await openTestDatabase();
  await database.runTransaction((transaction) => saveDraft(transaction, buildDraft(NEW_OWNER_ID)));

  await database.runTransaction((transaction) =>
    saveDraft(transaction, buildDraft(NEW_OWNER_ID, 'A long corridor')),
  );

  expect(await database.runTransaction(listDrafts)).toMatchObject([{ body: 'A long corridor' }]);
});

it('stores no draft for an owner that does not exist', async () => {
  const database = await openTestDatabase();

  await database.runTransaction((transaction) =>
    saveDraft(transaction, buildDraft(buildDream().id)),
  );

  expect(await database.runTransaction(listDrafts)).toEqual([]);
});

it('deletes a draft with its owner', async () => {
  const dream = buildDream();
  const database = await openSeededDatabase({ dreams: [dream], drafts: [buildDraft(dream.id)] });

  await database.runTransaction(({ connection }) => connection.execAsync('DELETE FROM dreams'));

  expect(await database.runTransaction(listDrafts)).toEqual([]);
});
