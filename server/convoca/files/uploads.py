"""An upload uses two short transactions and holds no connection while its body arrives."""

import asyncio
import mimetypes
import re
from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from fastapi import Request
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from convoca.adapters.file_storage import FileStorage
from convoca.authorization.actor import Actor, load_actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.permissions import require_role
from convoca.authorization.rate_limits import CREATIONS_PER_USER, consume_attempt
from convoca.core.clock import get_current_time
from convoca.core.database import SessionFactory
from convoca.core.errors import (
    ApiError,
    ErrorCode,
    InsufficientStorageError,
    InvalidInputError,
    PayloadTooLargeError,
)
from convoca.core.text import normalize_search_text
from convoca.files.directories import (
    authorize_upload,
    create_missing_directories,
    publish_file_store_change,
)
from convoca.files.executables import has_executable_content, has_executable_extension
from convoca.files.paths import choose_unused_name, decode_multipart_file_name, sanitize_file_name
from convoca.files.queries import build_file_metadata
from convoca.files.quota import MAX_FILE_BYTES, lock_file_store, require_free_quota
from convoca.files.schemas import FileMetadata, UploadQuery
from convoca.models.communities import Role
from convoca.models.files import File, StorageDeletion
from convoca.models.notifications import NotificationKind
from convoca.notifications.service import create_notifications

CHUNK_BYTES = 256 * 1024
ABANDONED_UPLOAD_LIFETIME = timedelta(days=1)
DEFAULT_MEDIA_TYPE = "application/octet-stream"
MEDIA_TYPE = re.compile(r"[\w.+-]{1,30}/[\w.+-]{1,100}", re.ASCII)


@dataclass(frozen=True)
class StoredUpload:
    storage_key: str
    name: str
    mime: str
    size_bytes: int


def choose_media_type(name: str, declared_type: str) -> str:
    if MEDIA_TYPE.fullmatch(declared_type) and declared_type != DEFAULT_MEDIA_TYPE:
        return declared_type.lower()
    return mimetypes.guess_type(name)[0] or DEFAULT_MEDIA_TYPE


async def read_chunks(upload: UploadFile) -> AsyncIterator[bytes]:
    await upload.seek(0)
    while chunk := await upload.read(CHUNK_BYTES):
        yield chunk


async def reserve_storage_key(session: AsyncSession, actor: Actor, query: UploadQuery) -> str:
    community = await authorize_upload(session, actor, query.community_id)
    if query.is_attachment:
        require_role(actor, community.id, Role.ORGANIZER)
    await require_free_quota(session, community, size_bytes=1)
    await consume_attempt(session, CREATIONS_PER_USER, actor.id)

    # If the worker dies before `register_file` commits, this row makes a job delete the bytes.
    deletion = StorageDeletion(
        storage_key=uuid4().hex, due_at=get_current_time() + ABANDONED_UPLOAD_LIFETIME
    )
    session.add(deletion)
    return deletion.storage_key


async def store_request_body(
    request: Request, storage: FileStorage, storage_key: str
) -> StoredUpload:
    async with request.form(max_files=1, max_fields=0) as form:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidInputError(ErrorCode.INVALID_INPUT, "multipart field 'file' is required")
        name = sanitize_file_name(decode_multipart_file_name(upload.filename or ""))
        size_bytes = upload.size or 0
        if size_bytes > MAX_FILE_BYTES:
            raise PayloadTooLargeError(
                ErrorCode.FILE_TOO_LARGE, f"size_bytes={size_bytes} exceeds {MAX_FILE_BYTES}"
            )
        if has_executable_extension(name) or await asyncio.to_thread(
            has_executable_content, upload.file
        ):
            raise InvalidInputError(
                ErrorCode.EXECUTABLE_FILE, "the file is an executable or script"
            )

        await storage.save(storage_key, read_chunks(upload))
        mime = choose_media_type(name, upload.content_type or "")
        return StoredUpload(storage_key=storage_key, name=name, mime=mime, size_bytes=size_bytes)


async def register_file(
    session: AsyncSession, actor: Actor, query: UploadQuery, upload: StoredUpload
) -> File:
    community = await authorize_upload(session, actor, query.community_id)
    if file := await find_earlier_creation(
        session, File, query.id, uploader_id=actor.id, community_id=community.id
    ):
        return file
    await lock_file_store(session, community)
    await require_free_quota(session, community, upload.size_bytes)

    name = upload.name
    if not query.is_attachment:
        await create_missing_directories(session, actor, community.id, query.directory_path)
        used_names = await session.scalars(
            select(File.name).filter_by(
                community_id=community.id, directory_path=query.directory_path
            )
        )
        name = choose_unused_name(name, set(used_names))
    file = File(
        id=query.id,
        community_id=community.id,
        uploader_id=actor.id,
        directory_path=None if query.is_attachment else query.directory_path,
        name=name,
        search_text=normalize_search_text(name),
        mime=upload.mime,
        size_bytes=upload.size_bytes,
        storage_key=upload.storage_key,
    )
    session.add(file)
    await session.execute(delete(StorageDeletion).filter_by(storage_key=upload.storage_key))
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
        storage_key = await reserve_storage_key(
            session, await load_actor(session, session_id), query
        )

    try:
        upload = await store_request_body(request, storage, storage_key)
    except OSError as error:
        await storage.delete(storage_key)
        raise InsufficientStorageError(
            ErrorCode.STORAGE_UNAVAILABLE, f"writing the file failed with errno={error.errno}"
        ) from error

    try:
        async with session_factory.begin() as session:
            # The membership may have ended while the body was arriving.
            actor = await load_actor(session, session_id)
            file = await register_file(session, actor, query, upload)
    except ApiError:
        await storage.delete(storage_key)
        raise

    is_repeated_request = file.storage_key != storage_key
    if is_repeated_request:
        await storage.delete(storage_key)
    return build_file_metadata(actor, file)
