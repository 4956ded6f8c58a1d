import html
import re

import pytest

from convoca.models.users import Language
from tests.polls.support import KINDS, build_selections

EXPECTED_TEXTS = {
    "single_choice": "Winner: A Counted by plurality Votes A 1",
    "yes_no": "Passed Needed: more than half of yes and no votes Votes Yes 1 No 0 Eligible",
    "yes_no_abstain": "Votes Yes 0 No 0 Abstain 1",
    "multiple_choice": "Tied: A · C Counted by most votes · Most choices per voter: 2",
    "approval": "Tied: A · B · C",
    "ranked": "Winner: B Counted by instant runoff Round 1 A 0 B 1 C 0 No choice left 0",
    "scoring": "Points Average, out of 5 B 5 5 C 3 3 A 0 0",
    "likert": "Neutral 0 Agree 1 Strongly agree 0",
    "date": "Yes Maybe No March 11, 2030 1 0 0 March 12, 2030, 6:00 PM – 7:00 PM 0 1 0",
    "budget": "Points per voter: 100 Points A 60 B 40 C 0",
    "feature_feedback": "For Against Net score B 1 0 1",
    "open_text": "Answers Fix the boiler",
    "numeric_estimate": "Median: 12.5 € Summarized by the median · At least -10 · At most 100",
}


async def get_record_html(poll, **params):
    response = await poll.send_request("GET", "/print", params=params)
    assert response.status_code == 200, response.text
    return response.text.split("<main>")[1]


async def get_record_text(poll, **params):
    text = re.sub("<[^>]+>|[\u2068\u2069]", "", await get_record_html(poll, **params))
    return " ".join(html.unescape(text).split())


@pytest.mark.parametrize("kind", KINDS)
async def test_record_states_the_count(create_closed_poll, kind):
    poll = await create_closed_poll(kind, [{}])

    assert EXPECTED_TEXTS[kind] in await get_record_text(poll)


@pytest.mark.parametrize("kind", KINDS)
async def test_record_without_ballots_has_one_verdict_in_every_language(create_closed_poll, kind):
    poll = await create_closed_poll(kind, [])

    pages = [await get_record_html(poll, language=language.value) for language in Language]

    assert [page.count('class="verdict"') for page in pages] == [1] * 5
    assert "No valid votes" in pages[0]


async def test_open_poll_has_no_record(poll):
    assert (await poll.send_request("GET", "/print")).status_code == 409


async def test_cancelled_poll_has_no_record(poll):
    await poll.end_poll("cancel")

    assert (await poll.send_request("GET", "/print")).status_code == 409


async def test_record_below_quorum_names_no_winner(create_closed_poll):
    poll = await create_closed_poll("ranked", [{}], config={"seatCount": 2}, quorumCount=2)

    text = await get_record_text(poll)

    assert "Result No quorum, so nothing is decided Counted by" in text
    assert "Eligible voters 2 Ballots cast 1 Quorum 2, not reached" in text


async def test_record_separates_the_elected_from_the_tied(create_closed_poll):
    poll = await create_closed_poll(
        "approval", build_selections("AB", "AC"), config={"seatCount": 2}
    )

    assert "Elected: A Tied: B · C 1 of 2 seats filled" in await get_record_text(poll)


async def test_record_explains_each_stage_and_publishes_the_lot(create_closed_poll):
    answers = build_selections("AB", "AB", "AC", "AC")
    poll = await create_closed_poll("ranked", answers, config={"seatCount": 2})

    text = await get_record_text(poll)

    assert "Seats: 2 · Quota: 2 Round 1 Round 2 Round 3 A 4 2 2" in text
    assert "A reached the quota. A had 2 more than the quota." in text
    assert "A lot settled the tie between B and C." in text
    assert "No lot was needed." not in text
    assert (await poll.get_json())["lot"]["seed"] in text


async def test_record_says_when_no_lot_was_drawn(create_closed_poll):
    poll = await create_closed_poll("ranked", [{}])

    assert "No lot was needed." in await get_record_text(poll)


async def test_record_has_the_addenda_and_the_outcome(poll):
    await poll.send_request("POST", "/addenda", json={"text": "The quote arrived."})
    await poll.end_poll()
    await poll.send_request("PUT", "/outcome", json={"text": "Work starts in May."})

    text = await get_record_text(poll)

    assert re.search(r"The quote arrived\. Result .* Closed early by .* Work starts in May\.", text)


async def test_record_escapes_user_text_exactly_once(create_closed_poll):
    options = [{"label": "<i>A & B", "description": "<i>Statement"}, {"label": "C"}]
    poll = await create_closed_poll(
        "ranked", build_selections("A"), options=options, config={"seatCount": 2}
    )

    page = await get_record_html(poll)

    assert page.count("&lt;i&gt;A &amp; B") == 4
    assert "<i>" not in page
