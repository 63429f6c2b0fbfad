from tests.support.ai_requests import post_request


async def test_account_must_not_be_cached(client, create_account):
    account = await create_account()

    response = await client.get("/account", headers=account.headers)

    assert response.headers["Cache-Control"] == "no-store"


async def test_interpretation_must_not_be_cached(client, create_account):
    response = await post_request(client, await create_account(), "/interpret")

    assert response.headers["Cache-Control"] == "no-store"
