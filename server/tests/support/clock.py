from datetime import UTC, datetime, timedelta

from convoca.core.clock import get_current_time


class Clock:
    """Moves the time that the server reads. It keeps running from the new instant."""

    def __init__(self, time_machine):
        self.time_machine = time_machine

    def set_time(self, instant):
        """Move to `instant`, an aware datetime or an ISO 8601 string."""
        if isinstance(instant, str):
            instant = datetime.fromisoformat(instant)
        self.time_machine.move_to(instant.astimezone(UTC))

    def advance_time(self, **offset):
        self.set_time(get_current_time() + timedelta(**offset))
