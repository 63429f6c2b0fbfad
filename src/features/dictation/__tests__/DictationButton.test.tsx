import { notifyManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTranslate } from '@/i18n/createTranslate';
import { listDrafts } from '@/storage/draftRepository';
import { renderSignedInApp } from '@tests/renderApp';
import {
  createTestDependencies,
  type TestDependencies,
} from '@tests/support/createTestDependencies';
import { setAppState, setNetworkConnected } from '@tests/support/deviceState';
import { renderConversation, switchPersona, waitForReplies } from '@tests/support/dialogue';
import { NARRATIVE_LABEL, renderDreamEditor } from '@tests/support/dreamSteps';
import { enterText, openTab, pressButton } from '@tests/support/interactions';
import { backgroundApp, findBiometricFailure, renderUnlockedApp } from '@tests/support/lockSteps';

async function renderLockableEditor() {
  const app = await renderUnlockedApp({ hasLock: true });
  await openTab('Dreams');
  await pressButton('Record a dream');
  return app;
}

async function startDictation({ dependencies }: { dependencies: TestDependencies }) {
  await pressButton('Dictate');
  await waitFor(() => expect(dependencies.speechRecognizer.activeLanguageTag).toBe('en-US'));
  return dependencies.speechRecognizer;
}

describe.each([
  ['dream editor', renderDreamEditor, NARRATIVE_LABEL],
  ['composer', renderConversation, 'Message'],
])('in the %s', (_name, renderInput, label) => {
  it('appends live text to the draft, and revises only the unfinished phrase', async () => {
    const app = await renderInput();
    await enterText(label, 'It was night.');
    const recognizer = await startDictation(app);

    await act(async () => recognizer.emitResult('A door opened.', { isFinal: true }));
    await act(async () => recognizer.emitResult('I sore'));
    await act(async () => recognizer.emitResult('I saw the sea'));

    expect(screen.getByLabelText(label)).toHaveDisplayValue(
      'It was night. A door opened. I saw the sea',
    );
  });

  it('stops on leaving the screen, and saves the words as a draft', async () => {
    const app = await renderInput();
    const recognizer = await startDictation(app);
    await act(async () => recognizer.emitResult('A door opened'));

    await pressButton('Back');

    await waitFor(() => expect(recognizer.activeLanguageTag).toBeNull());
    await waitFor(async () =>
      expect(await app.runTransaction(listDrafts)).toMatchObject([
        { body: expect.stringContaining('A door opened') },
      ]),
    );
  });

  it('stops on typing, so that no result overwrites the edit', async () => {
    const recognizer = await startDictation(await renderInput());
    await act(async () => recognizer.emitResult('A door'));

    await enterText(label, 'A red door');
    await act(async () => recognizer.emitResult('A door opened'));

    expect(screen.getByLabelText(label)).toHaveDisplayValue('A red door');
  });

  it('has no microphone without on-device recognition of the language', async () => {
    const dependencies = createTestDependencies();
    dependencies.speechRecognizer.languageTags = { de: 'de-DE' };
    const findLanguageTag = jest.spyOn(dependencies.speechRecognizer, 'findLanguageTag');

    await renderInput({ dependencies });
    await waitFor(() => expect(findLanguageTag).toHaveBeenCalledWith('en'));
    // Resolves after the notification that delivers the query's result.
    await act(() => new Promise<void>((resolve) => notifyManager.schedule(resolve)));

    expect(screen.queryByLabelText('Dictate')).toBeNull();
  });
});

it('recognizes the language of the app', async () => {
  const { dependencies } = await renderSignedInApp({ preferences: { locale: 'de' } });
  const t = createTranslate('de');
  await openTab(t('common.tabs.DreamList'));
  await pressButton(t('dreams.list.record'));

  await pressButton(t('dictation.start'));

  await waitFor(() => expect(dependencies.speechRecognizer.activeLanguageTag).toBe('de-DE'));
});

it('continues after the earlier words in a second recording', async () => {
  const app = await renderDreamEditor();
  const recognizer = await startDictation(app);
  await act(async () => recognizer.emitResult('A door opened.'));
  await pressButton('Stop dictating');

  await startDictation(app);
  await act(async () => recognizer.emitResult('I went in.'));

  expect(screen.getByLabelText(NARRATIVE_LABEL)).toHaveDisplayValue('A door opened. I went in.');
});

it('records a dream offline', async () => {
  const app = await renderDreamEditor();
  setNetworkConnected(false);

  await startDictation(app);

  expect(screen.getByRole('button', { name: 'Stop dictating' })).toBeOnTheScreen();
});

it('does not record if on-device support has gone since the screen opened', async () => {
  const { speechRecognizer } = (await renderDreamEditor()).dependencies;
  await screen.findByLabelText('Dictate');
  speechRecognizer.languageTags = {};

  await pressButton('Dictate');

  expect(await screen.findByText(/cannot take dictation in this language/)).toBeOnTheScreen();
  expect(speechRecognizer.activeLanguageTag).toBeNull();
});

describe('with the microphone denied', () => {
  async function pressDeniedMicrophone() {
    const { speechRecognizer } = (await renderDreamEditor()).dependencies;
    speechRecognizer.isPermissionGranted = false;
    await pressButton('Dictate');
    return speechRecognizer;
  }

  it('explains the permission instead of recording', async () => {
    const recognizer = await pressDeniedMicrophone();

    expect(await screen.findByText(/^To dictate, allow the microphone/)).toBeOnTheScreen();
    expect(recognizer.activeLanguageTag).toBeNull();
  });

  it('opens the system settings on request', async () => {
    await pressDeniedMicrophone();

    await pressButton('Open phone settings');

    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  });
});

it('keeps the text and says so when the recording is interrupted', async () => {
  const recognizer = await startDictation(await renderDreamEditor());
  await act(async () => recognizer.emitResult('A door opened'));

  act(() => recognizer.endSession('interrupted'));

  expect(await screen.findByText(/^Dictation was interrupted/)).toBeOnTheScreen();
  expect(screen.getByLabelText(NARRATIVE_LABEL)).toHaveDisplayValue('A door opened');
});

it('stops when the app goes to the background', async () => {
  const recognizer = await startDictation(await renderDreamEditor());

  setAppState('background');

  expect(recognizer.activeLanguageTag).toBeNull();
});

it('does not record behind the lock screen', async () => {
  const app = await renderLockableEditor();
  const recognizer = await startDictation(app);

  backgroundApp();

  await findBiometricFailure();
  expect(recognizer.activeLanguageTag).toBeNull();
});

it('does not start if the journal locks during the permission prompt', async () => {
  const { speechRecognizer } = (await renderLockableEditor()).dependencies;
  let grantPermission = () => {};
  speechRecognizer.requestPermission = () =>
    new Promise((resolve) => (grantPermission = () => resolve(true)));
  await pressButton('Dictate');
  backgroundApp();
  await findBiometricFailure();

  await act(async () => grantPermission());

  expect(speechRecognizer.activeLanguageTag).toBeNull();
});

it('stops when another screen covers the conversation', async () => {
  const recognizer = await startDictation(await renderConversation());

  await switchPersona('Wise Self');

  await waitFor(() => expect(recognizer.activeLanguageTag).toBeNull());
});

it('does not bring a sent message back into the composer', async () => {
  const recognizer = await startDictation(await renderConversation());
  await act(async () => recognizer.emitResult('I said yes'));

  await pressButton('Send');
  await waitForReplies();
  await act(async () => recognizer.emitResult('I said yes.', { isFinal: true }));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
