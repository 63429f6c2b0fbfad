import base64

import pytest
from jose import jwt

from tests.support.responses import get_error


async def test_sign_out_revokes_the_token(client, sign_in_with_code):
    headers = await sign_in_with_code()

    await client.post("/auth/sign-out", headers=headers)

    assert get_error(await client.get("/account", headers=headers)) == (401, "unauthorized")


async def test_sign_out_keeps_other_tokens(client, sign_in_with_code):
    other_headers = await sign_in_with_code()

    await client.post("/auth/sign-out", headers=await sign_in_with_code())

    assert (await client.get("/account", headers=other_headers)).status_code == 200


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(179, 200), (180, 401)])
async def test_token_lasts_180_days(client, account, clock, elapsed_days, expected_status):
    clock.advance_time(days=elapsed_days)

    response = await client.get("/account", headers=account.headers)

    assert response.status_code == expected_status


async def test_token_signed_with_another_secret_is_rejected(client, account):
    account.token = jwt.encode(jwt.get_unverified_claims(account.token), "another-secret")

    response = await client.get("/account", headers=account.headers)

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize(
    "token",
    [b"text", b"a.b.c", "жетон".encode(), base64.urlsafe_b64encode(b"[" * 3000) + b".e30.e30"],
    ids=["no segments", "invalid segments", "non-ASCII", "deeply nested header"],
)
async def test_malformed_token_is_rejected(client, token):
    response = await client.get("/account", headers={"Authorization": b"Bearer " + token})

    assert get_error(response) == (401, "unauthorized")
