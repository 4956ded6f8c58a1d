"""The attendance in the minutes. It is recorded at each vote, at a check-out and at the end."""

from uuid import UUID

from sqlalchemy import Nullable, Select, case, func, literal, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from convoca.meetings.minutes_schemas import RecordedAttendee
from convoca.meetings.people import Person, Selection, select_people
from convoca.meetings.quorum import count_current_attendance, match_attendees
from convoca.models.meetings import AttendanceRecord, AttendanceRole, Meeting
from convoca.models.voters import Electorate
from convoca.polls.paper.schemas import VoterName
from convoca.users.display_names import get_name_tags

RECORD_SORT_KEYS = (
    func.coalesce(AttendanceRecord.display_name, ""),
    AttendanceRecord.participant_id,
)


async def merge_records(session: AsyncSession, rows: Selection) -> None:
    """A record keeps its highest role (voter, represented, non-voter) and its first holder."""
    statement = insert(AttendanceRecord).from_select(rows.selected_columns.keys(), rows)
    new_record = statement.excluded
    keeps_role = or_(
        AttendanceRecord.role == AttendanceRole.VOTER, new_record.role == AttendanceRole.NON_VOTER
    )
    changes = {
        "role": case((keeps_role, AttendanceRecord.role), else_=new_record.role),
        "vote_key": case((keeps_role, AttendanceRecord.vote_key), else_=new_record.vote_key),
        "holder_id": func.coalesce(AttendanceRecord.holder_id, new_record.holder_id),
    }
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=["participant_id"],
            set_=changes,
            where=AttendanceRecord.role != new_record.role,
        )
    )


async def record_attendance(
    session: AsyncSession, meeting: Meeting, *, only_people: list[Person] | None = None
) -> None:
    people = select_people(meeting)
    role = case(
        (people.c.is_represented, AttendanceRole.REPRESENTED.value),
        (people.c.is_voter, AttendanceRole.VOTER.value),
        else_=AttendanceRole.NON_VOTER.value,
    )
    rows = select(
        people.c.participant_id,
        literal(meeting.id).label("meeting_id"),
        role.label("role"),
        func.coalesce(people.c.household_id, people.c.participant_id).label("vote_key"),
        case((people.c.is_represented, people.c.holder_id)).label("holder_id"),
        people.c.account_id,
        people.c.display_name,
        people.c.household,
    ).where(match_attendees(people))
    if only_people is not None:
        rows = rows.where(people.c.voter_id.in_([person.voter_id for person in only_people]))

    await merge_records(session, rows)
    counts = await count_current_attendance(session, meeting)
    voter_count = counts.present_count + counts.proxy_count
    meeting.peak_voter_count = max(meeting.peak_voter_count, voter_count)
    # A voter who is removed later stays in the attendance, and so must stay in its total.
    meeting.eligible_count = max(meeting.eligible_count, counts.eligible_count)


async def store_name_tags(session: AsyncSession, meeting: Meeting) -> None:
    records = await session.scalars(select(AttendanceRecord).filter_by(meeting_id=meeting.id))
    records_by_user_id = {
        record.account_id: record for record in records if record.account_id and record.display_name
    }
    names = {user_id: record.display_name for user_id, record in records_by_user_id.items()}
    for user_id, name_tag in (await get_name_tags(session, meeting.community_id, names)).items():
        records_by_user_id[user_id].name_tag = name_tag


async def store_final_attendance(session: AsyncSession, meeting: Meeting) -> None:
    await record_attendance(session, meeting)
    if meeting.electorate is Electorate.MEMBERS:
        await store_name_tags(session, meeting)
    vote_count = func.count(AttendanceRecord.vote_key.distinct())
    result = await session.execute(
        select(
            vote_count.filter(AttendanceRecord.role == AttendanceRole.VOTER).label("present_count"),
            vote_count.filter(AttendanceRecord.role != AttendanceRole.NON_VOTER).label("total"),
        ).where(AttendanceRecord.meeting_id == meeting.id)
    )
    counts = result.one()
    meeting.present_count = counts.present_count
    meeting.proxy_count = counts.total - counts.present_count
    meeting.eligible_count = max(meeting.eligible_count, counts.total)


def select_recorded_attendees(
    meeting_id: UUID,
) -> Select[AttendanceRecord, AttendanceRecord | None]:
    """Select each record with that of its proxy holder."""
    holder = aliased(AttendanceRecord)
    return (
        select(AttendanceRecord, Nullable(holder))
        .outerjoin(holder, holder.participant_id == AttendanceRecord.holder_id)
        .where(AttendanceRecord.meeting_id == meeting_id)
    )


def build_recorded_attendee(
    record: AttendanceRecord, holder: AttendanceRecord | None
) -> RecordedAttendee:
    return RecordedAttendee(
        id=record.participant_id,
        display_name=record.display_name,
        name_tag=record.name_tag,
        household=record.household,
        role=record.role,
        holder=VoterName.model_validate(holder) if holder else None,
    )
