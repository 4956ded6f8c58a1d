import pytest


@pytest.fixture
async def second_phone(factory, member):
    return await factory.create_session(member.id, member.email)


async def test_named_ballot_is_reported_only_to_the_casters_other_phone(
    factory, open_socket, community, organizer, member, second_phone
):
    poll = await factory.create_poll(community)
    accounts = [second_phone, member, organizer]
    sockets = [await open_socket(account) for account in accounts]

    await factory.cast_ballot(poll, member, optionId=poll["options"][0]["id"])

    assert [await socket.drain_last_event("ballot.changed") for socket in sockets] == [
        {"type": "ballot.changed", "communityId": community.id, "refId": poll["id"]},
        None,
        None,
    ]


async def test_changed_named_ballot_is_reported_to_the_casters_other_phone(
    factory, open_socket, community, member, second_phone
):
    poll = await factory.create_poll(community)
    await factory.cast_ballot(poll, member, optionId=poll["options"][0]["id"])
    socket = await open_socket(second_phone, watches=[])

    await factory.cast_ballot(poll, member, optionId=poll["options"][1]["id"])

    assert await socket.drain_event_types() == ["ballot.changed"]


async def test_issue_and_revocation_of_a_paper_are_reported_to_its_voter(
    factory, open_socket, community, organizer, member
):
    poll = await factory.create_poll(community, anonymous=True, paperBallots=True)
    voters_path = f"/polls/{poll['id']}/voters"
    [voter] = await factory.list_items(voters_path, organizer, query="Ortiz")
    socket = await open_socket(member, watches=[])

    event_types = []
    for method in ("POST", "DELETE"):
        await factory.send_request(method, f"{voters_path}/{voter['id']}/paper-ballot", organizer)
        event_types += await socket.drain_event_types()

    assert event_types == ["ballot.changed", "ballot.changed"]
