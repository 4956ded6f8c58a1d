from unittest.mock import ANY

import pytest


async def count_unread(factory, account):
    return (await factory.get_json("/notifications/unread-count", account))["count"]


@pytest.mark.parametrize(
    ("factory_method", "expected"),
    [
        (
            "create_announcement",
            ("announcement_published", "announcements", "announcement", "Water off Tuesday"),
        ),
        ("create_poll", ("poll_opened", "polls", "poll", "Which repair comes first?")),
        ("create_event", ("event_created", "events", "event", "General meeting")),
        ("upload_file", ("file_uploaded", "files", "file", "Minutes.pdf")),
    ],
)
async def test_new_content_creates_a_notification_that_names_it(
    factory, community, member, factory_method, expected
):
    content = await getattr(factory, factory_method)(community)

    [item] = await factory.list_items("/notifications", member)
    assert (item["kind"], item["category"], item["refType"], item["title"]) == expected
    assert item["refId"] == content["id"]


async def test_reply_notification_names_its_thread_post_and_author(
    factory, community, member, reply
):
    [item] = await factory.list_items("/notifications", member)

    assert item == {
        "id": ANY,
        "taskTitles": [],
        "kind": "reply_posted",
        "category": "discussions",
        "refType": "thread",
        "refId": reply["threadId"],
        "postId": reply["id"],
        "itemCount": 1,
        "communityId": community.id,
        "communityName": "Elm St Tenants",
        "title": "Rent reduction",
        "authorName": "Dana Reyes",
        "createdAt": ANY,
        "readAt": None,
    }


async def test_reply_does_not_notify_a_member_who_never_posted_in_the_thread(
    factory, member, moderator, reply
):
    await factory.create_post(reply["threadId"], member)

    assert await factory.list_notification_kinds(moderator) == ["thread_created"]


async def test_repeated_reply_request_notifies_once(factory, organizer, member, reply):
    await factory.create_post(reply["threadId"], organizer, id=reply["id"])

    assert await factory.list_notification_kinds(member) == ["reply_posted"]


async def test_nobody_is_notified_of_their_own_action(factory, community, organizer):
    await factory.create_announcement(community)

    assert await factory.list_notification_kinds(organizer) == []


async def test_sub_community_content_does_not_notify_the_parent(factory, community, member):
    await factory.create_announcement(await factory.create_sub_community(community))

    assert await factory.list_notification_kinds(member) == []


async def test_inbox_is_paged_newest_first(factory, community, member):
    for title in ["First", "Second", "Third"]:
        await factory.create_announcement(community, title=title)

    page = await factory.get_json("/notifications", member, limit=2)
    next_items = await factory.list_items("/notifications", member, cursor=page["nextCursor"])

    assert [item["title"] for item in page["items"]] == ["Third", "Second"]
    assert [item["title"] for item in next_items] == ["First"]


async def test_marking_one_as_read_leaves_the_others_unread(client, factory, community, member):
    await factory.create_announcement(community)
    await factory.create_event(community)
    newest, _ = await factory.list_items("/notifications", member)

    await client.put(f"/notifications/{newest['id']}/read", auth=member)

    items = await factory.list_items("/notifications", member)
    assert [item["readAt"] is not None for item in items] == [True, False]
    assert await count_unread(factory, member) == 1


async def test_notification_of_another_user_cannot_be_marked_as_read(
    client, factory, organizer, member, reply
):
    [item] = await factory.list_items("/notifications", member)

    response = await client.put(f"/notifications/{item['id']}/read", auth=organizer)

    assert response.status_code == 404
    assert await count_unread(factory, member) == 1


async def test_mark_all_read_affects_only_the_caller(client, factory, community, member, moderator):
    await factory.create_announcement(community)
    await factory.create_event(community)

    await client.put("/notifications/read", auth=member)

    assert await count_unread(factory, member) == 0
    assert await count_unread(factory, moderator) == 2


async def test_unread_count_is_capped(factory, community, member, monkeypatch):
    monkeypatch.setattr("convoca.notifications.inbox.MAX_UNREAD_COUNT", 2)

    for _ in range(3):
        await factory.create_announcement(community)

    assert await count_unread(factory, member) == 2


async def test_post_hidden_by_three_reports_leaves_the_inbox_and_its_reply_stays(
    factory, community, member
):
    author, *reporters = await factory.create_members(community, 4)
    thread = await factory.create_thread(community, member)
    post = await factory.create_post(thread["id"], author)
    child_post = await factory.create_post(thread["id"], reporters[0], parentId=post["id"])

    for reporter in reporters:
        await factory.create_report(community, reporter, "post", post["id"])

    items = await factory.list_items("/notifications", member)
    assert [item["postId"] for item in items] == [child_post["id"]]
    assert await count_unread(factory, member) == 1


@pytest.mark.parametrize(
    ("factory_method", "target_type"),
    [("create_announcement", "announcement"), ("upload_file", "file")],
)
async def test_hidden_content_leaves_the_inbox(
    factory, community, member, moderator, factory_method, target_type
):
    content = await getattr(factory, factory_method)(community)
    await factory.create_report(community, member, target_type, content["id"])

    await factory.moderate_target(community, "hide", target_type, content["id"], moderator)

    assert await factory.list_notification_kinds(member) == []


async def test_deleted_reply_leaves_the_inbox(client, factory, organizer, member, reply):
    await client.delete(f"/posts/{reply['id']}", auth=organizer)

    assert await factory.list_notification_kinds(member) == []


async def test_removed_member_loses_the_notifications_of_that_community(
    factory, community, member, reply
):
    await factory.remove_member(community, member)

    assert await factory.list_notification_kinds(member) == []
    assert await count_unread(factory, member) == 0


async def test_answering_an_event_marks_its_notification_read(factory, community, member):
    event = await factory.create_event(community)

    await factory.set_rsvp(event, member, "no")

    assert await count_unread(factory, member) == 0


async def test_opening_a_file_marks_its_notification_read(client, factory, community, member):
    file = await factory.upload_file(community)

    await client.put("/files/seen", json={"fileIds": [file["id"]]}, auth=member)

    assert await count_unread(factory, member) == 0


async def test_voting_marks_the_notification_read_without_recording_the_time(
    factory, community, member
):
    poll = await factory.create_poll(community, anonymous=True)

    await factory.cast_ballot(poll, member, optionId=poll["options"][0]["id"])

    [item] = await factory.list_items("/notifications", member)
    assert item["readAt"] == item["createdAt"]
