import { screen } from '@testing-library/react-native';

import { loadPreferences } from '@/storage/preferenceStorage';
import { buildConversation } from '@dev/factories';
import { renderSignedInApp } from '@tests/renderApp';
import {
  createUniqueEmail,
  renderSignInScreen,
  signInWithCode,
  signOut,
  submitNewAccountBirthYear,
} from '@tests/support/authSteps';
import { openTab, pressButton } from '@tests/support/interactions';

async function startSecondSignUp() {
  await signOut();
  await signInWithCode(createUniqueEmail());
}

it("sees nothing of the first account's journal", async () => {
  const conversation = buildConversation();
  await renderSignedInApp({ journal: { conversations: [conversation] } });
  await startSecondSignUp();

  await submitNewAccountBirthYear('1975');

  expect(await screen.findByText('Choose a voice to begin.')).toBeOnTheScreen();
  expect(screen.queryByText(conversation.title, { includeHiddenElements: true })).toBeNull();
});

it("does not inherit the first account's AI consent", async () => {
  await renderSignedInApp();
  await startSecondSignUp();

  await submitNewAccountBirthYear('1975');

  await openTab('Settings');
  expect(await screen.findByRole('switch', { name: 'Send text to AI' })).not.toBeChecked();
});

it('has its own birth year', async () => {
  const { dependencies } = await renderSignInScreen({ birthYear: 1990 });
  await signInWithCode(createUniqueEmail());
  await startSecondSignUp();

  await submitNewAccountBirthYear('1975');

  await screen.findAllByRole('tab');
  expect((await loadPreferences(dependencies.preferenceStore)).account?.birthYear).toBe(1975);
});

it('is refused under 18', async () => {
  await renderSignedInApp();
  await startSecondSignUp();

  await submitNewAccountBirthYear(String(new Date().getFullYear() - 10));

  expect(await screen.findByRole('alert')).toHaveTextContent(/must be 18 or older/);
});

it('keeps its code when the question about the birth year is closed', async () => {
  await renderSignedInApp();
  await startSecondSignUp();
  await pressButton('Close');

  await pressButton('Confirm');
  await submitNewAccountBirthYear('1975');

  expect(await screen.findByText('Choose a voice to begin.')).toBeOnTheScreen();
});
