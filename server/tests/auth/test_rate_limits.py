import httpx
import pytest

from tests.support.auth_requests import PASSWORD, post_code_request, post_verify
from tests.support.responses import get_error

ONE_REQUEST_PER_ADDRESS = {"auth_address_limit": "1/hour"}


async def test_resend_within_60_seconds_gives_the_remaining_delay(client, request_code, clock):
    await request_code()
    clock.advance_time(seconds=15)

    response = await post_code_request(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "45"


async def test_refused_resend_keeps_the_earlier_code(client, request_code):
    code = await request_code()
    await post_code_request(client)

    response = await post_verify(client, code=code)

    assert response.status_code == 200


async def test_refused_resends_count_against_no_limit(client, clock):
    for _ in range(12):
        await post_code_request(client)
    clock.advance_time(seconds=60)

    response = await post_code_request(client)

    assert response.status_code == 204


async def test_used_code_ends_the_resend_delay(client, sign_in_with_code):
    await sign_in_with_code()

    response = await post_code_request(client)

    assert response.status_code == 204


@pytest.mark.parametrize(
    ("code_count", "interval_minutes", "expected_delay_minutes"),
    [pytest.param(10, 1, 50, id="hour"), pytest.param(20, 60, 240, id="day")],
)
async def test_codes_are_limited_per_window(
    client, request_code, clock, code_count, interval_minutes, expected_delay_minutes
):
    for _ in range(code_count):
        await request_code()
        clock.advance_time(minutes=interval_minutes)

    response = await post_code_request(client)

    assert response.headers["Retry-After"] == str(expected_delay_minutes * 60)


@pytest.fixture
async def exhausted_password_limit(client, password_account):
    for _ in range(10):
        await post_verify(client, password="wrong")


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(14, 429), (15, 200)])
async def test_ten_wrong_passwords_block_the_password_for_15_minutes(
    client, exhausted_password_limit, clock, elapsed_minutes, expected_status
):
    clock.advance_time(minutes=elapsed_minutes)

    response = await post_verify(client, password=PASSWORD)

    assert response.status_code == expected_status


async def test_new_password_set_by_code_ends_the_block(
    client, exhausted_password_limit, sign_in_with_code
):
    headers = await sign_in_with_code()
    await client.put("/account/password", json={"password": "a new password"}, headers=headers)

    response = await post_verify(client, password="a new password")

    assert response.status_code == 200


@pytest.mark.parametrize("settings_overrides", [ONE_REQUEST_PER_ADDRESS])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/request-code"),
        ("POST", "/auth/verify"),
        ("PUT", "/account/password"),
        ("PUT", "/account/subscription"),
    ],
)
async def test_route_is_limited_by_client_address(client, method, path):
    await client.request(method, path, json={})

    response = await client.request(method, path, json={})

    assert get_error(response) == (429, "rate_limited")
    assert int(response.headers["Retry-After"]) > 0


@pytest.mark.parametrize("settings_overrides", [ONE_REQUEST_PER_ADDRESS])
async def test_address_limit_does_not_affect_other_clients(app, client):
    await post_code_request(client)
    transport = httpx.ASGITransport(app, client=("127.0.0.2", 1234))

    async with httpx.AsyncClient(transport=transport, base_url=client.base_url) as other_client:
        response = await post_code_request(other_client, "ben@example.com")

    assert response.status_code == 204


@pytest.mark.parametrize("settings_overrides", [ONE_REQUEST_PER_ADDRESS])
async def test_limited_client_address_is_not_logged(client, caplog):
    await post_code_request(client)

    response = await post_code_request(client, "ben@example.com")

    assert response.status_code == 429
    assert "127.0.0.1" not in caplog.text
