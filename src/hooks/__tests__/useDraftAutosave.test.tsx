import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { DatabaseContext } from '@/contexts/DatabaseContext';
import { getDraft, NEW_OWNER_ID } from '@/storage/draftRepository';
import { setAppState } from '@tests/support/deviceState';
import { openTestDatabase } from '@tests/support/openTestDatabase';

import { useDraftAutosave } from '../useDraftAutosave';

const mockToasts = { showError: jest.fn() };
jest.mock('@/components/overlays/ToastProvider', () => ({ useToasts: () => mockToasts }));

const DRAFT_KEY = { kind: 'dream', ownerId: NEW_OWNER_ID } as const;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

async function renderAutosave() {
  const database = await openTestDatabase();
  const activeDatabase = { journalId: 'journal', database, eraseJournal: jest.fn() };
  const wrapper = ({ children }: PropsWithChildren) => (
    <DatabaseContext value={activeDatabase}>{children}</DatabaseContext>
  );
  const { result } = renderHook(() => useDraftAutosave(DRAFT_KEY), { wrapper });
  const readDraft = () =>
    database.runTransaction((transaction) => getDraft(transaction, DRAFT_KEY));
  return { ...result.current, readDraft };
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
