import { screen } from '@testing-library/react-native';

import {
  CRISIS_SHEET_TITLE,
  renderConversation,
  sendMessage,
  waitForReplies,
} from '@tests/support/dialogue';

it('acceptance 5: a reply with the safety flag opens the crisis sheet, with 988 in the US', async () => {
  await renderConversation({ preferences: { crisisRegion: 'US' } });

  await sendMessage('Everything feels far away #crisis');
  await waitForReplies();

  expect(screen.getByRole('heading', { name: CRISIS_SHEET_TITLE })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});
