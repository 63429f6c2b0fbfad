import json

import pytest

from app.llm.prompt import read_prompt_section
from tests.support.ai_requests import (
    build_interpret_request,
    get_model_input,
    get_system_prompt,
    post_request,
)
from tests.support.responses import get_error
from tests.support.usage import get_usage, set_request_count

pytestmark = pytest.mark.usefixtures("model_provider")

OUTPUT = {
    "safetyFlag": False,
    "interpretation": "What is behind the **door**?",
    "images": ["door"],
    "themes": ["threshold"],
}
RECURRING_IMAGES = [{"image": "water", "dreamCount": 4}]


async def test_interpret_returns_the_model_output(client, account, set_model_output):
    set_model_output(**OUTPUT)

    response = await post_request(client, account, "/interpret")

    assert response.json() == OUTPUT


async def test_associations_reach_the_model(client, account, model_provider):
    associations = {"water": "Summers at the lake", "house": ""}

    await post_request(client, account, "/interpret", associations=associations)

    assert get_model_input(model_provider)["associations"] == associations


@pytest.mark.parametrize(("entitlement", "expected"), [("free", False), ("premium", True)])
async def test_entitlement_selects_the_premium_section(
    client, create_account, model_provider, entitlement, expected
):
    await post_request(client, await create_account(entitlement), "/interpret")

    assert (read_prompt_section("dreams/premium") in get_system_prompt(model_provider)) is expected


@pytest.mark.parametrize(("entitlement", "expected"), [("free", []), ("premium", RECURRING_IMAGES)])
async def test_only_subscribers_recurring_images_reach_the_model(
    client, create_account, model_provider, entitlement, expected
):
    account = await create_account(entitlement)

    await post_request(client, account, "/interpret", recurringImages=RECURRING_IMAGES)

    assert get_model_input(model_provider)["recurringImages"] == expected


@pytest.mark.parametrize(
    ("images", "expected"),
    [
        ([" old \n house "], ["old house"]),
        (["вода", "Вода"], ["вода"]),
        (["", "a" * 81, "Tür"], ["Tür"]),
        (list("abcdefghi"), list("abcdefgh")),
    ],
)
async def test_tags_are_normalized(client, account, set_model_output, images, expected):
    set_model_output(**OUTPUT | {"images": images})

    response = await post_request(client, account, "/interpret")

    assert response.json()["images"] == expected


@pytest.mark.parametrize("text", ["#crisis", "#crisis #break"])
async def test_flag_is_returned_on_success_and_on_failure(client, account, text):
    response = await post_request(client, account, "/interpret", text=text)

    assert response.json()["safetyFlag"] is True


async def test_fourth_free_interpretation_is_rejected(client, account):
    responses = [await post_request(client, account, "/interpret") for _ in range(4)]

    assert responses[2].status_code == 200
    assert get_error(responses[3]) == (402, "interpretation_limit_reached")


async def test_subscribers_interpretations_are_counted_without_limit(
    client, context, create_account
):
    account = await create_account("premium")
    await set_request_count(context, account, "interpretation", 1000)

    await post_request(client, account, "/interpret")

    assert (await get_usage(client, account))["interpretations"]["count"] == 1001


async def test_largest_dream_is_accepted(client, account):
    associations = {f"{index:80}": "🌘" * 2000 for index in range(20)}

    response = await post_request(
        client, account, "/interpret", text="🌘" * 20_000, associations=associations
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    "fields",
    [
        {"text": " "},
        {"text": "a" * 20_001},
        {"associations": {str(index): "" for index in range(21)}},
        {"associations": {"a" * 81: ""}},
        {"associations": {"\ud83d": ""}},
        {"associations": {"door": "a" * 2001}},
        {"recurringImages": [{"image": "door", "dreamCount": 0}]},
    ],
)
async def test_interpret_rejects_an_invalid_request(client, account, fields):
    headers = account.headers | {"Content-Type": "application/json"}
    content = json.dumps(build_interpret_request(**fields))

    response = await client.post("/interpret", content=content, headers=headers)

    assert get_error(response) == (422, "invalid_request")
