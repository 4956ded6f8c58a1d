from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from convoca.authorization.actor import CurrentActor
from convoca.core.database import DatabaseSession
from convoca.pins import service
from convoca.pins.schemas import Pin, PinType

PIN_PATH = "/communities/{community_id}/pins/{pin_type}/{item_id}"

router = APIRouter(tags=["pins"])


@router.get("/communities/{community_id}/pins")
async def list_pins(session: DatabaseSession, actor: CurrentActor, community_id: UUID) -> list[Pin]:
    return await service.list_pins(session, actor=actor, community_id=community_id)


@router.put(PIN_PATH, status_code=HTTPStatus.NO_CONTENT)
async def pin_item(
    session: DatabaseSession,
    actor: CurrentActor,
    community_id: UUID,
    pin_type: PinType,
    item_id: UUID,
) -> None:
    await service.pin_item(
        session, actor=actor, community_id=community_id, pin_type=pin_type, item_id=item_id
    )


@router.delete(PIN_PATH, status_code=HTTPStatus.NO_CONTENT)
async def unpin_item(
    session: DatabaseSession,
    actor: CurrentActor,
    community_id: UUID,
    pin_type: PinType,
    item_id: UUID,
) -> None:
    await service.unpin_item(
        session, actor=actor, community_id=community_id, pin_type=pin_type, item_id=item_id
    )
