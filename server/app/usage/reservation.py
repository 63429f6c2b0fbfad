"""Charges a request against a quota before the work starts, and refunds it on failure."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime

from sqlalchemy import case, or_, update
from sqlalchemy.dialects.postgresql import insert

from app.accounts.models import Account
from app.context import AppContext
from app.usage.models import UsageCounter
from app.usage.quotas import Quota


@asynccontextmanager
async def reserve_usage(context: AppContext, account: Account, quota: Quota) -> AsyncIterator[None]:
    """Count one request or raise `quota.error_class`. The block holds no database connection.

    An exception in the block refunds the request. A cancellation does not: otherwise a client
    could read a reply and disconnect before its last chunk, without limit.
    """
    resets_at = await _increment_counter(context, account, quota)
    try:
        yield
    except Exception:
        # The shield completes the refund even if the client disconnects during it.
        await asyncio.shield(_decrement_counter(context, account, quota, resets_at))
        raise


async def _increment_counter(context: AppContext, account: Account, quota: Quota) -> datetime:
    """Check and increment in one statement, so that the limit holds across processes."""
    now = context.get_current_time()
    period_end = quota.get_period_end(now, account.time_zone)
    # A period whose requests were all refunded has not started.
    is_new_period = or_(UsageCounter.resets_at <= now, UsageCounter.request_count == 0)
    statement = (
        insert(UsageCounter)
        .values(account_id=account.id, kind=quota.kind, request_count=1, resets_at=period_end)
        .on_conflict_do_update(
            index_elements=[UsageCounter.account_id, UsageCounter.kind],
            set_={
                "request_count": case((is_new_period, 1), else_=UsageCounter.request_count + 1),
                "resets_at": case((is_new_period, period_end), else_=UsageCounter.resets_at),
            },
            where=None
            if quota.limit is None
            else or_(is_new_period, UsageCounter.request_count < quota.limit),
        )
        .returning(UsageCounter.resets_at)
    )
    async with context.session_factory.begin() as session:
        resets_at = await session.scalar(statement)
    if resets_at is None:
        raise quota.error_class
    return resets_at


async def _decrement_counter(
    context: AppContext, account: Account, quota: Quota, resets_at: datetime
) -> None:
    statement = (
        update(UsageCounter)
        .where(
            UsageCounter.account_id == account.id,
            UsageCounter.kind == quota.kind,
            # A request that fails after its period has ended must not credit the next period.
            UsageCounter.resets_at == resets_at,
        )
        .values(request_count=UsageCounter.request_count - 1)
    )
    async with context.session_factory.begin() as session:
        await session.execute(statement)
