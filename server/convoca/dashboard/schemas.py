from uuid import UUID

from pydantic import Field

from convoca.announcements.schemas import AnnouncementSummary
from convoca.core.schemas import RequestModel, ResponseModel
from convoca.discussions.schemas import ThreadSummary
from convoca.events.schemas import EventSummary, UtcOffsetMinutes
from convoca.files.schemas import FileMetadata
from convoca.polls.schemas import PollDetail

# Handling an item makes room for the next one, so nothing is lost beyond these limits.
TASK_SECTION_LIMIT = 20
ACTIVITY_SECTION_LIMIT = 10


class DashboardQuery(RequestModel):
    community_id: UUID | None = Field(default=None, description="Only this community's subtree.")
    utc_offset_minutes: UtcOffsetMinutes = 0


class Dashboard(ResponseModel):
    announcements: list[AnnouncementSummary] = Field(max_length=TASK_SECTION_LIMIT)
    polls: list[PollDetail] = Field(max_length=TASK_SECTION_LIMIT)
    events: list[EventSummary] = Field(max_length=TASK_SECTION_LIMIT)
    files: list[FileMetadata] = Field(max_length=ACTIVITY_SECTION_LIMIT)
    threads: list[ThreadSummary] = Field(max_length=ACTIVITY_SECTION_LIMIT)
