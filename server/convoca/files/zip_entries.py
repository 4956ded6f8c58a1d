"""Lists a ZIP archive in constant memory. `zipfile` would hold an object for every entry."""

import io
from collections.abc import Iterator
from struct import Struct
from typing import BinaryIO

# The records of PKWARE's APPNOTE.TXT. Each layout skips the fields that are not needed.
ENTRY_SIGNATURE = b"PK\x01\x02"
# The lengths of the name, the extra field and the comment, which follow the header.
ENTRY_HEADER = Struct("<28x3H12x")
END_SIGNATURE = b"PK\x05\x06"
# The size of the central directory.
END_RECORD = Struct("<12xI6x")
ZIP64_END_SIGNATURE = b"PK\x06\x06"
# The size of the central directory. The layout includes the locator that follows the record.
ZIP64_END_RECORD = Struct("<40xQ28x")
MAX_COMMENT_BYTES = 65_535
MAX_TAIL_BYTES = ZIP64_END_RECORD.size + END_RECORD.size + MAX_COMMENT_BYTES


def find_directory_offset(archive: BinaryIO) -> int | None:
    """Return the offset of the central directory, which directly precedes the end records."""
    tail_offset = archive.seek(max(0, archive.seek(0, io.SEEK_END) - MAX_TAIL_BYTES))
    tail = archive.read()
    index = tail.rfind(END_SIGNATURE)
    if not 0 <= index <= len(tail) - END_RECORD.size:
        return None

    record = END_RECORD
    zip64_index = index - ZIP64_END_RECORD.size
    if zip64_index >= 0 and tail.startswith(ZIP64_END_SIGNATURE, zip64_index):
        record, index = ZIP64_END_RECORD, zip64_index
    directory_bytes: int = record.unpack_from(tail, index)[0]
    offset = tail_offset + index - directory_bytes
    return offset if offset >= 0 else None


def read_entry_names(archive: BinaryIO) -> Iterator[bytes]:
    """Yield the entries' names up to the first malformed record, or none for another format."""
    offset = find_directory_offset(archive)
    if offset is None:
        return
    archive.seek(offset)
    while True:
        header = archive.read(ENTRY_HEADER.size)
        if len(header) < ENTRY_HEADER.size or not header.startswith(ENTRY_SIGNATURE):
            return
        name_length, extra_length, comment_length = ENTRY_HEADER.unpack(header)
        yield archive.read(name_length)
        archive.seek(extra_length + comment_length, io.SEEK_CUR)
