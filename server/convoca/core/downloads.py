from collections.abc import AsyncIterator, Iterator
from contextlib import ExitStack
from tempfile import SpooledTemporaryFile
from typing import IO

from fastapi import Response
from fastapi.responses import StreamingResponse

CHUNK_SIZE_BYTES = 256 * 1024
MAX_IN_MEMORY_BYTES = 4 * 1024**2


def build_attachment_headers(file_name: str) -> dict[str, str]:
    """`file_name` must be a constant, never user text."""
    return {"Content-Disposition": f'attachment; filename="{file_name}"'}


def build_download_response(content: str | bytes, *, file_name: str, media_type: str) -> Response:
    return Response(content, media_type=media_type, headers=build_attachment_headers(file_name))


def read_chunks_and_close(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_SIZE_BYTES):
            yield chunk


async def spool_download_response(
    chunks: AsyncIterator[bytes], *, file_name: str, media_type: str
) -> Response:
    """Stream `chunks` through a nameless file, so that a slow client holds no transaction open."""
    with ExitStack() as cleanup:
        file = cleanup.enter_context(SpooledTemporaryFile(MAX_IN_MEMORY_BYTES))
        async for chunk in chunks:
            file.write(chunk)
        cleanup.pop_all()
    headers = build_attachment_headers(file_name) | {"Content-Length": str(file.tell())}
    return StreamingResponse(read_chunks_and_close(file), media_type=media_type, headers=headers)
