from sqlalchemy import ColumnElement, delete, exists
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.communities.members import start_memberships
from convoca.models.communities import Community, JoinRequest, Membership
from convoca.models.notifications import NotificationKind
from convoca.notifications.service import create_notifications
from convoca.realtime.publisher import publish_join_requests_change

APPLICANT_WAS_REMOVED = exists().where(
    Membership.community_id == JoinRequest.community_id,
    Membership.user_id == JoinRequest.user_id,
    Membership.was_removed,
)


async def admit_applicants(
    session: AsyncSession, actor: Actor, community: Community, condition: ColumnElement[bool]
) -> int:
    """Approve the join requests that match `condition`, and return their number.

    The caller holds `lock_memberships`.
    """
    result = await session.scalars(
        delete(JoinRequest)
        .where(JoinRequest.community_id == community.id, condition)
        .returning(JoinRequest.user_id)
    )
    applicant_ids = result.all()
    await start_memberships(session, community, applicant_ids)
    await publish_join_requests_change(session, community.id)
    await create_notifications(
        session,
        NotificationKind.JOIN_APPROVED,
        community.id,
        community.id,
        actor_id=actor.id,
        recipient_ids=applicant_ids,
    )
    return len(applicant_ids)
