from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from convoca.core.schemas import RequestModel, ResponseModel


class RealtimeEventType(StrEnum):
    """refId is the thread for post events, the event for rsvp.changed, else the named resource."""

    POST_CREATED = "post.created"
    POST_UPDATED = "post.updated"
    # refId is the post.
    REACTIONS_CHANGED = "reactions.changed"
    POLL_UPDATED = "poll.updated"
    RSVP_CHANGED = "rsvp.changed"
    EVENT_UPDATED = "event.updated"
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


class RealtimeEvent(ResponseModel):
    """Tells a client what to refetch. It carries ids only."""

    model_config = ConfigDict(frozen=True)

    type: RealtimeEventType
    community_id: UUID | None = Field(description="Null for profile.updated.")
    ref_id: UUID


class CounterEvent(ResponseModel):
    """Carries the current counts, so that a client needs no refetch."""

    community_id: UUID
    ref_id: UUID


@dataclass(frozen=True)
class Delivery:
    """One message, which is serialized once for all of its recipients."""

    message: RealtimeEvent | CounterEvent
    user_ids: set[UUID]


class ReadyMessage(ResponseModel):
    """Sent after authentication, and again whenever events may have been missed."""

    type: Literal["ready"] = "ready"


class AuthenticationMessage(RequestModel):
    token: str = Field(max_length=1000)


class Envelope(BaseModel):
    """The NOTIFY payload. The audience is the event's community unless a field narrows it."""

    model_config = ConfigDict(frozen=True)

    event: RealtimeEvent
    # Only this user, whether or not they are still a member.
    user_id: UUID | None = None
    # Only the members who received a notification with this created_at.
    notified_at: datetime | None = None
    excluded_user_id: UUID | None = None
