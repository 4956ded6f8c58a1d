from datetime import datetime
from uuid import UUID

from pydantic import Field

from convoca.authorization.idempotency import IdempotentRequest
from convoca.authorization.versions import VersionedRequest
from convoca.core.schemas import ResponseModel, TimeZoneName
from convoca.meetings.agenda_schemas import Agenda
from convoca.meetings.attendance_schemas import AttendanceCounts, OwnAttendance
from convoca.models.voters import Electorate


class MeetingRules(VersionedRequest):
    """An expectedVersion of 0 adds a meeting, and never changes the rules of an existing one."""

    electorate: Electorate = Electorate.MEMBERS
    quorum_count: int | None = Field(default=None, ge=1, le=1_000_000)
    max_proxies_per_holder: int | None = Field(
        default=None, ge=0, le=100, description="Null or 0 turns proxies off."
    )


class NoticeRequest(IdempotentRequest):
    time_zone: TimeZoneName = Field(default="UTC", description="For the time in the notice.")
    previous_notice_id: UUID | None = Field(
        default=None,
        description="The noticeId that the user saw. Nothing is sent if there is a newer one.",
    )


class MeetingSummary(ResponseModel):
    id: UUID
    community_id: UUID
    title: str
    started_at: datetime


class CheckInCode(ResponseModel):
    code: str
    url: str


class MeetingDetail(Agenda, AttendanceCounts, OwnAttendance):
    id: UUID
    version: int
    community_id: UUID
    event_id: UUID
    title: str
    starts_at: datetime = Field(description="The event's start.")
    is_cancelled: bool = Field(description="The event was cancelled before the meeting started.")
    electorate: Electorate
    quorum_count: int | None
    max_proxies_per_holder: int | None
    notice_id: UUID | None
    can_manage: bool
    is_chair: bool
    check_in: CheckInCode | None = Field(description="For organizers, until the meeting ends.")
