import pytest


@pytest.fixture
async def thread_id(factory, community, member):
    return (await factory.create_thread(community, member, title="Boilr"))["id"]


@pytest.fixture
def edit_title(client, thread_id):
    async def patch_thread(account, target_id=thread_id):
        return await client.patch(f"/threads/{target_id}", json={"title": "Radiator"}, auth=account)

    return patch_thread


async def test_author_edits_the_title(member, edit_title):
    assert (await edit_title(member)).json()["title"] == "Radiator"


async def test_moderator_edits_the_title_of_another_author(moderator, edit_title):
    assert (await edit_title(moderator)).json()["title"] == "Radiator"


async def test_edited_title_is_searchable(factory, community, member, edit_title):
    await edit_title(member)

    results = await factory.list_items(f"/communities/{community.id}/search", member, query="radia")

    assert [result["title"] for result in results] == ["Radiator"]


async def test_title_of_a_polls_thread_cannot_be_edited(factory, community, organizer, edit_title):
    poll = await factory.create_poll(community)

    assert (await edit_title(organizer, poll["threadId"])).status_code == 403


async def test_hidden_title_cannot_be_edited(factory, community, thread_id, member, edit_title):
    await factory.moderate_target(community, "hide", "post", thread_id)

    assert (await edit_title(member)).status_code == 403


async def test_deleting_the_root_post_keeps_the_title_for_the_replies(
    client, factory, threads_path, thread_id, organizer, member
):
    await factory.create_post(thread_id, organizer, "I kept a log.")

    await client.delete(f"/posts/{thread_id}", auth=member)

    (thread,) = await factory.list_items(threads_path, organizer)
    assert (thread["title"], thread["latestExcerpt"]) == ("Boilr", "I kept a log.")


async def test_deleting_the_only_post_erases_the_title(client, factory, thread_id, member):
    await client.delete(f"/posts/{thread_id}", auth=member)

    assert (await factory.get_json(f"/threads/{thread_id}", member))["title"] == ""


async def test_deleting_a_hidden_root_post_erases_the_title(
    client, factory, community, thread_id, organizer, member
):
    await factory.create_post(thread_id, organizer)
    await factory.moderate_target(community, "hide", "post", thread_id)

    await client.delete(f"/posts/{thread_id}", auth=member)

    assert (await factory.get_json(f"/threads/{thread_id}", member))["title"] == ""


async def test_report_of_the_root_post_keeps_the_title_from_before_an_edit(
    factory, community, thread_id, organizer, member, edit_title
):
    await factory.create_report(community, organizer, "post", thread_id)

    await edit_title(member)

    (item,) = await factory.list_items(f"/communities/{community.id}/reports", organizer)
    assert item["target"]["reportedText"]["title"] == "Boilr"
