import pytest

BODY = "@María Ortiz can you come?"


@pytest.fixture
def mentions(member):
    return [{"userId": member.id, "name": "María Ortiz"}]


@pytest.fixture
async def post(factory, thread_id, organizer, mentions):
    return await factory.create_post(thread_id, organizer, BODY, mentions=mentions)


@pytest.fixture
def search_excerpts(factory, community, organizer):
    async def list_excerpts(query):
        path = f"/communities/{community.id}/search"
        results = await factory.list_items(path, organizer, query=query)
        return ["".join(segment["text"] for segment in result["excerpt"]) for result in results]

    return list_excerpts


async def test_mention_is_the_threads_only_alert(factory, member, post):
    assert await factory.list_notification_kinds(member) == ["member_mentioned"]


async def test_reply_does_not_replace_an_unread_mention(factory, member, organizer, post):
    await factory.create_post(post["threadId"], member)

    await factory.create_post(post["threadId"], organizer)

    assert await factory.list_notification_kinds(member) == ["member_mentioned"]


async def test_edit_does_not_alert_again(factory, member, organizer, post, mentions):
    await factory.delete_notifications(member, "member_mentioned")
    edit = {"body": f"{BODY} At six.", "mentions": mentions}

    await factory.send_request("PATCH", f"/posts/{post['id']}", organizer, json=edit)

    assert await factory.list_notification_kinds(member) == []


async def test_edit_without_the_mentions_field_keeps_them(factory, organizer, post, mentions):
    edit = {"body": f"{BODY} At six."}

    edited_post = await factory.send_request("PATCH", f"/posts/{post['id']}", organizer, json=edit)

    assert edited_post["mentions"] == mentions


async def test_someone_outside_the_community_stays_plain_text(factory, community, member, mentions):
    thread = await factory.create_thread(await factory.create_sub_community(community))

    post = await factory.create_post(thread["id"], community.organizer, BODY, mentions=mentions)

    assert (post["body"], post["mentions"]) == (BODY, [])
    assert await factory.list_notification_kinds(member) == []


async def test_namesakes_keep_their_own_ids(factory, community, thread_id, organizer, mentions):
    namesake = await factory.create_member(community, name="María Ortiz")
    both = [{"userId": namesake.id, "name": "María Ortiz"}, *mentions]

    post = await factory.create_post(thread_id, organizer, f"{BODY} {BODY}", mentions=both)

    assert post["mentions"] == both


async def test_mention_follows_a_rename(factory, posts_path, member, post):
    await factory.send_request("PATCH", "/me", member, json={"displayName": "Mia"})

    assert (await factory.list_items(posts_path, member))[1]["body"] == "@Mia can you come?"


async def test_deleted_account_is_named_in_the_viewers_language(
    factory, community, posts_path, member, post
):
    viewer = await factory.create_member(community, locale="fr")

    await factory.send_request("POST", "/me/deletion-request", member)

    reply = (await factory.list_items(posts_path, viewer))[1]
    assert (reply["body"], reply["mentions"]) == ("@Membre supprimé can you come?", [])


@pytest.mark.parametrize("resource", ["threads", "reports", "export"])
async def test_other_views_show_the_name(client, factory, community, member, post, resource):
    viewer = await factory.create_member(community, role="organizer")
    await factory.create_report(community, member, "post", post["id"])

    response = await client.get(f"/communities/{community.id}/{resource}", auth=viewer)

    assert (BODY in response.text, "<@" in response.text) == (True, False)


async def test_search_finds_and_quotes_the_name(post, search_excerpts):
    assert await search_excerpts("ortiz") == [BODY]


async def test_search_follows_a_rename(factory, member, post, run_job, search_excerpts):
    await factory.send_request("PATCH", "/me", member, json={"displayName": "Mia"})

    await run_job("index_mentioned_names")

    assert await search_excerpts("ortiz") == []
    assert await search_excerpts("mia") == ["@Mia can you come?"]
