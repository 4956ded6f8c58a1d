from datetime import datetime
from uuid import UUID

from pydantic import Field

from convoca.core.schemas import ResponseModel
from convoca.meetings.agenda_schemas import NoteResponse
from convoca.meetings.attendance_schemas import AttendanceCounts
from convoca.meetings.schemas import MeetingSummary
from convoca.models.meetings import AttendanceRole
from convoca.models.voters import Electorate
from convoca.polls.paper.schemas import VoterName
from convoca.polls.schemas import Addendum, PollDetail
from convoca.users.schemas import UserSummary


class MinutesItem(ResponseModel):
    id: UUID
    title: str
    body: str
    notes: list[NoteResponse]
    polls: list[PollDetail] = Field(description="In their original wording.")


class Minutes(MeetingSummary):
    location: str
    ended_at: datetime
    finalized_at: datetime | None = Field(description="Null in a draft.")
    chair: UserSummary | None
    electorate: Electorate
    quorum_count: int | None
    attendance: AttendanceCounts
    items: list[MinutesItem]
    corrections: list[Addendum]
    can_manage: bool
    can_see_names: bool


class RecordedAttendee(VoterName):
    id: UUID
    role: AttendanceRole
    holder: VoterName | None = Field(description="Also set if a voter was represented in part.")
