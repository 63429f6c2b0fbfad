from datetime import UTC, datetime, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from app.usage.periods import get_next_day_start, get_next_month_start

INSTANTS = st.integers(1_800_000_000, 2_200_000_000).map(
    lambda timestamp: datetime.fromtimestamp(timestamp, UTC)
)


@settings(derandomize=True, deadline=None)
@given(INSTANTS, st.timezones())
def test_next_day_starts_when_the_local_date_changes(now, zone):
    start = get_next_day_start(now, zone.key)

    last_second = (start - timedelta(seconds=1)).astimezone(zone)
    assert now.astimezone(zone).date() == last_second.date() < start.astimezone(zone).date()


@settings(derandomize=True, deadline=None)
@given(INSTANTS, st.timezones())
def test_next_month_starts_when_the_local_month_changes(now, zone):
    start = get_next_month_start(now, zone.key)

    last_second = (start - timedelta(seconds=1)).astimezone(zone)
    assert now.astimezone(zone).month == last_second.month != start.astimezone(zone).month
