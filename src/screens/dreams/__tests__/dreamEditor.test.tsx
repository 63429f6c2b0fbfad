import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { freezeClock } from '@tests/support/clock';
import { selectDateTime } from '@tests/support/dateTimePicker';
import {
  addAssociation,
  listStoredDreams,
  NARRATIVE_LABEL,
  renderDreamDetail,
  renderDreamEditor,
} from '@tests/support/dreamSteps';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { enterText, pressButton, pressControl } from '@tests/support/interactions';

beforeEach(() => freezeClock(new Date(2026, 2, 20, 7)));

async function renderEditorWithNarrative() {
  const app = await renderDreamEditor();
  await enterText(NARRATIVE_LABEL, 'A heron.');
  return app;
}

async function saveDream() {
  await pressButton('Save dream');
  await screen.findByRole('button', { name: 'Edit' });
}

it('focuses the narrative', async () => {
  await renderDreamEditor();

  expect(await screen.findByLabelText(NARRATIVE_LABEL)).toHaveProp('autoFocus', true);
});

it('saves a narrative alone, dated today with mood 3', async () => {
  const app = await renderEditorWithNarrative();

  await saveDream();

  expect(await listStoredDreams(app)).toMatchObject([
    { narrative: 'A heron.', title: '', dreamDate: '2026-03-20', mood: 3 },
  ]);
});

it('saves every field', async () => {
  const app = await renderEditorWithNarrative();
  await enterText('Title (optional)', ' The  visitor ');
  await pressButton('Date');
  await selectDateTime('2026-03-18');
  await pressControl('radio', 'Bright');
  await addAssociation(1, ' heron ', 'My grandfather');

  await saveDream();

  expect(await listStoredDreams(app)).toMatchObject([
    {
      title: 'The visitor',
      dreamDate: '2026-03-18',
      mood: 5,
      associations: { heron: 'My grandfather' },
    },
  ]);
});

it('shows a new dream in the list', async () => {
  await renderEditorWithNarrative();
  await saveDream();

  await pressButton('Back');

  expect(await screen.findByLabelText('A heron., Mar 20, 2026')).toBeOnTheScreen();
});

it('saves one dream on a double tap', async () => {
  const app = await renderEditorWithNarrative();
  const saveButton = screen.getByRole('button', { name: 'Save dream' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByRole('button', { name: 'Edit' });
  expect(await listStoredDreams(app)).toHaveLength(1);
});

it('shows an edit on the dream', async () => {
  await renderDreamDetail();
  await pressButton('Edit');
  await enterText(NARRATIVE_LABEL, 'The water drained away.');

  await saveDream();

  expect(await screen.findByText('The water drained away.')).toBeOnTheScreen();
});

it('refuses a blank narrative', async () => {
  await renderDreamEditor();

  await pressButton('Save dream');

  expect(await screen.findByText('Write a few words of the dream first.')).toBeOnTheScreen();
});

it.each([
  [NARRATIVE_LABEL, 20_000],
  ['Title (optional)', 80],
  ['Image 1', 80],
  ['What image 1 brings to mind', 2000],
])('keeps text pasted into "%s" beyond %i characters, with an error', async (label, maxLength) => {
  await renderDreamEditor();
  await addAssociation(1, 'heron', '');
  const text = '🌙'.repeat(maxLength + 1);

  await enterText(label, text);

  expect(await screen.findByText(/^This is 1 character over the limit/)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

it.each([
  ['the same image', ' Heron', /This image is already above/],
  ['no image', ' ', /Name the image that this belongs to/],
])('does not save a second association with %s', async (_case, image, error) => {
  const app = await renderEditorWithNarrative();
  await addAssociation(1, 'heron', 'My grandfather');
  await addAssociation(2, image, 'Patience');

  await pressButton('Save dream');

  expect(await screen.findByText(error)).toBeOnTheScreen();
  expect(await listStoredDreams(app)).toEqual([]);
});

it.each([
  ['renamed', () => enterText('Image 1', 'stairs')],
  ['deleted', () => pressButton('Delete association 1')],
])('clears the duplicate error once the first image is %s', async (_change, changeFirstImage) => {
  await renderDreamEditor();
  await addAssociation(1, 'heron', '');
  await addAssociation(2, 'heron', 'Patience');
  await screen.findByText(/This image is already above/);

  await changeFirstImage();

  await waitFor(() => expect(screen.queryAllByText(/This image is already above/).length).toBe(0));
});

it('offers no twenty-first association', async () => {
  const entries = Array.from({ length: 20 }, (_, index) => [`bird ${index}`, '']);
  await renderDreamDetail({ associations: Object.fromEntries(entries) });

  await pressButton('Edit');

  expect(await screen.findByText('A dream holds up to 20 associations.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add an association')).toBeNull();
});

it('deletes an association after a confirmation', async () => {
  const app = await renderDreamDetail({ associations: { water: 'Crying', house: 'Safety' } });
  await pressButton('Edit');

  await pressButton('Delete association 1');
  await pressButton('Delete');
  await saveDream();

  const [dream] = await listStoredDreams(app);
  expect(dream?.associations).toEqual({ house: 'Safety' });
});

it.each(['constructor', '__proto__', '7'])(
  'shows an association to "%s" after an edit',
  async (image) => {
    await renderDreamDetail({ associations: { water: 'Crying' } });
    await pressButton('Edit');
    await addAssociation(2, image, 'My first job');

    await saveDream();

    expect(await screen.findByText('My first job')).toBeOnTheScreen();
  },
);

it('keeps the text and says so when the disk is full', async () => {
  const app = await renderEditorWithNarrative();
  await failTableWrites(app, 'INSERT', 'dreams');

  await pressButton('Save dream');

  expect(await screen.findByText(DISK_FULL_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText(NARRATIVE_LABEL)).toHaveDisplayValue('A heron.');
});
