import { screen } from '@testing-library/react-native';

import type { SqlConnection } from '@/types/database';
import type { Dream } from '@/types/entities';
import { buildDream } from '@dev/factories';
import { freezeClock } from '@tests/support/clock';
import { createTestDependencies } from '@tests/support/createTestDependencies';
import { setNetworkConnected } from '@tests/support/deviceState';
import { listStoredDreams, NARRATIVE_LABEL, renderDreamList } from '@tests/support/dreamSteps';
import { enterText, pressButton, pressControl } from '@tests/support/interactions';

beforeEach(() => freezeClock(new Date(2026, 2, 30, 7)));

/** Returns a connection on which a query with a keyset cursor never resolves. */
function stallAfterFirstPage(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    getAllAsync: (sql, parameters) =>
      sql.includes(') < (')
        ? new Promise(() => undefined)
        : connection.getAllAsync(sql, parameters),
  };
}

async function renderOfflinePatterns(dreams: Partial<Dream>[]) {
  const app = await renderDreamList({ journal: { dreams: dreams.map(buildDream) } });
  setNetworkConnected(false);
  await pressButton('Patterns');
  return app;
}

it.each([
  ['30 days', 'water: 1 dream'],
  ['90 days', 'water: 3 dreams'],
  ['365 days', 'water: 5 dreams'],
  ['All time', 'water: 6 dreams'],
])('over %s shows the bar "%s"', async (period, expectedLabel) => {
  // The first day of each period, and the day before it.
  const dates = [
    '2026-03-01',
    '2026-02-28',
    '2025-12-31',
    '2025-12-30',
    '2025-03-31',
    '2025-03-30',
  ];
  await renderOfflinePatterns(dates.map((dreamDate) => ({ dreamDate, images: ['water'] })));

  await pressControl('radio', period);

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('shows progress while a large journal is read', async () => {
  const dependencies = createTestDependencies();
  const { openDatabase } = dependencies;
  dependencies.openDatabase = async (fileName) => stallAfterFirstPage(await openDatabase(fileName));
  const dreams = Array.from({ length: 1000 }, () => buildDream());
  await renderDreamList({ dependencies, journal: { dreams } });

  await pressButton('Patterns');

  expect(await screen.findByLabelText('Reading your dreams')).toHaveAccessibilityValue({ now: 25 });
});

it('offers all dreams when the period has none', async () => {
  await renderOfflinePatterns([{ dreamDate: '2020-01-01', themes: ['duty'] }]);

  await pressButton('Show all dreams');

  expect(await screen.findByLabelText('duty: 1 dream')).toBeOnTheScreen();
});

it('offers to record a dream when the journal has none', async () => {
  await renderOfflinePatterns([]);
  await screen.findByText('Patterns appear as you record dreams.');

  await pressButton('Record a dream');

  expect(await screen.findByLabelText(NARRATIVE_LABEL)).toBeOnTheScreen();
});

it('says how to get a chart when no dream has tags', async () => {
  await renderOfflinePatterns([{}]);

  expect(await screen.findByText(/^No images yet/)).toBeOnTheScreen();
});

it('shows rarer tags on request', async () => {
  await renderOfflinePatterns([{ images: ['a', 'b', 'c', 'd', 'e', 'f', 'heron'] }]);

  await pressButton('More images');

  expect(screen.getByLabelText('heron: 1 dream')).toBeOnTheScreen();
});

it('lists only the matching dreams under a bar', async () => {
  await renderOfflinePatterns([
    { title: 'The lake', images: ['water'] },
    { title: 'The rain', associations: { Water: '' } },
    { title: 'The desert', themes: ['water'] },
  ]);

  await pressButton(/water: 2 dreams/i);

  expect(await screen.findAllByText(/^The (lake|rain)$/)).toHaveLength(2);
  expect(screen.queryByText('The desert')).toBeNull();
});

it('shows the associations to an image in date order', async () => {
  await renderOfflinePatterns([
    { dreamDate: '2026-03-20', associations: { water: 'Like being held' } },
    { dreamDate: '2026-03-02', associations: { water: 'Like crying' } },
  ]);

  await pressButton('water: 2 dreams');

  const texts = await screen.findAllByText(/^Like /);
  expect(texts.map((text) => text.props.children)).toEqual(['Like crying', 'Like being held']);
});

it('opens the history of a related tag', async () => {
  await renderOfflinePatterns([{ images: ['water'], themes: ['duty'] }]);
  await pressButton('water: 1 dream');

  await pressButton('duty · 1');

  expect(await screen.findByRole('heading', { name: 'duty' })).toBeOnTheScreen();
});

it('merges two forms by renaming one, also outside the period', async () => {
  await renderOfflinePatterns([
    { images: ['вода'] },
    { images: ['водата'] },
    { dreamDate: '2020-01-01', associations: { Водата: 'Езерото' } },
  ]);
  await pressButton('водата: 1 dream');

  await pressButton('Rename in all dreams');
  await enterText('Image', 'вода');
  await pressButton('Save');
  await pressControl('radio', 'All time');

  expect(await screen.findByRole('heading', { name: '3 dreams' })).toBeOnTheScreen();
});

describe('a rename that would merge two associations beyond the length limit', () => {
  const dreams: Partial<Dream>[] = [
    { dreamDate: '2026-03-20', images: ['sea'] },
    { title: 'The lake', associations: { sea: 'a'.repeat(1000), water: 'b'.repeat(1000) } },
  ];

  async function renameImage() {
    const app = await renderOfflinePatterns(dreams);
    await pressButton('sea: 2 dreams');
    await pressButton('Rename in all dreams');
    await enterText('Image', 'water');
    await pressButton('Save');
    return app;
  }

  it('names the dream to shorten', async () => {
    await renameImage();

    expect(await screen.findByRole('alert')).toHaveTextContent(/“The lake”.*2,000/);
  });

  it('changes no dream', async () => {
    const app = await renameImage();

    await screen.findByRole('alert');
    expect(await listStoredDreams(app)).toMatchObject(dreams);
  });
});
