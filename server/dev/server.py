"""Runs the production app with a stand-in for each external service."""

import os
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy import select

from app.context import AppContext, ServerDependencies, get_utc_now
from app.core.settings import Settings, load_settings
from app.factory import create_app
from app.subscriptions.models import Subscription
from dev.accounts import seed_logins
from dev.http_server import serve_app
from dev.model_provider import FakeModelProvider
from dev.purchase_verifier import FakePurchaseVerifier
from dev.routes import create_dev_router
from dev.smtp_sink import ReceivedEmail, SmtpSink

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"

DEFAULT_ENVIRONMENT = {
    "SESSION_SECRET": "development-secret-never-used-in-production",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SECURITY": "none",
    "SMTP_SENDER": "umbral@example.com",
    "MODEL_NAME": "stand-in",
    "MODEL_PROVIDER_NAME": "Example AI",
    "OPERATOR_NAME": "Example Operator",
    "OPERATOR_EMAIL": "support@example.com",
}


@asynccontextmanager
async def run_dev_server(database_url: str, host: str, port: int) -> AsyncIterator[str]:
    """Start the stand-ins and the API, and yield the API's base URL."""
    provider = FakeModelProvider()
    verifier = FakePurchaseVerifier(get_utc_now)
    async with AsyncExitStack() as stack:
        smtp_sink = await stack.enter_async_context(SmtpSink(on_email=_print_code))
        if not os.environ.get("MODEL_BASE_URL"):
            provider_url = await stack.enter_async_context(serve_app(provider.app))
            os.environ["MODEL_BASE_URL"] = f"{provider_url}/v1"
        settings = _load_dev_settings(database_url, smtp_sink.port)

        app = create_app(settings, ServerDependencies({"apple": verifier, "google": verifier}))
        app.include_router(create_dev_router(smtp_sink, provider, verifier))
        app.add_middleware(
            CORSMiddleware,
            allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After"],
        )
        await stack.enter_async_context(app.router.lifespan_context(app))
        await _restore_purchases(app.state.context, verifier)
        await seed_logins(app.state.context)
        yield await stack.enter_async_context(serve_app(app, host, port))


def _load_dev_settings(database_url: str, smtp_port: int) -> Settings:
    os.environ["DATABASE_URL"] = database_url
    for name, default in {**DEFAULT_ENVIRONMENT, "SMTP_PORT": str(smtp_port)}.items():
        os.environ[name] = os.environ.get(name) or default
    return load_settings(Settings)


async def _restore_purchases(context: AppContext, verifier: FakePurchaseVerifier) -> None:
    """Without this, a restart would renew every subscription that had expired."""
    async with context.session_factory.begin() as session:
        for subscription in await session.scalars(select(Subscription)):
            verifier.set_expiry(subscription.purchase_token, subscription.expires_at)


def _print_code(email: ReceivedEmail) -> None:
    print(f"Code for {email.recipient}: {email.code}", flush=True)
