import type { ApiSchemas } from '@/types/api';

import { findSendRestriction } from '../findSendRestriction';

const limits: ApiSchemas['PlanLimits'] = {
  personaIds: ['mirror', 'shadow'],
  messagesPerDay: 20,
  maxMessageLength: 1000,
  interpretationsPerMonth: 3,
  narrativeIntervalDays: 7,
};

it.each([
  ['free', 1, 'mirror', 1000, null],
  ['free', 1, 'mirror', 1001, 'message_too_long'],
  ['free', 1, 'wise', 1, 'persona_locked'],
  ['free', 0, 'mirror', 1001, 'message_limit_reached'],
  ['premium', 0, 'mirror', 1, 'fair_use_limit_reached'],
] as const)(
  'on the %s plan with %i left, a message to %s of length %i gives %s',
  (entitlement, remainingMessageCount, personaId, length, expected) => {
    const plan = { entitlement, limits, remainingMessageCount };

    expect(findSendRestriction(plan, personaId, length)).toBe(expected);
  },
);
