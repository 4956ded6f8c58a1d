from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import COMMUNITY_IDS_PARAMETER, match_ids
from convoca.authorization.permissions import require_membership
from convoca.core.errors import NotFoundError
from convoca.core.settings import Settings
from convoca.meetings.agenda_queries import (
    build_agenda,
    list_pending_ballots_by_caster,
    load_agenda,
)
from convoca.meetings.attendance_schemas import HeldProxy, OwnAttendance
from convoca.meetings.participants import build_participant, get_member_name_tags
from convoca.meetings.people import Person, find_person, list_givers
from convoca.meetings.quorum import get_attendance_counts
from convoca.meetings.schemas import CheckInCode, MeetingDetail, MeetingSummary
from convoca.models.events import Event, EventStatus
from convoca.models.meetings import Meeting, MeetingStatus
from convoca.models.users import Language


def build_check_in_code(settings: Settings, meeting: Meeting) -> CheckInCode:
    code = meeting.check_in_code
    url = settings.build_public_url(f"/links/check-in/{meeting.id}/{code}")
    return CheckInCode(code=code, url=url)


async def list_held_proxies(
    session: AsyncSession, meeting: Meeting, holder: Person
) -> list[HeldProxy]:
    givers = await list_givers(session, meeting, holder)
    name_tags = await get_member_name_tags(session, meeting, givers)
    return [
        HeldProxy(
            voter_id=giver.voter_id,
            display_name=giver.display_name,
            name_tag=name_tags.get(giver.voter_id),
            household=giver.household,
            status=giver.proxy_status,
            is_represented=giver.is_represented,
        )
        for giver in sorted(givers, key=lambda giver: giver.sort_key)
        if giver.proxy_status
    ]


async def get_own_attendance(
    session: AsyncSession, actor: Actor, meeting: Meeting
) -> OwnAttendance:
    viewer = None if meeting.has_ended else await find_person(session, meeting, account_id=actor.id)
    if viewer is None:
        return OwnAttendance(participation=None, held_proxies=[])
    name_tags = (
        await get_member_name_tags(session, meeting, [viewer]) if viewer.proxy_status else {}
    )
    return OwnAttendance(
        participation=build_participant(viewer, name_tags),
        held_proxies=await list_held_proxies(session, meeting, viewer),
    )


async def get_meeting_detail(
    session: AsyncSession, settings: Settings, actor: Actor, meeting_id: UUID
) -> MeetingDetail:
    result = await session.execute(
        select(Meeting, Event).join_from(Meeting, Event).where(Meeting.id == meeting_id)
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    meeting, event = row
    require_membership(actor, meeting.community_id)

    stored_agenda = await load_agenda(session, meeting)
    ballots = await list_pending_ballots_by_caster(session, stored_agenda, [actor.id])
    is_active = not meeting.has_ended
    own_attendance = await get_own_attendance(session, actor, meeting)
    counts = await get_attendance_counts(session, meeting)
    can_manage = actor.can_publish(meeting.community_id)
    return MeetingDetail(
        id=meeting.id,
        version=meeting.version,
        community_id=meeting.community_id,
        event_id=event.id,
        title=event.translate_field("title", actor.language),
        starts_at=event.starts_at,
        is_cancelled=event.status is EventStatus.CANCELLED and meeting.started_at is None,
        electorate=meeting.electorate,
        quorum_count=meeting.quorum_count,
        max_proxies_per_holder=meeting.max_proxies_per_holder,
        notice_id=meeting.notice_id,
        status=meeting.status,
        current_item_id=meeting.current_item_id,
        items=build_agenda(stored_agenda, actor.language, ballots[actor.id]).items,
        present_count=counts.present_count,
        proxy_count=counts.proxy_count,
        eligible_count=counts.eligible_count,
        quorum_reached=counts.quorum_reached,
        without_account_count=counts.without_account_count,
        can_manage=can_manage,
        is_chair=meeting.chair_id == actor.id,
        check_in=build_check_in_code(settings, meeting) if can_manage and is_active else None,
        participation=own_attendance.participation,
        held_proxies=own_attendance.held_proxies,
    )


# Prebuilt, because an organizer's dashboard exceeds its budget when each request builds it.
@cache
def select_meetings_in_progress(
    language: Language | None,
) -> Select[UUID, UUID, str, datetime | None]:
    title = Event.translate_column(Event.title, language).label("title")
    return (
        select(Meeting.id, Meeting.community_id, title, Meeting.started_at)
        .join_from(Meeting, Event)
        .where(
            match_ids(Meeting.community_id, COMMUNITY_IDS_PARAMETER),
            Meeting.status == MeetingStatus.IN_PROGRESS,
        )
        .order_by(Meeting.started_at.desc())
    )


async def list_meetings_in_progress(
    session: AsyncSession, *, actor: Actor, community_ids: list[UUID]
) -> list[MeetingSummary]:
    statement = select_meetings_in_progress(actor.language)
    rows = await session.execute(statement, {"community_ids": community_ids})
    return [MeetingSummary.model_validate(row) for row in rows]
