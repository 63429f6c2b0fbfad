import pytest

from app.accounts.service import delete_account
from app.core.database import Base
from tests.support.ai_requests import post_request
from tests.support.auth_requests import EMAIL
from tests.support.responses import get_error
from tests.support.store_requests import put_purchase
from tests.support.tables import read_all_rows


@pytest.fixture
def create_account_in_every_table(client, context, create_account, request_code, model_provider):
    async def create_account_in_every_table():
        account = await create_account("premium")
        await request_code(account.email)
        await post_request(client, account, "/chat")
        await post_request(client, account, "/reports")
        assert set(await read_all_rows(context)) == set(Base.metadata.tables)
        return account

    return create_account_in_every_table


async def test_deletion_removes_every_row(client, context, create_account_in_every_table):
    account = await create_account_in_every_table()

    await client.delete("/account", headers=account.headers)

    assert await read_all_rows(context) == {}


async def test_deletion_keeps_the_rows_of_other_accounts(
    client, context, create_account_in_every_table
):
    await create_account_in_every_table()
    expected = await read_all_rows(context)
    account = await create_account_in_every_table()

    await client.delete("/account", headers=account.headers)

    assert await read_all_rows(context) == expected


async def test_deletion_revokes_other_tokens(client, sign_in_with_code):
    other_headers = await sign_in_with_code()

    await client.delete("/account", headers=await sign_in_with_code())

    assert get_error(await client.get("/account", headers=other_headers)) == (401, "unauthorized")


async def test_request_in_progress_during_deletion_is_unauthorized(
    client, context, create_account, fake_store, monkeypatch
):
    account = await create_account(email=EMAIL)
    verify_purchase = fake_store.verify_purchase

    async def delete_account_and_verify_purchase(purchase_token):
        await delete_account(context, EMAIL)
        return await verify_purchase(purchase_token)

    monkeypatch.setattr(fake_store, "verify_purchase", delete_account_and_verify_purchase)

    response = await put_purchase(client, account, "apple", f"fake:{account.id}:1")

    assert get_error(response) == (401, "unauthorized")
