from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.authorization.permissions import get_content
from convoca.core.database import get_deletable_row
from convoca.files.attachments import list_visible_attachments
from convoca.meetings.agenda_schemas import (
    Agenda,
    AgendaItemDetail,
    AgendaItemSummary,
    NoteResponse,
    VoteSummary,
)
from convoca.models.communities import Role
from convoca.models.files import File
from convoca.models.meetings import AgendaItem, AgendaNote, Meeting, MeetingStatus
from convoca.models.polls import Poll, PollStatus, TallySnapshot
from convoca.models.users import Language
from convoca.models.voters import EligibleVoter, VoterStatus
from convoca.polls.meeting_terms import is_amendable
from convoca.polls.snapshots import reaches_quorum

ATTACHMENT_COUNT = (
    select(func.count()).where(File.agenda_item_id == AgendaItem.id, ~File.is_hidden)
).label("attachment_count")
HAS_PASSED = (
    select(TallySnapshot.tally["passed"].as_boolean()).where(TallySnapshot.poll_id == Poll.id)
).label("has_passed")


class PendingBallot(NamedTuple):
    poll_id: UUID
    # None for the caster's own ballot.
    voter_id: UUID | None


@dataclass(frozen=True)
class StoredAgenda:
    """What all viewers' agendas are built from."""

    meeting: Meeting
    attachment_counts_by_item: dict[AgendaItem, int]
    polls: list[Poll]
    # Whether a motion reached its threshold, regardless of the quorum.
    decisions_by_poll: dict[Poll, bool | None]


async def list_items(session: AsyncSession, meeting_id: UUID) -> list[AgendaItem]:
    statement = select(AgendaItem).filter_by(meeting_id=meeting_id).order_by(AgendaItem.position)
    return list(await session.scalars(statement))


def sort_polls(polls: Collection[Poll]) -> list[Poll]:
    """Sort by creation, but put a motion's amendments before it, in their order of opening."""
    creation_times = {poll.id: poll.created_at for poll in polls}

    def build_sort_key(poll: Poll) -> tuple[datetime, bool, datetime, datetime]:
        motion_time = creation_times[poll.motion_id or poll.id]
        return motion_time, poll.motion_id is None, poll.opens_at, poll.created_at

    return sorted(polls, key=build_sort_key)


async def load_agenda(session: AsyncSession, meeting: Meeting) -> StoredAgenda:
    item_rows = await session.execute(
        select(AgendaItem, ATTACHMENT_COUNT)
        .where(AgendaItem.meeting_id == meeting.id)
        .order_by(AgendaItem.position)
    )
    poll_rows = await session.execute(select(Poll, HAS_PASSED).where(Poll.meeting_id == meeting.id))
    decisions_by_poll = {row.Poll: row.has_passed for row in poll_rows}
    return StoredAgenda(
        meeting=meeting,
        attachment_counts_by_item={row.AgendaItem: row.attachment_count for row in item_rows},
        polls=sort_polls(decisions_by_poll),
        decisions_by_poll=decisions_by_poll,
    )


async def list_pending_ballots_by_caster(
    session: AsyncSession, agenda: StoredAgenda, caster_ids: Collection[UUID]
) -> defaultdict[UUID | None, list[PendingBallot]]:
    ballots: defaultdict[UUID | None, list[PendingBallot]] = defaultdict(list)
    open_poll_ids = [poll.id for poll in agenda.polls if poll.status is PollStatus.OPEN]
    if not open_poll_ids:
        return ballots
    voters = await session.execute(
        select(
            EligibleVoter.id,
            EligibleVoter.poll_id,
            EligibleVoter.caster_id,
            EligibleVoter.has_proxy,
        ).where(
            match_ids(EligibleVoter.poll_id, open_poll_ids),
            match_ids(EligibleVoter.caster_id, caster_ids),
            EligibleVoter.status == VoterStatus.PENDING,
        )
    )
    for voter in voters:
        ballot = PendingBallot(voter.poll_id, voter.id if voter.has_proxy else None)
        ballots[voter.caster_id].append(ballot)
    return ballots


def build_agenda(
    agenda: StoredAgenda, language: Language | None, pending_ballots: Sequence[PendingBallot]
) -> Agenda:
    def summarize_vote(poll: Poll) -> VoteSummary:
        quorum_reached = reaches_quorum(poll, poll.ballot_count)
        return VoteSummary(
            id=poll.id,
            kind=poll.kind,
            question=poll.translate_field("question", language),
            status=poll.status,
            eligible_count=poll.eligible_count,
            anonymous=poll.anonymous,
            paper_ballots=poll.paper_ballots,
            motion_id=poll.motion_id,
            is_amendable=is_amendable(poll),
            is_amended=poll.motion_id is None and poll.previous_wording is not None,
            quorum_reached=quorum_reached,
            passed=None if quorum_reached is False else agenda.decisions_by_poll[poll],
            pending_voter_ids=[
                ballot.voter_id for ballot in pending_ballots if ballot.poll_id == poll.id
            ],
        )

    items = [
        AgendaItemSummary(
            id=item.id,
            title=item.title,
            attachment_count=attachment_count,
            votes=[summarize_vote(poll) for poll in agenda.polls if poll.agenda_item_id == item.id],
        )
        for item, attachment_count in agenda.attachment_counts_by_item.items()
    ]
    meeting = agenda.meeting
    return Agenda(status=meeting.status, current_item_id=meeting.current_item_id, items=items)


def can_read_notes(actor: Actor, meeting: Meeting) -> bool:
    is_organizer = actor.has_role(meeting.community_id, Role.ORGANIZER)
    return is_organizer or meeting.status is MeetingStatus.FINAL


async def list_notes(session: AsyncSession, condition: ColumnElement[bool]) -> list[NoteResponse]:
    notes = await session.scalars(
        select(AgendaNote).join(AgendaItem).where(condition).order_by(AgendaNote.created_at)
    )
    return [NoteResponse.model_validate(note) for note in notes]


async def get_item_detail(
    session: AsyncSession, *, actor: Actor, item_id: UUID
) -> AgendaItemDetail:
    item = await get_deletable_row(session, AgendaItem, item_id)
    meeting = await get_content(session, actor, Meeting, item.meeting_id)
    includes_notes = can_read_notes(actor, meeting)
    return AgendaItemDetail(
        id=item.id,
        version=item.version,
        meeting_id=meeting.id,
        community_id=meeting.community_id,
        title=item.title,
        body=item.body,
        attachments=await list_visible_attachments(session, actor, File.agenda_item_id == item_id),
        notes=await list_notes(session, AgendaItem.id == item_id) if includes_notes else [],
    )
