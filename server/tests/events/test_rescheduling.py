import pytest


@pytest.fixture
async def ended_event(factory, update_event, event, member, moderator):
    """An event that `member` and `moderator` attended. The returned body has its future times."""
    await factory.set_rsvp(event, member)
    await factory.set_rsvp(event, moderator)
    await update_event(event, startsAt="2020-03-10T18:00:00Z", endsAt="2020-03-10T20:00:00Z")
    return event


async def test_rescheduling_an_ended_event_releases_the_answers_of_former_members(
    factory, update_event, ended_event, community, member
):
    await factory.remove_member(community, member)

    detail = (await update_event(ended_event)).json()

    assert detail["goingCount"] == 1
    assert [user["displayName"] for user in detail["firstAttendees"]] == ["Luc Martin"]


async def test_rescheduling_an_ended_event_releases_the_answers_of_erased_accounts(
    factory, run_job, update_event, ended_event, member
):
    await factory.send_request("POST", "/me/deletion-request", member)
    await run_job("erase_users")

    response = await update_event(ended_event)

    assert response.json()["goingCount"] == 1


async def test_event_that_stays_in_the_past_keeps_the_answers_of_former_members(
    factory, update_event, ended_event, community, member
):
    await factory.remove_member(community, member)

    response = await update_event(
        ended_event, startsAt="2020-03-11T18:00:00Z", endsAt="2020-03-11T20:00:00Z"
    )

    assert response.json()["goingCount"] == 2
