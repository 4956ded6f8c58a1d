import asyncio
from uuid import uuid4

from tests.polls.support import get_error

ADDENDUM_ID = "0b0e7f6c-5d0a-4c59-9d0e-3f1f6f0a1b2c"


async def send_addendum(poll, text="The quote is in Files.", addendum_id=None):
    body = {"id": addendum_id or str(uuid4()), "text": text}
    return await poll.send_request("POST", "/addenda", json=body)


def list_texts(detail):
    return [addendum["text"] for addendum in detail["addenda"]]


async def test_addenda_are_listed_oldest_first(poll, member):
    await send_addendum(poll, "First")
    await send_addendum(poll, "Second")

    assert list_texts(await poll.get_json(account=member)) == ["First", "Second"]


async def test_addendum_has_its_author_and_time(poll, clock):
    clock.advance_time(days=1)

    [addendum] = (await send_addendum(poll)).json()["addenda"]

    assert addendum["author"]["displayName"] == "Dana Reyes"
    assert poll.body["opensAt"] < addendum["publishedAt"] < poll.body["closesAt"]


async def test_only_those_who_have_voted_are_alerted(factory, create_poll, member, moderator):
    poll = await create_poll(anonymous=True)
    await poll.cast_ballot(member)

    await send_addendum(poll)

    assert "poll_addendum_published" in await factory.list_notification_kinds(member)
    assert "poll_addendum_published" not in await factory.list_notification_kinds(moderator)


async def test_response_and_events_do_not_name_the_alerted_voters(
    create_poll, member, drain_events
):
    poll = await create_poll(anonymous=True)
    await poll.cast_ballot(member)

    response = await send_addendum(poll)

    assert member.id not in response.text + str(await drain_events())


async def test_concurrent_retries_publish_and_alert_once(factory, poll, member):
    await poll.cast_ballot(member)

    responses = await asyncio.gather(
        send_addendum(poll, "Once", ADDENDUM_ID), send_addendum(poll, "Once", ADDENDUM_ID)
    )

    assert [list_texts(response.json()) for response in responses] == [["Once"], ["Once"]]
    assert (await factory.list_notification_kinds(member)).count("poll_addendum_published") == 1


async def test_retry_cannot_rewrite_a_published_addendum(poll):
    await send_addendum(poll, "$200 once", ADDENDUM_ID)

    response = await send_addendum(poll, "$2,000 every year", ADDENDUM_ID)

    assert get_error(response) == (409, "addendum_published")


async def test_ballot_from_before_the_addendum_is_refused(poll, member):
    await send_addendum(poll)

    assert get_error(await poll.send_ballot(member, revision=1)) == (409, "poll_changed")


async def test_closed_poll_takes_no_addendum(poll):
    await poll.end_poll()

    assert get_error(await send_addendum(poll)) == (409, "poll_closed")


async def test_addendum_past_the_limit_is_refused(poll, monkeypatch):
    monkeypatch.setattr("convoca.polls.addenda.MAX_ADDENDUM_COUNT", 1)
    await send_addendum(poll)

    assert get_error(await send_addendum(poll)) == (409, "too_many_addenda")


async def test_dashboard_poll_has_its_addenda(factory, poll, member):
    await send_addendum(poll, "Read this too")

    [detail] = (await factory.get_json("/dashboard", member))["polls"]

    assert list_texts(detail) == ["Read this too"]


async def test_community_export_has_the_addenda(factory, community, organizer, poll):
    await send_addendum(poll, "On record")

    [record] = (await factory.get_json(f"/communities/{community.id}/export", organizer))["polls"]

    assert list_texts(record) == ["On record"]
