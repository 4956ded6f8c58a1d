"""Covers, profile photos and pins. Maple Court keeps its default cover and its checklist."""

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.file_storage import FileStorage
from convoca.communities.checklist import dismiss_checklist
from convoca.communities.covers import set_cover
from convoca.images.covers import CoverRequest
from convoca.models.covers import CoverScene
from convoca.models.users import User
from convoca.pins.schemas import PinType
from convoca.pins.service import pin_item
from convoca.users.service import update_photo
from dev.seed import users
from dev.seed.communities import BUILDING_A, ELM_STREET, OAK_SCHOOL
from dev.seed.identity_pictures import Portrait, draw_brick_facade, draw_portrait
from dev.seed.ids import derive_id
from dev.seed.images import seed_image

PORTRAITS = {
    users.DANA: Portrait("#FFD89B", "#C98A5E", "#33221F", "#4F41D6", has_long_hair=True),
    users.LUC: Portrait("#BFE3F7", "#F2C6A4", "#8A5A33", "#1C8A6B", has_long_hair=False),
    users.IRINA: Portrait("#CBEEDC", "#F5CFB3", "#C0622F", "#93308A", has_long_hair=True),
    users.TOM: Portrait("#F7D3DA", "#8B5A3C", "#221A1C", "#E8A33D", has_long_hair=False),
}


async def seed_pins(session: AsyncSession) -> None:
    for pin_type, item_id in [
        (PinType.FILE, derive_id("/Bylaws.pdf")),
        (PinType.ANNOUNCEMENT, derive_id("No heat? What to do")),
        (PinType.THREAD, derive_id("Should we ask for a rent reduction?")),
    ]:
        await pin_item(
            session,
            actor=ELM_STREET.organizer,
            community_id=ELM_STREET.id,
            pin_type=pin_type,
            item_id=item_id,
        )


async def seed_identity(session: AsyncSession, storage: FileStorage) -> None:
    facade_id = await seed_image(
        session, storage, BUILDING_A.organizer, BUILDING_A.id, draw_brick_facade()
    )
    for seed, cover in [
        (ELM_STREET, CoverRequest(scene=CoverScene.STREET)),
        (OAK_SCHOOL, CoverRequest(scene=CoverScene.SCHOOL)),
        (BUILDING_A, CoverRequest(image_id=facade_id)),
    ]:
        await set_cover(session, actor=seed.organizer, community_id=seed.id, request=cover)
        await dismiss_checklist(session, actor=seed.organizer, community_id=seed.id)

    for name, portrait in PORTRAITS.items():
        actor = ELM_STREET.get_actor(name)
        image_id = await seed_image(session, storage, actor, None, draw_portrait(portrait))
        await update_photo(session, user=await session.get_one(User, actor.id), image_id=image_id)

    await seed_pins(session)
