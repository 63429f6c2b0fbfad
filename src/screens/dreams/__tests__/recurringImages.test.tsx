import { screen } from '@testing-library/react-native';

import { ApiClient } from '@/services/ApiClient';
import { buildDream } from '@dev/factories';
import { INTERPRETATION_TEXT, renderDreamDetail } from '@tests/support/dreamSteps';
import { pressButton } from '@tests/support/interactions';

const associations = { water: 'Crying' };
const earlierDream = buildDream({ title: 'The lake', dreamDate: '2026-01-01', images: ['water'] });

it('shows a subscriber the recurring images that will be sent', async () => {
  await renderDreamDetail(
    { associations },
    { account: { entitlement: 'premium' }, journal: { dreams: [earlierDream] } },
  );

  expect(await screen.findByText(/sent with this one: water\s\(1\)/)).toBeOnTheScreen();
});

it.each([
  ['premium', true, [{ image: 'water', dreamCount: 1 }]],
  ['premium', false, []],
  ['free', true, []],
] as const)(
  'on the %s plan with memoryEnabled %s, sends recurringImages %j',
  async (entitlement, memoryEnabled, recurringImages) => {
    const interpretDream = jest.spyOn(ApiClient.prototype, 'interpretDream');
    const journal = { dreams: [earlierDream], settings: { memoryEnabled } };
    await renderDreamDetail({ associations }, { account: { entitlement }, journal });

    await pressButton('Interpret');

    await screen.findByText(INTERPRETATION_TEXT);
    expect(interpretDream).toHaveBeenCalledWith(expect.objectContaining({ recurringImages }));
  },
);
