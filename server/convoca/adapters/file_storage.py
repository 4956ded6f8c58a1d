import asyncio
import logging
import os
import shutil
from collections.abc import AsyncIterable
from contextlib import suppress
from pathlib import Path
from typing import Protocol

import aiofiles
import aiofiles.os

from convoca.core.errors import ErrorCode, InsufficientStorageError

logger = logging.getLogger(__name__)


class FileStorage(Protocol):
    async def save(self, storage_key: str, chunks: AsyncIterable[bytes]) -> None: ...

    async def delete(self, storage_key: str) -> None: ...

    def get_path(self, storage_key: str) -> Path: ...


class DiskFileStorage:
    def __init__(self, directory: Path, *, min_free_bytes: int = 0) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self.directory = directory
        self.min_free_bytes = min_free_bytes

    async def require_free_space(self, size_bytes: int) -> None:
        """Keep a reserve, because a full disk would also stop the database."""
        usage = await asyncio.to_thread(shutil.disk_usage, self.directory)
        if usage.free - size_bytes < self.min_free_bytes:
            logger.error("Upload refused: free_bytes=%d is at MIN_FREE_DISK_MB", usage.free)
            raise InsufficientStorageError(
                ErrorCode.SERVER_STORAGE_FULL, "free disk space would fall below MIN_FREE_DISK_MB"
            )

    async def save(self, storage_key: str, chunks: AsyncIterable[bytes]) -> None:
        async with aiofiles.open(self.get_path(storage_key), "xb") as output_file:
            async for chunk in chunks:
                await self.require_free_space(len(chunk))
                await output_file.write(chunk)
            await output_file.flush()
            await asyncio.to_thread(os.fsync, output_file.fileno())

    async def delete(self, storage_key: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self.get_path(storage_key))

    def get_path(self, storage_key: str) -> Path:
        return self.directory / storage_key
