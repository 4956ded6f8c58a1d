"""Reads, checks and stores the multipart body of an upload, without the database."""

import asyncio
import mimetypes
import re
from collections.abc import AsyncIterator
from dataclasses import dataclass

from fastapi import Request
from starlette.datastructures import UploadFile

from convoca.adapters.file_storage import FileStorage
from convoca.core.errors import (
    ErrorCode,
    InvalidInputError,
)
from convoca.files.executables import has_executable_content, has_executable_extension
from convoca.files.paths import decode_multipart_file_name, sanitize_file_name
from convoca.storage.multipart import receive_file

CHUNK_BYTES = 256 * 1024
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


async def store_upload(upload: UploadFile, storage: FileStorage, storage_key: str) -> StoredUpload:
    name = sanitize_file_name(decode_multipart_file_name(upload.filename or ""))
    size_bytes = upload.size or 0
    if has_executable_extension(name) or await asyncio.to_thread(
        has_executable_content, upload.file
    ):
        raise InvalidInputError(ErrorCode.EXECUTABLE_FILE, "the file is an executable or script")

    await storage.save(storage_key, read_chunks(upload))
    mime = choose_media_type(name, upload.content_type or "")
    return StoredUpload(storage_key=storage_key, name=name, mime=mime, size_bytes=size_bytes)


async def store_request_body(
    request: Request, storage: FileStorage, storage_key: str
) -> StoredUpload:
    async with receive_file(request) as upload:
        return await store_upload(upload, storage, storage_key)
