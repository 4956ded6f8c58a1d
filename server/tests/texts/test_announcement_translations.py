import pytest

ORIGINAL = {"title": "Water off Tuesday", "body": "Fill some bottles.", "requiresAck": True}
SPANISH = {"title": "Corte de agua", "body": "Llenen **unas botellas**."}
FRENCH = {"title": "Coupure d’eau", "body": "Remplissez des bouteilles."}


@pytest.fixture
async def announcement(factory, community, spanish_reader):
    return await factory.create_announcement(community, translations={"es": SPANISH})


@pytest.fixture
def path(announcement):
    return f"/announcements/{announcement['id']}"


@pytest.fixture
def edit_announcement(factory, organizer, path):
    async def send_edit(editor=organizer, **fields):
        return await factory.send_request("PUT", path, editor, json=ORIGINAL | fields)

    return send_edit


async def test_reader_gets_their_language_with_the_original(factory, spanish_reader, path):
    detail = await factory.get_json(path, spanish_reader)

    assert (detail["title"], detail["body"]) == ("Corte de agua", "Llenen **unas botellas**.")
    assert detail["original"] == {"title": "Water off Tuesday", "body": "Fill some bottles."}


async def test_reader_of_another_language_gets_the_original(factory, member, path):
    detail = await factory.get_json(path, member)

    assert (detail["title"], detail["original"]) == ("Water off Tuesday", None)


async def test_language_of_the_request_overrides_that_of_the_account(client, member, path):
    response = await client.get(path, headers={"Accept-Language": "es"}, auth=member)

    assert response.json()["title"] == "Corte de agua"


async def test_list_has_a_plain_translated_excerpt(factory, community, spanish_reader, path):
    [row] = await factory.list_items(f"/communities/{community.id}/announcements", spanish_reader)

    assert (row["title"], row["excerpt"]) == ("Corte de agua", "Llenen unas botellas.")


async def test_inbox_has_the_translated_title(factory, spanish_reader, announcement):
    [alert] = await factory.list_items("/notifications", spanish_reader)

    assert alert["title"] == "Corte de agua"


async def test_inbox_has_the_title_in_the_language_of_the_request(client, member, announcement):
    response = await client.get("/notifications", headers={"Accept-Language": "es"}, auth=member)

    assert [alert["title"] for alert in response.json()["items"]] == ["Corte de agua"]


async def test_thread_has_the_translated_title(factory, spanish_reader, announcement):
    thread = await factory.get_json(f"/threads/{announcement['threadId']}", spanish_reader)

    assert thread["title"] == "Corte de agua"


@pytest.mark.parametrize("query", ["botellas", "bottles"])
async def test_search_finds_either_language(factory, community, spanish_reader, path, query):
    search_path = f"/communities/{community.id}/search"
    [result] = await factory.list_items(search_path, spanish_reader, query=query)

    assert result["title"] == "Corte de agua"
    assert "".join(segment["text"] for segment in result["excerpt"]) == "Llenen unas botellas."


async def test_search_ignores_the_url_of_a_link(factory, community, member):
    await factory.create_announcement(community, body="[Lease](https://example.org/pineapple)")

    search_path = f"/communities/{community.id}/search"
    assert await factory.list_items(search_path, member, query="pineapple") == []


async def test_print_has_the_formatted_translation(client, spanish_reader, path):
    response = await client.get(f"{path}/print", auth=spanish_reader)

    assert "Llenen <strong>unas botellas</strong>." in response.text


async def test_edit_of_the_original_gives_readers_the_original(
    factory, spanish_reader, path, edit_announcement
):
    await edit_announcement(title="Water off Friday")

    detail = await factory.get_json(path, spanish_reader)
    assert detail["title"] == "Water off Friday"
    assert detail["translations"] == {"es": {**SPANISH, "isOutdated": True}}


@pytest.mark.parametrize(
    ("changes", "is_outdated"),
    [
        ({}, True),
        ({"matchesOriginal": True}, False),
        ({"title": "Corte el viernes"}, False),
        ({"title": "Corte el martes", "matchesOriginal": False}, True),
    ],
)
async def test_translation_sent_with_a_new_original(edit_announcement, changes, is_outdated):
    detail = await edit_announcement(title="Off Friday", translations={"es": SPANISH | changes})

    assert detail["translations"]["es"]["isOutdated"] is is_outdated


async def test_added_language_keeps_the_others(edit_announcement):
    detail = await edit_announcement(translations={"fr": FRENCH})

    assert sorted(detail["translations"]) == ["es", "fr"]


async def test_null_removes_a_translation(edit_announcement):
    assert (await edit_announcement(translations={"es": None}))["translations"] == {}


async def test_confirmed_translation_stays_readable_after_its_edit(
    factory, spanish_reader, path, edit_announcement
):
    await factory.send_request("PUT", f"{path}/acknowledgement", spanish_reader)

    await edit_announcement(translations={"es": {**SPANISH, "body": "Paguen 200 dólares."}})

    [version] = await factory.list_items(f"{path}/versions", spanish_reader)
    assert (version["translations"], version["isCurrent"]) == ({"es": SPANISH}, False)
    assert (await factory.get_json(path, spanish_reader))["isAcknowledgementOutdated"] is True


async def test_added_language_outdates_no_confirmation(factory, member, path, edit_announcement):
    await factory.send_request("PUT", f"{path}/acknowledgement", member)

    await edit_announcement(translations={"fr": FRENCH})

    detail = await factory.get_json(path, member)
    assert (detail["isAcknowledgementOutdated"], detail["hasEarlierVersions"]) == (False, False)


async def test_added_language_counts_no_outdated_confirmation(
    factory, spanish_reader, path, edit_announcement
):
    await factory.send_request("PUT", f"{path}/acknowledgement", spanish_reader)

    detail = await edit_announcement(translations={"fr": FRENCH})

    assert detail["outdatedAcknowledgementCount"] == 0


async def test_added_language_is_not_part_of_an_earlier_confirmation(
    factory, spanish_reader, path, edit_announcement
):
    await factory.send_request("PUT", f"{path}/acknowledgement", spanish_reader)

    await edit_announcement(translations={"fr": FRENCH})

    [version] = await factory.list_items(f"{path}/versions", spanish_reader)
    assert version["translations"] == {"es": SPANISH}


async def test_client_without_translations_cannot_save_one_as_the_original(
    spanish_organizer, edit_announcement
):
    detail = await edit_announcement(spanish_organizer, **SPANISH, requiresAck=False)

    assert detail["original"] == {"title": "Water off Tuesday", "body": "Fill some bottles."}


async def test_edit_without_a_format_keeps_a_plain_text_plain(edit_announcement):
    await edit_announcement(textFormat="plain")

    assert (await edit_announcement(body="# 4B"))["excerpt"] == "# 4B"


@pytest.mark.parametrize(
    "translations",
    [{"de": SPANISH}, {"es": {**SPANISH, "title": " "}}, {"es": {**SPANISH, "body": "\x00a"}}],
)
async def test_invalid_translation_is_refused(client, organizer, path, translations):
    body = {**ORIGINAL, "translations": translations}

    assert (await client.put(path, json=body, auth=organizer)).status_code == 422


async def test_moderators_read_every_language_of_a_reported_announcement(
    factory, community, moderator, spanish_reader, announcement
):
    await factory.create_report(community, spanish_reader, "announcement", announcement["id"])

    [case] = await factory.list_items(f"/communities/{community.id}/reports", moderator)

    assert case["target"]["body"].endswith("\n\nCorte de agua\nLlenen **unas botellas**.")


async def test_export_holds_the_confirmed_translations(
    factory, community, organizer, spanish_reader, path
):
    await factory.send_request("PUT", f"{path}/acknowledgement", spanish_reader)

    export = await factory.get_json(f"/communities/{community.id}/export", organizer)

    assert export["announcements"][0]["translations"] == {"es": SPANISH}
    assert export["announcementVersions"][0]["translations"] == {"es": SPANISH}
