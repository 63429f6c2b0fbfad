"""Runs the production entry point in a subprocess, for multi-process tests and benchmarks."""

import asyncio
import os
import re
import sys
from collections.abc import AsyncIterator, Mapping
from contextlib import AbstractAsyncContextManager, asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

from pydantic import SecretStr

from app.core.schemas import MAX_BODY_BYTES
from app.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]
STARTUP_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    base_url: str
    pid: int


def run_server_process(
    settings: Settings, worker_count: int = 1
) -> AbstractAsyncContextManager[ServerProcess]:
    """Run `app.main:app` with `settings` as its environment. It uses the system clock."""
    environment = {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }
    return run_uvicorn_process("app.main:app", environment, worker_count)


@asynccontextmanager
async def run_uvicorn_process(
    app_path: str, environment: Mapping[str, str], worker_count: int = 1
) -> AsyncIterator[ServerProcess]:
    """Serve `app_path` on a free loopback port."""
    # Only what libpq reads is inherited, so that no real credential or proxy reaches the process.
    inherited = {name: value for name, value in os.environ.items() if re.match("PG|HOME$", name)}
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "uvicorn", app_path, "--host=127.0.0.1", "--port=0"),
        *(f"--workers={worker_count}", "--no-access-log", "--timeout-graceful-shutdown=5"),
        *(f"--ws-max-size={MAX_BODY_BYTES}", "--ws-per-message-deflate=false"),
        cwd=SERVER_DIRECTORY,
        env={**inherited, **environment},
        stderr=asyncio.subprocess.PIPE,
    )
    assert process.stderr is not None
    log_task = None
    try:
        async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
            base_url = await _wait_for_startup(process.stderr, worker_count)
        log_task = asyncio.create_task(_forward_warnings(process.stderr))
        yield ServerProcess(base_url, process.pid)
    finally:
        with suppress(ProcessLookupError):
            process.terminate()
        await process.wait()
        if log_task:
            log_task.cancel()


async def _wait_for_startup(log_stream: asyncio.StreamReader, worker_count: int) -> str:
    """Return the base URL from uvicorn's log, once every worker has started."""
    log = ""
    async for line in log_stream:
        log += line.decode()
        address = re.search(r"running on (http://\S+)", log)
        if address and log.count("Application startup complete") == worker_count:
            return address[1]
    raise RuntimeError(f"uvicorn exited during startup:\n{log}")


async def _forward_warnings(log_stream: asyncio.StreamReader) -> None:
    async for line in log_stream:
        if not line.startswith(b"INFO"):
            sys.stderr.write(line.decode())
