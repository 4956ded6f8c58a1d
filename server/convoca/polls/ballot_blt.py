"""The ballots of a closed ranked poll in the BLT format, which other counting programs read."""

from collections import Counter

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.models.polls import Poll, PollStatus
from convoca.polls.ballot_storage import list_plaintext_answers
from convoca.polls.kinds.registry import CONFIG_ADAPTER, get_kind_definition
from convoca.polls.lifecycle import require_status


def quote_text(text: str) -> str:
    # The format has no escape sequence for a double quote.
    return '"' + text.replace('"', "'") + '"'


async def render_ballot_blt(session: AsyncSession, *, poll: Poll) -> str:
    config = CONFIG_ADAPTER.validate_python(poll.config)
    seat_count = get_kind_definition(poll.kind).get_blt_seat_count(config)
    require_status(poll, PollStatus.CLOSED)

    numbers = {option_id: number for number, option_id in enumerate(poll.option_ids, start=1)}
    ballot_counts = Counter(
        tuple(numbers[option_id] for option_id in answer["option_ids"])
        for answer in await list_plaintext_answers(session, poll)
    )
    ballot_lines = [
        " ".join(map(str, [ballot_count, *ranking, 0]))
        for ranking, ballot_count in sorted(ballot_counts.items())
    ]
    lines = [
        f"{len(numbers)} {seat_count}",
        *ballot_lines,
        "0",
        *(quote_text(option["label"]) for option in poll.options),
        quote_text(poll.question),
    ]
    return "\n".join(lines) + "\n"
