import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listDrafts } from '@/storage/draftRepository';
import { setAppState } from '@tests/support/deviceState';
import {
  addAssociation,
  listStoredDreams,
  NARRATIVE_LABEL,
  renderDreamDetail,
  renderDreamEditor,
} from '@tests/support/dreamSteps';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { enterText, openTab, pressButton } from '@tests/support/interactions';
import {
  backgroundApp,
  findBiometricFailure,
  renderUnlockedApp,
  unlockWithBiometrics,
} from '@tests/support/lockSteps';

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

describe('when the app locks during writing', () => {
  async function renderLockedEditor() {
    const app = await renderUnlockedApp({ hasLock: true, isEncrypted: true });
    await openTab('Dreams');
    await pressButton('Record a dream');
    await enterText(NARRATIVE_LABEL, 'A heron.');
    backgroundApp();
    await findBiometricFailure();
    return app;
  }

  it('saves the text after Unlock', async () => {
    const app = await renderLockedEditor();

    await unlockWithBiometrics(app);
    await closeEditor('Save dream');

    expect(await listStoredDreams(app)).toMatchObject([{ narrative: 'A heron.' }]);
  });

  it('restores the draft after a relaunch', async () => {
    const app = await renderLockedEditor();

    app.relaunchApp();
    await findBiometricFailure();
    await unlockWithBiometrics(app);
    await openTab('Dreams');
    await pressButton('Record a dream');

    expect(await screen.findByLabelText(NARRATIVE_LABEL)).toHaveDisplayValue('A heron.');
  });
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
  await failTableWrites(app, 'INSERT', 'dreams');
  await enterText(NARRATIVE_LABEL, 'A heron.');
  await pressButton('Save dream');
  await screen.findByText(DISK_FULL_MESSAGE);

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
