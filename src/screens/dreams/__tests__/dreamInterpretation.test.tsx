import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { ApiClient } from '@/services/ApiClient';
import { getProviderRequests, getTestApiUrl } from '@tests/support/devApi';
import { setNetworkConnected } from '@tests/support/deviceState';
import {
  INTERPRETATION_TEXT,
  listStoredDreams,
  NARRATIVE_LABEL,
  renderDreamDetail,
} from '@tests/support/dreamSteps';
import { failTableWrites } from '@tests/support/failTableWrites';
import { enterText, pressButton } from '@tests/support/interactions';

const associations = { water: 'Crying' };
const interpretedDream = {
  associations,
  interpretation: 'An earlier reading.',
  interpretedAt: '2026-03-15T09:00:00.000Z',
};

describe('without associations', () => {
  it('first offers to add one', async () => {
    await renderDreamDetail();

    await pressButton('Interpret');
    await screen.findByText('Begin with your associations');
    await pressButton('Add an association');

    expect(await screen.findByLabelText('Image 1')).toBeOnTheScreen();
  });

  it('interprets if the offer is declined', async () => {
    await renderDreamDetail();

    await pressButton('Interpret');
    await pressButton('Interpret without them');

    expect(await screen.findByText(INTERPRETATION_TEXT)).toBeOnTheScreen();
  });
});

it('counts down the interpretations that are left', async () => {
  await renderDreamDetail({ associations }, { account: { interpretationCount: 1 } });

  await pressButton('Interpret');

  expect(await screen.findByText('1 interpretation left this month')).toBeOnTheScreen();
});

it('opens the Paywall when another phone has used the last interpretation', async () => {
  const { token } = await renderDreamDetail(
    { associations },
    { account: { interpretationCount: 2 } },
  );
  await new ApiClient(getTestApiUrl(), token).interpretDream({
    narrative: 'A heron.',
    associations,
    recurringImages: [],
    locale: 'en',
  });

  await pressButton('Interpret');

  expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
});

it('sends one request on a double tap', async () => {
  const narrative = randomUUID();
  await renderDreamDetail({ associations, narrative });
  const button = await screen.findByRole('button', { name: 'Interpret' });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText(INTERPRETATION_TEXT);
  expect(await getProviderRequests(narrative)).toHaveLength(1);
});

it.each(['constructor', '__proto__', '7'])('sends the association to "%s"', async (image) => {
  await renderDreamDetail({ associations: Object.fromEntries([[image, 'My first job']]) });

  await pressButton('Interpret');

  expect(await screen.findByText(/with “My first job”/)).toBeOnTheScreen();
});

it('stores the result after the user has left the screen', async () => {
  const app = await renderDreamDetail({ associations, narrative: 'A heron. #slow' });
  await pressButton('Interpret');
  await screen.findByText(/^Reading your dream/);

  await pressButton('Back');

  await waitFor(async () =>
    expect(await listStoredDreams(app)).toMatchObject([
      { interpretation: expect.stringMatching(INTERPRETATION_TEXT) },
    ]),
  );
});

it('shows the result on a dream that was reopened during the request', async () => {
  await renderDreamDetail({ associations, narrative: 'A heron. #slow' });
  await pressButton('Interpret');
  await screen.findByText(/^Reading your dream/);

  await pressButton('Back');
  await pressButton(/The flooded house/);

  expect(await screen.findByText(INTERPRETATION_TEXT)).toBeOnTheScreen();
});

it('keeps the previous interpretation after a failure', async () => {
  await renderDreamDetail({ ...interpretedDream, narrative: 'A heron. #fail' });

  await pressButton('Interpret again');

  await screen.findByText(/Umbral could not answer just now/);
  expect(screen.getByText('An earlier reading.')).toBeOnTheScreen();
});

it('retries a failed write without a second request', async () => {
  const narrative = randomUUID();
  const app = await renderDreamDetail({ associations, narrative });
  const restoreWrites = await failTableWrites(app, 'UPDATE', 'dreams');
  await pressButton('Interpret');
  await screen.findByText(/arrived but could not be saved/);
  await restoreWrites();

  await pressButton('Retry');

  expect(await screen.findByText(INTERPRETATION_TEXT)).toBeOnTheScreen();
  expect(await getProviderRequests(narrative)).toHaveLength(1);
});

it('says that it needs a connection while offline', async () => {
  await renderDreamDetail({ associations });

  setNetworkConnected(false);

  expect(await screen.findByText('Needs connection.')).toBeOnTheScreen();
});

it('sends nothing while offline', async () => {
  const interpretDream = jest.spyOn(ApiClient.prototype, 'interpretDream');
  await renderDreamDetail({ associations });
  setNetworkConnected(false);

  await pressButton('Interpret');

  // The inline notice and the toast.
  await waitFor(() => expect(screen.getAllByText('Needs connection.').length).toBe(2));
  expect(interpretDream).not.toHaveBeenCalled();
});

it('marks the interpretation as older than an edited narrative', async () => {
  await renderDreamDetail(interpretedDream);
  await pressButton('Edit');

  await enterText(NARRATIVE_LABEL, 'The water drained away.');
  await pressButton('Save dream');

  expect(await screen.findByText(/You have edited the dream since/)).toBeOnTheScreen();
});
