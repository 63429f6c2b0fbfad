"""Deletes expired codes, counters and sessions. Queries ignore them in the meantime."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from sqlalchemy import delete
from sqlalchemy.exc import SQLAlchemyError

from app.auth.models import AuthSession, EmailCode, EmailCounter
from app.context import AppContext

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL_SECONDS = 600


@asynccontextmanager
async def run_periodic_cleanup(
    context: AppContext, interval_seconds: float = CLEANUP_INTERVAL_SECONDS
) -> AsyncIterator[None]:
    task = asyncio.create_task(_repeat_cleanup(context, interval_seconds))
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task


async def delete_expired_rows(context: AppContext) -> None:
    now = context.get_current_time()
    for model in (EmailCode, EmailCounter, AuthSession):
        async with context.session_factory.begin() as session:
            await session.execute(delete(model).where(model.expires_at <= now))


async def _repeat_cleanup(context: AppContext, interval_seconds: float) -> None:
    while True:
        await asyncio.sleep(interval_seconds)
        try:
            await delete_expired_rows(context)
        except SQLAlchemyError as error:
            logger.error("Deleting expired rows failed with %s", type(error).__name__)
