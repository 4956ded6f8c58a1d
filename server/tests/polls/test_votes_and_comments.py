import pytest


async def list_all_items(poll, suffix, **params):
    page = await poll.get_json(suffix, limit=1, **params)
    items = page["items"]
    while page["nextCursor"]:
        page = await poll.get_json(suffix, limit=1, cursor=page["nextCursor"], **params)
        items += page["items"]
    return items


async def test_named_poll_lists_who_voted_for_what(create_closed_poll):
    poll = await create_closed_poll("single_choice", [{"optionId": "C"}, {"optionId": "A"}])

    votes = await list_all_items(poll, "/votes")

    assert [(vote["voter"]["displayName"], vote["answer"]["optionId"]) for vote in votes] == [
        ("Member 0", "C"),
        ("Member 1", "A"),
    ]


async def test_named_text_answers_have_their_authors(create_closed_poll):
    poll = await create_closed_poll("open_text", [{"text": "Roof"}, {"text": "Boiler"}])

    comments = await list_all_items(poll, "/comments")

    assert [(comment["text"], comment["author"]["displayName"]) for comment in comments] == [
        ("Boiler", "Member 1"),
        ("Roof", "Member 0"),
    ]


@pytest.mark.parametrize("text", ["Roof", "🏠" * 2000], ids=["short", "longest"])
async def test_pagination_returns_each_of_several_equal_answers(create_closed_poll, text):
    poll = await create_closed_poll("open_text", [{"text": text}] * 3, anonymous=True)

    assert await list_all_items(poll, "/comments") == [{"text": text, "author": None}] * 3


async def test_feedback_lists_the_nonblank_comments_of_one_option(create_closed_poll):
    feedbacks = [
        {"A": {"vote": "up", "comment": "Overdue"}, "B": {"vote": "up", "comment": "Cheap"}},
        {"A": {"vote": "down", "comment": "  "}},
        {"B": {"vote": "down", "comment": "Noisy"}},
    ]
    answers = [{"feedback": feedback} for feedback in feedbacks]
    poll = await create_closed_poll("feature_feedback", answers)

    comments = await list_all_items(poll, "/comments", optionId="A")

    assert [comment["text"] for comment in comments] == ["Overdue"]


@pytest.mark.parametrize("job_names", [[], ["erase_users"]], ids=["requested", "erased"])
async def test_named_ballot_of_a_deleted_account_remains_without_identity(
    factory, create_poll, member, run_job, job_names
):
    poll = await create_poll("open_text")
    await poll.cast_ballot(member, text="Roof")
    await factory.send_request("POST", "/me/deletion-request", member, json={})
    for job_name in job_names:
        await run_job(job_name)

    results = (await poll.end_poll())["results"]

    assert (results["ballotCount"], results["eligibleCount"]) == (1, 2)
    assert [vote["voter"] for vote in await list_all_items(poll, "/votes")] == [None]
    assert await list_all_items(poll, "/comments") == [{"text": "Roof", "author": None}]
    assert await poll.get_csv_rows() == [["voter", "answer"], ["", "Roof"]]
