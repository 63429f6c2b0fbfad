import asyncio
from collections import Counter

import httpx
import pytest

from dev.server_process import run_server_process
from tests.support.ai_requests import build_chat_request


@pytest.mark.usefixtures("model_provider")
async def test_message_limit_holds_across_two_processes(settings, create_account):
    account = await create_account()
    async with (
        run_server_process(settings) as first_server,
        run_server_process(settings) as second_server,
        httpx.AsyncClient(headers=account.headers, timeout=60, trust_env=False) as client,
    ):
        requests = [
            client.post(f"{server.base_url}/chat", json=build_chat_request())
            for server in [first_server, second_server] * 25
        ]

        responses = await asyncio.gather(*requests)

    assert Counter(response.status_code for response in responses) == {200: 20, 402: 30}
