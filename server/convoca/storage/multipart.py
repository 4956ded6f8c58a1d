import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from starlette.datastructures import UploadFile

from convoca.core.errors import ErrorCode, InsufficientStorageError, PayloadTooLargeError
from convoca.core.multipart import open_uploaded_file

logger = logging.getLogger(__name__)

MAX_FILE_BYTES = 50 * 1024**2
# Leaves room for the multipart boundaries and headers.
MAX_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024


@asynccontextmanager
async def receive_file(request: Request) -> AsyncIterator[UploadFile]:
    """Yield the request's file for the block to store. A failed write gives status 507."""
    try:
        async with open_uploaded_file(request) as upload:
            if (upload.size or 0) > MAX_FILE_BYTES:
                raise PayloadTooLargeError(
                    ErrorCode.FILE_TOO_LARGE, f"size_bytes={upload.size} exceeds {MAX_FILE_BYTES}"
                )
            yield upload
    except OSError as error:
        logger.error("Storing an upload failed: %s", error)
        raise InsufficientStorageError(
            ErrorCode.STORAGE_UNAVAILABLE, f"writing the file failed with errno={error.errno}"
        ) from error
