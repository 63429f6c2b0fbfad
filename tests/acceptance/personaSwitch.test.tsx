import { screen } from '@testing-library/react-native';

import {
  renderConversation,
  sendMessage,
  switchPersona,
  waitForReplies,
} from '@tests/support/dialogue';

it('acceptance 3: a switch to the Inner Child shows a divider and tags the next reply', async () => {
  const { listStoredMessages } = await renderConversation({
    account: { entitlement: 'premium' },
    conversation: { personaId: 'shadow' },
    messages: [{}, { role: 'persona', personaId: 'shadow', body: 'What do you gain by waiting?' }],
  });

  await switchPersona('Inner Child');
  const divider = await screen.findByText('Now speaking: Inner Child');
  await sendMessage('I felt small today');
  await waitForReplies(2);

  expect(divider).toBeOnTheScreen();
  // The header's chip and the reply's tag.
  expect(screen.getAllByText('Inner Child')).toHaveLength(2);
  expect((await listStoredMessages()).at(-1)).toMatchObject({
    role: 'persona',
    personaId: 'child',
    body: expect.stringContaining('grown-up words'),
  });
});
