async def test_list_and_count_omit_those_who_answered(factory, get_event, event, organizer, member):
    await factory.set_rsvp(event, organizer, "no")

    members = await factory.list_items(f"/events/{event['id']}/unanswered-members", organizer)

    assert [user["id"] for user in members] == [member.id]
    assert (await get_event(event))["unansweredCount"] == 1
    assert (await get_event(event, member))["unansweredCount"] is None


async def test_reminder_reaches_only_those_who_have_not_answered(
    factory, event, organizer, member, moderator
):
    await factory.set_rsvp(event, moderator, "no")

    await factory.send_request("POST", f"/events/{event['id']}/reminder", organizer)

    assert "rsvp_requested" in await factory.list_notification_kinds(member)
    assert "rsvp_requested" not in await factory.list_notification_kinds(moderator)


async def test_reminder_is_allowed_once_a_day(client, clock, factory, event, organizer):
    statuses = []

    for time in ["2099-03-01T12:00Z", "2099-03-02T11:59Z", "2099-03-02T12:01Z"]:
        clock.set_time(time)
        account = await factory.create_session(organizer.id, organizer.email)
        response = await client.post(f"/events/{event['id']}/reminder", auth=account)
        statuses.append(response.status_code)

    assert statuses == [204, 409, 204]


async def test_reach_counts_the_unanswered_members_whose_channel_is_off(
    factory, community, event, organizer, member, moderator
):
    preference_path = f"/communities/{community.id}/notification-preferences/events"
    for account in (member, moderator):
        await factory.send_request("PUT", preference_path, account, json={"channel": "off"})
    await factory.set_rsvp(event, moderator, "no")

    reach = await factory.get_json(f"/events/{event['id']}/reminder-reach", organizer)

    assert reach == {"optedOutCount": 1}
