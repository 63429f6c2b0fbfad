import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { buildAssociationJournal } from '@tests/support/associationJournal';
import {
  answerPracticeWord,
  answerWord,
  renderHistory,
  startWordTest,
} from '@tests/support/associationSteps';
import { advanceClock } from '@tests/support/clock';
import { pressAndroidBack, setAppState } from '@tests/support/deviceState';
import { DISK_FULL_MESSAGE, failTableWrites } from '@tests/support/failTableWrites';
import { enterText, openTab, pressButton } from '@tests/support/interactions';
import {
  backgroundApp,
  findBiometricFailure,
  renderUnlockedApp,
  unlockWithBiometrics,
} from '@tests/support/lockSteps';

it('stores each answer at once, and not the practice word', async () => {
  const { readJournal } = await startWordTest();

  await answerWord(' heart ', 1750);

  expect((await readJournal()).associationItems).toMatchObject([
    { index: 0, stimulus: 'head', response: 'heart', latencyMs: 1750 },
  ]);
});

it('treats Return as Next', async () => {
  await startWordTest();
  await enterText('Your word', 'heart');

  fireEvent(screen.getByLabelText('Your word'), 'submitEditing');

  expect(await screen.findByRole('heading', { name: 'green' })).toBeOnTheScreen();
});

it('keeps one input mounted that neither blurs nor autocorrects', async () => {
  await startWordTest();
  const input = screen.getByLabelText('Your word');

  await answerWord('heart');

  expect(input).toBeOnTheScreen();
  expect(input.props).toMatchObject({ value: '', autoCorrect: false, submitBehavior: 'submit' });
});

it('gives a haptic on Next', async () => {
  await startWordTest();
  jest.mocked(impactAsync).mockClear();

  await answerWord('heart');

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

it('ignores a second tap while the answer is being stored', async () => {
  await startWordTest();
  await enterText('Your word', 'heart');
  const nextButton = screen.getByRole('button', { name: 'Next' });

  fireEvent.press(nextButton);
  fireEvent.press(nextButton);

  expect(await screen.findByText('Word 2 of 20')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('does not skip the word that a second tap lands on', async () => {
  const { readJournal } = await startWordTest();
  await answerWord('heart');

  advanceClock(250);
  await pressButton('Next');
  await answerWord('grass');

  expect((await readJournal()).associationItems).toMatchObject([
    { response: 'heart' },
    { response: 'grass' },
  ]);
});

it('accepts an empty answer after a pause', async () => {
  const { readJournal } = await startWordTest();

  await answerWord('', 3000);

  expect((await readJournal()).associationItems).toMatchObject([{ response: '', latencyMs: 3000 }]);
});

it('ignores a change of the wall clock', async () => {
  const { readJournal } = await startWordTest();

  jest.setSystemTime(Date.now() - 3_600_000);
  await answerWord('heart', 1200);

  expect((await readJournal()).associationItems).toMatchObject([{ latencyMs: 1200 }]);
});

it('restarts the timer when the user returns to the app', async () => {
  const { readJournal } = await startWordTest();

  advanceClock(800);
  setAppState('background');
  advanceClock(30_000);
  setAppState('active');
  await answerWord('heart', 1200);

  expect((await readJournal()).associationItems).toMatchObject([{ latencyMs: 1200 }]);
});

it('does not count the time spent on Unlock', async () => {
  const journal = buildAssociationJournal({ answerCount: 19 });
  const app = await renderUnlockedApp({ hasLock: true, journal });
  await openTab('Associations');
  await pressButton('Resume test');
  await answerPracticeWord();

  backgroundApp();
  await findBiometricFailure();
  advanceClock(30_000);
  await unlockWithBiometrics(app);
  await screen.findByText('Word 20 of 20');
  await answerWord('soup', 1200);

  expect(await screen.findByText('1.2 s')).toBeOnTheScreen();
});

it('resumes at the next word after a relaunch', async () => {
  const { relaunchApp } = await startWordTest();
  await answerWord('heart');

  relaunchApp();
  await openTab('Associations');
  await pressButton('Resume test');
  await answerPracticeWord();

  expect(screen.getByRole('heading', { name: 'green' })).toBeOnTheScreen();
});

it('resumes in the language that the test started in', async () => {
  await renderHistory({ journal: buildAssociationJournal({ locale: 'de', answerCount: 2 }) });

  await pressButton('Resume test');
  await answerPracticeWord();

  expect(screen.getByRole('heading', { name: 'Wasser' })).toBeOnTheScreen();
});

it('takes the least recently used list', async () => {
  const sessions = [1, 2, 3, 4, 5, 1].map((listNumber, index) => ({
    wordListVersion: `jung-${listNumber}-v1`,
    startedAt: `2026-03-1${index}T09:00:00.000Z`,
  }));

  await startWordTest({ journal: buildAssociationJournal(...sessions) });

  expect(screen.getByRole('heading', { name: 'ink' })).toBeOnTheScreen();
});

it('keeps the response and its latency through a failed write', async () => {
  const app = await startWordTest();
  const restoreWrites = await failTableWrites(app, 'INSERT', 'associationItems');
  await enterText('Your word', 'heart');
  advanceClock(1200);
  await pressButton('Next');
  await screen.findByText(DISK_FULL_MESSAGE);

  await restoreWrites();
  advanceClock(20_000);
  await pressButton('Next');

  await screen.findByText('Word 2 of 20');
  expect((await app.readJournal()).associationItems).toMatchObject([
    { response: 'heart', latencyMs: 1200 },
  ]);
});

it('leaves with a typed response only after a confirmation', async () => {
  await startWordTest();
  await enterText('Your word', 'heart');

  pressAndroidBack();
  await pressButton('Discard');

  expect(await screen.findByText('0 of 20 words')).toBeOnTheScreen();
});
