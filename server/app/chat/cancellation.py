"""Stops the provider call when the client no longer waits for the reply."""

import asyncio
from collections.abc import Coroutine
from typing import TypeVar

from starlette.types import Receive

from app.chat.errors import ClientDisconnectedError

ResultT = TypeVar("ResultT")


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
