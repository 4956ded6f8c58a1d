"""Lists the socket's messages, and the features that load the data that they carry."""

from functools import partial

from fastapi import APIRouter

from convoca.announcements.changes import NewAnnouncementEvent, build_announcement_messages
from convoca.announcements.counters import (
    AcknowledgementCountsEvent,
    build_acknowledgement_messages,
)
from convoca.communities.counters import MemberCountsEvent, build_member_messages
from convoca.discussions.counters import ReactionCountsEvent, build_reaction_messages
from convoca.events.counters import RsvpCountsEvent, build_rsvp_messages
from convoca.meetings.counters import (
    AgendaEvent,
    AttendanceCountsEvent,
    build_agenda_messages,
    build_attendance_messages,
)
from convoca.notifications.counters import UnreadCountEvent, build_unread_count_messages
from convoca.polls.changes import PollChangeEvent, build_poll_change_messages
from convoca.polls.counters import PollCountsEvent, build_poll_messages
from convoca.polls.live_results import LiveResultsCache
from convoca.realtime.hub import MessageBuilders
from convoca.realtime.schemas import (
    AuthenticationMessage,
    ReadyMessage,
    RealtimeEvent,
    RealtimeEventType,
    SubscriptionMessage,
)

SocketMessage = (
    ReadyMessage
    | RealtimeEvent
    | AcknowledgementCountsEvent
    | AgendaEvent
    | AttendanceCountsEvent
    | MemberCountsEvent
    | NewAnnouncementEvent
    | PollChangeEvent
    | PollCountsEvent
    | ReactionCountsEvent
    | RsvpCountsEvent
    | UnreadCountEvent
)

# OpenAPI cannot describe a WebSocket, so its message types are published as a webhook.
webhooks = APIRouter()


@webhooks.post("socket", response_model=SocketMessage)
def exchange_socket_messages(message: AuthenticationMessage | SubscriptionMessage) -> None:
    """On the WebSocket `/socket`, the client authenticates and then sends its subscriptions."""


def define_message_builders(cache: LiveResultsCache) -> MessageBuilders:
    return {
        RealtimeEventType.ACKNOWLEDGEMENT_CREATED: build_acknowledgement_messages,
        RealtimeEventType.AGENDA_CHANGED: build_agenda_messages,
        RealtimeEventType.ATTENDANCE_CHANGED: build_attendance_messages,
        RealtimeEventType.ANNOUNCEMENT_UPDATED: build_announcement_messages,
        RealtimeEventType.MEMBERS_CHANGED: build_member_messages,
        RealtimeEventType.NOTIFICATION_CREATED: build_unread_count_messages,
        RealtimeEventType.POLL_STATUS_CHANGED: build_poll_change_messages,
        RealtimeEventType.POLL_UPDATED: partial(build_poll_messages, cache=cache),
        RealtimeEventType.REACTIONS_CHANGED: build_reaction_messages,
        RealtimeEventType.RSVP_CHANGED: build_rsvp_messages,
    }
