import { screen } from '@testing-library/react-native';

import { answerWord, startWordTest } from '../support/associationSteps';
import { setNetworkConnected } from '../support/deviceState';

const WATER_INDEX = 2;

it('acceptance 8: a reply delayed by 10 s is flagged as slow on the result', async () => {
  setNetworkConnected(false);
  await startWordTest();

  for (let index = 0; index < 20; index++) {
    await answerWord('stone', index === WATER_INDEX ? 10_000 : 1200 + index * 40);
  }

  expect(await screen.findByRole('heading', { name: '1 word stood out' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'water' })).toBeOnTheScreen();
  expect(screen.getByText('Slow: a marked pause')).toBeOnTheScreen();
});
