"""Day and month boundaries in an account's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_next_day_start(now: datetime, time_zone: str) -> datetime:
    zone = ZoneInfo(time_zone)
    return _get_day_start(now.astimezone(zone).date() + timedelta(days=1), zone)


def get_next_month_start(now: datetime, time_zone: str) -> datetime:
    zone = ZoneInfo(time_zone)
    day_in_next_month = now.astimezone(zone).date().replace(day=1) + timedelta(days=31)
    return _get_day_start(day_in_next_month.replace(day=1), zone)


def _get_day_start(day: date, zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, zone).astimezone(UTC)
