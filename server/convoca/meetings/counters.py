"""Socket events that keep a meeting's screens current without a request."""

from collections.abc import Collection
from typing import Literal
from uuid import UUID

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.meetings.agenda_queries import (
    build_agenda,
    list_pending_ballots_by_caster,
    load_agenda,
)
from convoca.meetings.agenda_schemas import Agenda
from convoca.meetings.attendance_schemas import AttendanceCounts
from convoca.meetings.details import list_meetings_in_progress
from convoca.meetings.quorum import get_attendance_counts
from convoca.meetings.schemas import MeetingSummary
from convoca.models.meetings import Meeting
from convoca.realtime.audience import group_actors
from convoca.realtime.schemas import AddressedMessage, CounterEvent, RealtimeEventType


class AttendanceCountsEvent(CounterEvent):
    type: Literal[RealtimeEventType.ATTENDANCE_CHANGED] = RealtimeEventType.ATTENDANCE_CHANGED
    counts: AttendanceCounts


class AgendaEvent(CounterEvent):
    type: Literal[RealtimeEventType.AGENDA_CHANGED] = RealtimeEventType.AGENDA_CHANGED
    agenda: Agenda
    summary: MeetingSummary | None = Field(description="Set while the dashboard lists the meeting.")


async def build_attendance_messages(
    session: AsyncSession, meeting_id: UUID, actors: Collection[Actor]
) -> list[AddressedMessage]:
    meeting = await session.get(Meeting, meeting_id)
    if meeting is None:
        return []
    event = AttendanceCountsEvent(
        community_id=meeting.community_id,
        ref_id=meeting_id,
        counts=await get_attendance_counts(session, meeting),
    )
    return [AddressedMessage(event, {actor.id for actor in actors})]


async def build_agenda_messages(
    session: AsyncSession, meeting_id: UUID, actors: Collection[Actor]
) -> list[AddressedMessage]:
    meeting = await session.get(Meeting, meeting_id)
    if meeting is None:
        return []
    agenda = await load_agenda(session, meeting)
    ballots = await list_pending_ballots_by_caster(session, agenda, [actor.id for actor in actors])
    # The list depends only on the language, which all actors share.
    summaries = await list_meetings_in_progress(
        session, actor=next(iter(actors)), community_ids=[meeting.community_id]
    )
    summary = next((summary for summary in summaries if summary.id == meeting_id), None)
    return [
        AddressedMessage(
            AgendaEvent(
                community_id=meeting.community_id,
                ref_id=meeting_id,
                agenda=build_agenda(agenda, actor.language, ballots[actor.id]),
                summary=summary,
            ),
            user_ids,
        )
        for actor, user_ids in group_actors(actors, lambda actor: tuple(ballots[actor.id]))
    ]
