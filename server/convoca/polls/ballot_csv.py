"""The ballots of a closed poll as CSV: one row per ballot, one column per option."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.csv_text import render_csv
from convoca.models.polls import Ballot, Poll, PollStatus
from convoca.models.users import User
from convoca.polls.ballot_storage import IS_PROXY_BALLOT
from convoca.polls.comment_targets import list_hidden_texts, parse_and_redact_answer
from convoca.polls.kinds.definition import Cell
from convoca.polls.kinds.registry import Answer, get_kind_definition
from convoca.polls.lifecycle import require_status
from convoca.polls.options import OptionContent
from convoca.users.display_names import format_tagged_name, get_name_tags


def build_header(poll: Poll) -> Sequence[Cell]:
    labels = [OptionContent.model_validate(option).format_label() for option in poll.options]
    columns = labels or ["answer"]
    if poll.anonymous:
        return columns
    if get_kind_definition(poll.kind).has_option_comments:
        return ["voter", *columns, *(f"{label} (comment)" for label in labels)]
    return ["voter", *columns]


def format_voter(caster_name: str | None, name_tag: str | None, *, is_proxy: bool) -> str:
    name = format_tagged_name(caster_name or "", name_tag)
    return f"{name} (proxy)".lstrip() if is_proxy else name


def build_row(poll: Poll, answer: Answer, voter_name: str) -> Sequence[Cell]:
    definition = get_kind_definition(poll.kind)
    cells = definition.list_csv_cells(answer, poll.option_ids)
    if poll.anonymous:
        return cells
    if definition.has_option_comments:
        comments = definition.get_comments(answer)
        return [voter_name, *cells, *(comments.get(option_id, "") for option_id in poll.option_ids)]
    return [voter_name, *cells]


async def render_ballot_csv(session: AsyncSession, *, poll: Poll) -> str:
    require_status(poll, PollStatus.CLOSED)

    hidden_texts = await list_hidden_texts(session, poll)
    result = await session.execute(
        select(Ballot.answer, Ballot.caster_id, User.display_name, IS_PROXY_BALLOT)
        .outerjoin_from(Ballot, User)
        .where(Ballot.poll_id == poll.id)
    )
    ballots = result.all()
    caster_names = {
        ballot.caster_id: ballot.display_name for ballot in ballots if ballot.display_name
    }
    name_tags = await get_name_tags(session, poll.community_id, caster_names)
    rows = [
        build_row(
            poll,
            parse_and_redact_answer(ballot.answer, hidden_texts),
            format_voter(
                ballot.display_name, name_tags.get(ballot.caster_id), is_proxy=ballot.is_proxy
            ),
        )
        for ballot in ballots
    ]
    rows.sort(key=lambda row: [str(cell) for cell in row])
    return render_csv([build_header(poll), *rows])
