import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listConversationMessages } from '@/storage/messageRepository';
import type { ApiSchemas } from '@/types/api';
import type { Conversation, Message } from '@/types/entities';
import { buildConversation, buildMessage } from '@dev/factories';

import { renderSignedInApp, type SignedInOptions } from '../renderApp';
import { createTestDependencies, type TestDependencies } from './createTestDependencies';
import { enterText, pressButton } from './interactions';

export const FIRST_MIRROR_REPLY = /^You put it plainly[^]*carries the most weight\?$/;
export const CRISIS_SHEET_TITLE = 'Help is within reach';
export const PAYWALL_TITLE = 'Umbral Premium';
export const CLOSING_LINE = /^The dialogue ends here/;

export const ANSWERED_MESSAGES: Partial<Message>[] = [
  { body: 'I said yes again' },
  { role: 'persona', personaId: 'mirror', body: 'What did the yes cost you?' },
];

interface ConversationOptions extends SignedInOptions {
  conversation?: Partial<Conversation>;
  messages?: Partial<Message>[];
}

/** Records each socket that the app opens, and the request that it sends. */
function recordSockets(dependencies: TestDependencies) {
  const { createWebSocket } = dependencies;
  const sockets: WebSocket[] = [];
  const requests: ApiSchemas['ChatRequest'][] = [];
  dependencies.createWebSocket = (url) => {
    const socket = createWebSocket(url);
    const sendFrame = socket.send.bind(socket);
    socket.send = (frame) => {
      requests.push(JSON.parse(String(frame)).request);
      sendFrame(frame);
    };
    sockets.push(socket);
    return socket;
  };
  return { sockets, requests };
}

/** Renders the Dialogue list with one conversation in it. */
export async function renderConversationList({
  conversation: overrides,
  messages = [],
  dependencies = createTestDependencies(),
  ...options
}: ConversationOptions = {}) {
  const conversation = buildConversation(overrides);
  const recording = recordSockets(dependencies);
  const app = await renderSignedInApp({
    ...options,
    dependencies,
    journal: {
      conversations: [conversation],
      messages: messages.map((message) =>
        buildMessage({ conversationId: conversation.id, ...message }),
      ),
      ...options.journal,
    },
  });

  async function listStoredMessages() {
    const { items } = await app.runTransaction((transaction) =>
      listConversationMessages(transaction, conversation.id, { cursor: null }),
    );
    return items.reverse();
  }

  return { ...app, ...recording, conversation, listStoredMessages };
}

export async function openConversation({ title }: Pick<Conversation, 'title'>) {
  fireEvent.press(await screen.findByText(title));
  await screen.findByRole('button', { name: 'Conversation options' });
  await waitFor(() => expect(screen.queryAllByText(/The voices are AI|^AI$/)).not.toEqual([]));
}

export async function renderConversation(options?: ConversationOptions) {
  const app = await renderConversationList(options);
  await openConversation(app.conversation);
  return app;
}

export async function sendMessage(text: string) {
  await enterText('Message', text);
  await pressButton('Send');
}

/** Delivers `event` to the app as if the server had sent it on `socket`. */
export function emitStreamEvent(
  socket: WebSocket | undefined,
  event: ApiSchemas['ChatStreamEvent'],
) {
  act(() => void socket?.onmessage?.({ data: JSON.stringify(event) } as MessageEvent));
}

/** Waits until `count` complete replies are shown. */
export async function waitForReplies(count = 1) {
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Report', { includeHiddenElements: true }).length).toBe(
      count,
    ),
  );
}

export async function selectMenuAction(name: string) {
  await pressButton('Conversation options');
  await screen.findByRole('heading', { name: 'This conversation' });
  await pressButton(name);
}

export async function switchPersona(name: string) {
  await pressButton(/, switch voice$/);
  await pressButton(new RegExp(`^${name}[.,]`));
}

export async function closeCrisisSheet() {
  await screen.findByRole('heading', { name: CRISIS_SHEET_TITLE });
  await pressButton('Close');
}
