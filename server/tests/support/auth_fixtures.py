import pytest

from app.auth.passwords import hash_password
from tests.support.auth_requests import EMAIL, PASSWORD, post_code_request, post_verify


@pytest.fixture
def request_code(client, smtp_sink):
    async def request_code(email=EMAIL):
        (await post_code_request(client, email)).raise_for_status()
        return smtp_sink.emails[-1].code

    return request_code


@pytest.fixture
def sign_in_with_code(client, request_code):
    """Return a function that signs EMAIL in and returns the Authorization header."""

    async def sign_in_with_code():
        response = await post_verify(client, code=await request_code())
        return {"Authorization": f"Bearer {response.json()['token']}"}

    return sign_in_with_code


@pytest.fixture
async def password_account(create_account):
    return await create_account(email=EMAIL, password_hash=await hash_password(PASSWORD))
