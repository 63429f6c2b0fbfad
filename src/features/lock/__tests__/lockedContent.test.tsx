import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { buildConversation, buildMessage } from '@dev/factories';
import { pressAndroidBack } from '@tests/support/deviceState';
import { readJournalContents } from '@tests/support/encryptedDatabase';
import { enterText, pressButton } from '@tests/support/interactions';
import {
  backgroundApp,
  findBiometricFailure,
  getLockableContent,
  queryUnlockScreen,
  renderUnlockedApp,
  unlockWithBiometrics,
} from '@tests/support/lockSteps';

const BLURRED_STYLE = { filter: 'blur(20px)' };

const conversation = buildConversation();
const message = buildMessage({ conversationId: conversation.id, body: 'I never sent the letter' });

async function renderConversation() {
  const journal = { conversations: [conversation], messages: [message] };
  const app = await renderUnlockedApp({ isEncrypted: true, hasLock: true, journal });
  await pressButton(new RegExp(conversation.title));
  await screen.findByText(message.body);
  return app;
}

async function lockApp() {
  backgroundApp();
  await findBiometricFailure();
}

/** Locks the app just as the request for a reply starts, and waits for that reply. */
async function receiveReplyWhileLocked() {
  await enterText('Message', 'What am I avoiding?');
  await pressButton('Send');
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await lockApp();
  await screen.findByLabelText(/^Report/, { includeHiddenElements: true });
}

// `fireEvent` skips a view that takes no touches.
function moveFocusBelowUnlock() {
  act(() => getLockableContent().props.onFocus());
}

it('hides the screen from screen readers', async () => {
  await renderConversation();

  await lockApp();

  expect(screen.queryByText(message.body)).toBeNull();
});

it('lets no touch reach the screen', async () => {
  await renderConversation();

  await lockApp();

  expect(getLockableContent()).toHaveStyle({ pointerEvents: 'none' });
});

it('hides the screen on Android 11, which cannot blur it', async () => {
  const getVersion = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  await renderConversation();

  await lockApp();

  const expectedStyle = Platform.OS === 'android' ? { display: 'none' as const } : BLURRED_STYLE;
  expect(getLockableContent()).toHaveStyle(expectedStyle);
  getVersion.mockRestore();
});

it('hides the screen once a hardware keyboard moves the focus to it', async () => {
  await renderConversation();
  await lockApp();

  moveFocusBelowUnlock();

  expect(getLockableContent()).toHaveStyle({ display: 'none' });
});

it('dismisses the share sheet', async () => {
  const { fileSharing } = (await renderUnlockedApp({ hasLock: true })).dependencies;
  const dismissShareSheet = jest.spyOn(fileSharing, 'dismissShareSheet');

  await lockApp();

  expect(dismissShareSheet).toHaveBeenCalledTimes(1);
});

it('blurs an open sheet', async () => {
  await renderConversation();
  await pressButton(/^Remember/);
  const sheetField = await screen.findByDisplayValue(message.body);

  await lockApp();

  expect(getLockableContent()).toContainElement(sheetField);
  expect(getLockableContent()).toHaveStyle(BLURRED_STYLE);
});

it('stays locked on Android back', async () => {
  await renderConversation();
  await lockApp();

  pressAndroidBack();

  expect(queryUnlockScreen()).toBeOnTheScreen();
});

it('returns to the same screen and draft, even after Android back', async () => {
  const app = await renderConversation();
  await enterText('Message', 'Half a thought');
  await lockApp();
  pressAndroidBack();

  await unlockWithBiometrics(app);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

it('stores a reply that arrives while locked', async () => {
  const { runTransaction } = await renderConversation();

  await receiveReplyWhileLocked();

  expect((await runTransaction(readJournalContents)).messages).toContainEqual(
    expect.objectContaining({ role: 'persona', isUnreadable: false }),
  );
});

it("announces only Unlock's own texts while a reply arrives", async () => {
  await renderConversation();

  await receiveReplyWhileLocked();

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()).toEqual([
    'Use your face or fingerprint to continue.',
    'Your phone could not confirm it is you.',
  ]);
});
