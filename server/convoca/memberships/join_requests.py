from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids, select_role_holder_ids
from convoca.authorization.permissions import get_administered_community
from convoca.communities.admission import APPLICANT_WAS_REMOVED, admit_applicants
from convoca.communities.members import find_membership, lock_managed_community
from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.pagination import Page, PageRequest, fetch_page
from convoca.memberships.schemas import JoinRequestResponse
from convoca.models.communities import Community, JoinRequest, Role
from convoca.models.notifications import NotificationKind
from convoca.models.users import User
from convoca.notifications.service import create_notifications, notify_non_member
from convoca.realtime.publisher import publish_access_change, publish_join_requests_change
from convoca.users.display_names import assign_name_tags
from convoca.users.schemas import summarize_member


async def fetch_join_requests(
    session: AsyncSession, condition: ColumnElement[bool], page: PageRequest
) -> Page[JoinRequestResponse]:
    statement = (
        select(JoinRequest, User, Community.name, APPLICANT_WAS_REMOVED.label("was_removed"))
        .join(User, User.id == JoinRequest.user_id)
        .join(Community, Community.id == JoinRequest.community_id)
        .where(condition)
    )
    sort_keys = [JoinRequest.created_at, JoinRequest.user_id, JoinRequest.community_id]
    result = await fetch_page(session, statement, page, sort_keys=sort_keys)
    items = [
        JoinRequestResponse(
            community_id=join_request.community_id,
            community_name=community_name,
            user=summarize_member(user),
            question=join_request.question,
            answer=join_request.answer,
            was_removed=was_removed,
            created_at=join_request.created_at,
        )
        for join_request, user, community_name, was_removed in result.rows
    ]
    return Page(items=items, next_cursor=result.next_cursor)


async def list_join_requests(
    session: AsyncSession, *, actor: Actor, community_id: UUID, page: PageRequest
) -> Page[JoinRequestResponse]:
    await get_administered_community(session, actor, community_id, Role.ORGANIZER)
    requests = await fetch_join_requests(session, JoinRequest.community_id == community_id, page)
    await assign_name_tags(session, community_id, [request.user for request in requests.items])
    return requests


async def list_own_join_requests(
    session: AsyncSession, *, actor: Actor, page: PageRequest
) -> Page[JoinRequestResponse]:
    return await fetch_join_requests(session, JoinRequest.user_id == actor.id, page)


async def create_join_request(
    session: AsyncSession, community: Community, user_id: UUID, answer: str
) -> None:
    session.add(
        JoinRequest(
            community_id=community.id,
            user_id=user_id,
            question=community.join_question,
            answer=answer if community.join_question else "",
        )
    )
    await create_notifications(
        session,
        NotificationKind.JOIN_REQUESTED,
        community.id,
        community.id,
        actor_id=user_id,
        recipient_ids=select_role_holder_ids(community, Role.ORGANIZER),
    )
    await publish_join_requests_change(session, community.id)
    await publish_access_change(session, community.id, user_id)


async def delete_join_request(session: AsyncSession, community_id: UUID, user_id: UUID) -> bool:
    """Return whether there was a request to delete."""
    deleted_user_id = await session.scalar(
        delete(JoinRequest)
        .filter_by(community_id=community_id, user_id=user_id)
        .returning(JoinRequest.user_id)
    )
    if deleted_user_id is None:
        return False
    await publish_join_requests_change(session, community_id)
    await publish_access_change(session, community_id, user_id)
    return True


async def withdraw_join_request(session: AsyncSession, *, actor: Actor, community_id: UUID) -> None:
    was_pending = await delete_join_request(session, community_id, actor.id)
    # `actor.roles` can predate an approval for which the deletion has waited.
    if not was_pending and await find_membership(session, community_id, actor.id):
        raise ConflictError(ErrorCode.ALREADY_HANDLED, f"user_id={actor.id} is already a member")


async def delete_all_join_requests(session: AsyncSession, user_id: UUID) -> None:
    community_ids = await session.scalars(
        delete(JoinRequest).filter_by(user_id=user_id).returning(JoinRequest.community_id)
    )
    for community_id in community_ids.all():
        await publish_join_requests_change(session, community_id)


async def approve_join_requests(
    session: AsyncSession, *, actor: Actor, community_id: UUID, user_ids: list[UUID]
) -> int:
    """Approve those of `user_ids` whose request is still pending, and return their number."""
    community = await lock_managed_community(session, actor, community_id)
    return await admit_applicants(
        session, actor, community, match_ids(JoinRequest.user_id, user_ids)
    )


async def approve_join_request(
    session: AsyncSession, *, actor: Actor, community_id: UUID, user_id: UUID
) -> None:
    approved_count = await approve_join_requests(
        session, actor=actor, community_id=community_id, user_ids=[user_id]
    )
    if approved_count == 0:
        raise ConflictError(ErrorCode.ALREADY_HANDLED, f"user_id={user_id} has no pending request")


async def decline_join_request(
    session: AsyncSession, *, actor: Actor, community_id: UUID, user_id: UUID
) -> None:
    community = await lock_managed_community(session, actor, community_id)
    if not await delete_join_request(session, community_id, user_id):
        raise ConflictError(ErrorCode.ALREADY_HANDLED, f"user_id={user_id} has no pending request")

    await notify_non_member(session, NotificationKind.JOIN_DECLINED, community, user_id)
