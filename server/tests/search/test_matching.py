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
        ("Rent up 5%", "5%"),
        ("Tenants' rights", "tenant's"),
        ("The heating bill", '"heating bill"'),
        ("The heating bill", "“heating bill”"),
        ("The heating bill", "«heating bill»"),
        ("The heating bill", "'heating bill'"),
        ("The heating bill", "heated bills"),
        ("The heating bill", "hea"),
        ("The heating bill", "!(heating | bill:*) & \\"),
        ("Sin calefacción", "¿calefacción?"),
        ("La reparación", "reparaciones"),
        ("Panne d’ascenseur", "l’ascenseur"),
        ("Porte réparée", "réparer"),
        ("Собрание жильцов", "жильцы"),
        ("Новый лифт", "новая"),
        ("سكان العمارة", "السكان"),
        ("إشعار للسكان", "سكان"),
        ("اجتماع السكان", "الس"),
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


async def test_frequent_word_finds_only_the_matching_threads(
    monkeypatch, factory, community, search_community
):
    monkeypatch.setattr("convoca.search.thread_candidates.FREQUENT_MATCH_COUNT", 0)
    await factory.create_thread(community, title="Strike?", body="Ask a lawyer.")
    await factory.create_thread(community)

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


async def test_post_of_one_very_long_word_is_found(factory, community, search_community):
    await factory.create_thread(community, title="Lift", body="я" * 5000)

    assert await search_community("яяя") == [("thread", "Lift")]


async def test_directory_is_found_by_its_own_name(factory, community, search_community):
    await factory.upload_file(community, directoryPath="/Leases/Signed")

    assert await search_community("lease") == [("directory", "Leases")]


@pytest.mark.parametrize(
    ("query", "expected_results"), [("leases", []), ("contract", [("directory", "Contracts")])]
)
async def test_renamed_directory_is_found_only_by_its_new_name(
    factory, community, organizer, search_community, query, expected_results
):
    await factory.upload_file(community, directoryPath="/Leases")
    store = await factory.get_json(f"/communities/{community.id}/file-store", organizer)
    path = f"/directories/{store['directories'][0]['id']}"

    await factory.send_request("PATCH", path, organizer, json={"path": "/Contracts"})

    assert await search_community(query) == expected_results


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
    "query", ["%", "_", "'", "\N{ARABIC TATWEEL}", "\N{ARABIC FATHA}", "\N{RIGHT-TO-LEFT MARK}"]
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
