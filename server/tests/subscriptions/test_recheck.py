from datetime import timedelta

import pytest
from fastapi import Response

from tests.support.ai_requests import post_request
from tests.support.responses import get_error
from tests.support.store_requests import get_entitlement, put_purchase


@pytest.fixture
async def purchase(client, account, store):
    purchase = store.add_purchase(account.id)
    (await put_purchase(client, account, store.name)).raise_for_status()
    return purchase


@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(59, "premium"), (60, "free")])
async def test_refund_ends_access_at_the_hourly_check(
    client, account, purchase, clock, elapsed_minutes, expected
):
    purchase.state = "revoked"

    clock.advance_time(minutes=elapsed_minutes)

    assert await get_entitlement(client, account) == expected


async def test_premium_call_asks_the_store_when_a_check_is_due(client, account, purchase, clock):
    purchase.state = "revoked"
    clock.advance_time(hours=1)

    response = await post_request(client, account, "/chat", personaId="wise")

    assert get_error(response) == (402, "persona_locked")


async def test_renewal_is_found_at_expiry_despite_a_recent_check(client, account, purchase, clock):
    clock.now = purchase.expires_at - timedelta(seconds=1)
    await get_entitlement(client, account)
    purchase.expires_at += timedelta(days=30)

    clock.advance_time(seconds=1)

    assert await get_entitlement(client, account) == "premium"


async def test_access_ends_at_expiry_without_a_renewal(client, account, purchase, clock):
    clock.now = purchase.expires_at

    assert await get_entitlement(client, account) == "free"


async def test_late_renewal_is_found_after_a_minute(client, account, purchase, clock):
    clock.now = purchase.expires_at
    await get_entitlement(client, account)
    purchase.expires_at += timedelta(days=30)

    clock.advance_time(minutes=1)

    assert await get_entitlement(client, account) == "premium"


@pytest.mark.parametrize(("elapsed_days", "expected"), [(29, "premium"), (30, "free")])
async def test_outage_keeps_only_the_paid_period(
    client, account, store, purchase, clock, elapsed_days, expected
):
    store.outage_response = Response(status_code=503)

    clock.advance_time(days=elapsed_days)

    assert await get_entitlement(client, account) == expected


@pytest.mark.parametrize(
    "outage_response", [None, Response(status_code=503)], ids=["success", "outage"]
)
async def test_request_just_after_a_check_makes_no_store_call(
    client, account, store, purchase, clock, outage_response
):
    store.outage_response = outage_response
    clock.advance_time(hours=1)
    await get_entitlement(client, account)
    store.request_paths.clear()

    await get_entitlement(client, account)

    assert store.request_paths == []


async def test_missing_credentials_keep_the_paid_period(
    client, create_account, purchase_verifiers, clock
):
    account = await create_account("premium")
    purchase_verifiers.clear()

    clock.advance_time(hours=1)

    assert await get_entitlement(client, account) == "premium"
