"""Builds the FastAPI application from settings and injected dependencies."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from app.account_routes import account_router
from app.ai_routes import ai_router
from app.auth.cleanup import run_periodic_cleanup
from app.context import AppContext, ServerDependencies
from app.core.address_limit import create_address_limit
from app.core.cache_control import NoStoreMiddleware
from app.core.database import create_database_engine
from app.core.error_handlers import register_error_handlers
from app.core.errors import InvalidRequestError, ServiceUnavailableError, describe_errors
from app.core.schemas import MAX_BODY_BYTES
from app.core.settings import Settings
from app.health.router import router as health_router
from app.llm.http_client import create_model_http_client


def create_app(settings: Settings, dependencies: ServerDependencies) -> FastAPI:
    @asynccontextmanager
    async def manage_context(app: FastAPI) -> AsyncIterator[None]:
        engine = create_database_engine(settings.database_url)
        async with create_model_http_client(settings) as model_http_client:
            app.state.context = AppContext(
                settings=settings,
                session_factory=async_sessionmaker(engine, expire_on_commit=False),
                model_http_client=model_http_client,
                purchase_verifiers=dependencies.purchase_verifiers,
                get_current_time=dependencies.get_current_time,
            )
            async with run_periodic_cleanup(app.state.context):
                yield
        await engine.dispose()

    app = FastAPI(
        title="Umbral API",
        version="1.0.0",
        lifespan=manage_context,
        # The interactive docs load scripts from a third-party CDN.
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            **describe_errors(InvalidRequestError, ServiceUnavailableError),
            413: {
                "description": "The request body exceeds 1 MiB.",
                "content": {"text/plain": {"schema": {"type": "string"}}},
            },
        },
    )
    app.state.enforce_address_limit = create_address_limit(settings.auth_address_limit)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    app.include_router(health_router)
    app.include_router(account_router)
    app.include_router(ai_router)
    return app
