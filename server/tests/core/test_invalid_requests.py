import json

import pytest

from app.core.schemas import MAX_BODY_BYTES
from tests.support.ai_requests import post_request
from tests.support.auth_requests import build_verify_body, post_verify
from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("size", "expected_status"), [(MAX_BODY_BYTES, 422), (MAX_BODY_BYTES + 1, 413)]
)
async def test_body_is_limited_to_one_mebibyte(client, size, expected_status):
    response = await client.post("/auth/verify", content=b" " * size, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_oversized_body_without_a_length_is_refused(client):
    async def generate_chunks():
        for _ in range(2):
            yield b" " * MAX_BODY_BYTES

    response = await client.post("/auth/verify", content=generate_chunks(), headers=JSON_HEADERS)

    assert (response.status_code, response.text) == (413, "Content Too Large")


async def test_validation_error_names_the_field_and_echoes_no_input(client):
    response = await post_verify(client, password="secret " * 20)

    assert response.json() == {
        "code": "invalid_request",
        "message": "body.password: string_too_long",
    }


async def test_validation_error_echoes_no_dictionary_key(client, account):
    response = await post_request(client, account, "/interpret", associations={"my mother": 1})

    assert response.json()["message"] == "body.associations: string_type"


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b'{"email": "\xff"}', b"[" * 100_000, b"9" * 10_000],
    ids=["empty", "truncated", "array", "invalid UTF-8", "deeply nested", "huge integer"],
)
async def test_malformed_body_is_an_invalid_request(client, content):
    response = await client.post("/auth/verify", content=content, headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"email": "a\ud800@example.com", "password": "a password"}, 422),
        ({"email": "a\0@example.com", "password": "a password"}, 422),
        ({"password": "a password\ud800"}, 422),
        ({"password": "a password\0"}, 401),
        ({"code": "12345\ud800"}, 422),
        ({"code": "12345\0"}, 422),
        ({"code": "123456", "timeZone": "\ud800"}, 401),
    ],
)
async def test_lone_surrogate_or_nul_is_a_client_error(client, fields, expected_status):
    content = json.dumps(build_verify_body(**fields))

    response = await client.post("/auth/verify", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "purchase_token",
    ["", "a\0", "a\ud800", "a" * 2001],
    ids=["empty", "NUL", "lone surrogate", "too long"],
)
async def test_unstorable_purchase_token_is_an_invalid_request(client, account, purchase_token):
    headers = JSON_HEADERS | account.headers
    content = json.dumps({"store": "google", "purchaseToken": purchase_token})

    response = await client.put("/account/subscription", content=content, headers=headers)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("path", ["/unknown", "/docs", "/dev/provider-requests"])
async def test_unknown_path_is_not_found(client, path):
    assert get_error(await client.get(path)) == (404, "not_found")
