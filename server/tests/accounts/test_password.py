import pytest

from tests.support.auth_requests import PASSWORD, post_verify
from tests.support.responses import get_error
from tests.support.tables import read_all_rows

NEW_PASSWORD = "a new password"


async def put_password(client, headers, **fields):
    body = {"password": NEW_PASSWORD} | fields
    return await client.put("/account/password", json=body, headers=headers)


async def test_session_from_a_code_sets_a_password(client, sign_in_with_code):
    response = await put_password(client, await sign_in_with_code())

    assert response.json()["hasPassword"] is True


async def test_session_from_a_code_sets_a_password_only_once(client, sign_in_with_code):
    headers = await sign_in_with_code()
    await put_password(client, headers)

    response = await put_password(client, headers)

    assert get_error(response) == (401, "invalid_credentials")


async def test_session_from_a_code_needs_credentials_after_ten_minutes(
    client, sign_in_with_code, clock
):
    headers = await sign_in_with_code()
    clock.advance_time(minutes=10)

    response = await put_password(client, headers)

    assert get_error(response) == (401, "invalid_credentials")


async def test_session_from_a_password_needs_credentials(client, password_account):
    password_account.token = (await post_verify(client, password=PASSWORD)).json()["token"]

    response = await put_password(client, password_account.headers)

    assert get_error(response) == (401, "invalid_credentials")


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_only_the_new_password_works_after_a_change(
    client, password_account, password, expected_status
):
    await put_password(client, password_account.headers, currentPassword=PASSWORD)

    response = await post_verify(client, password=password)

    assert response.status_code == expected_status


async def test_fresh_code_replaces_a_forgotten_password(client, password_account, request_code):
    await put_password(client, password_account.headers, code=await request_code())

    response = await post_verify(client, password=NEW_PASSWORD)

    assert response.status_code == 200


@pytest.mark.parametrize("credentials", [{"currentPassword": "wrong"}, {"code": "123456"}])
async def test_wrong_credentials_are_rejected(client, password_account, credentials):
    response = await put_password(client, password_account.headers, **credentials)

    assert get_error(response) == (401, "invalid_credentials")


async def test_change_revokes_every_token_but_its_own(client, password_account, sign_in_with_code):
    headers = await sign_in_with_code()

    await put_password(client, headers)

    assert (await client.get("/account", headers=password_account.headers)).status_code == 401
    assert (await client.get("/account", headers=headers)).status_code == 200


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 200), (128, 200), (129, 422)]
)
async def test_password_has_8_to_128_characters(client, sign_in_with_code, length, expected_status):
    response = await put_password(client, await sign_in_with_code(), password="ж" * length)

    assert response.status_code == expected_status


async def test_password_is_stored_as_an_argon2id_hash(client, context, sign_in_with_code):
    await put_password(client, await sign_in_with_code())

    [account] = (await read_all_rows(context))["accounts"]
    assert account["password_hash"].startswith("$argon2id$")
