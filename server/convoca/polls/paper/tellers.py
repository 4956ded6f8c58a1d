"""A poll's tellers are the organizers and moderators among its community's members."""

from uuid import UUID

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import select_member_ids
from convoca.authorization.permissions import require_role
from convoca.authorization.roles import select_staff_roles
from convoca.core.errors import ConflictError, ErrorCode
from convoca.models.communities import Membership, Role
from convoca.models.notifications import NotificationKind
from convoca.models.polls import Poll
from convoca.notifications.service import create_notifications


def is_teller(actor: Actor, poll: Poll) -> bool:
    return poll.paper_ballots and actor.has_role(poll.community_id, Role.MODERATOR)


def require_teller(actor: Actor, poll: Poll) -> None:
    require_role(actor, poll.community_id, Role.MODERATOR)
    if not poll.paper_ballots:
        raise ConflictError(ErrorCode.NO_PAPER_BALLOTS, f"poll_id={poll.id} has paperBallots=false")


def select_teller_ids(poll: Poll) -> Select[UUID]:
    return (
        select_staff_roles(poll.community_id)
        .with_only_columns(Membership.user_id)
        .where(Membership.user_id.in_(select_member_ids(poll.community_id).correlate(None)))
        .correlate(None)
    )


async def can_confirm_own_count(session: AsyncSession, actor: Actor, poll: Poll) -> bool:
    """Whether the actor is an organizer, and the poll has no other teller."""
    teller_ids = set(await session.scalars(select_teller_ids(poll)))
    return actor.has_role(poll.community_id, Role.ORGANIZER) and teller_ids == {actor.id}


async def notify_tellers(session: AsyncSession, poll: Poll, *, actor_id: UUID | None) -> None:
    await create_notifications(
        session,
        NotificationKind.POLL_COUNT_REQUESTED,
        poll.community_id,
        poll.id,
        actor_id=actor_id,
        recipient_ids=select_teller_ids(poll),
    )
