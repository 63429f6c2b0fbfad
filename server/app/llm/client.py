"""Calls the model provider. Every call streams, so that a stalled provider is detected early."""

import asyncio
import logging
from collections.abc import AsyncGenerator, Awaitable, Callable
from contextlib import aclosing

import httpx
from httpx_sse import aconnect_sse

from app.core.settings import ModelSettings
from app.llm.completion import StreamedCompletion
from app.llm.errors import (
    ProviderError,
    ProviderFailedError,
    ProviderRefusedError,
    ProviderTimeoutError,
    ProviderUnavailableError,
)
from app.llm.prompt import OutputT, Prompt, build_request_body

logger = logging.getLogger(__name__)

# Content filters reject a prompt with these statuses. The response body is not read, because its
# format differs between providers and it can quote the user's text.
CONTENT_FILTER_STATUSES = {400, 403}

ProgressCallback = Callable[[StreamedCompletion], Awaitable[None]]


async def generate_output(
    http_client: httpx.AsyncClient,
    settings: ModelSettings,
    prompt: Prompt[OutputT],
    on_progress: ProgressCallback | None = None,
) -> OutputT:
    """Return the validated output for `prompt`, or raise ProviderError."""
    completion = StreamedCompletion()
    body = build_request_body(prompt, settings.model_name)
    error: ProviderError
    try:
        async with (
            asyncio.timeout(settings.model_total_timeout_seconds),
            aclosing(_stream_chunks(http_client, body)) as chunks,
        ):
            async for chunk_json in chunks:
                completion.add_chunk(chunk_json)
                if on_progress:
                    await on_progress(completion)
                # A provider may keep the response open after its last chunk.
                if completion.is_finished:
                    break
        return completion.parse_output(prompt.output_class)
    except (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout) as connect_error:
        error = ProviderUnavailableError(type(connect_error).__name__)
    except (TimeoutError, httpx.TimeoutException):
        error = ProviderTimeoutError()
    except httpx.HTTPError as http_error:
        error = ProviderFailedError(type(http_error).__name__)
    except ProviderError as provider_error:
        error = provider_error
    error.safety_flag = completion.safety_flag
    logger.warning("%s", error.message)
    raise error


async def _stream_chunks(
    http_client: httpx.AsyncClient, body: dict[str, object]
) -> AsyncGenerator[str]:
    async with aconnect_sse(http_client, "POST", "chat/completions", json=body) as source:
        status = source.response.status_code
        if status in CONTENT_FILTER_STATUSES:
            raise ProviderRefusedError(
                f"The model provider refused the request with HTTP {status}."
            )
        if not source.response.is_success:
            raise ProviderUnavailableError(f"HTTP {status}")
        async with aclosing(source.aiter_sse()) as events:
            async for event in events:
                if event.data == "[DONE]":
                    return
                if event.data:
                    yield event.data
