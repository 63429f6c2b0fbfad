import { screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { renderConversation, sendMessage } from '@tests/support/dialogue';

it.each([
  [23, 'Find help now'],
  [25, 'Subscribe'],
])('%i hours after a signal, the daily limit offers "%s"', async (hourCount, expectedLabel) => {
  const lastCrisisSignalAt = subHours(new Date(), hourCount).toISOString();
  await renderConversation({
    account: { messageCount: 20 },
    journal: { settings: { lastCrisisSignalAt } },
  });

  await sendMessage('Are you still there?');

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});
