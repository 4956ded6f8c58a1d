"""Who follows a thread: its participants by default, and otherwise whoever chose to."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, case, exists, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import get_content
from convoca.core.locks import prevent_deletion
from convoca.models.announcements import Announcement
from convoca.models.base import build_upsert, inline_enum
from convoca.models.conversation import SubscriptionState, ThreadSubscription
from convoca.models.discussions import Post, SubjectType, Thread, ThreadSubject
from convoca.models.events import Event, Rsvp, RsvpAnswer
from convoca.models.polls import Poll

SUBJECT_MODELS: dict[SubjectType, type[ThreadSubject]] = {
    SubjectType.ANNOUNCEMENT: Announcement,
    SubjectType.EVENT: Event,
    SubjectType.POLL: Poll,
}


def select_participants(thread: Thread) -> Subquery:
    """Select the user_id of each subscriber and author, and of those going to its event."""
    statements: list[Select[UUID] | Select[UUID | None]] = [
        select(ThreadSubscription.user_id).where(ThreadSubscription.thread_id == thread.id),
        select(Post.author_id).where(Post.thread_id == thread.id),
    ]
    if model := SUBJECT_MODELS.get(thread.subject_type):
        statements.append(select(model.author_id).where(model.thread_id == thread.id))
    if thread.subject_type is SubjectType.EVENT:
        going = select(Rsvp.user_id).filter_by(event_id=thread.subject_id, answer=RsvpAnswer.GOING)
        statements.append(going)
    return union_all(*statements).subquery()


def select_follower_ids(thread: Thread) -> Select[UUID]:
    user_id = select_participants(thread).c.user_id
    muted_ids = select(ThreadSubscription.user_id).filter_by(
        thread_id=thread.id, state=SubscriptionState.MUTED
    )
    return select(user_id).where(user_id.not_in(muted_ids))


def select_subscription_state(thread: Thread, user_id: UUID) -> ColumnElement[SubscriptionState]:
    choice = select(ThreadSubscription.state).filter_by(thread_id=thread.id, user_id=user_id)
    is_participant = exists().where(select_participants(thread).c.user_id == user_id)
    default_state = case((is_participant, inline_enum(SubscriptionState.FOLLOWING)))
    return func.coalesce(choice.scalar_subquery(), default_state)


async def set_subscription(
    session: AsyncSession, *, actor: Actor, thread_id: UUID, state: SubscriptionState
) -> None:
    await get_content(session, actor, Thread, thread_id)

    await prevent_deletion(session, Thread, thread_id)
    await session.execute(
        build_upsert(ThreadSubscription, thread_id=thread_id, user_id=actor.id, state=state)
    )
