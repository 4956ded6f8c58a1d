import pytest


@pytest.fixture
async def attachment(factory, community):
    return await factory.upload_file(community, name="Lease.pdf", isAttachment=True)


@pytest.fixture
async def root_post(factory, community, organizer, moderator):
    thread = await factory.create_thread(community, moderator, title="Boiler", body="It leaks.")
    await factory.create_post(thread["id"], organizer, "Call a plumber.")
    return (await factory.list_items(f"/threads/{thread['id']}/posts", organizer))[0]


async def test_another_joined_community_is_not_searched(
    factory, member, create_matches, search_community
):
    await create_matches(await factory.create_community(member, name="Oak Co-op"))

    assert await search_community("boiler") == []


@pytest.mark.parametrize("role", ["member", "organizer"])
async def test_unjoined_sub_community_is_not_searched(
    factory, community, create_matches, search_community, role
):
    viewer = await factory.create_member(community, role=role)
    await create_matches(await factory.create_sub_community(community, isOpen=True))

    assert await search_community("boiler", viewer) == []


async def test_joined_sub_community_is_searched(
    factory, community, member, create_matches, search_community
):
    child = await factory.create_sub_community(community)
    await factory.add_member(child, member)
    await create_matches(child)

    assert len(await search_community("boiler")) == 5


@pytest.mark.parametrize("query", ["water", "bottles", "lease"])
async def test_hidden_announcement_is_not_found(
    factory, community, moderator, attachment, search_community, query
):
    announcement = await factory.create_announcement(community, attachmentIds=[attachment["id"]])
    await factory.create_post(announcement["threadId"], moderator)

    await factory.moderate_target(community, "hide", "announcement", announcement["id"], moderator)

    assert await search_community(query) == []


async def test_hidden_file_is_not_found(factory, community, moderator, search_community):
    file = await factory.upload_file(community)

    await factory.moderate_target(community, "hide", "file", file["id"], moderator)

    assert await search_community("minutes") == []


async def test_hidden_attachment_is_not_found(
    factory, community, moderator, attachment, search_community
):
    await factory.create_announcement(community, attachmentIds=[attachment["id"]])

    await factory.moderate_target(community, "hide", "file", attachment["id"], moderator)

    assert await search_community("lease") == []


async def test_unpublished_attachment_is_not_found(attachment, search_community):
    assert await search_community("lease") == []


@pytest.mark.parametrize(
    ("query", "expected_results"), [("boiler", []), ("leaks", []), ("plumber", [("thread", "")])]
)
async def test_hidden_root_post_and_title_are_neither_matched_nor_shown(
    factory, community, root_post, search_community, query, expected_results
):
    await factory.moderate_target(community, "hide", "post", root_post["id"])

    assert await search_community(query) == expected_results


async def test_deleted_post_is_not_matched(client, moderator, root_post, search_community):
    await client.delete(f"/posts/{root_post['id']}", auth=moderator)

    assert await search_community("leaks") == []


async def test_ballot_text_is_not_searched(factory, community, member, search_community):
    poll = await factory.create_poll(community, "open_text", labels=())

    await factory.cast_ballot(poll, member, text="Withhold the rent")

    assert await search_community("withhold") == []
