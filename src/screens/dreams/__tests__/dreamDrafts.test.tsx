import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listDrafts } from '@/storage/draftRepository';
import { setAppState } from '@tests/support/deviceState';
import {
  addAssociation,
  failDreamWrites,
  listStoredDreams,
  NARRATIVE_LABEL,
  renderDreamDetail,
  renderDreamEditor,
} from '@tests/support/dreamSteps';
import { enterText, openTab, pressButton } from '@tests/support/interactions';

async function closeEditor(buttonName: 'Back' | 'Save dream') {
  await pressButton(buttonName);
  await waitFor(() =>
    expect(
      screen.queryAllByLabelText(NARRATIVE_LABEL, { includeHiddenElements: true }).length,
    ).toBe(0),
  );
}

it('stores a draft while the editor stays open', async () => {
  const app = await renderDreamEditor();

  await enterText(NARRATIVE_LABEL, 'A heron.');

  await waitFor(async () =>
    expect(await app.runTransaction(listDrafts)).toMatchObject([
      { body: expect.stringContaining('A heron.') },
    ]),
  );
});

it('restores a draft after a relaunch', async () => {
  const app = await renderDreamEditor();
  await enterText(NARRATIVE_LABEL, 'A heron.');
  await addAssociation(1, 'heron', 'My grandfather');

  setAppState('background');
  await waitFor(async () => expect(await app.runTransaction(listDrafts)).toHaveLength(1));
  setAppState('active');
  app.relaunchApp();
  await openTab('Dreams');
  await pressButton('Record a dream');

  expect(await screen.findByLabelText(NARRATIVE_LABEL)).toHaveDisplayValue('A heron.');
  expect(screen.getByDisplayValue('My grandfather')).toBeOnTheScreen();
});

it('says that the text was kept on leaving', async () => {
  await renderDreamEditor();
  await enterText(NARRATIVE_LABEL, 'A heron.');

  await pressButton('Back');

  expect(await screen.findByText('Kept as a draft.')).toBeOnTheScreen();
});

it('stores nothing for an untouched editor', async () => {
  const app = await renderDreamDetail({ associations: { water: 'Crying' } });
  await pressButton('Edit');
  await screen.findByLabelText(NARRATIVE_LABEL);

  await closeEditor('Back');

  expect(await app.runTransaction(listDrafts)).toEqual([]);
});

it('changes neither the dream nor its draft when left while loading', async () => {
  const app = await renderDreamDetail();
  await pressButton('Edit');
  await enterText(NARRATIVE_LABEL, 'The water drained away.');
  await closeEditor('Back');

  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await pressButton('Edit');

  expect(await screen.findByDisplayValue('The water drained away.')).toBeOnTheScreen();
  expect(await listStoredDreams(app)).toMatchObject([app.dream]);
});

it('leaves no draft after a save', async () => {
  const app = await renderDreamEditor();
  await enterText(NARRATIVE_LABEL, 'A heron.');

  await closeEditor('Save dream');

  expect(await app.runTransaction(listDrafts)).toEqual([]);
});

it('keeps the draft after a failed save', async () => {
  const app = await renderDreamEditor();
  await failDreamWrites(app, 'INSERT');
  await enterText(NARRATIVE_LABEL, 'A heron.');
  await pressButton('Save dream');
  await screen.findByText(/storage is full/);

  await closeEditor('Back');
  await pressButton('Record a dream');

  expect(await screen.findByLabelText(NARRATIVE_LABEL)).toHaveDisplayValue('A heron.');
});

it('returns to the saved dream when its draft is discarded', async () => {
  const app = await renderDreamDetail();
  await pressButton('Edit');
  await enterText(NARRATIVE_LABEL, 'The water drained away.');
  await closeEditor('Back');
  await pressButton('Edit');

  await pressButton('Discard');
  await pressButton('Discard');

  expect(await screen.findByDisplayValue(app.dream.narrative)).toBeOnTheScreen();
  await waitFor(async () => expect(await app.runTransaction(listDrafts)).toEqual([]));
});
