from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime, time, timedelta
from types import SimpleNamespace
from unittest.mock import patch


@contextmanager
def backdate_clock(*, days: float = 0, hours: float = 0) -> Iterator[None]:
    """Shift `get_current_time` into the past, so that services write rows of that age."""
    offset = timedelta(days=days, hours=hours)
    shifted_datetime = SimpleNamespace(now=lambda time_zone: datetime.now(time_zone) - offset)
    with patch("convoca.core.clock.datetime", shifted_datetime):
        yield


def get_local_date(day_offset: int) -> date:
    """Return today plus `day_offset` in the system's time zone, regardless of `backdate_clock`."""
    return datetime.now().astimezone().date() + timedelta(days=day_offset)


def get_local_time(day_offset: int, hour: int, minute: int = 0) -> datetime:
    return datetime.combine(get_local_date(day_offset), time(hour, minute)).astimezone()
