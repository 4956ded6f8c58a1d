"""Shared by the kinds that can elect several options."""

from pydantic import Field

from convoca.core.schemas import RequestModel
from convoca.polls.options import MAX_OPTION_COUNT, OptionContent


class SeatConfig(RequestModel):
    seat_count: int = Field(default=1, ge=1, le=MAX_OPTION_COUNT)


def require_option_per_seat(options: list[OptionContent], config: SeatConfig) -> None:
    if config.seat_count > len(options):
        raise ValueError("config.seatCount must not exceed the number of options")
