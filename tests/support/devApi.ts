// A client for the routes that only the development server has. Jest and Playwright share it.

import axios from 'axios';
import { createHash } from 'node:crypto';

import { PREFERENCES_KEY } from '@/storage/preferenceStorage';
import { SESSION_TOKEN_KEY } from '@/storage/secureStoreKeys';
import type { ApiSchemas } from '@/types/api';
import type { Preferences } from '@/types/preferences';

export interface TestAccountOptions {
  entitlement?: ApiSchemas['Entitlement'];
  password?: string;
  messageCount?: number;
  interpretationCount?: number;
}

type TestSession = ApiSchemas['SessionResponse'] & { journalId: string };

export function getTestApiUrl() {
  return process.env.TEST_API_URL as string;
}

export async function createTestSession(options: TestAccountOptions = {}): Promise<TestSession> {
  const { data } = await axios.post(`${getTestApiUrl()}/dev/accounts`, options);
  return { ...data, journalId: createHash('sha256').update(data.account.email).digest('hex') };
}

/** What the preference store and the secure store hold once first run is complete. */
export function buildSignedInStorage(
  { token, account, journalId }: TestSession,
  overrides: Partial<Preferences> = {},
) {
  const preferences: Partial<Preferences> = {
    locale: 'en',
    crisisRegion: 'US',
    hasPassedAgeGate: true,
    activeJournalId: journalId,
    account,
    ...overrides,
  };
  return { [PREFERENCES_KEY]: JSON.stringify(preferences), [SESSION_TOKEN_KEY]: token };
}

/** Waits for an email to `email` that has not been returned before. */
export async function getEmailedCode(email: string): Promise<string> {
  const { data } = await axios.get(`${getTestApiUrl()}/dev/emails/latest`, { params: { email } });
  return data.code;
}

/** Returns, as JSON text, each request to the model provider that contains `uniqueText`. */
export async function getProviderRequests(uniqueText: string): Promise<string[]> {
  const { data } = await axios.get(`${getTestApiUrl()}/dev/provider-requests`, {
    params: { contains: uniqueText },
  });
  return data.map((request: unknown) => JSON.stringify(request));
}

export async function expireSubscription(token: string) {
  await axios.post(`${getTestApiUrl()}/dev/subscription/expire`, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
}

export async function revokeToken(token: string) {
  await axios.post(`${getTestApiUrl()}/auth/sign-out`, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
