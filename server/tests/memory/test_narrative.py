import asyncio

import httpx
import pytest

from app.usage.plans import NARRATIVES_PER_DAY
from dev.http_server import serve_app
from tests.support.ai_requests import get_model_input, post_request
from tests.support.responses import get_error
from tests.support.usage import get_usage

pytestmark = pytest.mark.usefixtures("model_provider")

PATH = "/memory/narrative"


async def test_model_receives_only_the_memory_items(client, account, model_provider):
    items = [{"kind": "theme", "text": "Rest"}, {"kind": "question", "text": "Whose rule is it?"}]

    await post_request(client, account, PATH, memoryItems=items)

    assert get_model_input(model_provider) == {"locale": "en", "memoryItems": items}


async def test_narrative_requires_a_memory_item(client, account):
    response = await post_request(client, account, PATH, memoryItems=[])

    assert get_error(response) == (422, "invalid_request")


async def test_longest_narrative_is_accepted_back(client, create_account, set_model_output):
    account = await create_account("premium")
    set_model_output(narrative="🌘" * 4000)
    narrative = (await post_request(client, account, PATH)).json()["narrative"]

    response = await post_request(
        client, account, PATH, memoryItems=[{"kind": "narrative", "text": narrative}]
    )

    assert response.status_code == 200


async def test_second_free_narrative_within_seven_days_is_rejected(client, account, clock):
    await post_request(client, account, PATH)
    clock.advance_time(days=7, seconds=-1)

    response = await post_request(client, account, PATH)

    assert get_error(response) == (402, "narrative_limit_reached")


async def test_free_narrative_is_available_after_seven_days(client, account, clock):
    await post_request(client, account, PATH)
    clock.advance_time(days=7)

    response = await post_request(client, account, PATH)

    assert response.status_code == 200


async def test_failed_narrative_stays_available(client, account):
    await post_request(client, account, PATH, text="#fail")

    assert (await get_usage(client, account))["narrativeAvailableAt"] is None


async def test_narrative_stays_available_after_a_client_disconnect(
    app, client, account, model_provider
):
    async with (
        serve_app(app) as api_url,
        httpx.AsyncClient(base_url=api_url, trust_env=False) as socket_client,
    ):
        request = asyncio.create_task(post_request(socket_client, account, PATH, text="#stall"))
        await model_provider.stall_started.wait()

        request.cancel()
        await asyncio.wait_for(model_provider.stall_cancelled.wait(), timeout=10)

    assert (await get_usage(client, account))["narrativeAvailableAt"] is None


async def test_seven_days_start_at_the_first_success(client, account, clock):
    await post_request(client, account, PATH, text="#fail")
    clock.advance_time(days=5)

    await post_request(client, account, PATH)

    assert (await get_usage(client, account))["narrativeAvailableAt"] == "2040-03-27T12:00:00Z"


async def test_subscriber_gets_narratives_up_to_the_daily_cap(client, create_account):
    account = await create_account("premium")

    responses = [await post_request(client, account, PATH) for _ in range(NARRATIVES_PER_DAY + 1)]

    assert responses[-2].status_code == 200
    assert get_error(responses[-1]) == (402, "fair_use_limit_reached")
