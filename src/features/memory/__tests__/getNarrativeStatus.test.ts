import { buildMemoryItem } from '@dev/factories';

import { getNarrativeStatus } from '../narrative/getNarrativeStatus';

const LATER_INSTANT = '2030-01-01T09:00:00.000Z';
const THEME = { ...buildMemoryItem(), isUnreadable: false };
const NARRATIVE = { ...buildMemoryItem({ kind: 'narrative' }), isUnreadable: false };

it.each([
  ['noInput', 'only a narrative', [NARRATIVE]],
  ['noInput', 'only an unreadable theme', [{ ...THEME, isUnreadable: true }]],
  ['missing', 'no narrative', [THEME]],
  ['current', 'an unchanged theme', [THEME, NARRATIVE]],
  ['outdated', 'a newer theme', [{ ...THEME, updatedAt: LATER_INSTANT }, NARRATIVE]],
  ['outdated', 'a withheld narrative', [THEME, { ...NARRATIVE, isWithheld: true }]],
  ['outdated', 'an unreadable narrative', [THEME, { ...NARRATIVE, isUnreadable: true }]],
])('returns %s for %s', (expectedStatus, _description, items) => {
  expect(getNarrativeStatus(items)).toBe(expectedStatus);
});
