from dataclasses import replace
from uuid import UUID

from sqlalchemy import Nullable, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import get_content, require_membership, require_role
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.meetings.access import get_meeting_with_role, require_meeting_status
from convoca.meetings.agenda_queries import list_items, list_notes, sort_polls
from convoca.meetings.attendance_records import (
    RECORD_SORT_KEYS,
    build_recorded_attendee,
    select_recorded_attendees,
)
from convoca.meetings.minutes_names import restore_published_names
from convoca.meetings.minutes_schemas import Minutes, MinutesItem, RecordedAttendee
from convoca.meetings.quorum import get_attendance_counts
from convoca.meetings.schemas import MeetingSummary
from convoca.models.communities import Role
from convoca.models.meetings import AgendaItem, Meeting, MeetingStatus, MinutesCorrection
from convoca.models.polls import Poll, TallySnapshot
from convoca.models.users import User
from convoca.polls.access import build_poll_view, select_poll_views
from convoca.polls.details import build_detail, get_tellers, list_addenda_by_poll_id
from convoca.polls.schemas import Addendum, PollDetail
from convoca.polls.snapshots import Snapshot, build_results
from convoca.users.schemas import summarize_user


async def list_recorded_polls(
    session: AsyncSession, actor: Actor, meeting_id: UUID
) -> list[PollDetail]:
    result = await session.execute(
        select_poll_views(actor.id)
        .add_columns(User, TallySnapshot)
        .outerjoin(User, User.id == Poll.author_id)
        .outerjoin(TallySnapshot, TallySnapshot.poll_id == Poll.id)
        .where(Poll.meeting_id == meeting_id)
    )
    rows = result.all()
    addenda = await list_addenda_by_poll_id(session, [row.Poll.id for row in rows])
    original_reader = replace(actor, language=None)
    details_by_poll = {}
    for poll, statuses, author, snapshot in rows:
        view = build_poll_view(poll, statuses)
        detail = build_detail(original_reader, view, author, addenda[poll.id])
        if snapshot:
            detail.results = build_results(poll, Snapshot.model_validate(snapshot))
        if snapshot and poll.issued_paper_count > 0:
            detail.tellers = await get_tellers(session, poll.id)
        details_by_poll[poll] = detail
    return [details_by_poll[poll] for poll in sort_polls(details_by_poll)]


async def list_minutes_items(
    session: AsyncSession, actor: Actor, meeting_id: UUID
) -> list[MinutesItem]:
    notes = await list_notes(session, AgendaItem.meeting_id == meeting_id)
    polls = await list_recorded_polls(session, actor, meeting_id)
    return [
        MinutesItem(
            id=item.id,
            title=item.title,
            body=item.body,
            notes=[note for note in notes if note.item_id == item.id],
            polls=[
                poll
                for poll in polls
                if poll.meeting_vote and poll.meeting_vote.agenda_item_id == item.id
            ],
        )
        for item in await list_items(session, meeting_id)
    ]


async def list_corrections(session: AsyncSession, meeting_id: UUID) -> list[Addendum]:
    rows = await session.execute(
        select(MinutesCorrection, Nullable(User))
        .outerjoin(User)
        .where(MinutesCorrection.meeting_id == meeting_id)
        .order_by(MinutesCorrection.created_at)
    )
    return [
        Addendum(
            id=correction.id,
            text=correction.text,
            author=summarize_user(author),
            published_at=correction.created_at,
        )
        for correction, author in rows
    ]


async def get_minutes(session: AsyncSession, *, actor: Actor, meeting_id: UUID) -> Minutes:
    meeting = await get_content(session, actor, Meeting, meeting_id)
    if meeting.status is not MeetingStatus.FINAL:
        require_role(actor, meeting.community_id, Role.ORGANIZER)
        require_meeting_status(meeting, MeetingStatus.ENDED)
    assert meeting.started_at is not None
    assert meeting.ended_at is not None

    chair = await session.get(User, meeting.chair_id) if meeting.chair_id else None
    minutes = Minutes(
        id=meeting.id,
        community_id=meeting.community_id,
        title=meeting.title,
        location=meeting.location,
        started_at=meeting.started_at,
        ended_at=meeting.ended_at,
        finalized_at=meeting.finalized_at,
        chair=summarize_user(chair),
        electorate=meeting.electorate,
        quorum_count=meeting.quorum_count,
        attendance=await get_attendance_counts(session, meeting),
        items=await list_minutes_items(session, actor, meeting_id),
        corrections=await list_corrections(session, meeting_id),
        can_manage=actor.can_publish(meeting.community_id),
        can_see_names=actor.has_role(meeting.community_id, Role.ORGANIZER),
    )
    await restore_published_names(session, minutes)
    return minutes


async def list_recorded_attendees(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, page: PageRequest
) -> Page[RecordedAttendee]:
    await get_meeting_with_role(session, actor, meeting_id, Role.ORGANIZER)
    statement = select_recorded_attendees(meeting_id)
    result = await fetch_page(session, statement, page, sort_keys=RECORD_SORT_KEYS)
    items = [build_recorded_attendee(record, holder) for record, holder in result.rows]
    return Page(items=items, next_cursor=result.next_cursor)


async def list_final_minutes(
    session: AsyncSession, *, actor: Actor, community_id: UUID, page: PageRequest
) -> Page[MeetingSummary]:
    require_membership(actor, community_id)
    statement = select(Meeting).filter_by(community_id=community_id, status=MeetingStatus.FINAL)
    result = await fetch_page(
        session, statement, page, sort_keys=[Meeting.started_at, Meeting.id], descending=True
    )
    items = [MeetingSummary.model_validate(meeting) for (meeting,) in result.rows]
    return Page(items=items, next_cursor=result.next_cursor)
