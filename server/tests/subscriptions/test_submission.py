import asyncio

import pytest
from fastapi import Response

from tests.support.responses import get_error
from tests.support.store_requests import get_entitlement, put_purchase


@pytest.mark.parametrize("state", ["active", "grace_period", "cancelled"])
async def test_paid_purchase_grants_premium_until_its_expiry(client, account, store, state):
    store.add_purchase(account.id, state=state)

    body = (await put_purchase(client, account, store.name)).json()

    assert body["entitlement"] == "premium"
    assert body["entitlementExpiresAt"] == "2040-04-14T12:00:00Z"


@pytest.mark.parametrize("state", ["expired", "revoked", "billing_retry"])
async def test_unpaid_purchase_is_rejected(client, account, store, state):
    store.add_purchase(account.id, state=state)

    response = await put_purchase(client, account, store.name)

    assert get_error(response) == (400, "purchase_invalid")


async def test_cancelled_purchase_is_rejected_after_its_paid_period(client, account, store, clock):
    store.add_purchase(account.id, state="cancelled", expires_at=clock.now)

    response = await put_purchase(client, account, store.name)

    assert get_error(response) == (400, "purchase_invalid")


async def test_another_product_is_rejected(client, account, store):
    store.add_purchase(account.id, product_id="another_product")

    response = await put_purchase(client, account, store.name)

    assert get_error(response) == (400, "purchase_invalid")


async def test_unknown_token_is_rejected(client, account, store):
    response = await put_purchase(client, account, store.name)

    assert get_error(response) == (400, "purchase_invalid")


@pytest.mark.parametrize("token_template", ["fake:{account_id}:1", "..", "1/2?a=b"])
async def test_malformed_token_is_rejected_without_a_store_call(
    client, account, store, token_template
):
    purchase_token = token_template.format(account_id=account.id)

    response = await put_purchase(client, account, store.name, purchase_token)

    assert get_error(response) == (400, "purchase_invalid")
    assert store.request_paths == []


@pytest.mark.parametrize("status_code", [401, 429, 500, 200])
async def test_unusable_store_response_is_an_outage(client, account, store, status_code):
    store.outage_response = Response("<html>", status_code)

    response = await put_purchase(client, account, store.name)

    assert get_error(response) == (503, "store_unavailable")


async def test_store_timeout_is_an_outage(client, account, store, monkeypatch):
    monkeypatch.setattr("app.subscriptions.store_requests.STORE_TIMEOUT_SECONDS", 0)

    response = await put_purchase(client, account, store.name)

    assert get_error(response) == (503, "store_unavailable")


async def test_store_without_credentials_rejects_purchases(client, account, purchase_verifiers):
    purchase_verifiers.clear()

    response = await put_purchase(client, account, "apple", f"fake:{account.id}:1")

    assert get_error(response) == (400, "purchase_invalid")


async def test_rejected_purchase_keeps_the_current_subscription(client, create_account):
    account = await create_account("premium")

    await put_purchase(client, account, "google", "unknown")

    assert await get_entitlement(client, account) == "premium"


async def test_concurrent_submissions_of_one_purchase_all_succeed(client, account, store):
    store.add_purchase(account.id)

    responses = await asyncio.gather(*(put_purchase(client, account, store.name) for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4
