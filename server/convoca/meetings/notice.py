"""The notice is an ordinary announcement, in the community's language."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.schemas import MAX_BODY_LENGTH, AnnouncementCreate
from convoca.announcements.service import create_announcement
from convoca.authorization.actor import Actor
from convoca.core.database import get_deletable_row
from convoca.core.formatted_text import TextFormat
from convoca.events.queries import require_scheduled
from convoca.meetings.access import lock_meeting, publish_meeting_event
from convoca.meetings.agenda_queries import build_agenda, load_agenda
from convoca.meetings.agenda_schemas import Agenda
from convoca.meetings.schemas import NoticeRequest
from convoca.models.announcements import Announcement
from convoca.models.communities import Community
from convoca.models.events import Event
from convoca.models.meetings import Meeting, MeetingStatus
from convoca.models.polls import PollStatus
from convoca.realtime.schemas import RealtimeEventType
from convoca.rendering.localizer import Localizer


def iterate_fact_lines(meeting: Meeting, event: Event, localizer: Localizer) -> Iterator[str]:
    translate = localizer.translate
    yield translate("meeting_notice.introduction")
    yield ""
    if event.start_date:
        yield translate("meeting_notice.time", time=localizer.format_date(event.start_date))
    else:
        yield translate("meeting_notice.time", time=localizer.format_datetime(event.starts_at))
    if event.location:
        yield translate("meeting_notice.location", location=event.location)
    voters = translate(f"poll_record.electorate_{meeting.electorate}")
    yield translate("meeting_notice.electorate", voters=voters)
    if meeting.quorum_count:
        yield translate("meeting_notice.quorum", number=meeting.quorum_count)
    if meeting.max_proxies_per_holder:
        yield translate("meeting_notice.proxies", number=meeting.max_proxies_per_holder)
    yield ""
    yield translate("meeting_notice.agenda")


def iterate_agenda_lines(agenda: Agenda, *, includes_votes: bool) -> Iterator[str]:
    for number, item in enumerate(agenda.items, start=1):
        yield f"{number}. {item.title}"
        for vote in item.votes:
            if includes_votes and vote.status is PollStatus.DRAFT:
                yield f"   • {vote.question}"


def build_notice_body(fact_lines: list[str], agenda: Agenda) -> str:
    body = "\n".join([*fact_lines, *iterate_agenda_lines(agenda, includes_votes=True)])
    if len(body) <= MAX_BODY_LENGTH:
        return body
    return "\n".join([*fact_lines, *iterate_agenda_lines(agenda, includes_votes=False)])


async def send_notice(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, request: NoticeRequest
) -> None:
    meeting = await lock_meeting(session, actor, meeting_id, MeetingStatus.PLANNED)
    if meeting.notice_id not in (None, request.previous_notice_id):
        return
    event = await get_deletable_row(session, Event, meeting.event_id)
    require_scheduled(event)
    community = await get_deletable_row(session, Community, meeting.community_id)

    localizer = Localizer(community.language, request.time_zone)
    agenda = build_agenda(await load_agenda(session, meeting), language=None, pending_ballots=[])
    announcement = AnnouncementCreate(
        id=request.id,
        title=event.title,
        body=build_notice_body(list(iterate_fact_lines(meeting, event, localizer)), agenda),
        text_format=TextFormat.PLAIN,
        requires_ack=True,
    )
    await create_announcement(session, actor=actor, community_id=community.id, request=announcement)
    await session.execute(
        update(Announcement).filter_by(id=request.id).values(meeting_id=meeting_id)
    )
    meeting.notice_id = request.id
    await publish_meeting_event(session, meeting, RealtimeEventType.MEETING_UPDATED)
