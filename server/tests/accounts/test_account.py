from tests.support.responses import get_error


async def test_new_account_is_on_the_free_plan(client, account):
    response = await client.get("/account", headers=account.headers)

    assert response.json()["entitlement"] == "free"


async def test_get_account_requires_a_token(client):
    response = await client.get("/account")

    assert get_error(response) == (401, "unauthorized")


async def test_patch_account_stores_the_locale(client, account):
    await client.patch("/account", json={"locale": "mk"}, headers=account.headers)

    response = await client.get("/account", headers=account.headers)
    assert response.json()["locale"] == "mk"


async def test_message_usage_resets_at_midnight_in_the_account_time_zone(client, create_account):
    account = await create_account(time_zone="Europe/Skopje")

    response = await client.get("/account", headers=account.headers)

    assert response.json()["usage"]["personaMessages"]["resetsAt"] == "2040-03-15T23:00:00Z"
