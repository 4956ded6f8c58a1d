from collections import defaultdict
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.authorization.rate_limits import RSVP_CHANGES_PER_USER, consume_attempt
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.events.access import lock_answerable_event
from convoca.events.schemas import TaskResponse
from convoca.models.events import Event, TaskSignup
from convoca.models.users import User
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType
from convoca.users.display_names import assign_name_tags
from convoca.users.schemas import UserSummary, summarize_member


async def list_tasks(session: AsyncSession, actor: Actor, event: Event) -> list[TaskResponse]:
    if not event.tasks:
        return []
    summaries: dict[UUID, UserSummary] = {}
    volunteers_by_task_id = defaultdict(list)
    for task_id, user in await session.execute(
        select(TaskSignup.task_id, User)
        .join_from(TaskSignup, User)
        .where(TaskSignup.event_id == event.id, User.deletion_requested_at.is_(None))
        .order_by(TaskSignup.created_at, User.id)
    ):
        summary = summaries.setdefault(user.id, summarize_member(user))
        volunteers_by_task_id[str(task_id)].append(summary)
    await assign_name_tags(session, event.community_id, list(summaries.values()))
    return [
        TaskResponse(
            id=UUID(task["id"]),
            title=task["title"],
            slot_count=task["slot_count"],
            volunteers=volunteers_by_task_id[task["id"]],
            is_signed_up=summaries.get(actor.id) in volunteers_by_task_id[task["id"]],
        )
        for task in event.tasks
    ]


async def create_signup(
    session: AsyncSession, *, actor: Actor, event_id: UUID, task_id: UUID
) -> None:
    event = await lock_answerable_event(session, actor, event_id)
    task = next((task for task in event.tasks if task["id"] == str(task_id)), None)
    if task is None:
        raise NotFoundError
    signups = select(TaskSignup.user_id).filter_by(event_id=event_id, task_id=task_id)
    user_ids = set(await session.scalars(signups))
    if actor.id in user_ids:
        return
    if len(user_ids) >= task["slot_count"]:
        raise ConflictError(ErrorCode.TASK_FULL, f"slotCount={task['slot_count']} is reached")

    await consume_attempt(session, RSVP_CHANGES_PER_USER, actor.id)
    session.add(TaskSignup(event_id=event_id, task_id=task_id, user_id=actor.id))
    await publish_event(session, RealtimeEventType.RSVP_CHANGED, event.community_id, event_id)


async def delete_signup(
    session: AsyncSession, *, actor: Actor, event_id: UUID, task_id: UUID
) -> None:
    event = await lock_answerable_event(session, actor, event_id)

    await session.execute(
        delete(TaskSignup).filter_by(event_id=event_id, task_id=task_id, user_id=actor.id)
    )
    await publish_event(session, RealtimeEventType.RSVP_CHANGED, event.community_id, event_id)


async def delete_signups_of_removed_tasks(session: AsyncSession, event: Event) -> None:
    is_kept = match_ids(TaskSignup.task_id, [UUID(task["id"]) for task in event.tasks])
    await session.execute(delete(TaskSignup).where(TaskSignup.event_id == event.id, ~is_kept))
