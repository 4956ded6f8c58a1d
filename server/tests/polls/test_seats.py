import pytest

from tests.polls.support import build_selections, get_error


@pytest.mark.parametrize("kind", ["approval", "multiple_choice"])
async def test_tie_for_the_last_seat_is_reported(create_closed_poll, kind):
    config = {"seatCount": 2, "max": 2}
    poll = await create_closed_poll(kind, build_selections("AB", "AC"), config=config)

    tally = (await poll.get_json("/results"))["tally"]

    assert (tally["winnerIds"], tally["tiedIds"]) == (["A", "B", "C"], ["B", "C"])


async def test_approval_below_quorum_has_no_winner_and_no_tie(create_closed_poll):
    poll = await create_closed_poll("approval", [{}], config={"seatCount": 2}, quorumPercent=100)

    tally = (await poll.get_json("/results"))["tally"]

    assert (tally["winnerIds"], tally["tiedIds"]) == ([], [])


async def test_stv_below_quorum_elects_nobody(create_closed_poll):
    poll = await create_closed_poll("ranked", [{}], config={"seatCount": 2}, quorumPercent=100)

    stv = (await poll.get_json("/results"))["tally"]["stv"]

    assert (stv["winnerIds"], stv["stages"][0]["electedIds"]) == ([], [])


async def test_stored_stv_totals_keep_five_decimals(create_closed_poll):
    answers = build_selections("AB", "AB", "AC")
    poll = await create_closed_poll("ranked", answers, config={"seatCount": 2})

    stv = (await poll.get_json("/results"))["tally"]["stv"]

    assert stv["stages"][1]["voteTotals"] == {"A": 2, "B": 0.66666, "C": 0.33333}


async def test_open_stv_poll_draws_no_lot(create_poll, organizer, member):
    poll = await create_poll("ranked", config={"seatCount": 2})
    await poll.cast_ballot(organizer, optionIds=["A", "B"])
    await poll.cast_ballot(member, optionIds=["A", "C"])

    stv = (await poll.get_json("/results"))["tally"]["stv"]

    assert (stv["winnerIds"], stv["tiedIds"]) == (["A"], ["B", "C"])


@pytest.mark.parametrize("kind", ["approval", "multiple_choice", "ranked"])
async def test_seats_cannot_outnumber_the_options(create_poll, kind):
    poll = await create_poll(kind)

    response = await poll.send_edit(config={"seatCount": 4, "max": 2})

    assert response.status_code == 422


@pytest.mark.parametrize(
    "changes",
    [
        {"config": {"seatCount": 2}},
        {"options": [{"label": "A", "description": "New"}, {"label": "B"}, {"label": "C"}]},
    ],
)
async def test_first_ballot_locks_seats_and_descriptions(create_poll, organizer, changes):
    poll = await create_poll("approval")
    await poll.cast_ballot(organizer)

    assert get_error(await poll.send_edit(**changes)) == (409, "poll_locked")


async def test_blt_groups_and_sorts_the_ballots(create_closed_poll):
    poll = await create_closed_poll(
        "ranked",
        build_selections("C", "BA", "BA"),
        labels=['Ana "Nita" García', "Bo", "Cy"],
        question="Delegates",
        config={"seatCount": 2},
    )

    response = await poll.send_request("GET", "/ballots.blt")

    assert response.text.splitlines() == [
        *("3 2", "2 2 1 0", "1 3 0", "0"),
        *("\"Ana 'Nita' García\"", '"Bo"', '"Cy"', '"Delegates"'),
    ]


async def test_open_poll_has_no_blt(create_poll):
    poll = await create_poll("ranked")

    assert (await poll.send_request("GET", "/ballots.blt")).status_code == 409


async def test_unranked_poll_has_no_blt(create_closed_poll):
    poll = await create_closed_poll("approval", [{}])

    assert (await poll.send_request("GET", "/ballots.blt")).status_code == 404
