import pytest


async def test_every_type_is_found_once_newest_first(community, create_matches, search_community):
    await create_matches(community)

    assert await search_community("boiler") == [
        ("file", "Boiler.pdf"),
        ("event", "Boiler visit"),
        ("thread", "Boiler talk"),
        ("poll", "Boiler vote"),
        ("announcement", "Boiler notice"),
    ]


async def test_pages_continue_across_types(factory, community, member, create_matches):
    await create_matches(community)
    path = f"/communities/{community.id}/search"
    first_page = await factory.get_json(path, member, query="boiler", limit=3)

    items = await factory.list_items(path, member, query="boiler", cursor=first_page["nextCursor"])

    assert [item["type"] for item in items] == ["poll", "announcement"]


async def test_bodies_and_descriptions_match(factory, community, search_community):
    await factory.create_announcement(community, body="The boiler is off.")
    await factory.create_poll(community, description="About the boiler")
    await factory.create_thread(community, body="My boiler leaks.")
    await factory.create_event(community, description="We inspect the boiler.")

    results = await search_community("boiler")

    assert [result[0] for result in results] == ["event", "thread", "poll", "announcement"]


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Réunion générale", "GENERALE  reunion"),
        ("Отчёт за год", "отчет"),
        ("اِجْتِمَاع", "اجتماع"),
        ("Budget 2027", "٢٠٢٧"),
        ("Rent up 5%", "%"),
        ("form_a", "_"),
        ("Tenants' rights", "'"),
    ],
)
async def test_query_finds_only_the_matching_title(
    factory, community, search_community, title, query
):
    await factory.create_announcement(community)
    await factory.create_announcement(community, title=title)

    assert await search_community(query) == [("announcement", title)]


async def test_every_word_must_match(factory, community, search_community):
    await factory.create_announcement(community)

    assert await search_community("water friday") == []


async def test_words_may_be_split_between_a_threads_title_and_a_post(
    factory, community, search_community
):
    await factory.create_thread(community, title="Boiler", body="It leaks again.")

    assert await search_community("boiler leaks") == [("thread", "Boiler")]


async def test_several_matching_replies_give_one_thread(
    factory, community, member, search_community
):
    poll = await factory.create_poll(community, question="Strike?")
    await factory.create_post(poll["threadId"], member, "Ask a lawyer.")
    await factory.create_post(poll["threadId"], member, "I know a lawyer.")

    assert await search_community("lawyer") == [("thread", "Strike?")]


async def test_discussed_poll_is_not_repeated_as_a_thread(
    factory, community, member, search_community
):
    poll = await factory.create_poll(community, question="Strike?")
    await factory.create_post(poll["threadId"], member)

    assert await search_community("strike") == [("poll", "Strike?")]


async def test_attachment_name_finds_its_announcement(factory, community, search_community):
    file = await factory.upload_file(community, name="Lease.pdf", isAttachment=True)
    await factory.create_announcement(community, title="Sign this", attachmentIds=[file["id"]])
    await factory.create_announcement(community)

    assert await search_community("lease") == [("announcement", "Sign this")]


async def test_edit_replaces_the_searchable_text(
    client, factory, community, organizer, search_community
):
    announcement = await factory.create_announcement(community)

    await client.put(
        f"/announcements/{announcement['id']}", json={"title": "Gas", "body": "Off"}, auth=organizer
    )

    assert await search_community("water") == []
    assert await search_community("gas") == [("announcement", "Gas")]


@pytest.mark.parametrize(
    "query", ["\N{ARABIC TATWEEL}", "\N{ARABIC FATHA}", "\N{RIGHT-TO-LEFT MARK}"]
)
async def test_query_of_ignored_characters_finds_nothing(
    factory, community, search_community, query
):
    await factory.create_announcement(community)

    assert await search_community(query) == []


@pytest.mark.parametrize("query", ["  ", "x" * 101, "a\x00b"])
async def test_invalid_query_is_rejected(client, community, organizer, query):
    response = await client.get(
        f"/communities/{community.id}/search", params={"query": query}, auth=organizer
    )

    assert response.status_code == 422
