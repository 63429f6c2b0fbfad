"""Maps each kind of request and entitlement to its counter, limit, period and error."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from app.core.errors import ApiError
from app.core.schemas import Entitlement
from app.usage.errors import (
    FairUseLimitReachedError,
    InterpretationLimitReachedError,
    MessageLimitReachedError,
    NarrativeLimitReachedError,
)
from app.usage.models import UsageKind
from app.usage.periods import get_next_day_start, get_next_month_start
from app.usage.plans import (
    NARRATIVES_PER_DAY,
    REPORTS_PER_DAY,
    SUGGESTIONS_PER_DAY,
    get_plan_limits,
)


@dataclass(frozen=True)
class Quota:
    """A `limit` of None counts requests without rejecting any."""

    kind: UsageKind
    limit: int | None
    get_period_end: Callable[[datetime, str], datetime] = get_next_day_start
    error_class: type[ApiError] = FairUseLimitReachedError


SUGGESTION_QUOTA = Quota("suggestion", SUGGESTIONS_PER_DAY)
REPORT_QUOTA = Quota("report", REPORTS_PER_DAY)


def get_message_quota(entitlement: Entitlement) -> Quota:
    return Quota(
        "persona_message",
        get_plan_limits(entitlement).messages_per_day,
        error_class=MessageLimitReachedError if entitlement == "free" else FairUseLimitReachedError,
    )


def get_interpretation_quota(entitlement: Entitlement) -> Quota:
    return Quota(
        "interpretation",
        get_plan_limits(entitlement).interpretations_per_month,
        get_period_end=get_next_month_start,
        error_class=InterpretationLimitReachedError,
    )


def get_narrative_quota(entitlement: Entitlement) -> Quota:
    interval_days = get_plan_limits(entitlement).narrative_interval_days
    if interval_days is None:
        return Quota("narrative", NARRATIVES_PER_DAY)
    return Quota(
        "weekly_narrative",
        limit=1,
        get_period_end=lambda now, _time_zone: now + timedelta(days=interval_days),
        error_class=NarrativeLimitReachedError,
    )
