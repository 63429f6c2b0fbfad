"""Charges a request against a quota before the work starts, and refunds it on failure."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from functools import cache

from sqlalchemy import bindparam, case, or_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql.dml import ReturningInsert

from app.accounts.models import Account
from app.context import AppContext
from app.llm.errors import ProviderUnavailableError
from app.usage.models import UsageCounter
from app.usage.plans import REFUNDS_PER_DAY
from app.usage.quotas import Quota

# The provider bills a refusal or invalid output, and a client can cause either on purpose.
REFUND_QUOTA = Quota("refund", REFUNDS_PER_DAY)


@asynccontextmanager
async def reserve_usage(context: AppContext, account: Account, quota: Quota) -> AsyncIterator[None]:
    """Count one request or raise `quota.error_class`. The block holds no database connection.

    An exception in the block refunds the request. A cancellation does not: otherwise a client
    could read a reply and disconnect before its last chunk, without limit.
    """
    resets_at = await _increment_counter(context, account, quota)
    try:
        yield
    except Exception as error:
        # The shield completes the refund even if the client disconnects during it.
        await asyncio.shield(_refund_request(context, account, quota, resets_at, error))
        raise


async def _refund_request(
    context: AppContext, account: Account, quota: Quota, resets_at: datetime, error: Exception
) -> None:
    """Always refund a provider outage, and refund any other `error` within REFUND_QUOTA."""
    if not isinstance(error, ProviderUnavailableError):
        try:
            await _increment_counter(context, account, REFUND_QUOTA)
        except REFUND_QUOTA.error_class:
            return
    await _decrement_counter(context, account, quota, resets_at)


async def _increment_counter(context: AppContext, account: Account, quota: Quota) -> datetime:
    now = context.get_current_time()
    parameters = {
        "account_id": account.id,
        "kind": quota.kind,
        "resets_at": quota.get_period_end(now, account.time_zone),
        "now": now,
    }
    async with context.session_factory() as session:
        # One statement is atomic, so the round trips for BEGIN and COMMIT are not needed.
        connection = await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        resets_at = await connection.scalar(_build_increment_statement(quota.limit), parameters)
    if resets_at is None:
        raise quota.error_class
    return resets_at


@cache
def _build_increment_statement(limit: int | None) -> ReturningInsert[datetime]:
    """Check and increment in one statement, so that `limit` holds across processes."""
    statement = insert(UsageCounter).values(request_count=1)
    # A period whose requests were all refunded has not started.
    is_new_period = or_(UsageCounter.resets_at <= bindparam("now"), UsageCounter.request_count == 0)
    return statement.on_conflict_do_update(
        index_elements=[UsageCounter.account_id, UsageCounter.kind],
        set_={
            "request_count": case((is_new_period, 1), else_=UsageCounter.request_count + 1),
            "resets_at": case(
                (is_new_period, statement.excluded.resets_at), else_=UsageCounter.resets_at
            ),
        },
        where=None if limit is None else or_(is_new_period, UsageCounter.request_count < limit),
    ).returning(UsageCounter.resets_at)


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
