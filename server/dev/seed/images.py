from collections.abc import Callable, Sequence
from dataclasses import dataclass
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.file_storage import FileStorage
from convoca.authorization.actor import Actor
from convoca.images.schemas import ImageDescription, ImageSelection, ImageUploadQuery
from convoca.images.uploads import StorageKeys, register_image, store_image


@dataclass(frozen=True)
class PhotoSeed:
    draw_picture: Callable[[], Image.Image]
    description: str


async def seed_image(
    session: AsyncSession,
    storage: FileStorage,
    actor: Actor,
    community_id: UUID | None,
    picture: Image.Image,
) -> UUID:
    file = BytesIO()
    picture.save(file, "PNG", compress_level=0)
    keys = StorageKeys(uuid4().hex, uuid4().hex)
    query = ImageUploadQuery(community_id=community_id)
    await register_image(session, actor, query, keys, await store_image(storage, keys, file))
    return query.id


async def seed_photos(
    session: AsyncSession,
    storage: FileStorage,
    actor: Actor,
    community_id: UUID,
    photos: Sequence[PhotoSeed],
) -> ImageSelection:
    descriptions = [
        ImageDescription(
            image_id=await seed_image(session, storage, actor, community_id, photo.draw_picture()),
            text=photo.description,
        )
        for photo in photos
    ]
    image_ids = [description.image_id for description in descriptions]
    return ImageSelection(image_ids=image_ids, image_descriptions=descriptions)
