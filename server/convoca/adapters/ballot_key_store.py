import os
from contextlib import suppress
from pathlib import Path
from secrets import token_bytes
from typing import Protocol
from uuid import UUID, uuid4

KEY_SIZE_BYTES = 32


class BallotKeyStore(Protocol):
    """Holds one random key per poll, outside the database. Every method blocks on I/O."""

    def create_key(self, poll_id: UUID) -> bytes:
        """Store a key durably, unless the poll has one. Return the poll's key."""

    def find_key(self, poll_id: UUID) -> bytes | None: ...

    def destroy_key(self, poll_id: UUID) -> None: ...

    def list_poll_ids(self) -> set[UUID]: ...


class DiskBallotKeyStore:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self.directory = directory

    def create_key(self, poll_id: UUID) -> bytes:
        return self.store_key(poll_id, token_bytes(KEY_SIZE_BYTES))

    def store_key(self, poll_id: UUID, key: bytes) -> bytes:
        key_path = self.get_key_path(poll_id)
        temporary_path = key_path.with_suffix(f".{uuid4().hex}")
        temporary_path.touch(mode=0o600)
        temporary_path.write_bytes(key)
        sync_to_disk(temporary_path)
        # A link is atomic and never replaces a file, so concurrent workers get the same key.
        with suppress(FileExistsError):
            key_path.hardlink_to(temporary_path)
        temporary_path.unlink()
        sync_to_disk(self.directory)
        return key_path.read_bytes()

    def find_key(self, poll_id: UUID) -> bytes | None:
        try:
            return self.get_key_path(poll_id).read_bytes()
        except FileNotFoundError:
            return None

    def destroy_key(self, poll_id: UUID) -> None:
        # The pattern includes a temporary file that a crash left in `create_key`.
        for path in self.directory.glob(f"{poll_id}.*"):
            path.unlink(missing_ok=True)

    def list_poll_ids(self) -> set[UUID]:
        poll_ids = set()
        for path in self.directory.iterdir():
            # A mounted volume has other entries, such as lost+found.
            with suppress(ValueError):
                poll_ids.add(UUID(path.stem))
        return poll_ids

    def get_key_path(self, poll_id: UUID) -> Path:
        return self.directory / f"{poll_id}.key"


def sync_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
