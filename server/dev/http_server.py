"""Serves an ASGI app with uvicorn inside the running event loop."""

import asyncio
import socket
from collections.abc import AsyncIterator, Generator
from contextlib import asynccontextmanager, contextmanager

import uvicorn
from starlette.types import ASGIApp

from app.core.schemas import MAX_BODY_BYTES


class EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Generator[None, None, None]:
        """Leave signals to the caller, which runs several servers in one process."""
        yield


@asynccontextmanager
async def serve_app(app: ASGIApp, host: str = "127.0.0.1", port: int = 0) -> AsyncIterator[str]:
    """Yield the base URL of `app`. The caller runs the app's lifespan, if it has one."""
    config = uvicorn.Config(
        app,
        lifespan="off",
        log_config=None,
        timeout_graceful_shutdown=1,
        # Node also closes idle connections after the default 5 s, and the two timers would race.
        timeout_keep_alive=65,
        ws_max_size=MAX_BODY_BYTES,
        ws_per_message_deflate=False,
    )
    server = EmbeddedServer(config)
    with socket.create_server((host, port)) as listener:
        # asyncio sets this only on sockets that it creates. Without it, responses wait 40 ms.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"http://{host}:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
