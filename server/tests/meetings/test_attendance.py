from tests.polls.support import get_error
from tests.support.meetings import create_meeting

ARABIC_DIGITS = str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")


async def send_code(meeting, account, code):
    return await meeting.send_request("POST", f"{meeting.path}/check-in", account, code=code)


async def designate_voter(meeting, entry):
    await meeting.execute_request("PUT", f"{meeting.path}/attendance/{entry.id}/designation")


async def test_code_is_accepted_as_people_type_it(meeting, ana):
    typed_code = f"{meeting.code[:4]} {meeting.code[4:]}".translate(ARABIC_DIGITS)

    body = (await send_code(meeting, ana, typed_code)).json()

    assert body["participation"]["isPresent"] is True
    assert await meeting.get_counts() == (1, 0)


async def test_check_in_returns_the_proxies_that_now_count(meeting, ana, ruth):
    await meeting.send_proxy(ruth, ana)

    [proxy] = (await send_code(meeting, ana, meeting.code)).json()["heldProxies"]

    assert (proxy["displayName"], proxy["isRepresented"]) == ("Ruth", True)


async def test_member_does_not_get_the_code(meeting, ana):
    assert (await meeting.get_json(account=ana))["checkIn"] is None


async def test_correct_code_is_refused_after_ten_wrong_ones(meeting, ana):
    for _ in range(10):
        assert get_error(await send_code(meeting, ana, "1")) == (409, "wrong_check_in_code")

    assert get_error(await send_code(meeting, ana, meeting.code)) == (429, "rate_limited")


async def test_meter_counts_each_voter_once(meeting, ana, ruth):
    await meeting.check_in(ana, ana, ruth)

    body = await meeting.get_json()

    assert (body["presentCount"], body["eligibleCount"], body["quorumReached"]) == (2, 3, True)


async def test_removed_member_stops_counting_with_their_proxy(
    factory, community, meeting, motion, ana
):
    await factory.remove_member(community, ana)

    assert await meeting.get_counts() == (0, 0)


async def test_household_counts_once(household_meeting, entries):
    await household_meeting.check_in(*entries.values())
    await designate_voter(household_meeting, entries["Jorge"])

    body = await household_meeting.get_json()

    assert (body["presentCount"], body["eligibleCount"], body["withoutAccountCount"]) == (2, 2, 2)


async def test_household_member_without_its_vote_is_not_counted(household_meeting, entries):
    await household_meeting.check_in(entries["Jorge"])

    assert await household_meeting.get_counts() == (0, 0)


async def test_household_member_counts_as_its_substitute_voter(household_meeting, entries):
    await household_meeting.check_in(entries["Jorge"])

    await designate_voter(household_meeting, entries["Jorge"])

    assert await household_meeting.get_counts() == (1, 0)


async def test_household_proxy_is_suspended_while_a_substitute_votes(household_meeting, entries):
    await household_meeting.send_proxy(entries["Ana"], entries["Yusuf"])
    await household_meeting.check_in(entries["Yusuf"])

    await designate_voter(household_meeting, entries["Jorge"])

    assert await household_meeting.get_counts() == (2, 0)


async def test_household_proxy_counts_again_after_the_substitute_leaves(household_meeting, entries):
    await household_meeting.send_proxy(entries["Ana"], entries["Yusuf"])
    await household_meeting.check_in(entries["Yusuf"])
    await designate_voter(household_meeting, entries["Jorge"])

    await household_meeting.check_out(entries["Jorge"])

    assert await household_meeting.get_counts() == (1, 1)


async def test_substitute_who_leaves_a_proxy_keeps_the_vote(household_meeting, entries):
    await household_meeting.check_in(entries["Yusuf"])
    await designate_voter(household_meeting, entries["Jorge"])
    await household_meeting.send_proxy(entries["Jorge"], entries["Yusuf"])

    await household_meeting.check_out(entries["Jorge"])

    assert await household_meeting.get_counts() == (1, 1)


async def test_revoking_an_absent_substitutes_proxy_returns_the_vote(household_meeting, entries):
    await household_meeting.check_in(entries["Ana"])
    await designate_voter(household_meeting, entries["Jorge"])
    await household_meeting.send_proxy(entries["Jorge"], entries["Yusuf"])
    await household_meeting.check_out(entries["Jorge"])

    path = f"{household_meeting.path}/proxies/{entries['Jorge'].id}"
    await household_meeting.execute_request("DELETE", path)

    assert await household_meeting.get_counts() == (1, 0)


async def test_substituted_voter_is_told_that_another_votes(household_meeting, entries, ana):
    await designate_voter(household_meeting, entries["Jorge"])
    await household_meeting.start_meeting(entries["Ana"])
    motion = await household_meeting.add_motion()

    await household_meeting.execute_poll_action(motion, "open")

    poll = await household_meeting.get_poll(motion, ana)
    assert poll["ineligibilityReason"] == "not_designated_voter"


async def test_roster_electorate_counts_each_entry(factory, community, entries):
    meeting = await create_meeting(
        factory, community, electorate="roster", quorumCount=3, maxProxiesPerHolder=1
    )
    await meeting.start_meeting(entries["Ana"], entries["Jorge"])
    await meeting.send_proxy(entries["Yusuf"], entries["Jorge"])

    body = await meeting.get_json()

    assert (body["presentCount"], body["proxyCount"]) == (2, 1)
    assert (body["eligibleCount"], body["quorumReached"]) == (3, True)


async def test_removing_a_substitute_returns_the_vote(household_meeting, entries):
    await household_meeting.check_in(entries["Ana"])
    await designate_voter(household_meeting, entries["Jorge"])

    await household_meeting.execute_request("DELETE", f"/roster-entries/{entries['Jorge'].id}")

    assert await household_meeting.get_counts() == (1, 0)


async def test_unlinked_member_cannot_check_in(household_meeting, ruth):
    response = await send_code(household_meeting, ruth, household_meeting.code)

    assert get_error(response) == (409, "not_on_roster")


async def test_electorate_is_locked_by_a_check_in(meeting, ana):
    await meeting.check_in(ana)

    response = await meeting.send_request(
        "PUT", f"/events/{meeting.event_id}/meeting", electorate="roster"
    )

    assert get_error(response) == (409, "meeting_electorate_locked")


async def test_organizer_reads_one_participant(household_meeting, entries):
    participant = await household_meeting.get_json(f"/attendance/{entries['Yusuf'].id}")

    assert (participant["displayName"], participant["household"]) == ("Yusuf", "10A")
