"""Earlier releases stored texts that a request can no longer contain."""

import pytest
from sqlalchemy import update

from convoca.models.polls import Ballot, Poll
from tests.polls.support import get_error

INVISIBLE_TEXT = "\u200b"


@pytest.fixture
async def poll_with_invisible_answer(factory, create_poll, member):
    poll = await create_poll("open_text")
    await poll.cast_ballot(member)
    answer = {"kind": "open_text", "text": INVISIBLE_TEXT}
    await factory.execute_statement(update(Ballot).values(answer=answer))
    await poll.end_poll()
    return poll


@pytest.mark.parametrize("stored_label", ["Roof\u200f", INVISIBLE_TEXT])
async def test_stored_invalid_option_can_be_corrected(factory, poll, stored_label):
    options = [{"id": "first", "label": "Roof"}, {"id": "second", "label": stored_label}]
    await factory.execute_statement(update(Poll).values(options=options))

    response = await poll.send_edit(options=[{"label": "Roof"}, {"label": "Boiler"}])

    assert [option["label"] for option in response.json()["options"]] == ["Roof", "Boiler"]


@pytest.mark.parametrize("stored_label", ["Roof\u200f", INVISIBLE_TEXT])
async def test_locked_poll_with_a_stored_invalid_option_can_be_extended(
    factory, create_poll, member, stored_label
):
    poll = await create_poll(labels=["Roof", "Boiler"])
    await poll.cast_ballot(member)
    roof, boiler = poll.body["options"]
    options = [{"id": roof["id"], "label": "Roof"}, {"id": boiler["id"], "label": stored_label}]
    await factory.execute_statement(update(Poll).values(options=options))

    response = await poll.send_edit(options=options, closesAt="2040-01-01T00:00:00Z")

    assert response.json()["closesAt"] == "2040-01-01T00:00:00Z"


async def test_edit_cannot_make_two_options_look_the_same(poll):
    response = await poll.send_edit(options=[{"label": "Roof"}, {"label": "Roof\u200f"}])

    assert get_error(response) == (422, "invalid_input")


async def test_stored_invisible_answer_is_listed(poll_with_invisible_answer):
    (vote,) = (await poll_with_invisible_answer.get_json("/votes"))["items"]

    assert vote["answer"]["text"] == INVISIBLE_TEXT


async def test_stored_invisible_answer_is_in_the_csv(poll_with_invisible_answer):
    _, (_, text) = await poll_with_invisible_answer.get_csv_rows()

    assert text == INVISIBLE_TEXT


async def test_new_invisible_answer_is_refused(create_poll, member):
    poll = await create_poll("open_text")

    response = await poll.send_ballot(member, text=INVISIBLE_TEXT)

    assert get_error(response) == (422, "invalid_answer")
