"""The checks that several kinds share."""

from collections.abc import Collection

from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.polls.options import MIN_OPTION_COUNT, OptionContent


def require_no_options(options: list[OptionContent]) -> None:
    if options:
        raise ValueError("this kind takes no options")


def require_option_count(options: list[OptionContent]) -> None:
    if len(options) < MIN_OPTION_COUNT:
        raise ValueError(f"this kind needs at least {MIN_OPTION_COUNT} options")


def require_labels(options: list[OptionContent]) -> None:
    require_option_count(options)
    if any(option.is_slot for option in options):
        raise ValueError("options must be labels, not slots")


def require_valid(condition: bool, detail: str) -> None:
    if not condition:
        raise InvalidInputError(ErrorCode.INVALID_ANSWER, detail)


def check_selection(
    selected_ids: Collection[str], option_ids: list[str], *, min_count: int
) -> None:
    require_valid(set(selected_ids) <= set(option_ids), "answer names an unknown option")
    require_valid(len(set(selected_ids)) == len(selected_ids), "answer repeats an option")
    require_valid(len(selected_ids) >= min_count, f"answer must name at least {min_count} options")


def get_only_mark(marks: list[str]) -> str:
    require_valid(len(marks) == 1, "the values of markCounts must add up to paperCount")
    return marks[0]
