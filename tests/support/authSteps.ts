import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { ApiClient } from '@/services/ApiClient';
import { savePreferences } from '@/storage/preferenceStorage';
import type { Preferences } from '@/types/preferences';

import { renderApp } from '../renderApp';
import { createTestDependencies } from './createTestDependencies';
import { getEmailedCode, getTestApiUrl } from './devApi';
import { enterText, openTab, pressButton, pressControl } from './interactions';

export const TEST_PASSWORD = 'a lantern in the cellar';

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

/** Renders a signed-out phone on which the age gate has passed and the language is confirmed. */
export async function renderSignInScreen(preferences: Partial<Preferences> = {}) {
  const dependencies = createTestDependencies();
  await savePreferences(dependencies.preferenceStore, {
    hasPassedAgeGate: true,
    birthYear: 1990,
    locale: 'en',
    ...preferences,
  });
  return renderApp(dependencies);
}

export async function submitBirthYear(birthYear: string) {
  await enterText('Birth year', birthYear);
  await pressButton('Continue');
}

/** Answers the question that a new account gets after another account has used the phone. */
export async function submitNewAccountBirthYear(birthYear: string) {
  await enterText('Birth year', birthYear);
  await pressButton('Create account');
}

export async function requestCode(email: string) {
  await enterText('Email', email);
  await pressButton('Email me a code');
}

export async function enterEmailedCode(email: string) {
  await enterText('Six-digit code', await getEmailedCode(email));
}

/** Enters a code that differs from the emailed one, and returns the emailed one. */
export async function enterWrongCode(email: string) {
  const code = await getEmailedCode(email);
  await enterText('Six-digit code', code === '000000' ? '111111' : '000000');
  return code;
}

export async function signInWithCode(email: string) {
  await requestCode(email);
  await enterEmailedCode(email);
}

export async function submitPassword(password: string) {
  await pressControl('radio', 'With a password');
  await enterText('Your password', password);
  await pressButton('Sign in');
}

export async function enterNewPassword(password: string) {
  await enterText('New password', password);
  await enterText('Repeat the password', password);
}

export async function signOut() {
  await openTab('Settings');
  await pressButton('Sign out');
  await screen.findByRole('heading', { name: 'Sign out?' });
  await pressButton('Sign out');
  await screen.findByLabelText('Email');
}

/** Signs in through the API, as another phone would. */
export function signInThroughApi(email: string, password: string) {
  const request = { email, password, birthYear: 1990, locale: 'en', timeZone: 'UTC' } as const;
  return new ApiClient(getTestApiUrl(), null).verifyCredentials(request);
}
