"""Converts entered papers to answers, which are then counted like any others."""

from collections import Counter

from pydantic import ValidationError

from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.models.polls import Poll, StoredAnswer
from convoca.polls.kinds.registry import ANSWER_ADAPTER, Answer, check_answer, get_kind_definition
from convoca.polls.kinds.rules import require_valid
from convoca.polls.paper.schemas import Papers, PaperTotals


def distribute_marks(totals: PaperTotals) -> list[list[str]]:
    """Return one list of distinct marks per paper. Their lengths differ by at most one."""
    require_valid(
        all(count <= totals.paper_count for count in totals.mark_counts.values()),
        f"no value of markCounts may exceed paperCount={totals.paper_count}",
    )
    marks = list(Counter(totals.mark_counts).elements())
    return [marks[index :: totals.paper_count] for index in range(totals.paper_count)]


def expand_totals(poll: Poll, totals: PaperTotals) -> list[Answer]:
    definition = get_kind_definition(poll.kind)
    try:
        return [
            ANSWER_ADAPTER.validate_python(
                {"kind": poll.kind.value, **definition.parse_marks(marks)}
            )
            for marks in distribute_marks(totals)
        ]
    except ValidationError as error:
        raise InvalidInputError(
            ErrorCode.INVALID_ANSWER, f"markCounts has a key that kind={poll.kind} does not accept"
        ) from error


def convert_to_answers(poll: Poll, papers: Papers) -> list[StoredAnswer]:
    """Raise InvalidInputError unless valid ballots of `poll` can add up to `papers`."""
    answers = expand_totals(poll, papers.totals) if papers.totals else papers.answers
    for answer in answers:
        check_answer(poll, answer)
    return [answer.model_dump() for answer in answers]
