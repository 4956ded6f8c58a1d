"""Applies the edited fields of one occurrence to the following ones, which keep their others."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from dateutil.relativedelta import relativedelta

from convoca.events.recurrence import (
    LocalSchedule,
    build_monthly_offset,
    build_schedule_fields,
    convert_to_local_schedule,
)
from convoca.events.schemas import (
    EventContent,
    EventTextRequest,
    EventTranslationRequest,
    EventUpdate,
    TaskRequest,
)
from convoca.models.events import EventSeries, Frequency
from convoca.models.users import Language

TEXT_FIELD_NAMES = set(EventTextRequest.model_fields)


@dataclass(frozen=True)
class SeriesEdit:
    series: EventSeries
    # The remaining fields describe the edited occurrence.
    planned_date: date
    old_content: EventContent
    new_content: EventContent
    request: EventUpdate

    @property
    def base_content(self) -> EventContent:
        return self.request.base_content or self.request

    def list_changed_fields(self) -> dict[str, object]:
        return {
            name: value
            for name, value in self.new_content
            if value != getattr(self.old_content, name)
            or getattr(self.request, name) != getattr(self.base_content, name)
        }

    def list_earlier_schedules(self) -> list[LocalSchedule]:
        return [self.get_local_schedule(source) for source in (self.old_content, self.base_content)]

    def get_local_schedule(self, content: EventContent) -> LocalSchedule:
        return convert_to_local_schedule(
            content.get_interval(), self.series.time_zone, all_day=content.all_day
        )


def find_moved_date(edit: SeriesEdit, planned_date: date) -> date | None:
    """Return the new date of the occurrence planned for `planned_date`, if `edit` moves it."""
    new_date = edit.get_local_schedule(edit.new_content).start_date
    if all(old.start_date == new_date for old in edit.list_earlier_schedules()):
        return None
    if edit.series.frequency is Frequency.MONTHLY:
        month_offset = relativedelta(new_date.replace(day=1), edit.planned_date.replace(day=1))
        day_offset = build_monthly_offset(edit.series.monthly_pattern, new_date)
        return planned_date + month_offset + day_offset
    # In a series on Tuesdays and Thursdays, moving a Tuesday leaves the Thursdays unchanged.
    if planned_date.weekday() != edit.planned_date.weekday():
        return None
    return planned_date + (new_date - edit.planned_date)


def move_reference_dates(edit: SeriesEdit) -> list[date]:
    reference_dates = edit.series.reference_dates
    if edit.series.frequency is Frequency.WEEKLY:
        return [find_moved_date(edit, day) or day for day in reference_dates]
    # The month of the old reference date can lack the new day.
    moved_date = find_moved_date(edit, edit.planned_date)
    return [moved_date] if moved_date else reference_dates


def merge_schedule(
    edit: SeriesEdit, content: EventContent, moved_date: date | None
) -> LocalSchedule:
    new, own = map(edit.get_local_schedule, [edit.new_content, content])
    earlier_schedules = edit.list_earlier_schedules()
    start_date = moved_date or own.start_date
    if any(old.all_day != new.all_day for old in earlier_schedules):
        return LocalSchedule(start_date, new.start_time, new.duration, new.all_day)
    if new.all_day != own.all_day:
        return LocalSchedule(start_date, own.start_time, own.duration, own.all_day)
    is_time_changed = any(old.start_time != new.start_time for old in earlier_schedules)
    is_duration_changed = any(old.duration != new.duration for old in earlier_schedules)
    return LocalSchedule(
        start_date,
        start_time=new.start_time if is_time_changed else own.start_time,
        duration=new.duration if is_duration_changed else own.duration,
        all_day=own.all_day,
    )


def index_tasks(content: EventContent) -> dict[UUID, TaskRequest]:
    return {task.id: task for task in content.tasks or []}


def merge_tasks(edit: SeriesEdit, content: EventContent) -> list[TaskRequest]:
    new_tasks, tasks = map(index_tasks, [edit.new_content, content])
    for source in (edit.old_content, edit.base_content):
        if source.tasks is None:
            continue
        old_tasks = index_tasks(source)
        for task_id, task in new_tasks.items():
            if task_id not in old_tasks:
                tasks[task_id] = task
            elif task_id in tasks:
                changes = dict(set(task) - set(old_tasks[task_id]))
                tasks[task_id] = tasks[task_id].model_copy(update=changes)
        for task_id in old_tasks.keys() - new_tasks.keys():
            tasks.pop(task_id, None)
    return list(tasks.values())


def merge_translation(
    edit: SeriesEdit, content: EventContent, language: Language
) -> EventTranslationRequest | None:
    old, new, base, requested, own = (
        (source.translations or {}).get(language)
        for source in [edit.old_content, edit.new_content, edit.base_content, edit.request, content]
    )
    changed_names = TEXT_FIELD_NAMES & edit.list_changed_fields().keys()
    if new == old and requested == base and not changed_names:
        return own
    if new is None:
        if old or base or not own:
            return None
        return own.model_copy(update={"matches_original": False})

    # Where the occurrence keeps an original of its own, only its own translation applies.
    own_names = {
        name
        for name in TEXT_FIELD_NAMES - changed_names
        if getattr(content, name) != getattr(edit.new_content, name)
    }
    source = own if own and own.matches_original else content
    return new.model_copy(update=source.model_dump(include=own_names))


def merge_content(edit: SeriesEdit, content: EventContent, moved_date: date | None) -> EventContent:
    """Return `content`, which is that of a following occurrence, with the changes of `edit`."""
    schedule = merge_schedule(edit, content, moved_date)
    translations = {language: merge_translation(edit, content, language) for language in Language}
    return content.model_copy(
        update={
            **edit.list_changed_fields(),
            **build_schedule_fields(schedule, edit.series.time_zone),
            "tasks": merge_tasks(edit, content),
            "translations": translations,
        }
    )
