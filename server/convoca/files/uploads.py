"""An upload uses two short transactions and holds no connection while its body arrives."""

from uuid import UUID

from fastapi import Request
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.file_storage import FileStorage
from convoca.authorization.actor import Actor, load_actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.permissions import require_membership, require_role
from convoca.authorization.rate_limits import CREATIONS_PER_USER, consume_attempt
from convoca.core.database import SessionFactory
from convoca.files.directories import (
    authorize_upload,
    create_missing_directories,
    publish_file_store_change,
    set_file_location,
)
from convoca.files.paths import choose_unused_name
from convoca.files.queries import build_file_metadata, list_file_names
from convoca.files.schemas import FileMetadata, UploadQuery
from convoca.files.upload_body import StoredUpload, store_request_body
from convoca.models.communities import Role
from convoca.models.files import Directory, File
from convoca.models.notifications import NotificationKind
from convoca.notifications.service import create_notifications
from convoca.storage.quota import lock_file_store, require_free_quota
from convoca.storage.reservations import (
    discard_stored_bytes,
    keep_stored_bytes,
    reserve_storage_key,
)


async def find_earlier_upload(
    session: AsyncSession, actor: Actor, query: UploadQuery
) -> File | None:
    require_membership(actor, query.community_id)
    return await find_earlier_creation(
        session, File, query.id, uploader_id=actor.id, community_id=query.community_id
    )


async def start_upload(session: AsyncSession, actor: Actor, query: UploadQuery) -> str:
    community = await authorize_upload(session, actor, query.community_id)
    if query.is_attachment:
        require_role(actor, community.id, Role.ORGANIZER)
    await require_free_quota(session, community, size_bytes=1)
    await consume_attempt(session, CREATIONS_PER_USER, actor.id)
    return reserve_storage_key(session)


async def find_directory_id(session: AsyncSession, query: UploadQuery) -> UUID | None:
    return query.directory_id or await session.scalar(
        select(Directory.id).filter_by(community_id=query.community_id, path=query.directory_path)
    )


async def prepare_directory(session: AsyncSession, actor: Actor, query: UploadQuery) -> str:
    """Return the current path of the upload's directory. Create the directory if it is missing."""
    current_path = await session.scalar(
        select(Directory.path).filter_by(community_id=query.community_id, id=query.directory_id)
    )
    return current_path or await create_missing_directories(
        session, actor, query.community_id, query.directory_path
    )


async def register_file(
    session: AsyncSession, actor: Actor, query: UploadQuery, upload: StoredUpload
) -> File:
    if file := await find_earlier_upload(session, actor, query):
        return file
    community = await authorize_upload(session, actor, query.community_id)
    await lock_file_store(session, community)
    await require_free_quota(session, community, upload.size_bytes)

    directory_path, name = None, upload.name
    if not query.is_attachment:
        directory_path = await prepare_directory(session, actor, query)
        used_names = await list_file_names(session, community.id, directory_path)
        name = choose_unused_name(name, used_names)
    file = File(
        id=query.id,
        community_id=community.id,
        uploader_id=actor.id,
        mime=upload.mime,
        size_bytes=upload.size_bytes,
        storage_key=upload.storage_key,
    )
    set_file_location(file, directory_path=directory_path, name=name)
    session.add(file)
    await keep_stored_bytes(session, upload.storage_key)
    if not query.is_attachment:
        await create_notifications(
            session, NotificationKind.FILE_UPLOADED, community.id, file.id, actor_id=actor.id
        )
        await publish_file_store_change(session, community.id)
    await session.refresh(file)
    return file


async def upload_file(
    session_factory: SessionFactory,
    storage: FileStorage,
    *,
    session_id: UUID,
    query: UploadQuery,
    request: Request,
) -> FileMetadata:
    async with session_factory.begin() as session:
        actor = await load_actor(session, session_id)
        if file := await find_earlier_upload(session, actor, query):
            return build_file_metadata(actor, file)
        storage_key = await start_upload(session, actor, query)
        # Unlike the path, the id survives a rename while the body is arriving.
        query.directory_id = await find_directory_id(session, query)

    # This session connects at its first query. Its commit is outside the `try` block because a
    # commit that raises may still have taken effect.
    async with session_factory.begin() as session:
        try:
            upload = await store_request_body(request, storage, storage_key)
            # The membership may have ended while the body was arriving.
            actor = await load_actor(session, session_id)
            file = await register_file(session, actor, query, upload)
        except Exception:
            await discard_stored_bytes(storage, storage_key)
            raise

    is_repeated_request = file.storage_key != storage_key
    if is_repeated_request:
        await discard_stored_bytes(storage, storage_key)
    return build_file_metadata(actor, file)
