import type { Localization } from '@/i18n';
import { createFormatDate } from '@/i18n/createFormatDate';
import { createTranslate } from '@/i18n/createTranslate';

import { describePaywallReason } from '../describePaywallReason';
import type { PlanStatus } from '../getPlanStatus';

const localization: Localization = {
  locale: 'en',
  t: createTranslate('en'),
  formatDate: createFormatDate('en'),
};
const plan = {
  messagesResetAt: new Date('2026-03-16T01:00'),
  interpretationsResetAt: new Date('2026-04-01T01:00'),
  narrativeAvailableAt: new Date('2026-03-20T08:00'),
} as PlanStatus;

it.each([
  ['persona', 'stay free'],
  ['messageLimit', 'return at 1:00 AM'],
  ['messageLength', 'shorten it'],
  ['interpretationLimit', 'return on Apr 1, 2026'],
  ['narrative', 'again on Mar 20, 2026'],
] as const)('names the free alternative for the reason %s', (reason, expectedText) => {
  expect(describePaywallReason(reason, plan, localization)).toContain(expectedText);
});

it('gives no date for the narrative while the stored usage has none', () => {
  expect(
    describePaywallReason('narrative', { ...plan, narrativeAvailableAt: null }, localization),
  ).toBe('With Premium you can refresh it on request.');
});
