from collections import defaultdict
from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import Row, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.accept_language import parse_accept_language
from convoca.authorization.archives import is_writing_request
from convoca.authorization.filters import match_ids
from convoca.authorization.tokens import ClaimedSessionId
from convoca.core.database import DatabaseSession
from convoca.core.errors import ErrorCode, UnauthenticatedError
from convoca.models.auth import DeletedAccountSession, UserSession
from convoca.models.communities import Community, Membership, Role
from convoca.models.users import Language, User

MEMBERSHIP_COLUMNS = (
    User.locale,
    Membership.role,
    Membership.community_id,
    Community.parent_id,
    Community.root_id,
    Community.archived_at,
)
# One or several user ids, followed by MEMBERSHIP_COLUMNS.
MembershipRow = Row[Any, Language, Role, UUID, UUID | None, UUID, datetime | None]

# Prebuilt, because every request runs one of these two, and building it costs more than running it.
SESSION_USER = select(User).join(UserSession).where(UserSession.id == bindparam("session_id"))
SESSION_MEMBERSHIPS = (
    select(UserSession.user_id, *MEMBERSHIP_COLUMNS)
    .join_from(UserSession, User)
    .outerjoin(
        Membership, (Membership.user_id == UserSession.user_id) & Membership.ended_at.is_(None)
    )
    .outerjoin(Community, Community.id == Membership.community_id)
    .where(UserSession.id == bindparam("session_id"))
)


def get_highest_role(roles: Iterable[Role | None]) -> Role | None:
    return max(filter(None, roles), key=lambda role: role.rank, default=None)


@dataclass(frozen=True)
class Actor:
    """The signed-in user, loaded once per request so that authorization needs no further query."""

    id: UUID
    # One entry per current membership. The role includes roles inherited from ancestors.
    roles: Mapping[UUID, Role]
    archived_community_ids: frozenset[UUID] = frozenset()
    # Whether the request would change content, which an archived community refuses.
    is_writing: bool = True
    # Chooses among members' translations. None reads every original.
    language: Language | None = None
    # The session of the current request.
    session_id: UUID | None = None

    @property
    def community_ids(self) -> list[UUID]:
        return list(self.roles)

    def is_member(self, community_id: UUID) -> bool:
        return community_id in self.roles

    def has_role(self, community_id: UUID, role: Role) -> bool:
        return self.is_member(community_id) and self.roles[community_id].includes(role)

    def is_archived(self, community_id: UUID) -> bool:
        return community_id in self.archived_community_ids

    def can_publish(self, community_id: UUID) -> bool:
        """Whether the actor may create and edit announcements, polls and events."""
        return self.has_role(community_id, Role.ORGANIZER) and not self.is_archived(community_id)

    def has_inherited_role(self, community: Community, role: Role) -> bool:
        """Whether the actor has `role` in `community` or an ancestor, as a member or not."""
        return any(self.has_role(community_id, role) for community_id in community.lineage_ids)


def build_actor(user_id: UUID, rows: Sequence[MembershipRow], *, is_writing: bool) -> Actor:
    assigned_roles = {row.community_id: row.role for row in rows}
    roles = {}
    for row in rows:
        lineage_ids = (row.community_id, row.parent_id, row.root_id)
        if role := get_highest_role(map(assigned_roles.get, lineage_ids)):
            roles[row.community_id] = role
    return Actor(
        id=user_id,
        roles=roles,
        archived_community_ids=frozenset(row.community_id for row in rows if row.archived_at),
        is_writing=is_writing,
        language=rows[0].locale,
    )


async def build_revocation_error(session: AsyncSession, session_id: UUID) -> UnauthenticatedError:
    if await session.get(DeletedAccountSession, session_id):
        return UnauthenticatedError(ErrorCode.ACCOUNT_DELETED, "the account has been deleted")
    return UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "the session has been revoked")


async def load_actor(session: AsyncSession, session_id: UUID, *, is_writing: bool = True) -> Actor:
    rows = (await session.execute(SESSION_MEMBERSHIPS, {"session_id": session_id})).all()
    if not rows:
        raise await build_revocation_error(session, session_id)
    return build_actor(rows[0].user_id, rows, is_writing=is_writing)


async def load_member_actors(
    session: AsyncSession, *, user_ids: Collection[UUID], root_ids: Collection[UUID]
) -> dict[UUID, Actor]:
    """Load those of `user_ids` who are members of `root_ids`, with their roles in those trees."""
    # Thousands of members share a few distinct rows, so each row is loaded once.
    result = await session.execute(
        select(func.array_agg(Membership.user_id).label("user_ids"), *MEMBERSHIP_COLUMNS)
        .join_from(Membership, User, User.id == Membership.user_id)
        .join(Community, Community.id == Membership.community_id)
        .where(
            match_ids(Membership.user_id, user_ids),
            match_ids(Community.root_id, root_ids),
            Membership.ended_at.is_(None),
        )
        .group_by(*MEMBERSHIP_COLUMNS)
    )
    rows_by_user_id = defaultdict(list)
    for row in result:
        for user_id in row.user_ids:
            rows_by_user_id[user_id].append(row)
    return {
        user_id: build_actor(user_id, user_rows, is_writing=False)
        for user_id, user_rows in rows_by_user_id.items()
    }


async def get_current_actor(
    session_id: ClaimedSessionId, session: DatabaseSession, request: Request
) -> Actor:
    actor = await load_actor(session, session_id, is_writing=is_writing_request(request))
    # Each of a user's phones has a language of its own.
    requested_language = parse_accept_language(request.headers.get("Accept-Language", ""))
    return replace(actor, language=requested_language or actor.language, session_id=session_id)


async def get_current_user(session_id: ClaimedSessionId, session: DatabaseSession) -> User:
    user = await session.scalar(SESSION_USER, {"session_id": session_id})
    if user is None:
        raise await build_revocation_error(session, session_id)
    return user


CurrentActor = Annotated[Actor, Depends(get_current_actor)]
CurrentUser = Annotated[User, Depends(get_current_user)]
