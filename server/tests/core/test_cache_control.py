from tests.support.ai_requests import post_request


async def test_account_must_not_be_cached(client, account):
    response = await client.get("/account", headers=account.headers)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


async def test_interpretation_must_not_be_cached(client, account, model_provider):
    response = await post_request(client, account, "/interpret")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
