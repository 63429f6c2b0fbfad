import { screen } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { FakeDateTimePicker } from '@dev/fakes/FakeDateTimePicker';
import { freezeClock } from '@tests/support/clock';
import { selectDateTime } from '@tests/support/dateTimePicker';
import { setAppState } from '@tests/support/deviceState';
import { NARRATIVE_LABEL, renderDreamDetail, renderDreamEditor } from '@tests/support/dreamSteps';
import { enterText, pressButton } from '@tests/support/interactions';
import { backgroundApp } from '@tests/support/lockSteps';

beforeEach(() => freezeClock(new Date(2026, 2, 20, 23)));

it('offers no future date', async () => {
  await renderDreamEditor();

  await pressButton('Date');

  const { maximumDate } = screen.UNSAFE_getByType(FakeDateTimePicker).props;
  expect(maximumDate).toEqual(new Date(2026, 2, 20, 23, 59, 59, 999));
});

it('closes the picker when the app goes to the background', async () => {
  await renderDreamEditor();
  await pressButton('Date');

  setAppState('background');

  expect(screen.UNSAFE_queryByType(FakeDateTimePicker)).toBeNull();
});

describe('when the editor is left open overnight', () => {
  const NIGHT_DURATION_MS = hoursToMilliseconds(8);

  it('dates an untouched new dream today', async () => {
    await renderDreamEditor();
    await screen.findByText('Friday, March 20th, 2026');

    backgroundApp(NIGHT_DURATION_MS);

    expect(await screen.findByText('Saturday, March 21st, 2026')).toBeOnTheScreen();
  });

  it('keeps the date on which the writing began', async () => {
    await renderDreamEditor();
    await enterText(NARRATIVE_LABEL, 'A heron.');
    await screen.findByDisplayValue('A heron.');

    backgroundApp(NIGHT_DURATION_MS);

    expect(await screen.findByText('Friday, March 20th, 2026')).toBeOnTheScreen();
  });

  it('keeps a selected date', async () => {
    await renderDreamEditor();
    await pressButton('Date');
    await selectDateTime('2026-03-18');
    await screen.findByText('Wednesday, March 18th, 2026');

    backgroundApp(NIGHT_DURATION_MS);

    expect(await screen.findByText('Wednesday, March 18th, 2026')).toBeOnTheScreen();
  });

  it('keeps the date of a saved dream', async () => {
    await renderDreamDetail({ dreamDate: '2026-03-20' });
    await pressButton('Edit');
    await screen.findByLabelText(NARRATIVE_LABEL);

    backgroundApp(NIGHT_DURATION_MS);

    expect(await screen.findByText('Friday, March 20th, 2026')).toBeOnTheScreen();
  });
});
