"""The WebSocket protocol: one request in, progress events and one final event out."""

import asyncio
import time
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from app.auth.tokens import authenticate_token
from app.chat.errors import IdleSocketError, SocketMessageTooLargeError
from app.chat.schemas import (
    MAX_MESSAGE_LENGTH,
    ChatStreamEvent,
    ChatStreamRequest,
    DeltaEvent,
    ErrorEvent,
    ResultEvent,
    SafetyFlagEvent,
)
from app.chat.service import create_reply
from app.context import AppContext
from app.core.cancellation import run_until_disconnect
from app.core.errors import ApiError
from app.core.schemas import MAX_BODY_BYTES
from app.llm.completion import StreamedCompletion
from app.llm.errors import ProviderError
from app.llm.redaction import redact_error

# Starlette and uvicorn raise RuntimeError for a send on a socket that is already closed.
DISCONNECT_ERRORS = (WebSocketDisconnect, RuntimeError)
# Each delta costs the server a write and the phone a render, so faster chunks are combined.
MIN_DELTA_INTERVAL_SECONDS = 0.08


class EventSender:
    def __init__(self, websocket: WebSocket) -> None:
        self._websocket = websocket
        self._has_sent_flag = False
        self._sent_length = 0
        self._next_delta_time = time.monotonic()

    async def send_progress(self, completion: StreamedCompletion) -> None:
        if completion.safety_flag:
            await self._send_flag_once()
        partial_reply = completion.partial_fields.get("reply")
        is_delta_due = completion.is_finished or time.monotonic() >= self._next_delta_time
        if not (is_delta_due and isinstance(partial_reply, str)):
            return
        # Stripped like the final reply, so that the deltas add up to it.
        if text := partial_reply.strip()[self._sent_length : MAX_MESSAGE_LENGTH]:
            self._sent_length += len(text)
            self._next_delta_time = time.monotonic() + MIN_DELTA_INTERVAL_SECONDS
            await self.send_event(DeltaEvent(type="delta", text=text))

    async def send_error(self, error: ApiError) -> None:
        # A chunk that fails the reply never reaches send_progress, and it can contain the flag.
        if isinstance(error, ProviderError) and error.safety_flag:
            await self._send_flag_once()
        await self.send_event(
            ErrorEvent(
                type="error", status=error.status_code, code=error.code, message=error.message
            )
        )

    async def send_event(self, event: ChatStreamEvent) -> None:
        # A disconnect must reach the service as a cancellation, because an exception is refunded.
        with suppress(*DISCONNECT_ERRORS):
            await self._websocket.send_text(event.model_dump_json())

    async def _send_flag_once(self) -> None:
        if not self._has_sent_flag:
            self._has_sent_flag = True
            await self.send_event(SafetyFlagEvent(type="safetyFlag"))


async def serve_chat_stream(context: AppContext, websocket: WebSocket) -> None:
    await websocket.accept()
    sender = EventSender(websocket)
    try:
        message = await _receive_request(websocket, context.settings.websocket_idle_timeout_seconds)
        account = (await authenticate_token(context, message.token)).account
        response = await run_until_disconnect(
            websocket.receive, create_reply(context, account, message.request, sender.send_progress)
        )
        await sender.send_event(
            ResultEvent(type="result", reply=response.reply, safety_flag=response.safety_flag)
        )
    except Exception as error:
        await sender.send_error(redact_error(error))
    with suppress(*DISCONNECT_ERRORS):
        await websocket.close()


async def _receive_request(websocket: WebSocket, timeout_seconds: float) -> ChatStreamRequest:
    try:
        async with asyncio.timeout(timeout_seconds):
            message = await websocket.receive()
    except TimeoutError:
        raise IdleSocketError from None
    # A binary frame or a disconnect has no text, and fails validation below.
    payload = (message.get("text") or "").encode()
    if len(payload) > MAX_BODY_BYTES:
        raise SocketMessageTooLargeError
    try:
        return ChatStreamRequest.model_validate_json(payload)
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from None
