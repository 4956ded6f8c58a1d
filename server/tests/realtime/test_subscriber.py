from uuid import uuid4

from convoca.realtime.schemas import RealtimeEvent, RealtimeEventType
from convoca.realtime.subscriber import Subscriber


def build_notification_event():
    return RealtimeEvent(
        type=RealtimeEventType.NOTIFICATION_CREATED, community_id=uuid4(), ref_id=uuid4()
    )


async def test_message_that_replaces_a_queued_one_is_sent_last():
    subscriber = Subscriber(user_id=uuid4(), session_id=uuid4(), language=None)
    repeated_event = build_notification_event()

    subscriber.enqueue_message("1 unread", repeated_event)
    subscriber.enqueue_message("2 unread", build_notification_event())
    subscriber.enqueue_message("3 unread", repeated_event)

    assert await subscriber.dequeue_messages() == ["2 unread", "3 unread"]
