import asyncio

import pytest

from tests.support.auth_requests import EMAIL, get_wrong_code, post_verify
from tests.support.responses import get_error


async def test_first_verification_creates_the_account(client, request_code):
    response = await post_verify(client, code=await request_code(), birthYear=1985, locale="it")

    expected = {"email": EMAIL, "birthYear": 1985, "locale": "it", "hasPassword": False}
    assert response.json()["account"].items() >= expected.items()


async def test_verification_opens_an_existing_account_unchanged(
    client, create_account, request_code
):
    account = await create_account(email=EMAIL)
    expected = (await client.get("/account", headers=account.headers)).json()

    response = await post_verify(
        client, code=await request_code(), birthYear=1970, timeZone="Asia/Tokyo"
    )

    assert response.json()["account"] == expected


async def test_email_and_code_are_normalized(client, request_code):
    code = await request_code(" ANA@example.com")

    response = await post_verify(client, email="Ana@Example.com ", code=f"{code[:3]} {code[3:]}\n")

    assert response.status_code == 200


async def test_wrong_code_is_rejected(client, request_code):
    response = await post_verify(client, code=get_wrong_code(await request_code()))

    assert get_error(response) == (401, "invalid_credentials")


async def test_code_of_another_address_is_rejected(client, request_code):
    response = await post_verify(client, code=await request_code("ben@example.com"))

    assert get_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 401)])
async def test_code_is_valid_for_ten_minutes(
    client, request_code, clock, elapsed_seconds, expected_status
):
    code = await request_code()
    clock.advance_time(seconds=elapsed_seconds)

    response = await post_verify(client, code=code)

    assert response.status_code == expected_status


async def test_code_works_once_among_concurrent_requests(client, request_code):
    code = await request_code()

    responses = await asyncio.gather(*(post_verify(client, code=code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
async def test_code_allows_five_attempts(client, request_code, failure_count, expected_status):
    code = await request_code()
    for _ in range(failure_count):
        await post_verify(client, code=get_wrong_code(code))

    response = await post_verify(client, code=code)

    assert response.status_code == expected_status


async def test_concurrent_wrong_codes_are_all_counted(client, request_code):
    code = await request_code()
    await asyncio.gather(*(post_verify(client, code=get_wrong_code(code)) for _ in range(5)))

    response = await post_verify(client, code=code)

    assert response.status_code == 401


async def test_new_code_has_its_own_attempts(client, request_code, clock):
    first_code = await request_code()
    for _ in range(5):
        await post_verify(client, code=get_wrong_code(first_code))
    clock.advance_time(seconds=60)

    response = await post_verify(client, code=await request_code())

    assert response.status_code == 200


async def test_new_code_replaces_the_earlier_one(client, request_code, clock, monkeypatch):
    first_code = await request_code()
    clock.advance_time(seconds=60)
    monkeypatch.setattr("secrets.randbelow", lambda _upper_bound: int(get_wrong_code(first_code)))
    await request_code()

    response = await post_verify(client, code=first_code)

    assert response.status_code == 401


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "", "GMT+02:00", "Europe", "../UTC", "a\0"])
async def test_unknown_time_zone_means_utc(client, request_code, time_zone):
    response = await post_verify(client, code=await request_code(), timeZone=time_zone)

    usage = response.json()["account"]["usage"]
    assert usage["personaMessages"]["resetsAt"] == "2040-03-16T00:00:00Z"


@pytest.mark.parametrize("credentials", [{}, {"code": "123456", "password": "a password"}])
async def test_exactly_one_credential_is_required(client, credentials):
    response = await post_verify(client, **credentials)

    assert response.json() == {"code": "invalid_request", "message": "body: code_or_password"}
