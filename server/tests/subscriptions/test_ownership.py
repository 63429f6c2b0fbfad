import asyncio

import pytest

from tests.support.responses import get_error
from tests.support.store_requests import get_entitlement, put_purchase


@pytest.fixture
async def other_account(create_account):
    return await create_account()


async def test_purchase_of_another_account_is_rejected(client, account, other_account, store):
    store.add_purchase(other_account.id)

    response = await put_purchase(client, account, store.name)

    assert get_error(response) == (409, "purchase_owned_by_another_account")


async def test_purchase_of_a_deleted_account_is_restored(client, account, other_account, store):
    store.add_purchase(other_account.id)
    await put_purchase(client, other_account, store.name)
    await client.delete("/account", headers=other_account.headers)

    await put_purchase(client, account, store.name)

    assert await get_entitlement(client, account) == "premium"


async def test_purchase_without_a_purchaser_serves_one_account(
    client, account, other_account, store
):
    store.add_purchase(purchaser_id=None)

    responses = await asyncio.gather(
        put_purchase(client, account, store.name), put_purchase(client, other_account, store.name)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_apple_renewal_counts_as_the_same_purchase(client, account, other_account, apple):
    apple.add_purchase(purchaser_id=None, purchase_token="1001")
    apple.add_purchase(purchaser_id=None, purchase_token="1002")
    await put_purchase(client, other_account, "apple", "1001")

    response = await put_purchase(client, account, "apple", "1002")

    assert get_error(response) == (409, "purchase_owned_by_another_account")


async def test_apple_resubscription_moves_to_the_new_purchaser(
    client, account, other_account, apple
):
    apple.add_purchase(other_account.id)
    await put_purchase(client, other_account, "apple")
    apple.add_purchase(account.id)

    await put_purchase(client, account, "apple")

    assert await get_entitlement(client, account) == "premium"
    assert await get_entitlement(client, other_account) == "free"


async def test_recheck_ends_access_when_the_store_names_another_purchaser(
    client, account, other_account, apple, clock
):
    apple.add_purchase(account.id)
    await put_purchase(client, account, "apple")
    apple.add_purchase(other_account.id)

    clock.advance_time(hours=1)

    assert await get_entitlement(client, account) == "free"
