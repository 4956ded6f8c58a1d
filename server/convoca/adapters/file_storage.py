import asyncio
import os
from collections.abc import AsyncIterable
from contextlib import suppress
from pathlib import Path
from typing import Protocol

import aiofiles
import aiofiles.os


class FileStorage(Protocol):
    async def save(self, storage_key: str, chunks: AsyncIterable[bytes]) -> None: ...

    async def delete(self, storage_key: str) -> None: ...

    def get_path(self, storage_key: str) -> Path: ...


class DiskFileStorage:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self.directory = directory

    async def save(self, storage_key: str, chunks: AsyncIterable[bytes]) -> None:
        async with aiofiles.open(self.get_path(storage_key), "xb") as output_file:
            async for chunk in chunks:
                await output_file.write(chunk)
            await output_file.flush()
            await asyncio.to_thread(os.fsync, output_file.fileno())

    async def delete(self, storage_key: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self.get_path(storage_key))

    def get_path(self, storage_key: str) -> Path:
        return self.directory / storage_key
