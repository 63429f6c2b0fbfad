import { act, screen } from '@testing-library/react-native';

import type { DialogueRoutes } from '@/navigation/routes/dialogue';
import { buildAssociationItem, buildAssociationSession, buildDream } from '@dev/factories';
import {
  FIRST_MIRROR_REPLY,
  renderConversation,
  renderConversationList,
  sendMessage,
  waitForReplies,
} from '@tests/support/dialogue';
import { pressButton } from '@tests/support/interactions';

import { DialogueListScreen } from '../DialogueListScreen';

function navigateTo<Name extends keyof DialogueRoutes>(
  name: Name,
  parameters: DialogueRoutes[Name],
) {
  act(() =>
    screen.UNSAFE_getByType(DialogueListScreen).props.navigation.navigate(name, parameters),
  );
}

describe('a conversation started from a dream', () => {
  const dream = buildDream();

  async function startFromDream() {
    const app = await renderConversationList({ journal: { dreams: [dream] } });
    navigateTo('PersonaPicker', {
      origin: { systemPromptKey: 'dream', sourceId: dream.id, openingMessage: 'About the water' },
    });
    await pressButton(/^Mirror\./);
    return app;
  }

  it('has the opening message as its draft', async () => {
    await startFromDream();

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('About the water');
  });

  it('sends the edited message with the dream prompt key', async () => {
    const { requests } = await startFromDream();

    await sendMessage('About the rising water');
    await waitForReplies();

    expect(requests).toMatchObject([
      { systemPromptKey: 'dream', messages: [{ body: 'About the rising water' }] },
    ]);
  });

  it('links back to the dream', async () => {
    await startFromDream();

    await pressButton('Open the dream');

    expect(await screen.findByText(dream.narrative)).toBeOnTheScreen();
  });
});

it('links a conversation back to its word test', async () => {
  const session = buildAssociationSession();
  await renderConversation({
    conversation: { systemPromptKey: 'associationTest', sourceId: session.id },
    journal: {
      associationSessions: [session],
      associationItems: [buildAssociationItem({ sessionId: session.id, response: 'lighthouse' })],
    },
  });

  await pressButton('Open the word test');

  expect(await screen.findAllByText(/lighthouse/)).not.toEqual([]);
});

describe('a 2,000-message conversation opened at messageId', () => {
  async function openAtMessage(messageId: string) {
    const messages = Array.from({ length: 2000 }, (_, index) => ({
      id: `message-${index}`,
      body: `Message ${index}`,
    }));
    const { conversation } = await renderConversationList({ messages });
    navigateTo('Conversation', { conversationId: conversation.id, messageId });
  }

  it('shows that message between its neighbours', async () => {
    await openAtMessage('message-100');

    expect(await screen.findAllByText(/^Message (99|100|101)$/)).toHaveLength(3);
  });

  it('loads later messages on request', async () => {
    await openAtMessage('message-100');

    await pressButton('Show later messages');

    expect(await screen.findByText('Message 121')).toBeOnTheScreen();
  });

  it('jumps to the latest message on request', async () => {
    await openAtMessage('message-100');

    await pressButton('Go to the latest message');

    expect(await screen.findByText('Message 1999')).toBeOnTheScreen();
  });

  it('shows the reply to a new message', async () => {
    await openAtMessage('message-100');

    await sendMessage('One more thing');
    await waitForReplies();

    expect(screen.getByText(FIRST_MIRROR_REPLY)).toBeOnTheScreen();
  });

  it('shows the latest message if that one no longer exists', async () => {
    await openAtMessage('deleted-message');

    expect(await screen.findByText('Message 1999')).toBeOnTheScreen();
  });
});
