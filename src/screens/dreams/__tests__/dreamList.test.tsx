import { screen } from '@testing-library/react-native';

import { buildDream } from '@dev/factories';
import { renderSignedInApp } from '@tests/renderApp';
import { renderDreamList } from '@tests/support/dreamSteps';
import { openTab, pressButton } from '@tests/support/interactions';

it('invites the first dream', async () => {
  await renderDreamList();

  expect(await screen.findByText('Record your first dream.')).toBeOnTheScreen();
});

it('does not replace the first button that it shows for an empty journal', async () => {
  await renderDreamList();
  const recordButton = await screen.findByRole('button', { name: 'Record a dream' });

  await screen.findByText('Record your first dream.');

  expect(recordButton).toBeOnTheScreen();
});

it('groups dreams by month, newest first', async () => {
  const dreams = [
    buildDream({ title: 'Dream A', dreamDate: '2026-02-28' }),
    buildDream({ title: 'Dream C', dreamDate: '2026-03-31' }),
    buildDream({ title: 'Dream B', dreamDate: '2026-03-01' }),
  ];
  await renderDreamList({ journal: { dreams } });

  const texts = await screen.findAllByText(/^(Dream .|\w+ 2026)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'March 2026',
    'Dream C',
    'Dream B',
    'February 2026',
    'Dream A',
  ]);
});

it('labels a dream with its title, date and top three themes', async () => {
  const dream = buildDream({ themes: ['duty', 'hiding', 'anger', 'trust'] });
  await renderDreamList({ journal: { dreams: [dream] } });

  expect(
    await screen.findByLabelText('The flooded house, Mar 15, 2026, duty, hiding, anger'),
  ).toBeOnTheScreen();
});

it('shows the first words of a dream without a title', async () => {
  await renderDreamList({ journal: { dreams: [buildDream({ title: '' })] } });

  expect(await screen.findByText('Water was rising through the floor of the…')).toBeOnTheScreen();
});

it('lets an unreadable dream be deleted', async () => {
  const app = await renderSignedInApp({ journal: { dreams: [buildDream()] } });
  await app.runTransaction(({ connection }) =>
    connection.execAsync("UPDATE dreams SET images = '{'"),
  );
  await openTab('Dreams');
  await pressButton(/This entry is damaged/);

  await pressButton('Delete dream');
  await pressButton('Delete');

  expect(await screen.findByText('Record your first dream.')).toBeOnTheScreen();
});
