import pytest


@pytest.fixture
async def teller(factory, community, meeting, motion, organizer):
    """Tariq, who has entered the paper ballot of a vote in the final minutes."""
    account = await factory.create_member(community, name="Tariq", role="moderator")
    poll = await meeting.add_motion(paperBallots=True)
    await meeting.execute_poll_action(poll, "open")
    voter, _ = await factory.list_items(f"/polls/{poll['id']}/voters", organizer)
    await meeting.execute_poll_action(poll, f"voters/{voter['id']}/paper-ballot")
    await meeting.execute_poll_action(poll, "close")
    path = f"/polls/{poll['id']}/paper-count"
    count = await meeting.execute_request("PUT", path, account, papers={"spoiledCount": 1})
    await meeting.execute_request("POST", f"{path}/confirm", expectedVersion=count["version"])
    await meeting.finalize_minutes()
    return account


@pytest.fixture
async def namesake(factory, community, meeting, ana):
    """A second Ana, who has held the first one's proxy at the ended meeting."""
    account = await factory.create_member(community, name="Ana")
    await meeting.send_proxy(ana, account)
    await meeting.start_meeting(account)
    await meeting.end_meeting()
    return account


async def get_attendees_by_role(meeting):
    attendees = (await meeting.get_json("/minutes/attendees"))["items"]
    return {attendee["role"]: attendee for attendee in attendees}


async def test_final_minutes_keep_the_chairs_name(meeting, motion):
    await meeting.execute_request("PATCH", "/me", displayName="Dana")
    await meeting.finalize_minutes()

    await meeting.execute_request("PATCH", "/me", displayName="Sam")

    assert (await meeting.get_json("/minutes"))["chair"]["displayName"] == "Dana"


async def test_account_deletion_removes_the_chairs_name(factory, community, meeting, motion, ana):
    await meeting.finalize_minutes()

    await meeting.execute_request(
        "POST", "/me/deletion-request", successorIds={community.id: ana.id}
    )

    export = await factory.get_json(f"/communities/{community.id}/export", ana)
    assert export["meetings"][0]["chairName"] is None


async def test_final_minutes_keep_a_tellers_name(client, meeting, teller, ana):
    await meeting.execute_request("PATCH", "/me", teller, displayName="Sam")

    assert "Tariq" in (await client.get(f"{meeting.path}/minutes/print", auth=ana)).text


async def test_account_deletion_removes_a_tellers_name(client, meeting, teller, ana):
    await meeting.execute_request("POST", "/me/deletion-request", teller)

    assert "Tariq" not in (await client.get(f"{meeting.path}/minutes/print", auth=ana)).text


async def test_correction_keeps_its_authors_name(factory, community, meeting, motion):
    author = await factory.create_member(community, name="Lena", role="organizer")
    await meeting.finalize_minutes()
    await meeting.execute_request("POST", f"{meeting.path}/minutes/corrections", author, text="Two")

    await meeting.execute_request("PATCH", "/me", author, displayName="Sam")

    [correction] = (await meeting.get_json("/minutes"))["corrections"]
    assert correction["author"]["displayName"] == "Lena"


async def test_attendance_tells_a_holder_from_a_namesake(meeting, namesake):
    attendees = await get_attendees_by_role(meeting)

    giver, holder = attendees["represented"], attendees["voter"]
    assert giver["holder"]["nameTag"] == holder["nameTag"] != giver["nameTag"]


async def test_printed_attendance_has_the_name_tags(client, meeting, namesake, organizer):
    name_tag = (await get_attendees_by_role(meeting))["voter"]["nameTag"]

    response = await client.get(f"{meeting.path}/minutes/print", auth=organizer)

    assert f"Represented by \u2068Ana #{name_tag}" in response.text


async def test_account_deletion_removes_the_name_tag(meeting, namesake):
    await meeting.execute_request("POST", "/me/deletion-request", namesake)

    giver = (await get_attendees_by_role(meeting))["represented"]

    assert giver["holder"] == {"displayName": None, "household": None}
