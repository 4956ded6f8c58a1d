from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.push import PushToken
from convoca.core.clock import get_current_time
from convoca.core.locks import prevent_deletion
from convoca.models.auth import UserSession
from convoca.models.base import build_upsert
from convoca.models.notifications import DeviceToken
from convoca.notifications.schemas import DeviceTokenUpdate


async def register_device_token(
    session: AsyncSession, *, session_id: UUID, request: DeviceTokenUpdate
) -> None:
    await prevent_deletion(session, UserSession, session_id)
    # An earlier session on the same phone, possibly another user's, must stop receiving pushes.
    await session.execute(delete(DeviceToken).where(DeviceToken.token == request.token))
    await session.execute(
        build_upsert(
            DeviceToken,
            session_id=session_id,
            token=request.token,
            platform=request.platform,
            updated_at=get_current_time(),
        )
    )


async def list_tokens_by_user(
    session: AsyncSession, user_ids: Collection[UUID]
) -> defaultdict[UUID, list[PushToken]]:
    rows = await session.execute(
        select(UserSession.user_id, DeviceToken.token, DeviceToken.platform)
        .join(DeviceToken)
        .where(UserSession.user_id.in_(user_ids))
    )
    tokens = defaultdict(list)
    for user_id, token, platform in rows:
        tokens[user_id].append(PushToken(value=token, platform=platform))
    return tokens
