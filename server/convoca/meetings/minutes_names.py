"""Keeps the names in final minutes as they were published, until an account is deleted."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.meetings.minutes_schemas import Minutes
from convoca.models.meetings import AttendanceRecord, MinutesName, Participant
from convoca.models.roster import RosterEntry
from convoca.users.schemas import UserSummary


def iterate_users(minutes: Minutes) -> Iterator[UserSummary | None]:
    yield minutes.chair
    yield from (correction.author for correction in minutes.corrections)
    for poll in (poll for item in minutes.items for poll in item.polls):
        yield poll.author
        yield from (addendum.author for addendum in poll.addenda)
        if poll.tellers:
            yield from (poll.tellers.entered_by, poll.tellers.confirmed_by)


async def get_published_names(session: AsyncSession, meeting_id: UUID) -> dict[UUID, str]:
    names = await session.scalars(select(MinutesName).filter_by(meeting_id=meeting_id))
    return {name.user_id: name.display_name for name in names}


async def restore_published_names(session: AsyncSession, minutes: Minutes) -> None:
    published_names = await get_published_names(session, minutes.id)
    for user in filter(None, iterate_users(minutes)):
        user.display_name = published_names.get(user.id, user.display_name)


async def store_published_names(session: AsyncSession, minutes: Minutes) -> None:
    published_names = await get_published_names(session, minutes.id)
    names = {user.id: user.display_name for user in filter(None, iterate_users(minutes))}
    session.add_all(
        MinutesName(meeting_id=minutes.id, user_id=user_id, display_name=name)
        for user_id, name in names.items()
        if user_id not in published_names
    )


async def erase_recorded_names(session: AsyncSession, user_id: UUID) -> None:
    """A record made before the account was linked is found only while it is still linked."""
    linked_participant_ids = (
        select(Participant.id).join(RosterEntry).where(RosterEntry.user_id == user_id)
    )
    await session.execute(
        update(AttendanceRecord)
        .where(
            or_(
                AttendanceRecord.account_id == user_id,
                AttendanceRecord.participant_id.in_(linked_participant_ids),
            )
        )
        .values(display_name=None, name_tag=None)
    )
    await session.execute(delete(MinutesName).filter_by(user_id=user_id))
