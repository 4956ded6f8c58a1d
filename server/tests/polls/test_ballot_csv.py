import pytest

from tests.polls.support import KINDS, VALID_ANSWERS, get_error

LABELS = ["A", "B", "C"]
SLOTS = ["2030-03-10", "2030-03-11", "2030-03-12T18:00:00+00:00/2030-03-12T19:00:00+00:00"]
ANONYMOUS_ROWS = {
    "single_choice": [LABELS, ["1", "0", "0"]],
    "yes_no": [["answer"], ["yes"]],
    "yes_no_abstain": [["answer"], ["abstain"]],
    "multiple_choice": [LABELS, ["1", "0", "1"]],
    "approval": [LABELS, ["1", "1", "1"]],
    "ranked": [LABELS, ["2", "1", ""]],
    "scoring": [LABELS, ["0", "5", "3"]],
    "likert": [["answer"], ["4"]],
    "date": [SLOTS, ["no", "yes", "maybe"]],
    "budget": [LABELS, ["60", "40", "0"]],
    "feature_feedback": [LABELS, ["", "up", ""]],
    "open_text": [["answer"], ["Fix the boiler"]],
    "numeric_estimate": [["answer"], ["12.5"]],
}


@pytest.mark.parametrize("kind", KINDS)
async def test_anonymous_csv_has_answers_without_names_or_comments(create_closed_poll, kind):
    poll = await create_closed_poll(kind, [VALID_ANSWERS[kind]], anonymous=True)

    assert await poll.get_csv_rows() == ANONYMOUS_ROWS[kind]


async def test_anonymous_rows_are_sorted_by_content(create_closed_poll):
    answers = [{"value": value} for value in (4, 1, 5, 3, 2)]
    poll = await create_closed_poll("likert", answers, anonymous=True)

    assert await poll.get_csv_rows() == [["answer"], ["1"], ["2"], ["3"], ["4"], ["5"]]


async def test_member_who_did_not_vote_gets_the_named_ballots(create_closed_poll, member):
    poll = await create_closed_poll("yes_no", [{"choice": "yes"}, {"choice": "no"}])

    rows = await poll.get_csv_rows(member)

    assert rows == [["voter", "answer"], ["Member 0", "yes"], ["Member 1", "no"]]


async def test_namesakes_have_the_tags_of_the_named_votes(factory, community, create_poll):
    namesakes = [await factory.create_member(community, name="Ana") for _ in range(2)]
    poll = await create_poll("yes_no")
    await poll.cast_ballot(namesakes[0], choice="yes")
    await poll.cast_ballot(namesakes[1], choice="no")
    await poll.end_poll()
    votes = (await poll.get_json("/votes"))["items"]
    tags = {vote["answer"]["choice"]: vote["voter"]["nameTag"] for vote in votes}

    _, *rows = await poll.get_csv_rows()

    assert dict(rows) == {f"Ana #{tags['yes']}": "yes", f"Ana #{tags['no']}": "no"}


async def test_named_feedback_includes_the_comments(create_closed_poll):
    poll = await create_closed_poll(
        "feature_feedback", [VALID_ANSWERS["feature_feedback"]], labels="AB"
    )

    assert await poll.get_csv_rows() == [
        ["voter", "A", "B", "A (comment)", "B (comment)"],
        ["Member 0", "", "up", "", "Overdue"],
    ]


@pytest.mark.parametrize(
    ("text", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("＝1+1", "'＝1+1"),
        (" \t=1+1", "'=1+1"),
        ("x;=1+1;", "x;'=1+1;"),
        ('x; "=1+1', "x;' \"=1+1"),
        ("x\n=1+1", "x\n'=1+1"),
        ("x\t=1+1", "x\t'=1+1"),
        ('Да, "нет"; 1+1=2\nنعم', 'Да, "нет"; 1+1=2\nنعم'),
    ],
)
async def test_text_is_escaped_only_where_a_formula_could_start(
    create_closed_poll, text, expected_cell
):
    poll = await create_closed_poll("open_text", [{"text": text}])

    assert (await poll.get_csv_rows())[1:] == [["Member 0", expected_cell]]


async def test_labels_and_voter_names_are_escaped(factory, community, create_poll):
    voter = await factory.create_member(community, name="=2+2")
    poll = await create_poll(labels=["+5%", "-5%"])
    await poll.cast_ballot(voter)
    await poll.end_poll()

    assert await poll.get_csv_rows() == [["voter", "'+5%", "'-5%"], ["'=2+2", "1", "0"]]


async def test_csv_is_a_utf8_download_with_unquoted_numbers(create_closed_poll):
    poll = await create_closed_poll("numeric_estimate", [{"value": -2.5}], anonymous=True)

    response = await poll.send_request("GET", "/ballots.csv")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.headers["Content-Disposition"] == 'attachment; filename="ballots.csv"'
    assert response.content == b'\xef\xbb\xbf"answer"\r\n-2.5\r\n'


async def test_open_poll_has_no_csv_even_with_live_results(poll, organizer):
    await poll.cast_ballot(organizer)

    response = await poll.send_request("GET", "/ballots.csv")

    assert get_error(response) == (409, "poll_not_closed")


async def test_cancelled_poll_has_no_csv(poll):
    await poll.end_poll("cancel")

    response = await poll.send_request("GET", "/ballots.csv")

    assert get_error(response) == (409, "poll_cancelled")
