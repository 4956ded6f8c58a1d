from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.clock import get_current_time
from convoca.core.errors import ErrorCode, UnauthenticatedError
from convoca.core.locks import lock_row
from convoca.core.text import normalize_search_text
from convoca.images.ownership import replace_image
from convoca.models.communities import Membership
from convoca.models.images import ImageUsage
from convoca.models.users import Language, User
from convoca.realtime.publisher import publish_event, publish_members_change
from convoca.realtime.schemas import RealtimeEventType
from convoca.users.display_names import require_unreserved_name
from convoca.users.schemas import ProfileUpdate


async def publish_directory_changes(session: AsyncSession, user: User) -> None:
    community_ids = await session.scalars(
        select(Membership.community_id).filter_by(user_id=user.id, ended_at=None)
    )
    await publish_members_change(session, community_ids.all())


async def set_display_name(session: AsyncSession, user: User, display_name: str | None) -> None:
    user.display_name = display_name
    await session.execute(
        update(Membership)
        .where(Membership.user_id == user.id)
        .values(search_name=normalize_search_text(display_name or ""))
    )
    await publish_directory_changes(session, user)


async def set_locale(session: AsyncSession, user: User, locale: Language) -> None:
    user.locale = locale
    await session.execute(update(Membership).filter_by(user_id=user.id).values(locale=locale))


async def set_photo(session: AsyncSession, user: User, image_id: UUID | None) -> None:
    await replace_image(
        session,
        ImageUsage.PROFILE,
        old_id=user.photo_id,
        new_id=image_id,
        uploader_id=user.id,
        community_id=None,
    )
    user.photo_id = image_id


async def lock_profile(session: AsyncSession, user: User) -> None:
    """Wait for a deletion request in progress, which no new name or photo may follow."""
    await lock_row(session, User, user.id)
    if user.deletion_requested_at is not None:
        raise UnauthenticatedError(ErrorCode.ACCOUNT_DELETED, f"user_id={user.id} is deleted")


async def update_photo(session: AsyncSession, *, user: User, image_id: UUID | None) -> None:
    await lock_profile(session, user)
    await set_photo(session, user, image_id)
    await publish_directory_changes(session, user)
    await publish_event(session, RealtimeEventType.PROFILE_UPDATED, None, user.id, user_id=user.id)


async def update_profile(session: AsyncSession, *, user: User, request: ProfileUpdate) -> None:
    await lock_profile(session, user)
    if request.locale is not None:
        await set_locale(session, user, request.locale)
    if request.display_name is not None:
        require_unreserved_name(request.display_name)
        await set_display_name(session, user, request.display_name)
    await publish_event(session, RealtimeEventType.PROFILE_UPDATED, None, user.id, user_id=user.id)


async def clear_profile(session: AsyncSession, user: User) -> None:
    """Remove the address, the name and the photo, and mark the account for the erasure job."""
    user.email = None
    user.deletion_requested_at = get_current_time()
    await set_display_name(session, user, None)
    await set_photo(session, user, None)
