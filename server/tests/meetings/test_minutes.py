import pytest

from tests.polls.support import get_error


async def get_attendance(meeting):
    attendance = (await meeting.get_json("/minutes"))["attendance"]
    return attendance["presentCount"], attendance["proxyCount"], attendance["quorumReached"]


async def list_attendees(meeting):
    attendees = (await meeting.get_json("/minutes/attendees"))["items"]
    return [(attendee["displayName"], attendee["household"]) for attendee in attendees]


@pytest.fixture
async def item_path(meeting):
    """The path of an item with one note, in the started meeting."""
    path = f"/agenda-items/{(await meeting.add_item())['id']}"
    await meeting.execute_request("POST", f"{path}/notes", text="<b>Gutters</b> leak")
    await meeting.start_meeting()
    return path


async def test_meeting_cannot_end_during_a_vote(meeting, motion):
    await meeting.execute_poll_action(motion, "open")

    assert get_error(await meeting.send_request("POST", f"{meeting.path}/end")) == (
        409,
        "vote_still_open",
    )


async def test_repeated_end_changes_nothing(meeting, motion):
    await meeting.end_meeting()
    expected_minutes = await meeting.get_json("/minutes")

    await meeting.end_meeting()

    assert await meeting.get_json("/minutes") == expected_minutes


async def test_unopened_vote_is_recorded_as_not_held(client, meeting, motion, ana):
    await meeting.finalize_minutes()

    response = await client.get(f"{meeting.path}/minutes/print", auth=ana)

    assert "This vote was not held" in response.text


async def test_uncounted_papers_keep_the_minutes_a_draft(factory, meeting, motion, organizer):
    poll = await meeting.add_motion(paperBallots=True)
    await meeting.execute_poll_action(poll, "open")
    voter, _ = await factory.list_items(f"/polls/{poll['id']}/voters", organizer)
    await meeting.execute_poll_action(poll, f"voters/{voter['id']}/paper-ballot")
    await meeting.execute_poll_action(poll, "close")
    await meeting.end_meeting()

    response = await meeting.send_request("POST", f"{meeting.path}/minutes/finalize")

    assert get_error(response) == (409, "poll_counting")


@pytest.mark.parametrize(
    ("elapsed_seconds", "expected_attendance"), [(10, (0, 0, False)), (600, (1, 1, True))]
)
async def test_check_out_is_recorded_unless_it_undoes_the_check_in(
    meeting, motion, ana, clock, elapsed_seconds, expected_attendance
):
    clock.advance_time(seconds=elapsed_seconds)
    await meeting.check_out(ana)

    await meeting.end_meeting()

    assert await get_attendance(meeting) == expected_attendance


async def test_giver_who_arrived_late_is_counted_once(meeting, motion, ana, ruth):
    await meeting.hold_vote(motion, ana, "yes")
    await meeting.check_in(ruth)

    await meeting.end_meeting()

    assert await get_attendance(meeting) == (2, 0, True)


async def test_late_givers_holder_stays_on_record(client, meeting, motion, organizer, ana, ruth):
    await meeting.hold_vote(motion, ana, "yes")
    await meeting.check_in(ruth)
    await meeting.end_meeting()

    response = await client.get(f"{meeting.path}/minutes/print", auth=organizer)

    assert "for part of the meeting represented by \u2068Ana" in response.text


async def test_holder_of_a_voter_who_left_is_on_record(meeting, motion, ana, ruth):
    await meeting.check_in(ruth)
    await meeting.hold_vote(motion, ana, "yes")
    await meeting.check_out(ruth)
    await meeting.end_meeting()

    _, giver = (await meeting.get_json("/minutes/attendees"))["items"]

    assert (giver["role"], giver["holder"]["displayName"]) == ("voter", "Ana")


async def test_attendance_never_exceeds_the_eligible_count(
    factory, community, meeting, motion, organizer, ana
):
    await meeting.hold_vote(motion, ana, "yes")
    await factory.remove_member(community, ana)
    await meeting.check_in(organizer, await factory.create_member(community))

    await meeting.end_meeting()

    body = await meeting.get_json()
    assert (body["presentCount"], body["proxyCount"], body["eligibleCount"]) == (3, 1, 4)


async def test_voter_removed_after_a_vote_stays_in_the_attendance(
    factory, community, meeting, motion, ana
):
    await meeting.hold_vote(motion, ana, "yes")
    await factory.remove_member(community, ana)

    await meeting.end_meeting()

    assert await get_attendance(meeting) == (1, 1, True)


async def test_member_cannot_read_draft_minutes(client, factory, meeting, item_path, ana):
    await meeting.end_meeting()

    assert (await client.get(f"{meeting.path}/minutes", auth=ana)).status_code == 403
    assert (await factory.get_json(item_path, ana))["notes"] == []


async def test_final_minutes_refuse_notes(meeting, item_path):
    await meeting.finalize_minutes()

    response = await meeting.send_request("POST", f"{item_path}/notes", text="More")

    assert get_error(response) == (409, "minutes_final")


@pytest.mark.parametrize("query", ["gutter", "chimney"])
async def test_search_finds_notes_and_corrections(
    factory, community, meeting, item_path, ana, query
):
    await meeting.finalize_minutes()
    await meeting.execute_request("POST", f"{meeting.path}/minutes/corrections", text="The chimney")

    [result] = await factory.list_items(f"/communities/{community.id}/search", ana, query=query)

    assert (result["type"], result["id"]) == ("minutes", meeting.id)


async def test_printed_note_is_escaped(client, meeting, item_path, ana):
    await meeting.finalize_minutes()

    assert "&lt;b&gt;Gutters" in (await client.get(f"{meeting.path}/minutes/print", auth=ana)).text


async def test_only_organizers_print_the_names(client, meeting, motion, organizer, member):
    await meeting.finalize_minutes()
    path = f"{meeting.path}/minutes/print"

    assert "Ruth" in (await client.get(path, auth=organizer)).text
    assert "Ruth" not in (await client.get(path, auth=member)).text


async def test_account_deletion_removes_only_the_name(factory, meeting, motion, ana, run_job):
    await meeting.hold_vote(motion, ana, "yes")
    await meeting.finalize_minutes()
    expected_minutes = await meeting.get_json("/minutes")

    await factory.send_request("POST", "/me/deletion-request", ana, json={})
    await run_job("erase_users")

    assert await meeting.get_json("/minutes") == expected_minutes
    assert await list_attendees(meeting) == [(None, None), ("Ruth", None)]


async def test_attendance_outlives_a_roster_entry(household_meeting, entries):
    await household_meeting.start_meeting(entries["Yusuf"])
    await household_meeting.finalize_minutes()

    await household_meeting.execute_request("DELETE", f"/roster-entries/{entries['Yusuf'].id}")

    assert await list_attendees(household_meeting) == [("Yusuf", "10A")]


async def test_exports_include_the_meeting(factory, community, meeting, motion, organizer, ruth):
    await meeting.finalize_minutes()

    community_export = await factory.get_json(f"/communities/{community.id}/export", organizer)
    [participant] = (await factory.get_json("/me/export", ruth))["meetingParticipants"]

    assert community_export["meetings"][0]["proxyCount"] == 1
    assert participant["recordedRole"] == "represented"
