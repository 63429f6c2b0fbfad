from datetime import UTC, datetime

from tests.support.auth_requests import EMAIL, get_wrong_code, post_verify
from tests.support.responses import get_error


async def test_age_of_17_is_rejected(client, request_code, clock):
    response = await post_verify(client, code=await request_code(), birthYear=clock.now.year - 17)

    assert get_error(response) == (403, "underage")


async def test_age_of_18_in_the_local_year_is_accepted(client, request_code, clock):
    clock.now = datetime(2040, 12, 31, 23, 30, tzinfo=UTC)

    response = await post_verify(
        client, code=await request_code(), birthYear=2023, timeZone="Europe/Skopje"
    )

    assert response.status_code == 200


async def test_existing_account_needs_no_birth_year(client, create_account, request_code):
    await create_account(email=EMAIL)

    response = await post_verify(client, code=await request_code(), birthYear=None)

    assert response.status_code == 200


async def test_new_account_needs_a_birth_year(client, request_code):
    response = await post_verify(client, code=await request_code(), birthYear=None)

    assert get_error(response) == (400, "birth_year_required")


async def test_missing_birth_year_uses_neither_the_code_nor_an_attempt(client, request_code):
    code = await request_code()
    for _ in range(4):
        await post_verify(client, code=get_wrong_code(code))
    await post_verify(client, code=code, birthYear=None)

    response = await post_verify(client, code=code, birthYear=1985)

    assert response.status_code == 200


async def test_wrong_code_does_not_reveal_that_the_account_is_new(client, request_code):
    response = await post_verify(client, code=get_wrong_code(await request_code()), birthYear=None)

    assert get_error(response) == (401, "invalid_credentials")
