from uuid import UUID

import pytest

from tests.support.database import find_tables_containing

INSULT = "Dana is a thief."


@pytest.fixture(params=["named", "anonymous"])
async def poll(request, factory, community, member, reader):
    poll = await factory.create_poll(
        community, "open_text", labels=(), anonymous=request.param == "anonymous", liveResults=True
    )
    await factory.cast_ballot(poll, member, text=INSULT)
    await factory.cast_ballot(poll, reader, text="Fix the roof.")
    return poll


only_named = pytest.mark.parametrize("poll", ["named"], indirect=True)
only_anonymous = pytest.mark.parametrize("poll", ["anonymous"], indirect=True)


async def register_target(factory, poll, account):
    path = f"/polls/{poll['id']}/comment-targets"
    body = await factory.send_request("POST", path, account, json={"text": INSULT})
    return "comment", body["targetId"]


@pytest.fixture
async def reported_target(moderation, factory, poll, reader):
    target = await register_target(factory, poll, reader)
    (await moderation.send_report(reader, target)).raise_for_status()
    return target


@pytest.fixture
async def hide_id(moderation, reported_target, moderator):
    return await moderation.create_action(moderator, "hide", reported_target)


@pytest.fixture
async def closed_poll(factory, poll, hide_id, organizer):
    await factory.send_request("POST", f"/polls/{poll['id']}/close", organizer)
    return poll


@pytest.fixture
def list_texts(factory, poll, reader):
    async def list_comment_texts():
        comments = await factory.list_items(f"/polls/{poll['id']}/comments", reader)
        return [comment["text"] for comment in comments]

    return list_comment_texts


async def test_queue_quotes_the_text(moderation, reported_target):
    (item,) = await moderation.list_items("reports")

    assert item["target"]["body"] == INSULT


async def test_queue_names_no_author(moderation, reported_target):
    (item,) = await moderation.list_items("reports")

    assert (item["affectedUser"], item["target"]["author"], item["canMute"]) == (None, None, False)


async def test_hidden_text_leaves_the_comments(hide_id, list_texts):
    assert await list_texts() == ["Fix the roof."]


async def test_text_stays_hidden_after_the_close(closed_poll, list_texts):
    assert await list_texts() == ["Fix the roof."]


async def test_csv_has_a_placeholder(client, closed_poll, organizer):
    response = await client.get(f"/polls/{closed_poll['id']}/ballots.csv", auth=organizer)

    assert (INSULT in response.text, "[hidden by moderation]" in response.text) == (False, True)


@only_anonymous
async def test_reversal_shows_the_text_again(moderation, hide_id, moderator, list_texts):
    await moderation.send_reversal(moderator, hide_id)

    assert await list_texts() == [INSULT, "Fix the roof."]


@only_anonymous
async def test_hidden_answer_still_counts(factory, closed_poll, reader):
    results = await factory.get_json(f"/polls/{closed_poll['id']}/results", reader)

    assert results["ballotCount"] == 2


@only_anonymous
async def test_database_holds_no_text_of_an_open_anonymous_poll(factory, hide_id):
    assert await find_tables_containing(factory, INSULT) == set()


@only_anonymous
async def test_target_id_of_an_open_anonymous_poll_depends_on_its_ballot_key(
    factory, adapters, poll, member, reader, reported_target
):
    adapters.ballot_key_store.destroy_key(UUID(poll["id"]))
    adapters.ballot_key_store.create_key(UUID(poll["id"]))
    await factory.cast_ballot(poll, member, text=INSULT)
    await factory.cast_ballot(poll, reader, text="Fix the roof.")

    assert await register_target(factory, poll, reader) != reported_target


async def test_text_keeps_its_target_id_after_the_close(
    factory, closed_poll, reader, reported_target
):
    assert await register_target(factory, closed_poll, reader) == reported_target


@only_anonymous
async def test_voter_is_not_notified_of_the_hide(factory, hide_id, member):
    assert await factory.list_notification_kinds(member) == ["poll_opened"]


@only_anonymous
async def test_queue_loads_without_the_key_of_the_poll(moderation, adapters, poll, reported_target):
    adapters.ballot_key_store.destroy_key(UUID(poll["id"]))

    (item,) = await moderation.list_items("reports")

    assert item["target"]["body"] == ""


@only_anonymous
async def test_member_who_cannot_see_the_results_cannot_test_for_a_text(client, poll, organizer):
    path = f"/polls/{poll['id']}/comment-targets"

    response = await client.post(path, json={"text": INSULT}, auth=organizer)

    assert response.json()["code"] == "results_hidden"


@only_named
async def test_text_that_nobody_wrote_is_not_found(client, poll, reader):
    path = f"/polls/{poll['id']}/comment-targets"

    response = await client.post(path, json={"text": "Invented."}, auth=reader)

    assert response.status_code == 404


@only_named
async def test_named_votes_have_a_placeholder(factory, poll, hide_id, reader):
    votes = await factory.list_items(f"/polls/{poll['id']}/votes", reader)

    assert [vote["answer"]["text"] for vote in votes] == ["[…]", "Fix the roof."]


@only_named
async def test_community_export_has_a_placeholder(factory, community, closed_poll, organizer):
    export = await factory.get_json(f"/communities/{community.id}/export", organizer)

    texts = {ballot["answer"]["text"] for ballot in export["namedBallots"]}
    assert texts == {"[hidden by moderation]", "Fix the roof."}


async def test_hidden_feedback_comment_keeps_its_vote(
    moderation, factory, community, member, moderator
):
    poll = await factory.create_poll(community, "feature_feedback", liveResults=True)
    option_id = poll["options"][0]["id"]
    await factory.cast_ballot(poll, member, feedback={option_id: {"vote": "up", "comment": INSULT}})

    await moderation.create_action(moderator, "hide", await register_target(factory, poll, member))

    (vote,) = await factory.list_items(f"/polls/{poll['id']}/votes", member)
    assert vote["answer"]["feedback"] == {option_id: {"vote": "up", "comment": "[…]"}}
