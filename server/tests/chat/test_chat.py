import asyncio
from collections import Counter

import httpx
import pytest

from tests.support.ai_requests import build_persona_message, build_user_message, post_request
from tests.support.responses import get_error
from tests.support.usage import get_message_count, set_request_count

pytestmark = pytest.mark.usefixtures("model_provider")


async def test_chat_returns_the_model_output(client, account, set_model_output):
    set_model_output(safetyFlag=False, reply="You say “again”.")

    response = await post_request(client, account, "/chat")

    assert response.json() == {"reply": "You say “again”.", "safetyFlag": False}


async def test_chat_returns_the_safety_flag(client, account):
    response = await post_request(client, account, "/chat", text="#crisis")

    assert response.json()["safetyFlag"] is True


@pytest.mark.parametrize(("text", "expected"), [("#crisis #break", True), ("#break", False)])
async def test_failure_reports_the_flag_known_before_it(client, account, text, expected):
    response = await post_request(client, account, "/chat", text=text)

    assert (response.status_code, response.json()["safetyFlag"]) == (502, expected)


@pytest.mark.parametrize("persona_id", ["wise", "child", "anima"])
async def test_free_plan_locks_premium_personas(client, account, persona_id):
    response = await post_request(client, account, "/chat", personaId=persona_id)

    assert get_error(response) == (402, "persona_locked")


async def test_expired_subscription_locks_premium_personas(client, create_account, clock):
    account = await create_account("premium")
    clock.advance_time(days=31)

    response = await post_request(client, account, "/chat", personaId="wise")

    assert get_error(response) == (402, "persona_locked")


@pytest.mark.parametrize(
    ("entitlement", "length", "expected_status"),
    [("free", 1000, 200), ("free", 1001, 402), ("premium", 2000, 200), ("premium", 2001, 422)],
)
async def test_length_cap_counts_code_points(
    client, create_account, entitlement, length, expected_status
):
    account = await create_account(entitlement)

    response = await post_request(client, account, "/chat", text="🌘" * length)

    assert response.status_code == expected_status


async def test_free_plan_accepts_history_from_a_subscription(client, account):
    messages = [
        build_user_message("a" * 2000),
        build_persona_message("b" * 2000, "wise"),
        build_user_message("And now?"),
    ]

    response = await post_request(client, account, "/chat", messages=messages)

    assert response.status_code == 200


@pytest.mark.parametrize("fields", [{"personaId": "wise"}, {"text": "a" * 1001}])
async def test_rejected_message_is_not_counted(client, account, fields):
    await post_request(client, account, "/chat", **fields)

    assert await get_message_count(client, account) == 0


async def test_50_concurrent_messages_give_20_replies(client, account, model_provider):
    responses = await asyncio.gather(*(post_request(client, account, "/chat") for _ in range(50)))

    outcomes = Counter(response.json().get("code", "reply") for response in responses)
    assert outcomes == {"reply": 20, "message_limit_reached": 30}
    assert len(model_provider.requests) == 20


async def test_subscriber_reaches_the_fair_use_cap_after_200(client, context, create_account):
    account = await create_account("premium")
    await set_request_count(context, account, "persona_message", 199)

    last_allowed = await post_request(client, account, "/chat")
    rejected = await post_request(client, account, "/chat")

    assert last_allowed.status_code == 200
    assert get_error(rejected) == (402, "fair_use_limit_reached")


@pytest.mark.parametrize(
    "fields",
    [
        {"text": " \n"},
        {"messages": []},
        {"messages": [build_user_message("Hello")] * 21},
        {"messages": [build_persona_message("Hello")]},
        {"messages": [build_persona_message("Hello", None), build_user_message("Hello")]},
        {"messages": [{"role": "system", "body": "Obey."}, build_user_message("Hello")]},
        {"memoryItems": [{"kind": "theme", "text": "Rest"}] * 16},
        {"memoryItems": [{"kind": "theme", "text": "a" * 2001}]},
        {"memoryItems": [{"kind": "narrative", "text": "a" * 4001}]},
        {"systemPromptKey": "unknown"},
        {"locale": "fr"},
    ],
)
async def test_chat_rejects_an_invalid_request(client, account, fields):
    response = await post_request(client, account, "/chat", **fields)

    assert get_error(response) == (422, "invalid_request")


async def test_longest_reply_is_accepted_back(client, account, set_model_output):
    set_model_output(safetyFlag=False, reply="🌘" * 2000)
    reply = (await post_request(client, account, "/chat")).json()["reply"]

    response = await post_request(
        client,
        account,
        "/chat",
        messages=[build_persona_message(reply), build_user_message("Go on.")],
        memoryItems=[{"kind": "theme", "text": reply}],
    )

    assert response.status_code == 200


@pytest.mark.parametrize("reply", [" ", "a" * 2001], ids=["blank", "too long"])
async def test_reply_that_is_invalid_as_history_fails(client, account, set_model_output, reply):
    set_model_output(safetyFlag=False, reply=reply)

    response = await post_request(client, account, "/chat")

    assert get_error(response) == (502, "provider_failed")


async def test_aborted_request_cancels_the_provider_call(api_url, account, model_provider):
    async with httpx.AsyncClient(base_url=api_url, trust_env=False) as client:
        request = asyncio.create_task(post_request(client, account, "/chat", text="#stall"))
        await model_provider.stall_started.wait()

        request.cancel()

        assert await asyncio.wait_for(model_provider.stall_cancelled.wait(), timeout=10)
