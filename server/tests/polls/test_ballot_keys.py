import asyncio
from unittest.mock import AsyncMock, Mock, patch

import pytest
from sqlalchemy import select

from convoca.models.polls import Ballot
from tests.polls.support import get_error


@pytest.fixture
def key_store(adapters):
    return adapters.ballot_key_store


@pytest.fixture
async def poll(create_poll, member):
    """An anonymous motion in which `member` has voted yes."""
    poll = await create_poll("yes_no", anonymous=True)
    await poll.cast_ballot(member, choice="yes")
    return poll


@pytest.fixture
def key_path(key_store, poll):
    return key_store.get_key_path(poll.id)


async def test_concurrent_first_ballots_share_one_key(factory, community, create_poll):
    voters = await factory.create_members(community, 6)
    poll = await create_poll("yes_no", anonymous=True)

    await asyncio.gather(*map(poll.cast_ballot, voters))

    assert (await poll.end_poll())["results"]["tally"]["yesCount"] == 6


async def test_ballot_is_not_stored_if_its_key_cannot_be(
    factory, create_poll, organizer, key_store
):
    poll = await create_poll(anonymous=True)
    key_store.directory.rmdir()

    with pytest.raises(FileNotFoundError):
        await poll.send_ballot(organizer)

    assert (await factory.execute_statement(select(Ballot.id))).all() == []


@pytest.mark.parametrize("action", ["close", "cancel"])
async def test_early_end_destroys_the_key(poll, key_store, action):
    await poll.end_poll(action)

    assert list(key_store.directory.iterdir()) == []


async def test_scheduled_close_destroys_the_key(key_path, clock, run_job):
    clock.advance_time(days=8)

    await run_job("sync_polls")

    assert not key_path.exists()


async def test_close_that_is_rolled_back_keeps_the_key(
    factory, member, key_path, clock, monkeypatch
):
    monkeypatch.setattr("convoca.polls.lifecycle.publish_event", AsyncMock(side_effect=OSError))
    clock.advance_time(days=8)

    await factory.get_json("/dashboard", member)

    assert key_path.exists()


async def test_job_destroys_a_key_that_the_close_left(poll, key_store, key_path, run_job):
    with patch.object(key_store, "destroy_key", Mock(side_effect=OSError)):
        await poll.end_poll()
    assert key_path.exists()

    await run_job("destroy_unused_ballot_keys")

    assert not key_path.exists()


async def test_job_destroys_the_key_of_a_deleted_community(
    factory, community, organizer, member, key_path, run_job
):
    await factory.remove_member(community, member)
    await factory.remove_member(community, organizer)

    await run_job("destroy_unused_ballot_keys")

    assert not key_path.exists()


async def test_job_keeps_the_key_of_an_open_poll(key_path, run_job):
    await run_job("destroy_unused_ballot_keys")

    assert key_path.exists()


async def test_missing_key_refuses_ballots(poll, organizer, key_path):
    key_path.unlink()

    response = await poll.send_ballot(organizer)

    assert get_error(response) == (409, "ballot_key_missing")


@pytest.mark.parametrize("key", [b"", bytes(32)], ids=["truncated", "wrong"])
async def test_invalid_key_refuses_the_close(poll, key_path, key):
    key_path.write_bytes(key)

    response = await poll.send_request("POST", "/close")

    assert get_error(response) == (409, "ballot_key_missing")


async def test_missing_key_gives_no_count_after_the_closing_time(poll, key_path, clock, run_job):
    key_path.unlink()
    clock.advance_time(days=8)

    await run_job("sync_polls")

    assert get_error(await poll.send_request("GET", "/results")) == (409, "ballot_key_missing")


async def test_restored_key_lets_an_overdue_poll_close(poll, key_path, clock, run_job, tmp_path):
    mirrored_path = key_path.rename(tmp_path / "mirrored.key")
    clock.advance_time(days=8)
    await run_job("sync_polls")

    mirrored_path.rename(key_path)

    assert (await poll.get_json("/results"))["tally"]["yesCount"] == 1


async def test_cancellation_discards_ballots_that_a_wrong_key_cannot_decrypt(
    factory, poll, key_path
):
    key_path.write_bytes(bytes(32))

    await poll.end_poll("cancel")

    assert (await factory.execute_statement(select(Ballot.id))).all() == []
