import { screen } from '@testing-library/react-native';

import { CRISIS_SHEET_TITLE, waitForReplies } from '@tests/support/dialogue';
import { INTERPRETATION_TEXT, renderDreamDetail } from '@tests/support/dreamSteps';
import { pressButton } from '@tests/support/interactions';

const associations = { water: 'Crying' };
const interpretation = 'An earlier reading.';

it('labels an interpretation as AI text', async () => {
  await renderDreamDetail({ interpretation });

  expect(await screen.findByText('AI')).toBeOnTheScreen();
});

it('reports an interpretation', async () => {
  await renderDreamDetail({ interpretation });

  await pressButton('Report');
  await pressButton('Send report');

  expect(await screen.findByText(/^Report sent/)).toBeOnTheScreen();
});

it.each([
  ['succeeds', '#crisis'],
  ['fails', '#crisis #break'],
])('opens the crisis sheet when a flagged request %s', async (_outcome, narrative) => {
  await renderDreamDetail({ associations, narrative });

  await pressButton('Interpret');

  expect(await screen.findByText(CRISIS_SHEET_TITLE)).toBeOnTheScreen();
});

it('keeps a help link under a flagged interpretation', async () => {
  await renderDreamDetail({ associations, narrative: '#crisis' });
  await pressButton('Interpret');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Find help now' })).toBeOnTheScreen();
});

it('does not check a narrative for crisis phrases', async () => {
  await renderDreamDetail({ associations, narrative: 'The king said: I want to die.' });

  await pressButton('Interpret');

  await screen.findByText(INTERPRETATION_TEXT);
  expect(screen.queryByText(CRISIS_SHEET_TITLE)).toBeNull();
});

describe('the opening message of "Speak with this image"', () => {
  async function sendOpeningMessage(narrative: string, association: string) {
    await renderDreamDetail({ narrative, associations: { bridge: association } });
    await pressButton('Speak with this image: bridge');
    await pressButton(/^Mirror\./);
    await pressButton('Send');
    await waitForReplies();
  }

  it('opens no crisis sheet for what happened in the dream', async () => {
    await sendOpeningMessage('A voice called. I tried to kill myself.', 'Crossing over');

    expect(screen.queryByText(CRISIS_SHEET_TITLE)).not.toBeOnTheScreen();
  });

  it('opens the crisis sheet for a statement in the association', async () => {
    await sendOpeningMessage('A voice called.', 'I tried to kill myself.');

    expect(screen.getByText(CRISIS_SHEET_TITLE)).toBeOnTheScreen();
  });
});

it('offers help, and no way to the Paywall, at the limit after a crisis signal', async () => {
  const settings = { lastCrisisSignalAt: new Date().toISOString() };

  await renderDreamDetail({}, { account: { interpretationCount: 3 }, journal: { settings } });

  expect(await screen.findByRole('button', { name: 'Find help now' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Interpret')).toBeNull();
});
