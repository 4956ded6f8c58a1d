import logging

import pytest
from sqlalchemy import literal_column, select

from convoca.models.polls import Ballot
from convoca.models.voters import EligibleVoter
from tests.polls.support import get_error


@pytest.fixture
async def anonymous_poll(create_poll, member):
    poll = await create_poll("open_text", anonymous=True, liveResults=True)
    await poll.cast_ballot(member, text="Withhold the rent")
    return poll


async def test_voter_can_change_an_anonymous_ballot_while_open(anonymous_poll, member):
    await anonymous_poll.cast_ballot(member, text="Negotiate")

    assert (await anonymous_poll.get_json("/ballot", member))["answer"]["text"] == "Negotiate"
    assert (await anonymous_poll.get_json("/results", member))["ballotCount"] == 1


async def test_live_text_answers_are_sorted_by_content_without_authors(anonymous_poll, organizer):
    await anonymous_poll.cast_ballot(organizer, text="Negotiate")

    assert (await anonymous_poll.get_json("/comments"))["items"] == [
        {"text": "Negotiate", "author": None},
        {"text": "Withhold the rent", "author": None},
    ]


@pytest.mark.parametrize("days", [0, 7], ids=["open", "closed"])
async def test_votes_are_never_listed(clock, anonymous_poll, organizer, days):
    await anonymous_poll.cast_ballot(organizer)
    clock.advance_time(days=days)

    response = await anonymous_poll.send_request("GET", "/votes")

    assert get_error(response) == (409, "results_hidden")


@pytest.mark.parametrize("days", [0, 7], ids=["open", "closed"])
async def test_no_response_names_the_voter(
    clock, factory, community, anonymous_poll, organizer, member, days
):
    await anonymous_poll.cast_ballot(organizer)
    clock.advance_time(days=days)
    paths = [anonymous_poll.path + suffix for suffix in ("", "/results", "/comments")]
    paths += [f"/communities/{community.id}/polls", "/dashboard", "/notifications"]

    bodies = str([await factory.get_json(path, organizer) for path in paths])

    assert member.id not in bodies
    assert "María" not in bodies


async def test_ballot_publishes_only_the_poll_id(anonymous_poll, community, member, drain_events):
    await anonymous_poll.cast_ballot(member)

    assert await drain_events() == [
        {"type": "poll.updated", "community_id": community.id, "ref_id": anonymous_poll.id}
    ]


async def test_only_the_close_is_pushed_and_it_names_no_voter(
    clock, factory, anonymous_poll, organizer, member, adapters, run_job, send_deliveries
):
    device = {"token": "organizer-phone", "platform": "ios"}
    await factory.send_request("PUT", "/me/device-token", organizer, json=device)
    clock.advance_time(days=7)

    await run_job("sync_polls")
    await send_deliveries()

    [push] = adapters.push_sender.pushes
    assert "Poll results are in" in str(push)
    assert [text for text in (member.id, "María", "Withhold") if text in str(push)] == []


async def test_voting_logs_neither_voter_nor_answer(anonymous_poll, member, caplog):
    caplog.set_level(logging.DEBUG)

    await anonymous_poll.cast_ballot(member, text="Negotiate")

    assert member.id not in caplog.text
    assert "Negotiate" not in caplog.text


@pytest.mark.parametrize("action", ["close", "cancel"])
async def test_early_end_rewrites_the_ballot_without_its_id_voter_or_times(
    factory, anonymous_poll, action
):
    linked_id = (await factory.execute_statement(select(Ballot.id))).scalar_one()

    await anonymous_poll.end_poll(action)

    row = dict((await factory.execute_statement(select(Ballot.__table__))).mappings().one())
    assert row.pop("id") != linked_id
    assert str(row.pop("poll_id")) == anonymous_poll.id
    assert row == {
        "answer": {"kind": "open_text", "text": "Withhold the rent"},
        "encrypted_answer": None,
        "voter_id": None,
        "caster_id": None,
        "cast_at": None,
        "updated_at": None,
    }


async def test_scheduled_close_keeps_participation_and_unlinks_the_answer(
    clock, anonymous_poll, member, run_job
):
    clock.advance_time(days=7)

    await run_job("sync_polls")

    assert (await anonymous_poll.get_json(account=member))["hasVoted"] is True
    assert await anonymous_poll.get_json("/ballot", member) == {"answer": None}


async def test_unlinking_does_not_affect_other_polls(anonymous_poll, poll, member):
    await poll.cast_ballot(member, optionId="B")

    await anonymous_poll.end_poll()

    assert (await poll.get_json("/ballot", member))["answer"]["optionId"] == "B"


async def test_unlinked_ballots_are_not_stored_in_voting_order(factory, create_closed_poll):
    # A shuffle of 14 ballots keeps their order with a probability of 1e-11.
    values = list(range(14))
    answers = [{"value": value} for value in values]

    await create_closed_poll("numeric_estimate", answers, anonymous=True)

    rows = await factory.execute_statement(select(Ballot.answer).order_by(literal_column("ctid")))
    stored_values = [answer["value"] for answer in rows.scalars()]
    assert sorted(stored_values) == values
    assert stored_values != values


def test_eligible_voters_have_no_time_or_ballot_column():
    assert EligibleVoter.__table__.columns.keys() == [
        "id",
        "poll_id",
        "roster_entry_id",
        "user_id",
        "caster_id",
        "has_proxy",
        "holder_entry_id",
        "status",
        "removed_name",
        "removed_household",
        "removed_search_text",
        "removed_holder_name",
    ]
