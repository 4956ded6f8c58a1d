from unittest.mock import Mock

import pytest

from tests.support.meetings import create_meeting


@pytest.fixture
def export_records(factory, community, organizer):
    def send_request(viewer=organizer):
        return factory.get_json(f"/communities/{community.id}/export", viewer)

    return send_request


async def create_records(factory, community):
    await factory.create_announcement(community)
    await factory.create_thread(community)
    await factory.create_event(community)
    await factory.upload_file(community)
    poll = await factory.create_poll(community)
    await factory.cast_ballot(poll, community.organizer, optionId=poll["options"][0]["id"])
    await factory.send_request("POST", f"/polls/{poll['id']}/close", community.organizer)


def count_records(export):
    return {name: len(value) for name, value in export.items() if isinstance(value, list) and value}


async def test_export_is_a_json_attachment(client, community, organizer):
    response = await client.get(f"/communities/{community.id}/export", auth=organizer)

    assert response.headers["content-type"] == "application/json"
    assert response.headers["content-disposition"] == 'attachment; filename="records.json"'


async def test_records_of_a_joined_sub_community_are_exported(factory, community, export_records):
    await create_records(factory, await factory.create_sub_community(community))

    assert count_records(await export_records()) == {
        "communities": 2,
        "members": 2,
        "announcements": 1,
        "polls": 1,
        "namedBallots": 1,
        "threads": 4,
        "posts": 1,
        "events": 1,
        "files": 1,
    }


async def test_unjoined_and_unrelated_communities_are_absent(factory, community, export_records):
    viewer = await factory.create_member(community, role="organizer")
    await create_records(factory, await factory.create_sub_community(community))
    await create_records(factory, await factory.create_community(viewer))

    assert count_records(await export_records(viewer)) == {"communities": 1, "members": 2}


async def test_covers_are_exported(factory, community, organizer, export_records):
    image = await factory.upload_image(community)
    cover_path = f"/communities/{community.id}/cover"
    await factory.send_request("PUT", cover_path, organizer, json={"imageId": image["id"]})
    await factory.create_event(community, cover={"scene": "pitch"})

    export = await export_records()

    records = export["communities"] + export["events"]
    covers = [(record["coverScene"], record["coverImageId"]) for record in records]
    assert covers == [(None, image["id"]), ("pitch", None)]


@pytest.mark.parametrize("pin_type", ["announcement", "thread", "file"])
async def test_pins_are_exported(factory, community, organizer, export_records, pin_type):
    await create_records(factory, community)
    item_id = (await export_records())[f"{pin_type}s"][0]["id"]
    pin_path = f"/communities/{community.id}/pins/{pin_type}/{item_id}"
    await factory.send_request("PUT", pin_path, organizer)

    records = (await export_records())[f"{pin_type}s"]

    assert [record["id"] for record in records if record["pinnedAt"]] == [item_id]


async def test_closed_named_poll_has_results_and_ballots(factory, community, export_records):
    await create_records(factory, community)

    export = await export_records()

    (poll,) = export["polls"]
    assert poll["results"]["ballotCount"] == 1
    assert export["namedBallots"] == [
        {
            "pollId": poll["id"],
            "voterName": "Dana Reyes",
            "isProxy": False,
            "answer": {"kind": "single_choice", "optionId": poll["options"][0]["id"]},
        }
    ]


async def test_poll_past_its_closing_time_is_exported_as_closed(
    clock, create_voted_poll, export_records
):
    await create_voted_poll()
    clock.advance_time(days=7)

    export = await export_records()

    assert (export["polls"][0]["status"], len(export["namedBallots"])) == ("closed", 1)


@pytest.mark.parametrize("final_action", [None, "close", "cancel"])
async def test_anonymous_ballot_is_absent(create_voted_poll, export_records, final_action):
    await create_voted_poll(final_action, anonymous=True, liveResults=True)

    export = await export_records()

    assert "Withhold" not in str(export)
    assert "hasVoted" not in export["polls"][0]


@pytest.mark.parametrize(
    ("final_action", "live_results"), [(None, False), (None, True), ("cancel", True)]
)
async def test_results_that_the_organizer_cannot_see_are_absent(
    create_voted_poll, export_records, final_action, live_results
):
    await create_voted_poll(final_action, liveResults=live_results)

    export = await export_records()

    assert (export["polls"][0]["results"], export["namedBallots"]) == (None, [])


async def test_reporter_is_not_named(factory, community, member, moderator, export_records):
    await factory.create_report(community, member, "user", moderator.id, note="He shouts.")
    await factory.remove_member(community, member)

    export = str(await export_records())

    assert [text for text in ("María", member.id, "He shouts.") if text in export] == []


async def test_invite_code_is_absent(community, export_records):
    assert community.invite_code not in str(await export_records())


async def test_deleted_post_is_absent(client, factory, community, member, export_records):
    thread = await factory.create_thread(community)
    post = await factory.create_post(thread["id"], member)
    await client.delete(f"/posts/{post['id']}", auth=member)

    export = await export_records()

    assert [record["body"] for record in export["posts"]] == ["What should we ask for?"]


async def test_unpublished_attachment_is_absent(factory, community, export_records):
    await factory.upload_file(community, isAttachment=True)

    assert (await export_records())["files"] == []


async def test_export_that_fails_midway_sends_only_an_error(
    client, community, organizer, monkeypatch
):
    failing_generator = Mock(side_effect=ConnectionError)
    monkeypatch.setattr("convoca.privacy.records.generate_section", failing_generator)

    response = await client.get(f"/communities/{community.id}/export", auth=organizer)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_rsvp_is_exported_with_its_members_name(factory, community, member, export_records):
    event = await factory.create_event(community)
    await factory.set_rsvp(event, member, "maybe")

    assert (await export_records())["rsvps"] == [
        {"eventId": event["id"], "displayName": "María Ortiz", "answer": "maybe", "guestCount": 0}
    ]


async def test_exported_attachment_names_its_agenda_item(factory, community, export_records):
    attachment = await factory.upload_file(community, isAttachment=True)
    meeting = await create_meeting(factory, community)
    item = await meeting.add_item(attachmentIds=[attachment["id"]])

    (file,) = (await export_records())["files"]

    assert file["agendaItemId"] == item["id"]
