from uuid import uuid4

import pytest

from convoca.adapters.ballot_key_store import DiskBallotKeyStore

POLL_ID = uuid4()


@pytest.fixture
def key_store(tmp_path):
    return DiskBallotKeyStore(tmp_path / "keys")


def test_second_creation_returns_the_first_key(key_store):
    assert key_store.create_key(POLL_ID) == key_store.create_key(POLL_ID)


def test_each_poll_has_its_own_key(key_store):
    assert key_store.create_key(POLL_ID) != key_store.create_key(uuid4())


def test_only_the_owner_can_read_a_key(key_store):
    key_store.create_key(POLL_ID)

    assert key_store.get_key_path(POLL_ID).stat().st_mode & 0o777 == 0o600


def test_destruction_removes_a_temporary_copy(key_store):
    key_store.create_key(POLL_ID)
    (key_store.directory / f"{POLL_ID}.1a2b").hardlink_to(key_store.get_key_path(POLL_ID))

    key_store.destroy_key(POLL_ID)

    assert list(key_store.directory.iterdir()) == []


def test_listing_ignores_other_entries(key_store):
    key_store.create_key(POLL_ID)
    (key_store.directory / "lost+found").mkdir()

    assert key_store.list_poll_ids() == {POLL_ID}
