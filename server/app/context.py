"""The objects that service functions share, and the route dependency that supplies them."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Annotated

import httpx
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from app.core.settings import Settings
from app.subscriptions.verifier import PurchaseVerifier, Store


def get_utc_now() -> datetime:
    return datetime.now(UTC)


@dataclass(frozen=True)
class ServerDependencies:
    """What an entry point hands to `create_app`."""

    purchase_verifiers: Mapping[Store, PurchaseVerifier]
    get_current_time: Callable[[], datetime] = get_utc_now


@dataclass(frozen=True)
class AppContext:
    """Services open short transactions with `session_factory.begin()`.

    There is no per-request session, because it would hold a connection through a provider call.
    """

    settings: Settings
    session_factory: async_sessionmaker[AsyncSession]
    model_http_client: httpx.AsyncClient
    purchase_verifiers: Mapping[Store, PurchaseVerifier]
    get_current_time: Callable[[], datetime]


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
