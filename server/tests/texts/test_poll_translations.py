import pytest

SPANISH = {
    "question": "¿Qué reparamos?",
    "description": "Una sola vez.",
    "options": [{"label": "Techo"}, {"label": ""}],
}
FRENCH = {"question": "Que réparer ?"}


def list_labels(poll):
    return [option["label"] for option in poll["options"]]


def build_edit(poll, **changes):
    names = ("kind", "question", "description", "options", "closesAt")
    return {name: poll[name] for name in names} | changes


@pytest.fixture
async def poll(factory, community, member, spanish_reader):
    return await factory.create_poll(
        community, labels=("Roof", "Wi-Fi"), description="Once.", translations={"es": SPANISH}
    )


@pytest.fixture
def edit_poll(client, organizer, poll):
    async def send_edit(**changes):
        body = build_edit(poll, **changes)
        return await client.put(f"/polls/{poll['id']}", json=body, auth=organizer)

    return send_edit


@pytest.fixture
async def first_ballot(factory, member, poll):
    await factory.cast_ballot(poll, member, optionId=poll["options"][0]["id"])


async def test_untranslated_label_shows_the_original(factory, spanish_reader, poll):
    detail = await factory.get_json(f"/polls/{poll['id']}", spanish_reader)

    assert (detail["question"], list_labels(detail)) == ("¿Qué reparamos?", ["Techo", "Wi-Fi"])


async def test_ballots_in_two_languages_share_one_tally(
    factory, spanish_reader, poll, first_ballot
):
    translated_poll = await factory.get_json(f"/polls/{poll['id']}", spanish_reader)

    await factory.cast_ballot(poll, spanish_reader, optionId=translated_poll["options"][0]["id"])

    results = await factory.get_json(f"/polls/{poll['id']}/results", spanish_reader)
    assert results["tally"]["voteCounts"][poll["options"][0]["id"]] == 2


@pytest.mark.parametrize(
    "changes",
    [
        {"translations": {"es": {**SPANISH, "description": "Cada año."}}},
        {"translations": {"es": {**SPANISH, "matchesOriginal": False}}},
        {"translations": {"es": None}},
        {"textFormat": "plain"},
    ],
)
async def test_first_ballot_locks_the_wording_in_every_language(first_ballot, edit_poll, changes):
    assert (await edit_poll(**changes)).json()["code"] == "poll_locked"


async def test_language_added_after_the_first_ballot_is_dated(first_ballot, edit_poll):
    detail = (await edit_poll(translations={"es": SPANISH, "fr": FRENCH})).json()

    assert sorted(detail["translations"]) == ["es", "fr"]
    assert list(detail["lateTranslationTimes"]) == ["fr"]


async def test_printed_record_says_that_a_translation_came_late(
    client, factory, community, organizer, poll, first_ballot, edit_poll
):
    await edit_poll(translations={"fr": FRENCH})
    await factory.send_request("POST", f"/polls/{poll['id']}/close", organizer)

    response = await client.get(f"/polls/{poll['id']}/print?language=fr", auth=organizer)

    assert "après le début du vote" in response.text


async def test_added_language_keeps_the_option_ids_and_revision(poll, edit_poll):
    detail = (await edit_poll(translations={"fr": FRENCH})).json()

    assert (detail["options"], detail["revision"]) == (poll["options"], 1)


async def test_ballot_on_a_replaced_translation_is_refused(client, spanish_reader, poll, edit_poll):
    await edit_poll(translations={"es": {**SPANISH, "description": "Cada año."}})
    answer = {"kind": "single_choice", "optionId": poll["options"][0]["id"]}

    response = await client.put(
        f"/polls/{poll['id']}/ballot",
        json={"answer": answer, "pollRevision": 1},
        auth=spanish_reader,
    )

    assert response.json()["code"] == "poll_changed"


@pytest.mark.parametrize(
    ("changes", "is_outdated"),
    [({"options": [{"label": "Wi-Fi"}, {"label": "Roof"}]}, True), ({"quorumPercent": 50}, False)],
)
async def test_only_a_new_wording_outdates_a_translation(edit_poll, changes, is_outdated):
    detail = (await edit_poll(**changes)).json()

    assert detail["translations"]["es"]["isOutdated"] is is_outdated


@pytest.mark.parametrize("labels", [["Techo"], ["Techo", "techo"], ["Wi-Fi", ""]])
async def test_translated_labels_must_be_one_distinct_label_per_option(edit_poll, labels):
    translation = {**SPANISH, "options": [{"label": label} for label in labels]}

    assert (await edit_poll(translations={"es": translation})).status_code == 422


async def test_client_without_translations_can_save_a_locked_translated_poll(
    factory, spanish_organizer, poll, first_ballot
):
    path = f"/polls/{poll['id']}"
    body = build_edit(await factory.get_json(path, spanish_organizer))

    detail = await factory.send_request("PUT", path, spanish_organizer, json=body)

    assert list_labels(detail["original"]) == ["Roof", "Wi-Fi"]


async def test_export_holds_the_original_in_any_language(
    factory, community, spanish_organizer, poll
):
    export = await factory.get_json(f"/communities/{community.id}/export", spanish_organizer)

    [record] = export["polls"]
    assert list_labels(record) == ["Roof", "Wi-Fi"]
    assert record["translations"]["es"]["question"] == "¿Qué reparamos?"


async def test_edit_without_a_format_keeps_a_plain_text_plain(factory, community, organizer):
    poll = await factory.create_poll(community, textFormat="plain")
    body = build_edit(poll, description="# 4B")

    detail = await factory.send_request("PUT", f"/polls/{poll['id']}", organizer, json=body)

    assert detail["textFormat"] == "plain"


async def test_reworded_option_has_its_translation_key_in_every_language(
    factory, spanish_reader, poll, edit_poll
):
    await edit_poll(
        options=[{"label": "New roof", "translationKey": "first"}, {"label": "Wi-Fi"}],
        translations={"es": {**SPANISH, "matchesOriginal": True}},
    )

    detail = await factory.get_json(f"/polls/{poll['id']}", spanish_reader)

    assert [option["translationKey"] for option in detail["options"]] == ["first", ""]
    assert detail["original"]["options"][0]["translationKey"] == "first"


async def test_omitted_translation_key_stays_with_its_label(edit_poll):
    await edit_poll(options=[{"label": "Door", "translationKey": "first"}, {"label": "Wi-Fi"}])

    detail = (await edit_poll(options=[{"label": "Boiler"}, {"label": "Door"}])).json()

    assert [option["translationKey"] for option in detail["options"]] == ["", "first"]


async def test_translation_key_is_not_part_of_the_locked_wording(first_ballot, edit_poll):
    options = [{"label": "Roof", "translationKey": "Roof"}, {"label": "Wi-Fi"}]

    assert (await edit_poll(options=options)).json()["revision"] == 1
