import pytest


async def test_export_is_a_json_attachment_with_the_profile(client, member):
    response = await client.get("/me/export", auth=member)

    assert response.headers["content-disposition"] == 'attachment; filename="my-data.json"'
    assert response.json()["profile"] == {
        "id": member.id,
        "email": member.email,
        "displayName": "María Ortiz",
        "locale": "en",
    }


async def test_every_kind_of_own_record_is_exported(factory, activity):
    export = await factory.get_json("/me/export", activity.account)

    assert {name: len(value) for name, value in export.items() if isinstance(value, list)} == {
        "memberships": 2,
        "joinRequests": 1,
        "rosterEntries": 1,
        "rosterRejections": 1,
        "announcements": 2,
        "acknowledgements": 2,
        "threads": 2,
        "posts": 2,
        "images": 1,
        "reactions": 1,
        "threadSubscriptions": 1,
        "blocks": 1,
        "polls": 3,
        "ballots": 1,
        "events": 2,
        "chairedMeetings": 1,
        "meetingParticipants": 1,
        "minutesCorrections": 1,
        "minutesNames": 1,
        "pollAddenda": 1,
        "rsvps": 1,
        "taskSignups": 1,
        "files": 1,
        "reports": 2,
        "moderationActions": 1,
        "appeals": 1,
        "notificationPreferences": 1,
        "quietHours": 1,
    }


async def test_other_members_records_are_absent(factory, organizer, activity):
    export = await factory.get_json("/me/export", organizer)

    filled_sections = [name for name, value in export.items() if isinstance(value, list) and value]
    assert filled_sections == ["memberships"]


async def test_named_ballot_is_exported(factory, member, create_voted_poll):
    await create_voted_poll()

    (ballot,) = (await factory.get_json("/me/export", member))["ballots"]

    assert ballot["answer"] == {"kind": "open_text", "text": "Withhold the rent"}


async def test_ballot_fields_are_named_as_in_the_api(factory, community, member):
    poll = await factory.create_poll(community)
    option_id = poll["options"][0]["id"]
    await factory.cast_ballot(poll, member, optionId=option_id)

    (ballot,) = (await factory.get_json("/me/export", member))["ballots"]

    assert ballot["answer"] == {"kind": "single_choice", "optionId": option_id}
    assert ballot["options"] == poll["options"]


@pytest.mark.parametrize("final_action", [None, "close", "cancel"])
async def test_anonymous_ballot_is_absent(factory, member, create_voted_poll, final_action):
    poll = await create_voted_poll(final_action, anonymous=True)

    export = str(await factory.get_json("/me/export", member))

    assert "Withhold" not in export
    assert poll["id"] not in export


async def test_own_announcement_is_exported_with_its_text(factory, community, organizer):
    await factory.create_announcement(community)

    (record,) = (await factory.get_json("/me/export", organizer))["announcements"]

    assert (record["title"], record["body"]) == ("Water off Tuesday", "Fill some bottles.")


async def test_former_member_keeps_their_posts(factory, community, member):
    await factory.create_thread(community, member, body="Привет")
    await factory.remove_member(community, member)

    export = await factory.get_json("/me/export", member)

    assert [post["body"] for post in export["posts"]] == ["Привет"]


async def test_former_member_does_not_receive_later_edits(factory, community, organizer):
    author = await factory.create_member(community, role="organizer")
    text = {"title": "Notice", "body": "Text"}
    announcement = await factory.create_content(community, "announcements", text, author)
    file = await factory.upload_file(community, author)
    await factory.remove_member(community, author)
    for method, path, body in [
        ("PUT", f"/announcements/{announcement['id']}", {"title": "Strike", "body": "Strike"}),
        ("PATCH", f"/files/{file['id']}", {"name": "Strike.pdf"}),
        ("PATCH", f"/communities/{community.id}", {"name": "Strike committee"}),
    ]:
        await factory.send_request(method, path, organizer, json=body)

    export = await factory.get_json("/me/export", author)

    assert "Strike" not in str(export)


async def test_reply_with_the_id_of_a_hidden_thread_does_not_export_its_title(
    factory, community, member
):
    announcement = await factory.create_announcement(community)
    await factory.create_post(announcement["threadId"], member, id=announcement["threadId"])
    await factory.moderate_target(community, "hide", "announcement", announcement["id"])

    assert (await factory.get_json("/me/export", member))["threads"] == []


async def test_dismissed_report_about_the_user_is_absent(factory, community, member, moderator):
    await factory.create_report(community, moderator, "user", member.id)
    await factory.moderate_target(community, "dismiss", "user", member.id)

    assert (await factory.get_json("/me/export", member))["moderationActions"] == []
