import type { Account } from '@/types/api';
import { createTestSession } from '@tests/support/devApi';

import { getPlanStatus } from '../getPlanStatus';

const NOW = new Date('2026-03-15T09:00:00Z');
const PREMIUM: Partial<Account> = {
  entitlement: 'premium',
  entitlementExpiresAt: '2026-03-15T12:00:00Z',
};

async function createAccount(overrides: Partial<Account> = {}): Promise<Account> {
  const { account } = await createTestSession();
  const usage = {
    personaMessages: { count: 25, resetsAt: '2026-03-16T00:00:00Z' },
    interpretations: { count: 1, resetsAt: '2026-04-01T00:00:00Z' },
    narrativeAvailableAt: '2026-03-20T08:00:00Z',
  };
  return { ...account, usage, ...overrides };
}

it('subtracts usage from the free limits, down to zero', async () => {
  expect(getPlanStatus(await createAccount(), NOW)).toMatchObject({
    remainingMessageCount: 0,
    remainingInterpretationCount: 2,
    narrativeAvailableAt: new Date('2026-03-20T08:00:00Z'),
  });
});

it('limits only the messages of a subscriber', async () => {
  expect(getPlanStatus(await createAccount(PREMIUM), NOW)).toMatchObject({
    remainingMessageCount: 175,
    remainingInterpretationCount: null,
    narrativeAvailableAt: null,
  });
});

it.each([
  ['2026-03-15T11:59:59Z', 'premium'],
  ['2026-03-15T12:00:00Z', 'free'],
] as const)(
  'at %s gives a subscription that expires at noon the %s plan',
  async (instant, entitlement) => {
    const account = await createAccount(PREMIUM);

    expect(getPlanStatus(account, new Date(instant))).toMatchObject({
      entitlement,
      limits: account.limits[entitlement],
    });
  },
);

it.each([
  ['2026-03-16T00:00:00Z', '2026-03-17T00:00:00Z'],
  ['2026-03-19T15:00:00Z', '2026-03-20T00:00:00Z'],
])('starts a new day of messages at %s', async (instant, expectedReset) => {
  expect(getPlanStatus(await createAccount(), new Date(instant))).toMatchObject({
    remainingMessageCount: 20,
    messagesResetAt: new Date(expectedReset),
  });
});

it('restores the interpretations when the month ends', async () => {
  const status = getPlanStatus(await createAccount(), new Date('2026-04-01T00:00:00Z'));

  expect(status.remainingInterpretationCount).toBe(3);
});

it('makes the narrative available when its time has come', async () => {
  const status = getPlanStatus(await createAccount(), new Date('2026-03-20T08:00:00Z'));

  expect(status.narrativeAvailableAt).toBeNull();
});
