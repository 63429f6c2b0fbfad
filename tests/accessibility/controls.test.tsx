import { screen } from '@testing-library/react-native';

import { buildConversation, buildDream, buildMemoryItem, buildMessage } from '@dev/factories';

import { listControlDefects } from './listControlDefects';
import { prepareSignedInDevice, renderApp, renderSignedInApp } from '../renderApp';
import { buildAssociationJournal } from '../support/associationJournal';
import {
  createUniqueEmail,
  renderSignInScreen,
  requestCode,
  submitBirthYear,
} from '../support/authSteps';
import { freezeClock } from '../support/clock';
import { enterText, openTab, pressButton, pressControl } from '../support/interactions';
import { renderLockedApp } from '../support/lockSteps';

/** `loadedText` appears once the screen's data has loaded. */
type ScreenPath = [name: string, buttonNames: (string | RegExp)[], loadedText: string | RegExp];

const SCREEN_PATHS_BY_TAB: Record<string, ScreenPath[]> = {
  Dialogue: [
    ['the list', [], /postponing/],
    ['the persona picker', ['New conversation'], 'Wise Self'],
    ['a conversation', [/postponing/], 'What stops you?'],
    ['the conversation menu', [/postponing/, 'Conversation options'], 'End conversation'],
    ['the crisis sheet', [/postponing/, 'Crisis help'], 'Help is within reach'],
    ['the paywall', ['New conversation', /^Wise Self/], 'Subscribe'],
  ],
  Dreams: [
    ['the list', [], 'The flooded house'],
    ['the editor', ['Record a dream', 'Add an association'], 'Save dream'],
    ['a dream', [/The flooded house/], 'Images and themes'],
    ['Patterns', ['Patterns'], 'water'],
    ['a tag history', ['Patterns', /water: 1 dream/], 'The flooded house'],
  ],
  Associations: [
    ['the history', [], /stood out/],
    ['the introduction', ['New test'], 'Begin'],
    ['the test', ['New test', 'Begin'], 'Practice word, not timed'],
    ['a result', [/stood out/], 'All your answers'],
    ['the Remember sheet', [/stood out/, 'Remember: water'], 'Remember this'],
  ],
  Reflection: [
    ['the list', [], /Saying yes/],
    ['the editor', [/^Edit: Saying yes/], 'Save'],
  ],
  Settings: [
    ['the list', [], /Not exported yet/],
    ['the password form', ['Set a password'], 'Email me a code'],
    ['Encryption', ['Encryption'], 'Turn on encryption'],
    [
      'the passphrase form',
      ['Encryption', 'Turn on encryption', 'I understand'],
      'Encrypt my journal',
    ],
    ['Restore', ['Restore from an export'], 'Choose a file'],
    ['the deletion dialog', ['Delete account'], 'Delete your account?'],
  ],
};

function buildJournal() {
  const conversation = buildConversation();
  const conversationId = conversation.id;
  return {
    conversations: [conversation],
    messages: [
      buildMessage({ conversationId }),
      buildMessage({
        conversationId,
        role: 'persona',
        personaId: 'mirror',
        body: 'What stops you?',
      }),
    ],
    dreams: [buildDream({ images: ['water'], interpretation: 'The water may be grief.' })],
    memoryItems: [buildMemoryItem()],
    settings: { memoryEnabled: true },
    ...buildAssociationJournal({ answers: { 2: { latencyMs: 10_000 } } }),
  };
}

describe.each(Object.entries(SCREEN_PATHS_BY_TAB))('in the %s tab', (tabName, screenPaths) => {
  it.each(screenPaths)(
    'each control of %s has a role and a label',
    async (_name, buttonNames, loadedText) => {
      freezeClock('2026-03-16T09:00:00Z');
      await renderSignedInApp({ journal: buildJournal() });

      await openTab(tabName);
      for (const buttonName of buttonNames) {
        await pressButton(buttonName);
      }
      await screen.findAllByText(loadedText);

      expect(listControlDefects()).toEqual([]);
    },
  );
});

const SCREEN_OPENERS: Record<string, () => Promise<unknown>> = {
  async Welcome() {
    renderApp();
    await screen.findByText('Begin');
  },
  async AgeGate() {
    renderApp();
    await pressButton('Begin');
    await screen.findByText('When were you born?');
  },
  async AgeRestriction() {
    renderApp();
    await pressButton('Begin');
    await submitBirthYear(String(new Date().getFullYear() - 10));
    await screen.findByText('Umbral is for adults');
  },
  async SignIn() {
    await renderSignInScreen();
    await pressControl('radio', 'With a password');
  },
  async CodeEntry() {
    await renderSignInScreen();
    await requestCode(createUniqueEmail());
    await screen.findByText('Check your email');
  },
  async Language() {
    const { dependencies } = await prepareSignedInDevice({ preferences: { locale: null } });
    renderApp(dependencies);
    await screen.findByText('Deutsch');
  },
  async Unlock() {
    await renderLockedApp({ isEncrypted: true });
  },
  async Search() {
    await renderSignedInApp({ journal: buildJournal() });
    await pressButton('Search');
    await enterText('Search your journal', 'water');
    await screen.findByText(/^\d+ results$/);
  },
};

it.each(Object.entries(SCREEN_OPENERS))(
  'each control of %s has a role and a label',
  async (_name, openScreen) => {
    await openScreen();

    expect(listControlDefects()).toEqual([]);
  },
);
