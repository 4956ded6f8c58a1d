from hashlib import sha256

import pytest


@pytest.fixture
async def tied_poll(create_poll, organizer, member):
    poll = await create_poll("ranked", labels="AB")
    await poll.cast_ballot(organizer, optionIds=["A"])
    await poll.cast_ballot(member, optionIds=["B"])
    return poll


async def test_open_poll_does_not_publish_the_seed(tied_poll):
    assert (await tied_poll.get_json())["lot"]["seed"] is None


async def test_live_tie_has_no_winner(tied_poll):
    tally = (await tied_poll.get_json("/results"))["tally"]

    assert (tally["winnerId"], tally["tiedIds"]) == (None, ["A", "B"])
    assert [tally_round["eliminatedId"] for tally_round in tally["rounds"]] == [None]


async def test_seed_published_at_the_close_has_the_hash_from_the_opening(tied_poll):
    seed = (await tied_poll.end_poll())["lot"]["seed"]

    assert sha256(seed.encode()).hexdigest() == tied_poll.body["lot"]["seedHash"]


async def test_documented_procedure_reproduces_the_lot(tied_poll):
    detail = await tied_poll.end_poll()

    first_round = detail["results"]["tally"]["rounds"][0]
    tied_ids = sorted(first_round["tieBreak"]["tiedIds"])
    digest = sha256(":".join([detail["lot"]["seed"], *tied_ids]).encode()).hexdigest()
    assert tied_ids[int(digest, 16) % 2] == first_round["eliminatedId"]


async def test_kind_without_lots_publishes_no_hash(poll):
    assert poll.body["lot"] is None
