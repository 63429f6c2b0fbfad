import pytest
from fastapi import Response
from fastapi.responses import JSONResponse

from tests.support.responses import get_error
from tests.support.store_requests import PURCHASE_TOKEN, put_purchase


async def test_transaction_unknown_to_production_is_found_in_the_sandbox(
    client, account, apple, apple_sandbox
):
    apple_sandbox.add_purchase(account.id)

    response = await put_purchase(client, account, "apple")

    assert response.json()["entitlement"] == "premium"


async def test_sandbox_works_before_the_first_release(client, account, apple, apple_sandbox):
    apple.outage_response = Response(status_code=401)
    apple_sandbox.add_purchase(account.id)

    response = await put_purchase(client, account, "apple")

    assert response.json()["entitlement"] == "premium"


@pytest.mark.parametrize(("status_code", "error_code"), [(404, 4040002), (500, 5000001)])
async def test_retryable_error_is_an_outage(client, account, apple, status_code, error_code):
    apple.outage_response = JSONResponse({"errorCode": error_code}, status_code)

    response = await put_purchase(client, account, "apple")

    assert get_error(response) == (503, "store_unavailable")


async def test_transaction_of_another_app_is_rejected(client, account, apple):
    apple.bundle_id = "com.example.other"
    apple.add_purchase(account.id)

    response = await put_purchase(client, account, "apple")

    assert get_error(response) == (400, "purchase_invalid")


async def test_outage_is_logged_without_the_purchase_token(client, account, apple, caplog):
    apple.outage_response = Response(status_code=500)

    await put_purchase(client, account, "apple")

    assert "status 500" in caplog.text
    assert PURCHASE_TOKEN not in caplog.text
