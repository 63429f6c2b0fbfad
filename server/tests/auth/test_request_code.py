import pytest
from aiosmtplib.email import extract_recipients
from hypothesis import given, reject
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from app.auth.fields import Email
from app.core.mailer import build_email
from tests.support.auth_requests import EMAIL, post_code_request
from tests.support.responses import get_error
from tests.support.tables import read_all_rows


@pytest.mark.parametrize(
    ("locale", "subject", "lifetime"),
    [
        ("en", "Your Umbral code", "10 minutes"),
        ("mk", "Твојот код за Umbral", "10 минути"),
        ("it", "Il tuo codice Umbral", "10 minuti"),
        ("es", "Tu código de Umbral", "10 minutos"),
        ("de", "Dein Code für Umbral", "10 Minuten"),
    ],
)
async def test_email_is_in_the_requested_language(client, smtp_sink, locale, subject, lifetime):
    await post_code_request(client, locale=locale)

    [email] = smtp_sink.emails
    assert email.subject == subject
    assert lifetime in email.body


@pytest.mark.parametrize(
    ("email", "recipient"),
    [
        ("  Ana@Example.COM ", "ana@example.com"),
        ("o'neil+umbral@example.com", "o'neil+umbral@example.com"),
        ("ana@bücher.example.com", "ana@xn--bcher-kva.example.com"),
        ("Ана@example.com", "ана@example.com"),
    ],
)
async def test_email_goes_to_the_normalized_address(client, smtp_sink, email, recipient):
    await post_code_request(client, email)

    assert [received.recipient for received in smtp_sink.emails] == [recipient]


@pytest.mark.parametrize(
    "email",
    [
        "",
        "ana",
        "ana@example.com, ben@example.com",
        "ana@example.com\r\nBcc: ben@example.com",
        "=?utf-8?q?ben?=@example.com",
        pytest.param(f"{'a' * 300}@example.com", id="too long"),
        pytest.param(f"{'Ⱥ' * 110}@example.com", id="too long in lowercase"),
    ],
)
async def test_invalid_address_is_rejected(client, email):
    response = await post_code_request(client, email)

    assert get_error(response) == (422, "invalid_request")


async def test_code_keeps_its_leading_zeros(request_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _upper_bound: 42)

    assert await request_code() == "000042"


async def test_response_is_the_same_for_known_and_unknown_addresses(client, account):
    known = await post_code_request(client, account.email)
    unknown = await post_code_request(client, "unknown@example.com")

    assert (known.status_code, known.headers) == (unknown.status_code, unknown.headers)
    assert known.status_code == 204


async def test_database_holds_neither_the_code_nor_the_address(context, request_code):
    code = await request_code()

    tables = await read_all_rows(context)

    values = {str(value) for rows in tables.values() for row in rows for value in row.values()}
    assert set(tables) == {"email_codes", "email_counters"}
    assert values.isdisjoint({code, EMAIL})


@hypothesis_settings(derandomize=True, deadline=None, database=None, max_examples=200)
@given(local_part=st.text("aZ9.+-_'=?!%/{|жÉ", min_size=1, max_size=64))
def test_accepted_address_is_the_only_recipient_in_the_header(local_part):
    try:
        email = TypeAdapter(Email).validate_python(f"{local_part}@example.com")
    except ValidationError:
        reject()

    message = build_email("umbral@example.com", email, "Subject", "Body")

    assert extract_recipients(message) == [email]
