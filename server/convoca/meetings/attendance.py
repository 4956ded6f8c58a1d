from datetime import timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.rate_limits import (
    WRONG_CHECK_IN_CODES_PER_USER,
    consume_attempt,
    require_remaining_attempt,
)
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.text import normalize_code
from convoca.meetings.access import ACTIVE_STATUSES, lock_meeting, publish_attendance_change
from convoca.meetings.attendance_records import record_attendance
from convoca.meetings.attendance_schemas import OwnAttendance
from convoca.meetings.details import get_own_attendance
from convoca.meetings.participants import save_participant
from convoca.meetings.people import Person, find_person, get_person, list_givers, list_household
from convoca.models.communities import Role
from convoca.models.meetings import Meeting, MeetingStatus, Participant

# A check-out this soon corrects a mistaken check-in, which then stays out of the minutes.
CHECK_IN_UNDO_PERIOD = timedelta(minutes=1)


async def publish_presence_change(
    session: AsyncSession, meeting: Meeting, people: list[Person]
) -> None:
    account_ids = [person.account_id for person in people]
    holder_account_ids = [person.holder_account_id for person in people]
    await publish_attendance_change(session, meeting, account_ids + holder_account_ids)


async def mark_present(session: AsyncSession, meeting: Meeting, person: Person) -> None:
    if not person.is_present:
        await save_participant(
            session, meeting, person, is_present=True, presence_changed_at=get_current_time()
        )


async def verify_code(session: AsyncSession, actor: Actor, meeting: Meeting, code: str) -> None:
    if normalize_code(code) != meeting.check_in_code:
        await consume_attempt(session, WRONG_CHECK_IN_CODES_PER_USER, actor.id)
        # Raising rolls the transaction back, so the failed attempt is committed first.
        await session.commit()
        raise ConflictError(ErrorCode.WRONG_CHECK_IN_CODE, "code is not this meeting's code")
    await require_remaining_attempt(session, WRONG_CHECK_IN_CODES_PER_USER, actor.id)


async def check_in_with_code(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, code: str
) -> OwnAttendance:
    meeting = await lock_meeting(
        session, actor, meeting_id, *ACTIVE_STATUSES, role=Role.MEMBER, shared=True
    )
    person = await find_person(session, meeting, account_id=actor.id)
    if person is None:
        raise ConflictError(ErrorCode.NOT_ON_ROSTER, "the user is linked to no roster entry")
    await verify_code(session, actor, meeting, code)

    await mark_present(session, meeting, person)
    await publish_attendance_change(session, meeting, [person.holder_account_id])
    return await get_own_attendance(session, actor, meeting)


async def check_in_person(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, voter_id: UUID
) -> None:
    meeting = await lock_meeting(session, actor, meeting_id, *ACTIVE_STATUSES, shared=True)
    person = await get_person(session, meeting, voter_id)
    await mark_present(session, meeting, person)
    await publish_presence_change(session, meeting, [person])


async def check_out_person(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, voter_id: UUID
) -> None:
    meeting = await lock_meeting(session, actor, meeting_id, *ACTIVE_STATUSES)
    person = await get_person(session, meeting, voter_id)
    if not person.is_present or person.presence_changed_at is None:
        return

    now = get_current_time()
    is_undo = now - person.presence_changed_at < CHECK_IN_UNDO_PERIOD
    if meeting.status is MeetingStatus.IN_PROGRESS and not is_undo:
        givers = await list_givers(session, meeting, person)
        await record_attendance(session, meeting, only_people=[person, *givers])
    await save_participant(
        session, meeting, person, is_present=False, presence_changed_at=None if is_undo else now
    )
    if not person.has_valid_proxy:
        await save_participant(session, meeting, person, household_id=None)
    await publish_presence_change(session, meeting, await list_household(session, meeting, person))


async def designate_household_voter(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, voter_id: UUID
) -> None:
    """Check the person in as their household's voter, until they leave without a proxy."""
    meeting = await lock_meeting(session, actor, meeting_id, *ACTIVE_STATUSES)
    person = await get_person(session, meeting, voter_id)
    if person.household_id is None:
        raise ConflictError(
            ErrorCode.CANNOT_VOTE_FOR_HOUSEHOLD, f"voter_id={voter_id} shares no household's vote"
        )

    await session.execute(
        update(Participant)
        .filter_by(meeting_id=meeting_id, household_id=person.household_id)
        .values(household_id=None)
    )
    await mark_present(session, meeting, person)
    await save_participant(session, meeting, person, household_id=person.household_id)
    await publish_presence_change(session, meeting, await list_household(session, meeting, person))
