import pytest
from sqlalchemy import update

from convoca.models.moderation import Report
from tests.support.database import find_tables_containing

REPORTED_POST = {"title": "Rent reduction", "body": "Their number is 555-0142.", "images": []}


@pytest.fixture
def edit_post(factory, post_target, member):
    async def send_edit(body="Please call them."):
        await factory.send_request("PATCH", f"/posts/{post_target[1]}", member, json={"body": body})

    return send_edit


@pytest.fixture
async def edited_target(moderation, post_target, edit_post):
    """A post that its author edited after a report."""
    await moderation.create_reports(post_target, 1)
    await edit_post()
    return post_target


async def get_queued_text(moderation):
    (item,) = await moderation.list_items("reports")
    return item["target"]["reportedText"]


async def test_unchanged_target_has_no_reported_text(
    moderation, community, create_target, moderator
):
    await moderation.create_reports(await create_target(community), 1)

    assert await get_queued_text(moderation) is None


async def test_queue_shows_an_edited_post_as_it_was_reported(moderation, edited_target):
    assert await get_queued_text(moderation) == REPORTED_POST


async def test_queue_shows_an_edited_announcement_as_it_was_reported(
    moderation, factory, community, organizer
):
    announcement_id = (await factory.create_announcement(community))["id"]
    await moderation.create_reports(("announcement", announcement_id), 1)

    edit = {"title": "Water is back", "body": "Thank you."}
    await factory.send_request("PUT", f"/announcements/{announcement_id}", organizer, json=edit)

    assert await get_queued_text(moderation) == {
        "title": "Water off Tuesday",
        "body": "Fill some bottles.",
        "images": [],
    }


async def test_queue_shows_a_renamed_file_as_it_was_reported(
    moderation, factory, community, organizer
):
    file_id = (await factory.upload_file(community))["id"]
    await moderation.create_reports(("file", file_id), 1)

    await factory.send_request("PATCH", f"/files/{file_id}", organizer, json={"name": "Notes.pdf"})

    assert await get_queued_text(moderation) == {"title": "Minutes.pdf", "body": "", "images": []}


@pytest.mark.parametrize(
    ("current_body", "expected_body"),
    [
        ("Third text", "Their number is 555-0142."),
        ("Their number is 555-0142.", "Please call them."),
    ],
)
async def test_earliest_text_that_differs_from_the_current_one_is_shown(
    moderation, edited_target, edit_post, current_body, expected_body
):
    await moderation.create_reports(edited_target, 1)

    await edit_post(current_body)

    assert (await get_queued_text(moderation))["body"] == expected_body


async def test_report_without_a_stored_text_has_no_reported_text(
    moderation, factory, edited_target
):
    await factory.execute_statement(update(Report).values(reported_title=None, reported_body=None))

    assert await get_queued_text(moderation) is None


async def test_queue_omits_the_text_of_a_decided_report(moderation, edited_target, moderator):
    await moderation.create_action(moderator, "mute", edited_target)

    await moderation.create_reports(edited_target, 1)

    assert await get_queued_text(moderation) is None


@pytest.mark.parametrize("resource", ["moderation-actions", "appeals"])
async def test_action_shows_the_reported_text_to_moderators(
    moderation, edited_target, member, moderator, resource
):
    action_id = await moderation.create_action(moderator, "hide", edited_target)
    await moderation.send_appeal(member, action_id)

    (action,) = await moderation.list_items(resource)

    assert action["target"]["reportedText"] == REPORTED_POST


async def test_action_shows_the_reported_text_to_the_affected_user(
    moderation, factory, edited_target, member, moderator
):
    await moderation.create_action(moderator, "mute", edited_target)

    (action,) = await factory.list_items("/me/moderation-actions", member)

    assert action["target"]["reportedText"] == REPORTED_POST


async def test_automatic_hide_shows_the_text_of_the_report_that_caused_it(
    moderation, post_target, edit_post, moderator
):
    await moderation.create_reports(post_target, 2)
    await edit_post("Please call them.")
    await moderation.create_reports(post_target, 1)
    hide_id = await moderation.create_action(moderator, "hide", post_target)
    await moderation.send_reversal(moderator, hide_id)
    await edit_post("Their number is 555-0142.")

    *_, automatic_hide = await moderation.list_history()

    assert automatic_hide["target"]["reportedText"]["body"] == "Please call them."


async def test_action_does_not_reveal_a_later_report_to_the_affected_user(
    moderation, factory, post_target, edit_post, member, moderator
):
    action_id = await moderation.create_action(moderator, "hide", post_target)
    await moderation.send_reversal(moderator, action_id)
    await moderation.create_reports(post_target, 1)
    await edit_post()

    (action,) = await factory.list_items("/me/moderation-actions", member)

    assert action["target"]["reportedText"] is None


async def test_reported_reply_omits_the_hidden_title_of_its_thread(
    moderation, thread_id, edited_target, moderator
):
    await moderation.create_action(moderator, "hide", ("post", thread_id))

    assert (await get_queued_text(moderation))["title"] == ""


async def test_report_of_a_user_does_not_store_their_name(moderation, factory, member):
    await moderation.create_reports(("user", member.id), 1)

    assert await find_tables_containing(factory, "Ortiz") == {"users", "memberships"}


async def test_dismissal_erases_the_reported_text(moderation, factory, edited_target, moderator):
    await moderation.create_action(moderator, "dismiss", edited_target)

    assert await find_tables_containing(factory, "555-0142") == set()


async def test_erasure_job_keeps_the_text_of_an_existing_target(moderation, edited_target, run_job):
    await run_job("erase_reported_texts")

    assert await get_queued_text(moderation) == REPORTED_POST


async def test_deleted_post_leaves_no_copy(
    moderation, factory, post_target, member, moderator, run_job
):
    await moderation.create_reports(post_target, 1)
    await moderation.create_action(moderator, "hide", post_target)

    await factory.send_request("DELETE", f"/posts/{post_target[1]}", member)
    await run_job("erase_reported_texts")

    assert await find_tables_containing(factory, "555-0142") == set()


async def test_report_of_a_reply_keeps_no_copy_of_the_thread_title(factory, edited_target):
    assert await find_tables_containing(factory, "Rent reduction") == {"threads"}


async def test_deleted_file_leaves_no_copy(moderation, factory, community, organizer, run_job):
    await factory.upload_file(community, name="Agenda.pdf")
    file_id = (await factory.upload_file(community, name="555-0142.pdf"))["id"]
    await moderation.create_reports(("file", file_id), 1)

    await factory.send_request("DELETE", f"/files/{file_id}", organizer)
    await run_job("erase_reported_texts")

    assert await find_tables_containing(factory, "555-0142") == set()


async def test_deleted_announcement_leaves_no_copy_of_itself_or_its_replies(
    moderation, factory, community, organizer, run_job
):
    announcement = await factory.create_announcement(community, title="555-0142", body="555-0142")
    reply = await factory.create_post(announcement["threadId"], organizer, "555-0142")
    await moderation.create_reports(("announcement", announcement["id"]), 1)
    await moderation.create_reports(("post", reply["id"]), 1)

    await factory.send_request("DELETE", f"/announcements/{announcement['id']}", organizer)
    await run_job("erase_reported_texts")

    assert await find_tables_containing(factory, "555-0142") == set()


@pytest.mark.parametrize("path_template", ["/me/export", "/communities/{}/export"])
async def test_export_omits_the_reported_text(
    factory, community, post_target, edit_post, organizer, path_template
):
    await factory.create_report(community, organizer, *post_target)
    await edit_post()

    export = await factory.get_json(path_template.format(community.id), organizer)

    assert "555-0142" not in str(export)


async def test_reply_with_the_id_of_a_foreign_thread_does_not_reveal_its_title(
    moderation, factory, community, member
):
    foreign_poll = await factory.create_poll(await factory.create_community(name="Oak Co-op"))
    thread = await factory.create_thread(community)
    reply = await factory.create_post(thread["id"], member, id=foreign_poll["threadId"])

    await moderation.create_reports(("post", reply["id"]), 1)

    assert await get_queued_text(moderation) is None
