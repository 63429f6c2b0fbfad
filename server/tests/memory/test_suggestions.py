from app.usage.plans import SUGGESTIONS_PER_DAY
from tests.support.ai_requests import post_request
from tests.support.responses import get_error
from tests.support.usage import get_message_count, set_request_count

PATH = "/memory/suggestions"


async def test_route_returns_the_candidates(client, account, set_model_output):
    output = {"themes": ["I put off hard calls"], "questions": ["What do I expect to hear?"]}
    set_model_output(**output)

    response = await post_request(client, account, PATH)

    assert response.json() == output


async def test_stored_item_is_not_suggested_again(client, account, set_model_output):
    set_model_output(themes=["Waiting", "Rest"], questions=[])
    items = [{"kind": "theme", "text": "waiting"}]

    response = await post_request(client, account, PATH, memoryItems=items)

    assert response.json()["themes"] == ["Rest"]


async def test_candidate_too_long_for_memory_is_dropped(client, account, set_model_output):
    set_model_output(themes=[], questions=["a" * 2001, "b" * 2000])

    response = await post_request(client, account, PATH)

    assert response.json()["questions"] == ["b" * 2000]


async def test_suggestions_work_after_the_message_limit(client, context, account, model_provider):
    await set_request_count(context, account, "persona_message", 20)

    response = await post_request(client, account, PATH)

    assert (response.status_code, await get_message_count(client, account)) == (200, 20)


async def test_suggestions_have_a_daily_cap(client, context, create_account):
    account = await create_account("premium")
    await set_request_count(context, account, "suggestion", SUGGESTIONS_PER_DAY)

    response = await post_request(client, account, PATH)

    assert get_error(response) == (402, "fair_use_limit_reached")
