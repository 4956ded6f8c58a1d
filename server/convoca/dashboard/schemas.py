from uuid import UUID

from pydantic import Field

from convoca.announcements.schemas import AnnouncementSummary
from convoca.core.schemas import RequestModel, ResponseModel
from convoca.discussions.schemas import ThreadSummary
from convoca.events.schemas import EventSummary, UtcOffsetMinutes
from convoca.files.schemas import FileMetadata
from convoca.polls.schemas import PollDetail


class DashboardQuery(RequestModel):
    community_id: UUID | None = Field(default=None, description="Only this community's subtree.")
    utc_offset_minutes: UtcOffsetMinutes = 0


class Dashboard(ResponseModel):
    announcements: list[AnnouncementSummary]
    polls: list[PollDetail]
    events: list[EventSummary]
    files: list[FileMetadata]
    threads: list[ThreadSummary]
