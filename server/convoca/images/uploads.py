"""Like a file, an image holds no connection while its body arrives or is encoded."""

import asyncio
from collections.abc import AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO, NamedTuple
from uuid import UUID

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.file_storage import FileStorage
from convoca.authorization.actor import Actor, load_actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.permissions import require_membership
from convoca.authorization.rate_limits import CREATIONS_PER_USER, consume_attempt
from convoca.core.database import SessionFactory, get_deletable_row
from convoca.images.deletion import delete_images
from convoca.images.encoding import EncodedImage, encode_image
from convoca.images.ownership import match_unused_uploads
from convoca.images.schemas import ImageUploadQuery
from convoca.models.communities import Community
from convoca.models.images import Image
from convoca.storage.multipart import receive_file
from convoca.storage.quota import lock_file_store, require_free_quota
from convoca.storage.reservations import (
    discard_stored_bytes,
    keep_stored_bytes,
    reserve_storage_key,
)

# Bounds a worker's memory: a decoded image takes up to 200 MB.
ENCODING_EXECUTOR = ThreadPoolExecutor(max_workers=2)


class StorageKeys(NamedTuple):
    full: str
    thumbnail: str


async def stream_content(content: bytes) -> AsyncIterator[bytes]:
    yield content


async def store_image(storage: FileStorage, keys: StorageKeys, file: BinaryIO) -> EncodedImage:
    loop = asyncio.get_running_loop()
    encoded_image = await loop.run_in_executor(ENCODING_EXECUTOR, encode_image, file)
    await storage.save(keys.full, stream_content(encoded_image.content))
    await storage.save(keys.thumbnail, stream_content(encoded_image.thumbnail))
    return encoded_image


async def authorize_upload(session: AsyncSession, actor: Actor, community_id: UUID) -> Community:
    require_membership(actor, community_id)
    await require_not_muted(session, actor, community_id)
    return await get_deletable_row(session, Community, community_id)


async def register_image(
    session: AsyncSession,
    actor: Actor,
    query: ImageUploadQuery,
    keys: StorageKeys,
    encoded_image: EncodedImage,
) -> Image:
    if image := await find_earlier_creation(session, Image, query.id, uploader_id=actor.id):
        return image
    size_bytes = len(encoded_image.content) + len(encoded_image.thumbnail)
    if query.community_id:
        community = await authorize_upload(session, actor, query.community_id)
        await lock_file_store(session, community)
        await require_free_quota(session, community, size_bytes)
    else:
        # No quota covers profile photos, so a user keeps one unused upload at a time.
        await delete_images(session, match_unused_uploads(actor.id, community_id=None))

    image = Image(
        id=query.id,
        community_id=query.community_id,
        uploader_id=actor.id,
        width=encoded_image.width,
        height=encoded_image.height,
        size_bytes=size_bytes,
        storage_key=keys.full,
        thumbnail_storage_key=keys.thumbnail,
    )
    session.add(image)
    await keep_stored_bytes(session, *keys)
    return image


async def upload_image(
    session_factory: SessionFactory,
    storage: FileStorage,
    *,
    session_id: UUID,
    query: ImageUploadQuery,
    request: Request,
) -> Image:
    async with session_factory.begin() as session:
        actor = await load_actor(session, session_id)
        if image := await find_earlier_creation(session, Image, query.id, uploader_id=actor.id):
            return image
        if query.community_id:
            community = await authorize_upload(session, actor, query.community_id)
            await require_free_quota(session, community, size_bytes=1)
        await consume_attempt(session, CREATIONS_PER_USER, actor.id)
        keys = StorageKeys(reserve_storage_key(session), reserve_storage_key(session))

    # The commit is outside the `try` block because a commit that raises may have taken effect.
    async with session_factory.begin() as session:
        try:
            async with receive_file(request) as upload:
                encoded_image = await store_image(storage, keys, upload.file)
            # The membership may have ended while the body was arriving.
            actor = await load_actor(session, session_id)
            image = await register_image(session, actor, query, keys, encoded_image)
        except Exception:
            await discard_stored_bytes(storage, *keys)
            raise

    is_repeated_request = image.storage_key != keys.full
    if is_repeated_request:
        await discard_stored_bytes(storage, *keys)
    return image
