"""Rate limiting by email address. The counters are in PostgreSQL, so all processes share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.auth.keyed_hash import compute_keyed_hash
from app.auth.models import EmailCounter
from app.context import AppContext
from app.core.errors import RateLimitedError


@dataclass(frozen=True)
class EmailLimit:
    name: str
    max_request_count: int
    window: timedelta


async def enforce_email_limits(context: AppContext, email: str, *limits: EmailLimit) -> None:
    """Count one request against every limit, or count none and raise RateLimitedError."""
    now = context.get_current_time()
    email_hash = compute_keyed_hash(context.settings, email)
    async with context.session_factory.begin() as session:
        retry_times = []
        for limit in limits:
            counter = await _increment_counter(session, email_hash, limit, now)
            if counter.request_count > limit.max_request_count:
                retry_times.append(counter.expires_at)
        if retry_times:
            raise RateLimitedError(math.ceil((max(retry_times) - now).total_seconds()))


async def reset_email_limit(context: AppContext, email: str, limit: EmailLimit) -> None:
    statement = delete(EmailCounter).where(
        EmailCounter.email_hash == compute_keyed_hash(context.settings, email),
        EmailCounter.limit_name == limit.name,
    )
    async with context.session_factory.begin() as session:
        await session.execute(statement)


async def _increment_counter(
    session: AsyncSession, email_hash: str, limit: EmailLimit, now: datetime
) -> EmailCounter:
    window_end = now + limit.window
    is_expired = EmailCounter.expires_at <= now
    statement = (
        insert(EmailCounter)
        .values(
            email_hash=email_hash, limit_name=limit.name, request_count=1, expires_at=window_end
        )
        .on_conflict_do_update(
            index_elements=[EmailCounter.email_hash, EmailCounter.limit_name],
            set_={
                "request_count": case((is_expired, 1), else_=EmailCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=EmailCounter.expires_at),
            },
        )
        .returning(EmailCounter)
    )
    return (await session.scalars(statement)).one()
