"""Reads an account's usage in the current periods."""

from datetime import datetime

from sqlalchemy import select

from app.accounts.models import Account
from app.context import AppContext
from app.usage.models import UsageCounter
from app.usage.periods import get_next_day_start, get_next_month_start
from app.usage.schemas import PeriodUsage, Usage


async def get_usage(context: AppContext, account: Account) -> Usage:
    now = context.get_current_time()
    query = select(UsageCounter).where(
        UsageCounter.account_id == account.id,
        UsageCounter.resets_at > now,
        UsageCounter.request_count > 0,
    )
    async with context.session_factory.begin() as session:
        counters = {counter.kind: counter for counter in await session.scalars(query)}
    narrative_counter = counters.get("weekly_narrative")
    return Usage(
        persona_messages=_describe_period(
            counters.get("persona_message"), get_next_day_start(now, account.time_zone)
        ),
        interpretations=_describe_period(
            counters.get("interpretation"), get_next_month_start(now, account.time_zone)
        ),
        narrative_available_at=narrative_counter.resets_at if narrative_counter else None,
    )


def _describe_period(counter: UsageCounter | None, resets_at: datetime) -> PeriodUsage:
    return PeriodUsage(count=counter.request_count if counter else 0, resets_at=resets_at)
