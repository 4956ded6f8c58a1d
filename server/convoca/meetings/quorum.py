from functools import lru_cache

from sqlalchemy import ColumnElement, Select, Subquery, and_, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.database import disable_cached_plans
from convoca.meetings.attendance_schemas import AttendanceCounts
from convoca.meetings.people import select_people
from convoca.models.meetings import Meeting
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
    ).where(match_attendees(people), people.c.is_voter)


# This caches the statement, never its result: every check-in runs it, and building it costs more.
# `people` is compared by identity, and `select_people` reuses one per meeting and electorate.
@lru_cache(maxsize=100)
def select_attendance_counts(people: Subquery) -> Select[int, int, int, int]:
    voters = select_counted_voters(people).subquery()
    eligible_count = select(func.count()).select_from(people).where(people.c.is_voter)
    return select(
        func.count().label("voter_count"),
        func.count().filter(voters.c.has_proxy).label("proxy_count"),
        func.count().filter(voters.c.caster_id.is_(None)).label("without_account_count"),
        eligible_count.scalar_subquery().label("eligible_count"),
    ).select_from(voters)


async def count_current_attendance(session: AsyncSession, meeting: Meeting) -> AttendanceCounts:
    await disable_cached_plans(session)
    counts = (await session.execute(select_attendance_counts(select_people(meeting)))).one()
    return AttendanceCounts(
        present_count=counts.voter_count - counts.proxy_count,
        proxy_count=counts.proxy_count,
        eligible_count=counts.eligible_count,
        quorum_reached=meeting.reaches_quorum(counts.voter_count),
        without_account_count=counts.without_account_count,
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
