"""Which cases a moderator may decide. A queue covers a community and all those below it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import IdExpression, match_lineage, select_subtree_ids
from convoca.authorization.permissions import get_administered_community
from convoca.models.base import inline_enum
from convoca.models.communities import Community, Membership, Role
from convoca.models.moderation import ModerationAction, Report


@dataclass(frozen=True)
class QueueScope:
    actor: Actor
    communities: dict[UUID, Community]
    # The communities whose sole organizer is the actor, who may then decide their own case.
    own_case_community_ids: set[UUID]

    def match_decidable(self, model: type[Report | ModerationAction]) -> ColumnElement[bool]:
        return and_(
            model.community_id.in_(self.communities),
            or_(
                model.affected_user_id.is_distinct_from(self.actor.id),
                model.community_id.in_(self.own_case_community_ids),
            ),
        )

    def can_decide(self, action: ModerationAction) -> bool:
        if action.affected_user_id == self.actor.id:
            return action.community_id in self.own_case_community_ids
        return action.community_id in self.communities

    def can_reverse(self, action: ModerationAction) -> bool:
        role = Role.MODERATOR if action.appeal is None else Role.ORGANIZER
        return (
            action.is_reversible
            and self.can_decide(action)
            and self.actor.has_inherited_role(self.communities[action.community_id], role)
        )


def match_no_other_organizer(user_id: IdExpression) -> ColumnElement[bool]:
    """Match a `Community` row that has no organizer besides `user_id`, inherited ones included."""
    # A count, because for EXISTS the planner expects an early match and scans all memberships.
    other_organizer_count = (
        select(func.count())
        .select_from(Membership)
        .where(
            match_lineage(Membership.community_id),
            Membership.role == inline_enum(Role.ORGANIZER),
            Membership.ended_at.is_(None),
            Membership.user_id != user_id,
        )
    )
    return other_organizer_count.scalar_subquery() == 0


async def load_queue_scope(session: AsyncSession, actor: Actor, community_id: UUID) -> QueueScope:
    result = await session.execute(
        select(Community, match_no_other_organizer(actor.id).label("allows_own_case")).where(
            Community.id.in_(select_subtree_ids(community_id))
        )
    )
    rows = result.all()
    # Finds the community among the loaded rows, without another query.
    await get_administered_community(session, actor, community_id, Role.MODERATOR)
    return QueueScope(
        actor=actor,
        communities={row.Community.id: row.Community for row in rows},
        own_case_community_ids={row.Community.id for row in rows if row.allows_own_case},
    )
