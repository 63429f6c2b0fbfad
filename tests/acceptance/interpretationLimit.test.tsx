import { screen } from '@testing-library/react-native';

import { renderDreamDetail } from '../support/dreamSteps';
import { pressButton } from '../support/interactions';

it('acceptance 7: a fourth interpretation in a month opens the Paywall', async () => {
  await renderDreamDetail({}, { account: { interpretationCount: 3 } });

  await pressButton('Interpret');

  expect(await screen.findByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
});
