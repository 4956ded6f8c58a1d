import pytest

from tests.polls.support import KINDS, get_error
from tests.support.factory import format_time_from_now

TERM_CHANGES = {
    "kind": {"kind": "approval", "config": {}},
    "question": {"question": "Which repair comes last?"},
    "description": {"description": "$2,000 every year"},
    "option labels": {"options": [{"label": "A"}, {"label": "B"}, {"label": "D"}]},
    "option order": {"options": [{"label": "B"}, {"label": "A"}, {"label": "C"}]},
    "config": {"config": {"max": 3}},
    "quorum": {"quorumPercent": 50},
    "anonymity": {"anonymous": True},
    "result visibility": {"liveResults": False},
}


@pytest.mark.parametrize("changes", TERM_CHANGES.values(), ids=TERM_CHANGES)
async def test_changing_a_term_increments_the_revision(create_poll, changes):
    poll = await create_poll("multiple_choice")

    response = await poll.send_edit(**changes)

    assert response.json()["revision"] == 2


@pytest.mark.parametrize("changes", TERM_CHANGES.values(), ids=TERM_CHANGES)
async def test_first_ballot_locks_the_terms(create_poll, organizer, changes):
    poll = await create_poll("multiple_choice")
    await poll.cast_ballot(organizer)

    response = await poll.send_edit(**changes)

    assert get_error(response) == (409, "poll_locked")


@pytest.mark.parametrize("kind", KINDS)
async def test_locked_poll_accepts_a_later_closing_time(create_poll, organizer, kind):
    poll = await create_poll(kind, quorumPercent=50)
    await poll.cast_ballot(organizer)
    detail = await poll.get_json()
    changes = {"closesAt": "2130-01-01T00:00:00Z"}

    await poll.send_edit(**changes)

    assert await poll.get_json() == detail | changes | {"version": 2}


async def test_closing_time_can_move_earlier_before_the_first_ballot(poll):
    response = await poll.send_edit(closesAt=format_time_from_now(days=1))

    assert response.status_code == 200


async def test_closing_time_cannot_move_earlier_after_the_first_ballot(poll, member):
    await poll.cast_ballot(member)

    response = await poll.send_edit(closesAt=format_time_from_now(days=1))

    assert get_error(response) == (422, "invalid_schedule")


async def test_locked_poll_accepts_an_unchanged_closing_time(poll, member):
    await poll.cast_ballot(member)

    response = await poll.send_edit()

    assert response.status_code == 200


async def test_changing_the_kind_requires_a_matching_config(poll):
    response = await poll.send_edit(kind="ranked", config={"kind": "single_choice"})

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(("revision", "expected"), [(1, (409, "poll_changed")), (2, (200, None))])
async def test_ballot_must_name_the_current_revision(create_poll, organizer, revision, expected):
    poll = await create_poll("yes_no", question="Start the strike?")
    await poll.send_edit(question="Call off the strike?")

    response = await poll.send_ballot(organizer, revision=revision)

    assert get_error(response) == expected


async def test_changing_the_question_renames_the_thread(factory, poll, member):
    await poll.send_edit(question="Which repair comes last?")

    thread = await factory.get_json(f"/threads/{poll.body['threadId']}", member)
    assert thread["title"] == "Which repair comes last?"


async def test_clearing_the_opening_time_opens_the_edited_poll(upcoming_poll):
    await upcoming_poll.send_edit(opensAt=None, question="Roof?")

    detail = await upcoming_poll.get_json()
    assert (detail["status"], detail["question"], detail["eligibleCount"]) == ("open", "Roof?", 2)


async def test_postponed_poll_stays_a_draft_at_its_former_opening_time(clock, upcoming_poll):
    await upcoming_poll.send_edit(opensAt=format_time_from_now(days=3))

    clock.advance_time(days=2)

    assert (await upcoming_poll.get_json())["status"] == "draft"


async def test_open_poll_cannot_be_postponed(poll):
    response = await poll.send_edit(opensAt=format_time_from_now(days=3))

    assert get_error(response) == (422, "invalid_schedule")


async def test_edit_with_a_past_closing_time_changes_nothing(poll):
    detail = await poll.get_json()

    response = await poll.send_edit(question="Roof?", closesAt=format_time_from_now(minutes=-1))

    assert get_error(response) == (422, "invalid_schedule")
    assert await poll.get_json() == detail


async def test_turning_a_description_into_an_option_outdates_the_translation(factory, community):
    spanish_text = {"question": "¿Cuál?", "options": [{"label": "Techo"}, {"label": "Caldera"}]}
    options = [{"label": "Roof", "description": "Gutters"}, {"label": "Boiler"}]
    poll = await factory.create_poll(community, options=options, translations={"es": spanish_text})
    edit = {name: poll[name] for name in ("kind", "question", "closesAt")}
    edit["options"] = [{"label": "Roof"}, {"label": "Gutters"}, {"label": "Boiler"}]
    edit["options"][0]["description"] = ""

    poll = await factory.send_request("PUT", f"/polls/{poll['id']}", community.organizer, json=edit)

    assert poll["translations"]["es"]["isOutdated"] is True
