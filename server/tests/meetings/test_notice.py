async def send_notice(meeting, account=None, **body):
    return (await meeting.execute_request("POST", f"{meeting.path}/notice", account, **body))[
        "noticeId"
    ]


async def count_announcements(factory, community):
    path = f"/communities/{community.id}/announcements"
    return len(await factory.list_items(path, community.organizer))


async def test_notice_lists_the_agenda_and_asks_for_confirmation(factory, meeting, ana):
    await meeting.add_motion()

    notice_id = await send_notice(meeting)

    notice = await factory.get_json(f"/announcements/{notice_id}", ana)
    assert notice["requiresAck"]
    assert notice["body"].endswith("Agenda\n1. Roof\n   • Fix the roof")


async def test_notice_names_its_meeting(factory, meeting, ana):
    notice_id = await send_notice(meeting)

    assert (await factory.get_json(f"/announcements/{notice_id}", ana))["meetingId"] == meeting.id


async def test_notice_outlives_its_meeting(factory, meeting, ana):
    notice_id = await send_notice(meeting)

    await meeting.execute_request("DELETE", meeting.path)

    assert (await factory.get_json(f"/announcements/{notice_id}", ana))["meetingId"] is None


async def test_two_organizers_send_one_notice(factory, community, meeting):
    await send_notice(meeting)

    await send_notice(meeting, await factory.create_member(community, role="organizer"))

    assert await count_announcements(factory, community) == 1


async def test_new_notice_follows_the_previous_one(factory, community, meeting):
    previous_id = await send_notice(meeting)

    await send_notice(meeting, previousNoticeId=previous_id)

    assert await count_announcements(factory, community) == 2
