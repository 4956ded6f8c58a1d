from tests.support.meetings import create_meeting
from tests.support.roster import RosterClient


async def test_check_in_sends_other_members_only_the_counts(
    factory, community, organizer, member, open_socket
):
    meeting = await create_meeting(factory, community)
    socket = await open_socket(member)

    await meeting.check_in(organizer)

    [event] = await socket.drain_events()
    assert (event["type"], event["counts"]["presentCount"]) == ("attendance.changed", 1)


async def test_removal_of_a_member_sends_the_counts(factory, community, member, open_socket):
    attendee = await factory.create_member(community)
    meeting = await create_meeting(factory, community)
    await meeting.start_meeting(attendee)
    socket = await open_socket(member)

    await factory.remove_member(community, attendee)

    counts = (await socket.drain_last_event("attendance.changed"))["counts"]
    assert (counts["presentCount"], counts["eligibleCount"]) == (0, 2)


async def test_new_member_sends_the_counts(factory, community, member, open_socket):
    meeting = await create_meeting(factory, community)
    await meeting.start_meeting()
    socket = await open_socket(member)

    await factory.create_member(community)

    assert (await socket.drain_last_event("attendance.changed"))["counts"]["eligibleCount"] == 3


async def test_removal_of_a_roster_entry_sends_the_counts(factory, community, member, open_socket):
    roster = RosterClient(factory, community)
    entry = await roster.create_entry()
    meeting = await create_meeting(factory, community, electorate="roster")
    await meeting.execute_request("PUT", f"{meeting.path}/attendance/{entry['id']}")
    socket = await open_socket(member)

    await roster.send_request("DELETE", f"/roster-entries/{entry['id']}")

    assert (await socket.drain_last_event("attendance.changed"))["counts"]["presentCount"] == 0


async def test_opening_tells_each_member_their_own_ballots(
    factory, community, organizer, member, open_socket
):
    meeting = await create_meeting(factory, community)
    motion = await meeting.add_motion()
    await meeting.start_meeting(member)
    sockets = [await open_socket(member), await open_socket(organizer)]

    await meeting.execute_poll_action(motion, "open")

    assert [
        event["agenda"]["items"][0]["votes"][0]["pendingVoterIds"]
        for socket in sockets
        for event in await socket.drain_events()
        if event["type"] == "agenda.changed"
    ] == [[None], []]


async def test_start_sends_only_the_agenda_with_the_dashboards_summary(
    factory, community, member, open_socket
):
    meeting = await create_meeting(factory, community)
    socket = await open_socket(member)

    await meeting.start_meeting()

    [event] = await socket.drain_events()
    assert [event["summary"]] == (await factory.get_json("/dashboard", member))["meetings"]


async def test_end_sends_no_summary(factory, community, member, open_socket):
    meeting = await create_meeting(factory, community)
    await meeting.start_meeting()
    socket = await open_socket(member)

    await meeting.end_meeting()

    event = await socket.drain_last_event("agenda.changed")
    assert (event["agenda"]["status"], event["summary"]) == ("ended", None)
