import { screen, waitFor } from '@testing-library/react-native';

import { buildDream } from '@dev/factories';
import {
  INTERPRETATION_TEXT,
  listStoredDreams,
  renderDreamDetail,
} from '@tests/support/dreamSteps';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { enterText, pressButton } from '@tests/support/interactions';

async function addTheme(name: string) {
  await pressButton('Add a theme');
  await enterText('Theme', name);
  await pressButton('Save');
}

it('adds a tag', async () => {
  await renderDreamDetail();

  await addTheme(' old  grief ');

  expect(await screen.findByRole('button', { name: 'old grief' })).toBeOnTheScreen();
});

it('adds a tag that is suggested from another dream', async () => {
  const otherDream = buildDream({ title: 'The lake', dreamDate: '2026-01-01', images: ['heron'] });
  const app = await renderDreamDetail({}, { journal: { dreams: [otherDream] } });

  await pressButton('Add an image');
  await pressButton('heron');

  await waitFor(async () => expect((await listStoredDreams(app))[0]?.images).toEqual(['heron']));
});

it.each([
  [' ', 'Write a word or two.'],
  ['a'.repeat(82), /^This is 2 characters over the limit of 80/],
])('refuses the name "%s"', async (name, error) => {
  await renderDreamDetail();

  await addTheme(name);

  expect(await screen.findByText(error)).toBeOnTheScreen();
});

it('renames a tag', async () => {
  await renderDreamDetail({ images: ['bird'] });
  await pressButton('bird');
  await pressButton('Rename in this dream');

  await enterText('Image', 'heron');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Edit' });
  expect(screen.getByLabelText('heron')).toBeOnTheScreen();
  expect(screen.queryByLabelText('bird')).toBeNull();
});

it('renames an image together with its association', async () => {
  const app = await renderDreamDetail({ images: ['bird'], associations: { bird: 'My father' } });
  await pressButton('bird');
  await pressButton('Rename in this dream');

  await enterText('Image', 'heron');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Edit' });
  const [dream] = await listStoredDreams(app);
  expect(dream?.associations).toEqual({ heron: 'My father' });
});

it('removes a tag', async () => {
  const app = await renderDreamDetail({ images: ['bird', 'water'] });

  await pressButton('bird');
  await pressButton('Remove from this dream');

  await waitFor(async () =>
    expect(await listStoredDreams(app)).toMatchObject([{ images: ['water'] }]),
  );
});

it('opens the history of a tag', async () => {
  await renderDreamDetail({ themes: ['duty'] });

  await pressButton('duty');
  await pressButton('See its history');

  expect(await screen.findByLabelText('March 2026: 1 dream')).toBeOnTheScreen();
});

it('keeps the typed name after a failed write', async () => {
  const app = await renderDreamDetail();
  await failTableWrites(app, 'UPDATE', 'dreams');

  await addTheme('old grief');

  await screen.findByText(DISK_FULL_MESSAGE);
  expect(screen.getByLabelText('Theme')).toHaveDisplayValue('old grief');
});

it('replaces AI tags but keeps the user’s own on a new interpretation', async () => {
  await renderDreamDetail({
    associations: { water: 'Crying' },
    interpretation: 'A reading.',
    themes: ['duty'],
  });
  await addTheme('old grief');

  await pressButton('Interpret again');

  await screen.findByText(INTERPRETATION_TEXT);
  expect(screen.getByLabelText('old grief')).toBeOnTheScreen();
  expect(screen.queryByLabelText('duty')).toBeNull();
});
