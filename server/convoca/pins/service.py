"""A pin is a column of its item, so it is deleted with it, and returns when a hide is reversed."""

from uuid import UUID

from sqlalchemy import ColumnElement, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import require_membership, require_role
from convoca.core.clock import get_current_time
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.core.locks import LockScope, acquire_lock
from convoca.models.announcements import Announcement, AnnouncementStatus
from convoca.models.base import inline_enum
from convoca.models.communities import Role
from convoca.models.discussions import Thread
from convoca.models.files import File
from convoca.pins.schemas import Pin, PinType
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType

MAX_PIN_COUNT = 10

MODELS: dict[PinType, type[Announcement | Thread | File]] = {
    PinType.ANNOUNCEMENT: Announcement,
    PinType.THREAD: Thread,
    PinType.FILE: File,
}
IS_PINNABLE: dict[PinType, ColumnElement[bool]] = {
    PinType.ANNOUNCEMENT: Announcement.status == AnnouncementStatus.PUBLISHED,
    PinType.THREAD: Thread.select_visible_title() != "",
    PinType.FILE: ~File.is_hidden & File.directory_path.is_not(None),
}


async def list_pins(session: AsyncSession, *, actor: Actor, community_id: UUID) -> list[Pin]:
    require_membership(actor, community_id)
    titles = {
        PinType.ANNOUNCEMENT: Announcement.translate_column(Announcement.title, actor.language),
        PinType.THREAD: Thread.select_visible_title(actor.language),
        PinType.FILE: File.name.expression,
    }
    selects = [
        select(
            inline_enum(pin_type).label("type"),
            model.id,
            titles[pin_type].label("title"),
            model.pinned_at,
        ).where(
            model.community_id == community_id, model.pinned_at.is_not(None), IS_PINNABLE[pin_type]
        )
        for pin_type, model in MODELS.items()
    ]
    rows = await session.execute(union_all(*selects).order_by("pinned_at", "id"))
    return [Pin.model_validate(row) for row in rows]


async def pin_item(
    session: AsyncSession, *, actor: Actor, community_id: UUID, pin_type: PinType, item_id: UUID
) -> None:
    require_role(actor, community_id, Role.ORGANIZER)
    await acquire_lock(session, LockScope.PINS, community_id)
    pins = await list_pins(session, actor=actor, community_id=community_id)
    if any((pin.type, pin.id) == (pin_type, item_id) for pin in pins):
        return
    if len(pins) >= MAX_PIN_COUNT:
        raise ConflictError(
            ErrorCode.PIN_LIMIT_REACHED, f"community_id={community_id} has {MAX_PIN_COUNT} pins"
        )

    model = MODELS[pin_type]
    pinned_id = await session.scalar(
        update(model)
        .where(model.id == item_id, model.community_id == community_id, IS_PINNABLE[pin_type])
        .values(pinned_at=get_current_time())
        .returning(model.id)
    )
    if pinned_id is None:
        raise NotFoundError
    await publish_event(session, RealtimeEventType.COMMUNITY_UPDATED, community_id, community_id)


async def unpin_item(
    session: AsyncSession, *, actor: Actor, community_id: UUID, pin_type: PinType, item_id: UUID
) -> None:
    require_role(actor, community_id, Role.ORGANIZER)
    await session.execute(
        update(MODELS[pin_type])
        .filter_by(id=item_id, community_id=community_id)
        .values(pinned_at=None)
    )
    await publish_event(session, RealtimeEventType.COMMUNITY_UPDATED, community_id, community_id)
