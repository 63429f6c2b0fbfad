from dataclasses import dataclass
from uuid import UUID, uuid4

import httpx
import pytest

from app.accounts.models import Account
from app.auth.tokens import issue_token
from app.context import ServerDependencies
from app.core.database import Base
from app.core.settings import Settings
from app.factory import create_app
from dev.accounts import subscribe_account
from dev.databases import create_temporary_database
from dev.purchase_verifier import FakePurchaseVerifier
from dev.smtp_sink import SmtpSink
from tests.support.clock import FakeClock

pytest_plugins = ["tests.support.auth_fixtures", "tests.support.provider_fixtures"]


@dataclass
class SignedInAccount:
    id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


@pytest.fixture(scope="session", autouse=True)
def ignore_shell_settings():
    """Keep the real services and credentials of the developer's shell out of the tests."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for field_name in Settings.model_fields.keys() - {"database_url"}:
            monkeypatch.delenv(field_name.upper(), raising=False)
        yield


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def settings_overrides():
    """Override or parametrize this fixture to change a test's settings."""
    return {}


@pytest.fixture
async def smtp_sink():
    async with SmtpSink() as sink:
        yield sink


@pytest.fixture
def fake_store(clock):
    return FakePurchaseVerifier(clock.get_current_time)


@pytest.fixture
def purchase_verifiers(fake_store):
    return {"apple": fake_store, "google": fake_store}


@pytest.fixture
def settings(database_url, model_base_url, smtp_sink, settings_overrides):
    values = {
        "database_url": database_url,
        "session_secret": "test-secret-of-at-least-32-characters",
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_sink.port,
        "smtp_sender": "umbral@example.com",
        "smtp_security": "none",
        "model_base_url": model_base_url,
        "model_name": "test-model",
        "model_provider_name": "Test Provider",
        "operator_name": "Test Operator",
        "operator_email": "operator@example.com",
        "auth_address_limit": "10000/minute",
    }
    return Settings(**values | settings_overrides)


@pytest.fixture
async def app(settings, purchase_verifiers, clock):
    dependencies = ServerDependencies(purchase_verifiers, clock.get_current_time)
    app = create_app(settings, dependencies)
    async with app.router.lifespan_context(app):
        async with app.state.context.session_factory.begin() as session:
            for table in reversed(Base.metadata.sorted_tables):
                await session.execute(table.delete())
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def client(app):
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="http://127.0.0.1") as client:
        yield client


@pytest.fixture
def create_account(context, clock):
    async def create_account(entitlement="free", **columns):
        defaults = {
            "id": uuid4(),
            "email": f"{uuid4().hex}@example.com",
            "birth_year": 1990,
            "locale": "en",
            "time_zone": "UTC",
            "created_at": clock.now,
        }
        account = Account(**defaults | columns)
        async with context.session_factory.begin() as session:
            session.add(account)
        if entitlement == "premium":
            await subscribe_account(context, account)
        return SignedInAccount(account.id, account.email, await issue_token(context, account.id))

    return create_account


@pytest.fixture
async def account(create_account):
    return await create_account()
