import { screen } from '@testing-library/react-native';

import * as messageRowModule from '@/features/dialogue/messages/MessageRow';
import {
  ANSWERED_MESSAGES,
  emitStreamEvent,
  renderConversation,
  sendMessage,
} from '@tests/support/dialogue';
import { enterText } from '@tests/support/interactions';

const renderRow = jest.spyOn(messageRowModule, 'MessageRow');
const messages = Array.from({ length: 1000 }, () => ANSWERED_MESSAGES).flat();

it('renders no message row while the user types in a 2,000-message conversation', async () => {
  await renderConversation({ messages });
  const renderCount = renderRow.mock.calls.length;

  await enterText('Message', 'H');
  await enterText('Message', 'Half a thought');

  expect(renderCount).toBeGreaterThan(0);
  expect(renderRow).toHaveBeenCalledTimes(renderCount);
});

it('renders no message row when a reply grows', async () => {
  const { sockets } = await renderConversation({ messages });
  await sendMessage('One more thing #stall');
  await screen.findByText(/^Two things stand|^You put it plainly|^That sounds/);
  const renderCount = renderRow.mock.calls.length;

  emitStreamEvent(sockets[0], { type: 'delta', text: 'A further delta.' });

  expect(screen.getByText(/A further delta\./)).toBeOnTheScreen();
  expect(renderRow).toHaveBeenCalledTimes(renderCount);
  sockets[0]?.close();
});
