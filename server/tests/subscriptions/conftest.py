"""Each store fixture serves a mock on loopback and points the real verifier at it."""

import pytest

from app.subscriptions.apple import ApplePurchaseVerifier
from app.subscriptions.google import GooglePurchaseVerifier
from dev.http_server import serve_app
from tests.support.mock_apple import MockApple, create_apple_settings
from tests.support.mock_google import MockGoogle, create_google_settings


@pytest.fixture
def apple_sandbox():
    return MockApple()


@pytest.fixture
async def apple(purchase_verifiers, apple_sandbox, tmp_path):
    store = MockApple()
    async with serve_app(store.app) as production_url, serve_app(apple_sandbox.app) as sandbox_url:
        settings = create_apple_settings(tmp_path)
        purchase_verifiers["apple"] = ApplePurchaseVerifier(settings, production_url, sandbox_url)
        yield store


@pytest.fixture
async def google(purchase_verifiers, tmp_path):
    store = MockGoogle()
    async with serve_app(store.app) as base_url:
        settings = create_google_settings(tmp_path, base_url)
        purchase_verifiers["google"] = GooglePurchaseVerifier(settings, base_url)
        yield store


@pytest.fixture(params=["apple", "google"])
def store(request):
    return request.getfixturevalue(request.param)
