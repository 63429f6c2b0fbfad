from app.auth.passwords import hash_password
from app.auth.tokens import issue_token
from tests.support.auth_requests import EMAIL, PASSWORD, post_verify
from tests.support.responses import get_error


async def test_correct_password_signs_in(client, password_account):
    response = await post_verify(client, password=PASSWORD)

    assert response.json()["account"]["id"] == str(password_account.id)


async def test_wrong_password_is_rejected(client, password_account):
    response = await post_verify(client, password="wrong")

    assert get_error(response) == (401, "invalid_credentials")


async def test_rejection_does_not_reveal_whether_an_account_exists(
    client, password_account, account
):
    emails = [password_account.email, account.email, "unknown@example.com"]

    responses = [await post_verify(client, email=email, password="wrong") for email in emails]

    assert len({(response.status_code, response.text) for response in responses}) == 1


async def test_composed_and_decomposed_accents_are_the_same_password(client, create_account):
    await create_account(email=EMAIL, password_hash=await hash_password("contrase\u00f1a"))

    response = await post_verify(client, password="contrasen\u0303a")

    assert response.status_code == 200


async def test_password_that_changes_during_sign_in_is_rejected(
    client, password_account, monkeypatch
):
    async def change_password_and_issue_token(*arguments):
        body = {"password": "a new password", "currentPassword": PASSWORD}
        await client.put("/account/password", json=body, headers=password_account.headers)
        return await issue_token(*arguments)

    monkeypatch.setattr("app.auth.service.issue_token", change_password_and_issue_token)

    response = await post_verify(client, password=PASSWORD)

    assert get_error(response) == (401, "invalid_credentials")
