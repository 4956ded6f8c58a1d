from uuid import uuid4

from tests.polls.support import get_error


async def list_titles(meeting):
    return [item["title"] for item in (await meeting.get_json())["items"]]


async def test_item_moves_to_an_index(meeting):
    await meeting.add_item("Roof")
    item = await meeting.add_item("Budget")

    await meeting.execute_request("PUT", f"/agenda-items/{item['id']}/position", index=0)

    assert await list_titles(meeting) == ["Budget", "Roof"]


async def test_item_from_the_floor_follows_the_current_one(meeting):
    await meeting.add_item("Roof")
    await meeting.add_item("Budget")
    await meeting.start_meeting()

    await meeting.add_item("Bicycles")

    assert await list_titles(meeting) == ["Roof", "Bicycles", "Budget"]


async def test_repeated_start_keeps_the_current_item(meeting):
    await meeting.add_item("Roof")
    item = await meeting.add_item("Budget")
    await meeting.start_meeting()
    await meeting.execute_request("PUT", f"{meeting.path}/current-item", itemId=item["id"])

    await meeting.start_meeting()

    assert (await meeting.get_json())["currentItemId"] == item["id"]


async def test_deleting_the_current_item_selects_the_next(meeting, motion):
    next_item = await meeting.add_item("Budget")

    await meeting.execute_request(
        "DELETE", f"/agenda-items/{motion['meetingVote']['agendaItemId']}"
    )

    assert (await meeting.get_json())["currentItemId"] == next_item["id"]


async def test_item_with_a_held_vote_cannot_be_deleted(meeting, motion, ana):
    await meeting.hold_vote(motion, ana, "no")

    response = await meeting.send_request(
        "DELETE", f"/agenda-items/{motion['meetingVote']['agendaItemId']}"
    )

    assert get_error(response) == (409, "agenda_item_in_use")


async def test_event_with_a_meeting_cannot_be_deleted(meeting):
    response = await meeting.send_request("DELETE", f"/events/{meeting.event_id}")

    assert get_error(response) == (409, "event_in_use")


async def test_member_downloads_an_attachment(client, factory, community, meeting, ana):
    file = await factory.upload_file(community, isAttachment=True)
    await meeting.add_item(attachmentIds=[file["id"]])

    assert (await client.get(f"/files/{file['id']}", auth=ana)).content == b"%PDF-1.7"


async def test_dashboard_lists_a_meeting_in_progress(factory, meeting, ana):
    await meeting.start_meeting()

    [summary] = (await factory.get_json("/dashboard", ana))["meetings"]

    assert summary["title"] == "General meeting"


async def test_retried_note_does_not_replace_another_note(factory, meeting, organizer):
    path = f"/agenda-items/{(await meeting.add_item())['id']}"
    retried_id = str(uuid4())
    for note_id, text in [
        (retried_id, "Two"),
        (str(uuid4()), "Agreed"),
        (retried_id, "Two quotes"),
    ]:
        await meeting.execute_request("POST", f"{path}/notes", id=note_id, text=text)

    notes = (await factory.get_json(path, organizer))["notes"]

    assert [note["text"] for note in notes] == ["Two quotes", "Agreed"]
