from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select, type_coerce

from convoca.events.schemas import TaskRequest
from convoca.models.events import Event, EventSeries, Rsvp, TaskSignup
from convoca.models.files import EventAttachment
from convoca.models.users import User
from convoca.privacy.records import ParsedJson, Sections

EVENT_TASKS = type_coerce(Event.tasks, ParsedJson(TypeAdapter(list[TaskRequest])))


def select_event_records(community_ids: list[UUID]) -> Sections:
    is_in_community = Event.community_id.in_(community_ids)
    return {
        "eventSeries": select(
            EventSeries.id,
            EventSeries.frequency,
            EventSeries.interval,
            EventSeries.monthly_pattern,
            EventSeries.time_zone,
        ).where(EventSeries.community_id.in_(community_ids)),
        "rsvps": select(Rsvp.event_id, User.display_name, Rsvp.answer, Rsvp.guest_count)
        .join_from(Rsvp, User)
        .join_from(Rsvp, Event)
        .where(is_in_community)
        .order_by(Rsvp.event_id, Rsvp.number),
        "eventTasks": select(Event.id.label("event_id"), EVENT_TASKS).where(
            is_in_community, func.jsonb_array_length(Event.tasks) > 0
        ),
        "taskSignups": select(TaskSignup.event_id, TaskSignup.task_id, User.display_name)
        .join_from(TaskSignup, User)
        .join_from(TaskSignup, Event)
        .where(is_in_community),
        "eventAttachments": select(EventAttachment.event_id, EventAttachment.file_id)
        .join(Event)
        .where(is_in_community),
    }
