import { AI_REQUEST_TIMEOUT_MS, ApiClient } from '../ApiClient';
import { ApiError } from '../ApiError';
import { streamReply } from '../streamReply';

const RESPONSE = { reply: 'Go on.', safetyFlag: false };

function startRequest() {
  const socket = { send: jest.fn(), close: jest.fn() } as unknown as WebSocket;
  const api = new ApiClient('https://api.example.com', 'token-1');
  const abortController = new AbortController();
  const spies = {
    createWebSocket: jest.fn(() => socket),
    requestReply: jest.spyOn(api, 'requestReply').mockResolvedValue(RESPONSE),
    onDelta: jest.fn(),
    onSafetyFlag: jest.fn(),
  };
  const result = streamReply({
    ...spies,
    api,
    signal: abortController.signal,
    request: {
      personaId: 'mirror',
      systemPromptKey: 'dialogue',
      messages: [{ role: 'user', body: 'Hello' }],
      memoryItems: [],
      locale: 'en',
    },
  });
  return {
    ...spies,
    api,
    socket,
    abortController,
    result,
    emitOpen: () => socket.onopen?.({} as Event),
    emitClose: () => socket.onclose?.({} as CloseEvent),
    emitEvent: (event: object) =>
      socket.onmessage?.({ data: JSON.stringify(event) } as MessageEvent),
  };
}

function startOpenRequest() {
  const request = startRequest();
  request.emitOpen();
  return request;
}

beforeEach(() => void jest.useFakeTimers());

it('sends the token in the first frame and not in the URL', () => {
  const { createWebSocket, socket } = startOpenRequest();

  expect(createWebSocket).toHaveBeenCalledWith('wss://api.example.com/chat/stream');
  expect(socket.send).toHaveBeenCalledWith(expect.stringContaining('"token":"token-1"'));
});

it('reports the safety flag once when the result repeats it', async () => {
  const { emitEvent, result, onSafetyFlag } = startOpenRequest();

  emitEvent({ type: 'safetyFlag' });
  emitEvent({ type: 'result', reply: 'Are you safe?', safetyFlag: true });
  await result;

  expect(onSafetyFlag).toHaveBeenCalledTimes(1);
});

it('does not repeat the request over HTTP when an open socket closes', async () => {
  const { emitClose, result, requestReply } = startOpenRequest();

  emitClose();

  await expect(result).rejects.toMatchObject({ code: 'network_error' });
  expect(requestReply).not.toHaveBeenCalled();
});

it('times out when an open socket stays silent', async () => {
  const { result } = startOpenRequest();

  jest.advanceTimersByTime(AI_REQUEST_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

it('invalidates a token that the server rejects', async () => {
  const { emitEvent, result, api } = startOpenRequest();

  emitEvent({ type: 'error', code: 'unauthorized', status: 401 });

  await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
  expect(api.getToken()).toBeNull();
});

it('uses only HTTP when the socket opens after the connect timeout', async () => {
  const { emitOpen, result, socket } = startRequest();

  jest.advanceTimersToNextTimer();
  emitOpen();

  await expect(result).resolves.toEqual(RESPONSE);
  expect(socket.send).not.toHaveBeenCalled();
});

it('sends nothing when cancelled while connecting', async () => {
  const { abortController, emitOpen, result, socket, requestReply } = startRequest();

  abortController.abort();
  emitOpen();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(socket.send).not.toHaveBeenCalled();
  expect(requestReply).not.toHaveBeenCalled();
});

it('reports the safety flag of a failed HTTP request', async () => {
  const { emitClose, result, requestReply, onSafetyFlag } = startRequest();
  requestReply.mockRejectedValue(new ApiError('provider_failed', { safetyFlag: true }));

  emitClose();

  await expect(result).rejects.toMatchObject({ code: 'provider_failed' });
  expect(onSafetyFlag).toHaveBeenCalledTimes(1);
});
