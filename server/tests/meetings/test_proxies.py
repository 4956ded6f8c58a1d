import pytest

from tests.polls.support import get_error
from tests.support.meetings import create_meeting


async def send_acceptance(meeting, giver, holder):
    return await meeting.send_request("POST", f"{meeting.path}/proxies/{giver.id}/accept", holder)


async def test_proxies_are_off_by_default(factory, community, ana, ruth):
    meeting = await create_meeting(factory, community)

    assert get_error(await meeting.send_proxy(ruth, ana)) == (409, "proxies_off")


async def test_unaccepted_request_is_not_counted(meeting, ana, ruth):
    await meeting.check_in(ana)

    await meeting.send_proxy(ruth, ana, ruth)

    assert await meeting.get_counts() == (1, 0)


async def test_request_counts_once_accepted(meeting, ana, ruth):
    await meeting.check_in(ana)
    await meeting.send_proxy(ruth, ana, ruth)

    await send_acceptance(meeting, ruth, ana)

    assert await meeting.get_counts() == (1, 1)


async def test_repeated_request_alerts_the_holder_once(factory, meeting, ana, ruth):
    await meeting.send_proxy(ruth, ana, ruth)
    await meeting.send_proxy(ruth, ana, ruth)

    assert await factory.list_notification_kinds(ana) == ["proxy_requested"]


async def test_proxy_does_not_count_while_its_giver_is_present(meeting, motion, ruth):
    await meeting.check_in(ruth)

    assert await meeting.get_counts() == (2, 0)


async def test_proxy_does_not_count_after_its_holder_leaves(meeting, motion, ana):
    await meeting.check_out(ana)

    assert await meeting.get_counts() == (0, 0)


async def test_acceptance_checks_the_limit_again(meeting, ana, ruth, member):
    await meeting.send_proxy(ruth, ana, ruth)
    await meeting.send_proxy(member, ana)

    assert get_error(await send_acceptance(meeting, ruth, ana)) == (409, "proxy_limit_reached")


async def test_proxy_cannot_be_passed_on(meeting, motion, ana, ruth, member):
    assert get_error(await meeting.send_proxy(ana, member)) == (409, "proxy_not_transferable")
    assert get_error(await meeting.send_proxy(member, ruth)) == (409, "proxy_not_transferable")


async def test_limit_cannot_fall_below_the_held_proxies(meeting, motion):
    response = await meeting.send_request("PUT", f"/events/{meeting.event_id}/meeting")

    assert get_error(response) == (409, "proxy_limit_too_low")


@pytest.fixture
async def namesake_meeting(factory, community, ana, ruth):
    """A started meeting, at which Ana holds the proxies of two members named Ruth."""
    meeting = await create_meeting(factory, community, maxProxiesPerHolder=2)
    await meeting.send_proxy(ruth, ana)
    await meeting.send_proxy(await factory.create_member(community, name="Ruth"), ana)
    await meeting.start_meeting(ana)
    return meeting


async def test_held_proxies_of_namesakes_have_distinct_tags(namesake_meeting, ana):
    first, second = (await namesake_meeting.get_json(account=ana))["heldProxies"]

    assert first["nameTag"] != second["nameTag"]


async def test_proxy_ballots_of_namesakes_have_distinct_tags(factory, namesake_meeting, ana):
    motion = await namesake_meeting.add_motion()
    await namesake_meeting.execute_poll_action(motion, "open")

    _, first, second = await factory.get_json(f"/polls/{motion['id']}/own-voters", ana)

    assert first["nameTag"] != second["nameTag"]


async def test_giver_sees_the_tag_of_a_holder_with_a_namesake(
    factory, community, meeting, ana, ruth
):
    await factory.create_member(community, name="Ana")
    await meeting.send_proxy(ruth, ana)
    people = (await meeting.get_json("/attendance"))["items"]
    [expected_tag] = [person["nameTag"] for person in people if person["voterId"] == ana.id]

    proxy = (await meeting.get_json(account=ruth))["participation"]["proxy"]

    assert proxy["holder"]["nameTag"] == expected_tag


@pytest.mark.parametrize(("is_signed", "expected_household"), [(False, None), (True, "10A")])
async def test_giver_sees_the_holders_household_only_in_a_valid_proxy(
    household_meeting, entries, organizer, ana, is_signed, expected_household
):
    sender = organizer if is_signed else ana
    await household_meeting.send_proxy(entries["Ana"], entries["Yusuf"], sender)

    proxy = (await household_meeting.get_json(account=ana))["participation"]["proxy"]

    assert proxy["holder"]["household"] == expected_household
