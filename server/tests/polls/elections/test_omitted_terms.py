import pytest

from tests.polls.support import get_error
from tests.support.factory import format_time_from_now

DESCRIBED_OPTIONS = [{"label": "A", "description": "Treasurer"}, {"label": "B"}, {"label": "C"}]


async def send_version_1_edit(poll, **changes):
    body = {name: poll.body[name] for name in ["kind", "question", "opensAt", "closesAt"]}
    options = [{"label": option["label"]} for option in poll.body["options"]]
    return await poll.send_request("PUT", json=body | {"options": options} | changes)


def list_option_texts(poll_text):
    return [(option["label"], option["description"]) for option in poll_text["options"]]


async def test_edit_keeps_the_omitted_rules(create_election):
    poll = await create_election(quorumCount=2, opensAt=format_time_from_now(days=1))

    body = (await send_version_1_edit(poll, question="Who chairs the board?")).json()

    names = ["electorate", "quorumCount", "paperBallots", "anonymous", "liveResults"]
    assert [body[name] for name in names] == ["households", 2, True, True, False]


@pytest.mark.parametrize(
    ("kind", "name", "value"),
    [("ranked", "seatCount", 2), ("yes_no", "thresholdBase", "eligible_voters")],
)
async def test_edit_keeps_the_omitted_config(create_poll, kind, name, value):
    poll = await create_poll(kind, config={name: value})

    response = await send_version_1_edit(poll)

    assert response.json()["config"][name] == value


async def test_locked_election_accepts_a_later_closing_time(create_election, ana):
    poll = await create_election(
        "ranked", options=DESCRIBED_OPTIONS, config={"seatCount": 2}, quorumCount=2
    )
    await poll.cast_ballot(ana)

    response = await send_version_1_edit(poll, closesAt=format_time_from_now(days=30))

    assert response.status_code == 200


@pytest.mark.parametrize("changes", [{"quorumPercent": 50}, {"quorumCount": None}])
async def test_explicit_quorum_replaces_the_quorum_count(create_poll, changes):
    poll = await create_poll(quorumCount=2)

    response = await send_version_1_edit(poll, **changes)

    assert response.json()["quorumCount"] is None


async def test_edit_cannot_leave_fewer_options_than_stored_seats(create_poll):
    poll = await create_poll("approval", config={"seatCount": 3})

    response = await send_version_1_edit(poll, options=[{"label": "A"}, {"label": "B"}])

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(("fields", "expected"), [({}, "Treasurer"), ({"description": ""}, "")])
async def test_only_an_omitted_description_follows_its_label(create_poll, fields, expected):
    poll = await create_poll(options=DESCRIBED_OPTIONS)

    response = await send_version_1_edit(poll, options=[{"label": "B"}, {"label": "A", **fields}])

    assert list_option_texts(response.json()) == [("B", ""), ("A", expected)]


async def test_translated_labels_do_not_replace_the_originals(factory, organizer, create_poll):
    await factory.send_request("PATCH", "/me", organizer, json={"locale": "es"})
    options = [{"label": "Uno"}, {"label": "Dos"}, {"label": "Tres"}]
    translations = {"es": {"question": "¿Quién?", "options": options}}
    poll = await create_poll(options=DESCRIBED_OPTIONS, translations=translations)

    response = await send_version_1_edit(poll, options=options[:2])

    assert list_option_texts(response.json()) == [("A", "Treasurer"), ("B", "")]
