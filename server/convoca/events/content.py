"""Converts between an event's row and the fields that its editor sends."""

from convoca.events.reminders import choose_reminder_time
from convoca.events.schemas import EventContent, EventTranslationRequest, TaskRequest
from convoca.images.covers import CoverRequest, apply_cover
from convoca.models.events import Event, StoredTask
from convoca.models.users import Language
from convoca.texts.editing import apply_translations


def apply_content(event: Event, content: EventContent) -> None:
    starts_at, ends_at = content.get_interval()
    if (starts_at, content.all_day) != (event.starts_at, event.all_day):
        event.remind_at = choose_reminder_time(starts_at, event.time_zone, all_day=content.all_day)
    event.starts_at, event.ends_at, event.all_day = starts_at, ends_at, content.all_day
    previous_text = event.get_text(None)
    event.title = content.title
    event.location = content.location
    event.description = content.description
    event.capacity = content.capacity
    if content.max_guests_per_member is not None:
        event.max_guests_per_member = content.max_guests_per_member
    if content.cover is not None:
        apply_cover(event, content.cover)
    if content.tasks is not None:
        event.tasks = [
            StoredTask(id=str(task.id), title=task.title, slot_count=task.slot_count)
            for task in content.tasks
        ]
    apply_translations(event, content, is_original_changed=event.get_text(None) != previous_text)


def read_content(event: Event) -> EventContent:
    """The inverse of `apply_content`. An edit of a series compares and merges these values."""
    translations = {
        Language(language): EventTranslationRequest.model_validate(
            {**text, "matches_original": language in event.translations}
        )
        for language, text in (event.translations | event.outdated_translations).items()
    }
    # Not validated, because a stored value can predate a limit or result from a merge.
    return EventContent.model_construct(
        title=event.title,
        location=event.location,
        description=event.description,
        text_format=event.text_format,
        translations={**translations},
        capacity=event.capacity,
        max_guests_per_member=event.max_guests_per_member,
        tasks=[TaskRequest.model_validate(task) for task in event.tasks],
        cover=CoverRequest(scene=event.cover_scene, image_id=event.cover_image_id),
        all_day=event.all_day,
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        start_date=event.start_date,
        end_date=event.end_date,
    )
