"""The ballots of a closed poll as CSV: one row per ballot, one column per option."""

import csv
from collections.abc import Sequence
from io import StringIO
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.models.polls import Ballot, PollStatus
from convoca.models.users import User
from convoca.polls.answers import ANSWER_ADAPTER, Answer
from convoca.polls.configs import PollOption
from convoca.polls.lifecycle import get_synced_poll, require_status

Cell = str | int | float

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "＝", "＋", "－", "＠")
# Makes Excel read the file as UTF-8.
BYTE_ORDER_MARK = "\ufeff"


def escape_formula(cell: Cell) -> Cell:
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell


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


async def render_ballot_csv(session: AsyncSession, *, actor: Actor, poll_id: UUID) -> str:
    poll = await get_synced_poll(session, actor, poll_id)
    require_status(poll, PollStatus.CLOSED)

    labels = [PollOption.model_validate(option).format_label() for option in poll.options]
    header = labels or ["answer"]
    rows = []
    for answer, voter_name in await session.execute(
        select(Ballot.answer, User.display_name).outerjoin(User).where(Ballot.poll_id == poll_id)
    ):
        cells = list_cells(ANSWER_ADAPTER.validate_python(answer), poll.option_ids)
        rows.append(cells if poll.anonymous else [voter_name or "", *cells])
    rows.sort(key=lambda row: [str(cell) for cell in row])

    output = StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    for row in [header if poll.anonymous else ["voter", *header], *rows]:
        writer.writerow(map(escape_formula, row))
    return BYTE_ORDER_MARK + output.getvalue()
