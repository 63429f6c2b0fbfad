import pytest

from tests.support.auth_requests import EMAIL, get_wrong_code, post_verify
from tests.support.tables import read_all_rows


async def post_form(client, action, locale="en", **fields):
    form = {"action": action, "email": EMAIL} | fields
    return await client.post("/delete-account", params={"locale": locale}, data=form)


@pytest.fixture
def request_deletion_code(client, smtp_sink):
    async def request_deletion_code():
        await post_form(client, "send_code")
        return smtp_sink.emails[-1].code

    return request_deletion_code


async def test_emailed_code_deletes_every_row(
    client, context, create_account, request_deletion_code
):
    await create_account("premium", email=EMAIL)

    response = await post_form(client, "delete", code=await request_deletion_code())

    assert "<h1>Deletion complete</h1>" in response.text
    assert await read_all_rows(context) == {}


async def test_email_names_the_deletion_in_the_language_of_the_page(client, smtp_sink):
    await post_form(client, "send_code", locale="de")

    assert smtp_sink.emails[0].subject == "Dein Code zum Löschen deines Umbral-Kontos"


async def test_wrong_code_keeps_the_account(client, create_account, request_deletion_code):
    account = await create_account(email=EMAIL)

    await post_form(client, "delete", code=get_wrong_code(await request_deletion_code()))

    assert (await client.get("/account", headers=account.headers)).status_code == 200


@pytest.mark.parametrize("code", ["123456", "12", "", "\0"])
async def test_invalid_code_shows_an_error(client, code):
    response = await post_form(client, "delete", code=code)

    assert "That code is wrong or has expired." in response.text


async def test_sign_in_code_does_not_delete(client, request_code):
    response = await post_form(client, "delete", code=await request_code())

    assert response.status_code == 401


async def test_deletion_code_does_not_sign_in(client, request_deletion_code):
    response = await post_verify(client, code=await request_deletion_code())

    assert response.status_code == 401


async def test_form_does_not_reveal_whether_an_account_exists(client, create_account, clock):
    without_account = await post_form(client, "send_code")
    await create_account(email=EMAIL)
    clock.advance_time(seconds=60)

    with_account = await post_form(client, "send_code")

    assert with_account.text == without_account.text


async def test_invalid_address_is_kept_as_text_beside_its_error(client):
    response = await post_form(client, "send_code", email='"><b>ana')

    assert 'value="&#34;&gt;&lt;b&gt;ana"' in response.text
    assert "Enter a complete email address" in response.text


async def test_early_resend_shows_the_delay_beside_the_code_input(client, request_deletion_code):
    await request_deletion_code()

    response = await post_form(client, "send_code")

    assert "Try again in 1 min." in response.text
    assert 'name="code"' in response.text


@pytest.mark.parametrize("settings_overrides", [{"auth_address_limit": "1/hour"}])
async def test_form_is_limited_by_client_address(client):
    await post_form(client, "send_code")

    response = await post_form(client, "send_code", email="ben@example.com")

    assert response.status_code == 429
    assert "Too many requests." in response.text
