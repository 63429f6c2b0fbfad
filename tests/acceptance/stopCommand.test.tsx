import { screen } from '@testing-library/react-native';
import axios from 'axios';

import { getConversation } from '@/storage/conversationRepository';
import {
  ANSWERED_MESSAGES,
  CLOSING_LINE,
  renderConversation,
  sendMessage,
} from '@tests/support/dialogue';

it('acceptance 4: " Stop " ends the conversation with no network call', async () => {
  const { conversation, sockets, runTransaction } = await renderConversation({
    messages: ANSWERED_MESSAGES,
  });
  const sendHttpRequest = jest.spyOn(axios, 'request');

  await sendMessage(' Stop ');

  expect(await screen.findByText(CLOSING_LINE)).toBeOnTheScreen();
  expect(
    await runTransaction((transaction) => getConversation(transaction, conversation.id)),
  ).toMatchObject({ status: 'ended', endedAt: expect.any(String) });
  expect(sockets).toEqual([]);
  expect(sendHttpRequest).not.toHaveBeenCalled();
});
