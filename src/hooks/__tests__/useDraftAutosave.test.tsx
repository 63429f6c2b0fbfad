import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { DatabaseContext } from '@/contexts/DatabaseContext';
import { getDraft, NEW_OWNER_ID } from '@/storage/draftRepository';
import { setAppState } from '@tests/support/deviceState';
import { findFilesContaining } from '@tests/support/encryptedDatabase';
import { failTableWrites } from '@tests/support/failTableWrites';
import { openFaultyDatabase } from '@tests/support/openFaultyDatabase';

import { useDraftAutosave } from '../useDraftAutosave';

const mockToasts = { showError: jest.fn() };
jest.mock('@/components/overlays/ToastProvider', () => ({ useToasts: () => mockToasts }));

const DRAFT_KEY = { kind: 'dream', ownerId: NEW_OWNER_ID } as const;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

async function renderAutosave() {
  const { database, directory } = await openFaultyDatabase({});
  const activeDatabase = { journalId: 'journal', database, eraseJournal: jest.fn() };
  const wrapper = ({ children }: PropsWithChildren) => (
    <DatabaseContext value={activeDatabase}>{children}</DatabaseContext>
  );
  const { result, unmount } = renderHook(() => useDraftAutosave(DRAFT_KEY), { wrapper });
  const runTransaction = database.runTransaction.bind(database);
  return {
    ...result.current,
    unmount,
    directory,
    readDraft: () => runTransaction((transaction) => getDraft(transaction, DRAFT_KEY)),
    failDraftWrites: () => failTableWrites({ runTransaction }, 'INSERT', 'drafts'),
  };
}

it('stores nothing before 500 ms have passed', async () => {
  const { scheduleSave, readDraft } = await renderAutosave();
  scheduleSave('A heron');

  jest.advanceTimersByTime(499);

  expect(await readDraft()).toBeNull();
});

it('stores the latest text 500 ms after the first change', async () => {
  const { scheduleSave, readDraft } = await renderAutosave();
  scheduleSave('A');
  jest.advanceTimersByTime(400);
  scheduleSave('A heron');

  jest.advanceTimersByTime(100);

  expect(await readDraft()).toMatchObject({ body: 'A heron' });
});

it.each(['inactive', 'background'] as const)(
  'stores at once when AppState is %s',
  async (status) => {
    const { scheduleSave, readDraft } = await renderAutosave();
    scheduleSave('A heron');

    setAppState(status);

    expect(await readDraft()).toMatchObject({ body: 'A heron' });
  },
);

it('stores at once on unmount', async () => {
  const { scheduleSave, unmount, readDraft } = await renderAutosave();
  scheduleSave('A heron');

  unmount();

  expect(await readDraft()).toMatchObject({ body: 'A heron' });
});

it('deletes the draft when the text is emptied', async () => {
  const { scheduleSave, readDraft } = await renderAutosave();
  scheduleSave('A heron');
  jest.advanceTimersByTime(500);

  scheduleSave('');
  jest.advanceTimersByTime(500);

  expect(await readDraft()).toBeNull();
});

it('leaves no copy of a discarded draft in the file or its WAL', async () => {
  const { scheduleSave, directory } = await renderAutosave();
  scheduleSave('A heron');
  await jest.advanceTimersByTimeAsync(500);

  scheduleSave('');
  await jest.advanceTimersByTimeAsync(500);

  expect(findFilesContaining(directory, 'A heron')).toEqual([]);
});

it('stores nothing after cancelSave', async () => {
  const { scheduleSave, cancelSave, readDraft } = await renderAutosave();
  scheduleSave('A heron');

  cancelSave();
  jest.advanceTimersByTime(500);

  expect(await readDraft()).toBeNull();
});

it('shows a failed write', async () => {
  const { scheduleSave, failDraftWrites } = await renderAutosave();
  await failDraftWrites();

  scheduleSave('A heron');
  await jest.advanceTimersByTimeAsync(500);

  expect(mockToasts.showError).toHaveBeenCalledTimes(1);
});

it('repeats a failed write on unmount', async () => {
  const { scheduleSave, failDraftWrites, unmount, readDraft } = await renderAutosave();
  const allowWrites = await failDraftWrites();
  scheduleSave('A heron');
  jest.advanceTimersByTime(500);
  await allowWrites();

  unmount();

  expect(await readDraft()).toMatchObject({ body: 'A heron' });
});
