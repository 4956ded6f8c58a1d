from datetime import datetime
from zoneinfo import ZoneInfo

from convoca.models.notifications import QuietHours


def is_within_quiet_hours(quiet_hours: QuietHours, instant: datetime) -> bool:
    local_time = instant.astimezone(ZoneInfo(quiet_hours.time_zone)).time()
    start, end = quiet_hours.quiet_start, quiet_hours.quiet_end
    if start < end:
        return start <= local_time < end
    return local_time >= start or local_time < end
