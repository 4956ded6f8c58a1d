"""Lists the socket's messages, and the features that load the counts for counter events."""

from functools import partial

from fastapi import APIRouter

from convoca.announcements.counters import (
    AcknowledgementCountsEvent,
    build_acknowledgement_deliveries,
)
from convoca.communities.counters import MemberCountsEvent, build_member_deliveries
from convoca.discussions.counters import ReactionCountsEvent, build_reaction_deliveries
from convoca.events.counters import RsvpCountsEvent, build_rsvp_deliveries
from convoca.polls.counters import PollCountsEvent, build_poll_deliveries
from convoca.polls.live_results import LiveResultsCache
from convoca.realtime.hub import CounterBuilders
from convoca.realtime.schemas import (
    AuthenticationMessage,
    ReadyMessage,
    RealtimeEvent,
    RealtimeEventType,
)

SocketMessage = (
    ReadyMessage
    | RealtimeEvent
    | AcknowledgementCountsEvent
    | MemberCountsEvent
    | PollCountsEvent
    | ReactionCountsEvent
    | RsvpCountsEvent
)

# OpenAPI cannot describe a WebSocket, so its message types are published as a webhook.
webhooks = APIRouter()


@webhooks.post("socket", response_model=SocketMessage)
def exchange_socket_messages(message: AuthenticationMessage) -> None:
    """On the WebSocket `/socket`, the client sends one message and then only receives."""


def define_counter_builders(cache: LiveResultsCache) -> CounterBuilders:
    return {
        RealtimeEventType.ACKNOWLEDGEMENT_CREATED: build_acknowledgement_deliveries,
        RealtimeEventType.MEMBERS_CHANGED: build_member_deliveries,
        RealtimeEventType.POLL_UPDATED: partial(build_poll_deliveries, cache=cache),
        RealtimeEventType.REACTIONS_CHANGED: build_reaction_deliveries,
        RealtimeEventType.RSVP_CHANGED: build_rsvp_deliveries,
    }
