"""Cancels the work for a request when its HTTP or WebSocket client disconnects."""

import asyncio
from collections.abc import Coroutine
from typing import TypeVar

from starlette.types import Receive

from app.core.errors import InvalidRequestError

ResultT = TypeVar("ResultT")


class ClientDisconnectedError(InvalidRequestError):
    """No client receives this error. 499 is the conventional access log status for it."""

    status_code = 499
    message = "The client disconnected before the response was complete."


async def run_until_disconnect(
    receive: Receive, coroutine: Coroutine[None, None, ResultT]
) -> ResultT:
    """Return the result of `coroutine`, or cancel it and raise ClientDisconnectedError."""
    task = asyncio.create_task(coroutine)

    async def cancel_on_disconnect() -> None:
        while (await receive())["type"] not in ("http.disconnect", "websocket.disconnect"):
            continue
        task.cancel()

    listener = asyncio.create_task(cancel_on_disconnect())
    try:
        return await task
    except asyncio.CancelledError:
        if listener.done():
            raise ClientDisconnectedError from None
        raise
    finally:
        listener.cancel()
