from typing import get_args

import pytest

from app.core.schemas import Locale, PersonaId
from tests.support.ai_requests import MODEL_PATHS, post_request

pytestmark = pytest.mark.usefixtures("model_provider")

LOCALES = get_args(Locale.__value__)


async def test_replies_differ_by_persona_and_locale(client, create_account):
    account = await create_account("premium")

    responses = [
        await post_request(client, account, "/chat", personaId=persona_id, locale=locale)
        for persona_id in get_args(PersonaId.__value__)
        for locale in LOCALES
    ]

    assert len({response.json()["reply"] for response in responses}) == 25


@pytest.mark.parametrize("path", MODEL_PATHS)
async def test_output_is_valid_in_every_locale(client, create_account, path):
    account = await create_account("premium")

    responses = [await post_request(client, account, path, locale=locale) for locale in LOCALES]

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"associations": {"lantern": "My father", "pier": ""}}, ["lantern", "pier"]),
        ({"text": "Водата беше во куќата.", "locale": "mk"}, ["куќа", "вода"]),
        ({"text": "A red accordion."}, ["accordion"]),
    ],
)
async def test_images_come_from_the_request(client, account, fields, expected):
    response = await post_request(client, account, "/interpret", **fields)

    assert response.json()["images"] == expected


async def test_failonce_fails_only_the_first_request(client, account):
    responses = [await post_request(client, account, "/chat", text="#failonce") for _ in range(2)]

    assert [response.status_code for response in responses] == [502, 200]
