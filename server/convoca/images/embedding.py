"""A printed page embeds its images, because the phone prints it without a base URL or a token."""

import asyncio
from base64 import b64encode
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.file_storage import FileStorage
from convoca.images.schemas import parse_images
from convoca.models.images import Image, InlineImages


class EmbeddedImage(NamedTuple):
    data_url: str
    description: str


async def read_thumbnail(storage: FileStorage, image: Image) -> EmbeddedImage:
    content = await asyncio.to_thread(storage.get_path(image.thumbnail_storage_key).read_bytes)
    return EmbeddedImage(f"data:image/jpeg;base64,{b64encode(content).decode()}", image.description)


async def list_embedded_images(
    session: AsyncSession, storage: FileStorage, images: InlineImages
) -> list[EmbeddedImage]:
    image_ids = [image.id for image in parse_images(images)]
    statement = select(Image).where(Image.id.in_(image_ids)).order_by(Image.sort_index)
    return [await read_thumbnail(storage, image) for image in await session.scalars(statement)]
