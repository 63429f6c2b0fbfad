import asyncio
from collections import Counter
from contextlib import AsyncExitStack

import httpx
import pytest

from dev.server_process import run_server_process
from tests.support.ai_requests import post_request
from tests.support.auth_requests import EMAIL, get_wrong_code, post_code_request, post_verify


@pytest.fixture
async def clients(app, settings):
    """One client for each of two production servers that share the emptied test database."""
    async with AsyncExitStack() as stack:
        servers = [await stack.enter_async_context(run_server_process(settings)) for _ in range(2)]
        yield [
            await stack.enter_async_context(
                httpx.AsyncClient(base_url=server.base_url, timeout=60, trust_env=False)
            )
            for server in servers
        ]


@pytest.mark.usefixtures("model_provider")
@pytest.mark.parametrize(("path", "limit"), [("/chat", 20), ("/interpret", 3)])
async def test_usage_limit_holds_across_processes(clients, account, path, limit):
    requests = [post_request(client, account, path) for client in clients * 25]

    responses = await asyncio.gather(*requests)

    assert Counter(response.status_code for response in responses) == {200: limit, 402: 50 - limit}


async def test_resend_limit_holds_across_processes(clients):
    responses = await asyncio.gather(*(post_code_request(client) for client in clients * 5))

    assert Counter(response.status_code for response in responses) == {204: 1, 429: 9}


async def test_password_limit_holds_across_processes(clients):
    attempts = [post_verify(client, password="wrong") for client in clients * 7]

    responses = await asyncio.gather(*attempts)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 4}


async def test_code_attempt_limit_holds_across_processes(clients, smtp_sink):
    await post_code_request(clients[0])
    code = (await smtp_sink.read_latest_email(EMAIL)).code
    await asyncio.gather(
        *(post_verify(client, code=get_wrong_code(code)) for client in clients * 3)
    )

    response = await post_verify(clients[1], code=code)

    assert response.status_code == 401
