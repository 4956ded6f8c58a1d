from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from convoca.announcements.schemas import AnnouncementSummary
from convoca.core.schemas import RequestModel, ResponseModel
from convoca.discussions.schemas import ThreadSummary
from convoca.events.schemas import EventSummary, UtcOffsetMinutes
from convoca.files.schemas import FileMetadata
from convoca.meetings.schemas import MeetingSummary
from convoca.polls.schemas import PollDetail
from convoca.users.schemas import UserSummary

# Handling an item makes room for the next one, so nothing is lost beyond these limits.
TASK_SECTION_LIMIT = 20
ACTIVITY_SECTION_LIMIT = 10


class DashboardQuery(RequestModel):
    community_id: UUID | None = Field(default=None, description="Only this community's subtree.")
    utc_offset_minutes: UtcOffsetMinutes = 0


class ReviewKind(StrEnum):
    JOIN_REQUESTS = auto()
    REPORTS = auto()
    APPEALS = auto()


class ReviewQueue(ResponseModel):
    """Items that wait for the viewer's decision, in a community and those below it."""

    kind: ReviewKind
    community_id: UUID
    item_count: int


class Dashboard(ResponseModel):
    meetings: list[MeetingSummary] = Field(default_factory=list, description="Those in progress.")
    reviews: list[ReviewQueue]
    announcements: list[AnnouncementSummary] = Field(
        description="The unacknowledged ones, the unseen ones, then those from before joining."
    )
    earlier_announcement_ids: list[UUID] = Field(
        description="Those of `announcements` that were published before the viewer joined."
    )
    earlier_announcement_count: int = Field(description="Includes those that are not listed.")
    unlisted_task_count: int = Field(
        description="Other unacknowledged announcements, and polls, beyond their lists' limits."
    )
    polls: list[PollDetail] = Field(max_length=TASK_SECTION_LIMIT)
    events: list[EventSummary] = Field(max_length=TASK_SECTION_LIMIT)
    files: list[FileMetadata] = Field(max_length=ACTIVITY_SECTION_LIMIT)
    threads: list[ThreadSummary] = Field(max_length=ACTIVITY_SECTION_LIMIT)


class OverviewQuery(RequestModel):
    utc_offset_minutes: UtcOffsetMinutes = 0


class CommunityOverview(ResponseModel):
    """What awaits the viewer in a root community and those below it."""

    community_id: UUID
    unacknowledged_count: int
    poll_count: int
    review_count: int
    next_event: EventSummary | None
    first_staff: list[UserSummary] = Field(description="Some of the organizers and moderators.")
