from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, and_, case, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.meetings.attendance_schemas import AttendanceCounts
from convoca.meetings.people import Selection, select_invitees, select_people
from convoca.models.meetings import Meeting, Participant
from convoca.polls.electorates import VoterSelection


def match_attendees(people: Subquery) -> ColumnElement[bool]:
    """Match those who are present or represented, with or without a vote."""
    # The first term lets PostgreSQL start from the participants instead of the whole electorate.
    return and_(people.c.participant_id.is_not(None), people.c.is_present | people.c.is_represented)


def select_counted_voters(people: Subquery) -> VoterSelection:
    caster_id = case(
        (people.c.is_represented, people.c.holder_account_id), else_=people.c.account_id
    )
    return select(
        people.c.roster_entry_id,
        people.c.account_id.label("user_id"),
        caster_id.label("caster_id"),
        people.c.is_represented.label("has_proxy"),
        case((people.c.is_represented, people.c.holder_entry_id)).label("holder_entry_id"),
    ).where(match_attendees(people), people.c.is_voter)


# This caches the statement, never its result. The subqueries are compared by identity.
@lru_cache(maxsize=100)
def select_attendance_counts(meeting_id: UUID, invitees: Subquery, people: Subquery) -> Selection:
    # Check-ins outrun the table's statistics, and a join planned for no participants is quadratic.
    # A subquery in a FILTER clause never becomes a join: PostgreSQL hashes it once.
    is_present = invitees.c.voter_id.in_(
        select(Participant.voter_id).filter_by(meeting_id=meeting_id, is_present=True)
    )
    has_no_account = invitees.c.account_id.is_(None)
    voter_counts = select(
        func.count().label("eligible_count"),
        func.count().filter(is_present).label("present_count"),
        func.count().filter(has_no_account, is_present).label("present_without_account_count"),
    ).where(invitees.c.is_voter)
    proxy_counts = select(
        func.count().label("proxy_count"),
        func.count()
        .filter(people.c.holder_account_id.is_(None))
        .label("proxy_without_account_count"),
    ).where(people.c.is_represented)
    return select(voter_counts.subquery().join(proxy_counts.subquery(), true()))


async def count_current_attendance(session: AsyncSession, meeting: Meeting) -> AttendanceCounts:
    statement = select_attendance_counts(
        meeting.id, select_invitees(meeting), select_people(meeting)
    )
    counts = (await session.execute(statement)).one()
    return AttendanceCounts(
        present_count=counts.present_count,
        proxy_count=counts.proxy_count,
        eligible_count=counts.eligible_count,
        quorum_reached=meeting.reaches_quorum(counts.present_count + counts.proxy_count),
        without_account_count=counts.present_without_account_count
        + counts.proxy_without_account_count,
    )


async def get_attendance_counts(session: AsyncSession, meeting: Meeting) -> AttendanceCounts:
    if not meeting.has_ended:
        return await count_current_attendance(session, meeting)
    return AttendanceCounts(
        present_count=meeting.present_count,
        proxy_count=meeting.proxy_count,
        eligible_count=meeting.eligible_count,
        quorum_reached=meeting.reaches_quorum(meeting.peak_voter_count),
        without_account_count=0,
    )
