from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.clock import get_current_time
from convoca.core.errors import ErrorCode, UnauthenticatedError
from convoca.core.locks import lock_row
from convoca.core.text import normalize_search_text
from convoca.models.communities import Membership
from convoca.models.users import User
from convoca.realtime.publisher import publish_event, publish_members_change
from convoca.realtime.schemas import RealtimeEventType
from convoca.users.display_names import require_unreserved_name
from convoca.users.schemas import ProfileUpdate


async def set_display_name(session: AsyncSession, user: User, display_name: str | None) -> None:
    user.display_name = display_name
    await session.execute(
        update(Membership)
        .where(Membership.user_id == user.id)
        .values(search_name=normalize_search_text(display_name or ""))
    )
    community_ids = await session.scalars(
        select(Membership.community_id).filter_by(user_id=user.id, ended_at=None)
    )
    await publish_members_change(session, community_ids.all())


async def update_profile(session: AsyncSession, *, user: User, request: ProfileUpdate) -> None:
    # Waits for a deletion request in progress, which must not be followed by a new name.
    await lock_row(session, User, user.id)
    if user.deletion_requested_at is not None:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, f"user_id={user.id} is deleted")

    if request.locale is not None:
        user.locale = request.locale
    if request.display_name is not None:
        require_unreserved_name(request.display_name)
        await set_display_name(session, user, request.display_name)
    await publish_event(session, RealtimeEventType.PROFILE_UPDATED, None, user.id, user_id=user.id)


async def clear_profile(session: AsyncSession, user: User) -> None:
    """Remove the address and the name, and mark the account for the erasure job."""
    user.email = None
    user.deletion_requested_at = get_current_time()
    await set_display_name(session, user, None)
