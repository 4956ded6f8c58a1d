"""The ballots of a closed poll as CSV: one row per ballot, one column per option."""

import csv
import re
from collections.abc import Sequence
from io import StringIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.models.polls import Ballot, Poll, PollKind, PollStatus
from convoca.models.users import User
from convoca.polls.answers import ANSWER_ADAPTER, Answer
from convoca.polls.configs import OptionContent
from convoca.polls.lifecycle import require_status
from convoca.polls.queries import get_poll_with_participation

Cell = str | int | float

# A spreadsheet that splits on semicolons or tabs, as many locales do, ignores the quotes of a
# comma-separated cell. A formula can then also start after such a delimiter or a line break.
FORMULA_START = re.compile(r'(?:^|(?<=[;\t\r\n]))(?=[ "]*[-=+@＝＋－＠])')
# Makes Excel read the file as UTF-8.
BYTE_ORDER_MARK = "\ufeff"


def escape_formula(cell: Cell) -> Cell:
    return FORMULA_START.sub("'", cell) if isinstance(cell, str) else cell


def list_cells(answer: Answer, option_ids: list[str]) -> Sequence[Cell]:
    match answer.kind:
        case "single_choice":
            return [int(option_id == answer.option_id) for option_id in option_ids]
        case "multiple_choice" | "approval":
            return [int(option_id in answer.option_ids) for option_id in option_ids]
        case "ranked":
            ranks = {option_id: rank for rank, option_id in enumerate(answer.option_ids, start=1)}
            return [ranks.get(option_id, "") for option_id in option_ids]
        case "scoring":
            return [answer.scores[option_id] for option_id in option_ids]
        case "date":
            return [answer.availability[option_id] for option_id in option_ids]
        case "budget":
            return [answer.points.get(option_id, 0) for option_id in option_ids]
        case "feature_feedback":
            votes = {option_id: feedback.vote for option_id, feedback in answer.feedback.items()}
            return [votes.get(option_id, "") for option_id in option_ids]
        case "yes_no" | "yes_no_abstain":
            return [answer.choice]
        case "likert" | "numeric_estimate":
            return [answer.value]
        case "open_text":
            return [answer.text]


def build_header(poll: Poll) -> Sequence[Cell]:
    labels = [OptionContent.model_validate(option).format_label() for option in poll.options]
    columns = labels or ["answer"]
    if poll.anonymous:
        return columns
    if poll.kind is PollKind.FEATURE_FEEDBACK:
        return ["voter", *columns, *(f"{label} (comment)" for label in labels)]
    return ["voter", *columns]


def build_row(poll: Poll, answer: Answer, voter_name: str) -> Sequence[Cell]:
    cells = list_cells(answer, poll.option_ids)
    if poll.anonymous:
        return cells
    if answer.kind == "feature_feedback":
        comments = {option_id: feedback.comment for option_id, feedback in answer.feedback.items()}
        return [voter_name, *cells, *(comments.get(option_id, "") for option_id in poll.option_ids)]
    return [voter_name, *cells]


async def render_ballot_csv(session: AsyncSession, *, actor: Actor, poll_id: UUID) -> str:
    poll, _ = await get_poll_with_participation(session, actor, poll_id)
    require_status(poll, PollStatus.CLOSED)

    ballots = await session.execute(
        select(Ballot.answer, User.display_name).outerjoin(User).where(Ballot.poll_id == poll_id)
    )
    rows = [
        build_row(poll, ANSWER_ADAPTER.validate_python(answer), voter_name or "")
        for answer, voter_name in ballots
    ]
    rows.sort(key=lambda row: [str(cell) for cell in row])

    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    for row in [build_header(poll), *rows]:
        writer.writerow(map(escape_formula, row))
    return BYTE_ORDER_MARK + output.getvalue()
