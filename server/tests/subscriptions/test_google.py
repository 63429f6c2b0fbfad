import pytest
from fastapi import Response

from tests.support.responses import get_error
from tests.support.store_requests import get_entitlement, put_purchase


async def test_new_purchase_is_acknowledged_once(client, account, google):
    purchase = google.add_purchase(account.id)

    await put_purchase(client, account, "google")
    await put_purchase(client, account, "google")

    assert purchase.is_acknowledged
    assert sum(path.endswith(":acknowledge") for path in google.request_paths) == 1


async def test_purchase_of_another_account_is_not_acknowledged(
    client, account, create_account, google
):
    purchase = google.add_purchase((await create_account()).id)

    await put_purchase(client, account, "google")

    assert not purchase.is_acknowledged


async def test_failed_acknowledgement_grants_nothing(client, account, google):
    google.add_purchase(account.id)
    google.acknowledgement_status = 503

    response = await put_purchase(client, account, "google")

    assert get_error(response) == (503, "store_unavailable")
    assert await get_entitlement(client, account) == "free"


@pytest.mark.parametrize("state", ["pending", "paused"])
async def test_inactive_purchase_is_rejected(client, account, google, state):
    google.add_purchase(account.id, state=state)

    response = await put_purchase(client, account, "google")

    assert get_error(response) == (400, "purchase_invalid")


async def test_status_410_ends_access(client, account, google, clock):
    google.add_purchase(account.id)
    await put_purchase(client, account, "google")
    google.outage_response = Response(status_code=410)

    clock.advance_time(hours=1)

    assert await get_entitlement(client, account) == "free"


@pytest.mark.parametrize(("lifetime_seconds", "expected_count"), [(3599, 1), (0, 2)])
async def test_access_token_is_reused_until_it_expires(
    client, account, google, lifetime_seconds, expected_count
):
    google.access_token_lifetime_seconds = lifetime_seconds

    await put_purchase(client, account, "google")
    await put_purchase(client, account, "google")

    assert google.request_paths.count("/token") == expected_count


async def test_rejected_access_token_is_replaced_for_the_next_request(client, account, google):
    google.add_purchase(account.id)
    await put_purchase(client, account, "google")
    google.access_tokens.clear()

    responses = [await put_purchase(client, account, "google") for _ in range(2)]

    assert [response.status_code for response in responses] == [503, 200]
