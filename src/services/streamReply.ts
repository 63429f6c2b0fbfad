import type { ApiSchemas } from '@/types/api';
import type { AppDependencies } from '@/types/dependencies';

import { AI_REQUEST_TIMEOUT_MS, type ApiClient } from './ApiClient';
import { ApiError } from './ApiError';

const CONNECT_TIMEOUT_MS = 5000;

type ChatResponse = ApiSchemas['ChatResponse'];

interface StreamReplyOptions extends Pick<AppDependencies, 'createWebSocket'> {
  api: ApiClient;
  request: ApiSchemas['ChatRequest'];
  signal: AbortSignal;
  onDelta(text: string): void;
  /** Called at most once, as soon as the flag is known, even if the request then fails. */
  onSafetyFlag(): void;
}

/** Requests a reply over `WS /chat/stream`. Every failure is thrown as an `ApiError`. */
export async function streamReply(options: StreamReplyOptions): Promise<ChatResponse> {
  const token = options.api.getToken();
  if (options.signal.aborted) {
    throw new ApiError('cancelled');
  }
  if (token === null) {
    throw new ApiError('unauthorized');
  }
  return (await requestOverSocket(options, token)) ?? requestOverHttp(options);
}

/** Resolves with null only if the socket never opened, so the server has counted nothing. */
function requestOverSocket(
  { api, createWebSocket, request, signal, onDelta, onSafetyFlag }: StreamReplyOptions,
  token: string,
): Promise<ChatResponse | null> {
  return new Promise((resolve, reject) => {
    const socket = createWebSocket(api.buildStreamUrl());
    let timer = setTimeout(() => settleRequest(null), CONNECT_TIMEOUT_MS);
    let hasOpened = false;
    let isFlagged = false;

    function settleRequest(outcome: ChatResponse | ApiError | null): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', handleAbort);
      // onerror stays attached, because closing a socket that is still connecting emits an error.
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.onerror = () => undefined;
      socket.close();
      return outcome instanceof ApiError ? reject(outcome) : resolve(outcome);
    }

    function handleAbort(): void {
      settleRequest(new ApiError('cancelled'));
    }

    function handleDisconnect(): void {
      settleRequest(hasOpened ? new ApiError('network_error') : null);
    }

    function handleEvent(event: ApiSchemas['ChatStreamEvent']): void {
      switch (event.type) {
        case 'safetyFlag':
          isFlagged = true;
          return onSafetyFlag();
        case 'delta':
          return onDelta(event.text);
        case 'result':
          if (event.safetyFlag && !isFlagged) {
            onSafetyFlag();
          }
          return settleRequest({ reply: event.reply, safetyFlag: event.safetyFlag });
        case 'error':
          if (event.code === 'unauthorized') {
            api.invalidateToken(token);
          }
          return settleRequest(new ApiError(event.code, { status: event.status }));
      }
    }

    signal.addEventListener('abort', handleAbort);
    socket.onerror = socket.onclose = handleDisconnect;
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
    socket.onopen = () => {
      hasOpened = true;
      clearTimeout(timer);
      timer = setTimeout(() => settleRequest(new ApiError('timeout')), AI_REQUEST_TIMEOUT_MS);
      socket.send(JSON.stringify({ token, request } satisfies ApiSchemas['ChatStreamRequest']));
    };
  });
}

async function requestOverHttp({
  api,
  request,
  signal,
  onSafetyFlag,
}: StreamReplyOptions): Promise<ChatResponse> {
  try {
    const response = await api.requestReply(request, signal);
    if (response.safetyFlag) {
      onSafetyFlag();
    }
    return response;
  } catch (error) {
    if (error instanceof ApiError && error.details.safetyFlag) {
      onSafetyFlag();
    }
    throw error;
  }
}
