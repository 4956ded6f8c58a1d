import pytest


@pytest.fixture
def set_subscription(factory, thread_id):
    def send_request(account, state):
        path = f"/threads/{thread_id}/subscription"
        return factory.send_request("PUT", path, account, json={"state": state})

    return send_request


async def test_only_the_author_follows_a_new_thread(factory, thread_id, organizer, member):
    path = f"/threads/{thread_id}"

    threads = [await factory.get_json(path, account) for account in (organizer, member)]

    assert [thread["subscription"] for thread in threads] == ["following", None]


async def test_new_thread_alerts_members_without_a_push(
    factory, adapters, send_deliveries, community, member
):
    device = {"token": "device", "platform": "ios"}
    await factory.send_request("PUT", "/me/device-token", member, json=device)

    await factory.create_content(community, "threads", {"title": "Rent", "body": "Ideas?"})
    await send_deliveries()

    assert await factory.list_notification_kinds(member) == ["thread_created"]
    assert list(adapters.push_sender.pushes) == []


async def test_follower_is_alerted_without_having_posted(
    factory, set_subscription, thread_id, organizer, member
):
    await set_subscription(member, "following")

    await factory.create_post(thread_id, organizer)

    assert await factory.list_notification_kinds(member) == ["reply_posted"]


async def test_mute_survives_posting(factory, set_subscription, thread_id, organizer, member):
    await set_subscription(organizer, "muted")
    await factory.create_post(thread_id, organizer)

    await factory.create_post(thread_id, member)

    assert await factory.list_notification_kinds(organizer) == []


@pytest.mark.parametrize("subject", ["announcement", "poll", "event"])
async def test_question_reaches_the_subjects_author(factory, community, organizer, member, subject):
    item = await getattr(factory, f"create_{subject}")(community)

    await factory.create_post(item["threadId"], member)

    assert "reply_posted" in await factory.list_notification_kinds(organizer)


@pytest.mark.parametrize(("answer", "is_alerted"), [("going", True), ("maybe", False)])
async def test_those_going_follow_an_event(
    factory, community, organizer, member, answer, is_alerted
):
    event = await factory.create_event(community)
    await factory.set_rsvp(event, member, answer)

    await factory.create_post(event["threadId"], organizer)

    assert ("reply_posted" in await factory.list_notification_kinds(member)) is is_alerted


async def test_unread_alerts_collapse_to_one(factory, thread_id, organizer, member):
    posts = [await factory.create_post(thread_id, member) for _ in range(3)]

    [alert] = await factory.list_items("/notifications", organizer)

    assert (alert["itemCount"], alert["postId"]) == (3, posts[2]["id"])


async def test_collapsed_alert_outlasts_its_latest_reply(factory, thread_id, organizer, member):
    posts = [await factory.create_post(thread_id, member) for _ in range(2)]

    await factory.send_request("DELETE", f"/posts/{posts[1]['id']}", member)

    [alert] = await factory.list_items("/notifications", organizer)
    assert (alert["title"], alert["authorName"]) == ("Rent reduction", None)
