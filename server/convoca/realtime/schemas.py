from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Literal, get_args
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from convoca.core.schemas import RequestModel, ResponseModel
from convoca.models.users import Language


class RealtimeEventType(StrEnum):
    """refId is the thread for post events, the event for rsvp.changed, else the named resource."""

    POST_CREATED = "post.created"
    POST_UPDATED = "post.updated"
    # refId is the post.
    REACTIONS_CHANGED = "reactions.changed"
    POLL_UPDATED = "poll.updated"
    # refId is the poll. Another phone of this user has voted, or a teller has handled their paper.
    BALLOT_CHANGED = "ballot.changed"
    RSVP_CHANGED = "rsvp.changed"
    EVENT_UPDATED = "event.updated"
    MEETING_UPDATED = "meeting.updated"
    AGENDA_ITEM_UPDATED = "agenda_item.updated"
    # refId is the meeting in these four.
    AGENDA_CHANGED = "agenda.changed"
    ATTENDANCE_CHANGED = "attendance.changed"
    PARTICIPATION_CHANGED = "participation.changed"
    MINUTES_UPDATED = "minutes.updated"
    ANNOUNCEMENT_UPDATED = "announcement.updated"
    ACKNOWLEDGEMENT_CREATED = "acknowledgement.created"
    POLL_STATUS_CHANGED = "poll.status_changed"
    FILE_UPDATED = "file.updated"
    COMMUNITY_UPDATED = "community.updated"
    NOTIFICATION_CREATED = "notification.created"
    ACCESS_CHANGED = "access.changed"
    MEMBERS_CHANGED = "members.changed"
    ROSTER_CHANGED = "roster.changed"
    JOIN_REQUESTS_CHANGED = "join_requests.changed"
    MODERATION_CHANGED = "moderation.changed"
    PROFILE_UPDATED = "profile.updated"


# These change with every member's action, so they are sent only on each full tick.
COUNTER_TYPES = {
    RealtimeEventType.ACKNOWLEDGEMENT_CREATED,
    RealtimeEventType.ATTENDANCE_CHANGED,
    RealtimeEventType.MEMBERS_CHANGED,
    RealtimeEventType.NOTIFICATION_CREATED,
    RealtimeEventType.POLL_UPDATED,
    RealtimeEventType.REACTIONS_CHANGED,
    RealtimeEventType.RSVP_CHANGED,
}
# Home does not show these counters, so they go only to the sockets that watch them.
WatchedType = Literal[RealtimeEventType.POLL_UPDATED, RealtimeEventType.REACTIONS_CHANGED]
WATCHED_TYPES = set(get_args(WatchedType))
MAX_WATCH_COUNT = 20


class SocketEvent(ResponseModel):
    ref_id: UUID
    refetch_window_ms: int | None = Field(
        default=None,
        exclude_if=lambda value: value is None,
        description="Set for a large audience. A client refetches at a random time within it.",
    )


class RealtimeEvent(SocketEvent):
    """Tells a client what to refetch. It carries ids only."""

    model_config = ConfigDict(frozen=True)

    type: RealtimeEventType
    community_id: UUID | None = Field(description="Null for profile.updated.")


class CounterEvent(SocketEvent):
    """Carries the current counts, so that a client needs no refetch."""

    community_id: UUID


@dataclass(frozen=True)
class AddressedMessage:
    """One message, which is serialized once for all of its recipients."""

    # None sends the published event, which makes them refetch.
    message: SocketEvent | None
    user_ids: set[UUID]


class ReadyMessage(ResponseModel):
    """Sent after authentication, and again whenever events may have been missed."""

    type: Literal["ready"] = "ready"
    is_current: bool = Field(description="If false, the client refetches everything.")
    refetch_delay_ms: int = Field(description="Grows with the number of clients that refetch.")


class Watch(RequestModel):
    type: WatchedType
    community_id: UUID
    ref_id: UUID | None = Field(
        default=None, description="One item, whose current counts follow. Null is every item."
    )

    def matches_event(self, event: RealtimeEvent) -> bool:
        return (
            self.type is event.type
            and self.community_id == event.community_id
            and self.ref_id in (None, event.ref_id)
        )


class SubscriptionMessage(RequestModel):
    """Describes what the client shows. Each one replaces the previous one."""

    language: Language | None = Field(default=None, description="Defaults to the account's.")
    watches: list[Watch] | None = Field(
        default=None, max_length=MAX_WATCH_COUNT, description="Null receives every counter."
    )


class AuthenticationMessage(SubscriptionMessage):
    token: str = Field(max_length=1000)
    data_age_seconds: float | None = Field(
        default=None, description="The time since the client's data was last known to be current."
    )


class Envelope(BaseModel):
    """The NOTIFY payload. The audience is the event's community unless a field narrows it."""

    model_config = ConfigDict(frozen=True)

    event: RealtimeEvent
    # Only this user, whether or not they are still a member.
    user_id: UUID | None = None
    # Only the members who received a notification with this created_at.
    notified_at: datetime | None = None
    excluded_user_id: UUID | None = None
    # Narrows user_id to the user's other phones.
    excluded_session_id: UUID | None = None
