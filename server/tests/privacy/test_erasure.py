import asyncio

import pytest
from sqlalchemy import Uuid, select

from convoca.models.base import Base
from convoca.models.files import File
from convoca.models.users import User
from tests.support.database import find_tables_containing

TABLES = Base.metadata.sorted_tables
# Columns without a foreign key. A new one belongs in one of these sets.
COLUMNS_CLEARED_BY_THE_JOB = {
    "deliveries.ref_id",
    "meeting_participants.voter_id",
    "moderation_actions.target_id",
    "recent_events.ref_id",
    "reports.target_id",
}
COLUMNS_WITHOUT_USER_IDS = {
    "announcements.last_edit_id",
    "attendance_records.holder_id",
    "attendance_records.vote_key",
    "events.extension_id",
    "meeting_participants.household_id",
    "notifications.post_id",
    "notifications.ref_id",
    "recent_events.community_id",
    "roster_entries.household_id",
    "roster_entries.import_key",
    "task_signups.task_id",
    "threads.subject_id",
}


@pytest.fixture
def erase_account(request_deletion, run_job):
    async def request_and_run_erasure(account):
        (await request_deletion(account)).raise_for_status()
        await run_job("erase_users")

    return request_and_run_erasure


def list_user_foreign_keys():
    return [key for table in TABLES for key in table.foreign_keys if key.references(User.__table__)]


def test_every_foreign_key_to_users_cascades_or_is_cleared():
    uncovered_columns = [
        str(key.parent)
        for key in list_user_foreign_keys()
        if not (key.ondelete == "CASCADE" or (key.ondelete == "SET NULL" and key.parent.nullable))
    ]

    assert uncovered_columns == []


def test_every_reference_without_a_foreign_key_is_accounted_for():
    column_names = {
        str(column)
        for table in TABLES
        for column in table.columns
        if isinstance(column.type, Uuid) and column.name != "id" and not column.foreign_keys
    }

    assert column_names == COLUMNS_CLEARED_BY_THE_JOB | COLUMNS_WITHOUT_USER_IDS


async def test_activity_fixture_fills_every_table_that_refers_to_users(factory, activity):
    referring_tables = {key.parent.table.name for key in list_user_foreign_keys()}

    filled_tables = await find_tables_containing(factory, activity.account.id)

    assert referring_tables - filled_tables == set()


async def test_no_table_holds_the_address_the_name_or_the_id(factory, activity, erase_account):
    account = activity.account

    await erase_account(account)

    identifiers = [account.email, "zuleika", "quist", account.id]
    assert await find_tables_containing(factory, *identifiers) == set()


async def test_concurrent_jobs_erase_only_the_users_who_asked(
    factory, organizer, member, moderator, request_deletion, run_job
):
    await request_deletion(member)
    await request_deletion(moderator)

    await asyncio.gather(run_job("erase_users"), run_job("erase_users"))

    assert (await factory.execute_statement(select(User.email))).all() == [(organizer.email,)]


async def test_content_remains_without_attribution(
    factory, community, organizer, member, erase_account
):
    await factory.create_announcement(community)
    await factory.upload_file(community)
    thread = await factory.create_thread(community)

    await erase_account(organizer)

    (announcement,) = await factory.list_items(f"/communities/{community.id}/announcements", member)
    (file,) = await factory.list_items(f"/communities/{community.id}/files", member)
    (post,) = await factory.list_items(f"/threads/{thread['id']}/posts", member)
    assert (announcement["title"], announcement["author"]) == ("Water off Tuesday", None)
    assert (file["name"], file["uploader"]) == ("Minutes.pdf", None)
    assert (post["body"], post["author"]) == ("What should we ask for?", None)


async def test_case_of_a_post_with_the_id_of_the_user_remains(
    factory, community, organizer, member, moderator, erase_account
):
    await factory.create_thread(community, moderator, id=member.id)
    await factory.moderate_target(community, "mute", "post", member.id)
    await factory.create_report(community, organizer, "post", member.id)

    await erase_account(member)

    path = f"/communities/{community.id}"
    assert len(await factory.list_items(f"{path}/moderation-actions", organizer)) == 1
    assert len(await factory.list_items(f"{path}/reports", organizer)) == 1


async def test_every_route_still_answers(client, organizer, activity, erase_account):
    await erase_account(activity.account)

    responses = [await client.get(path, auth=organizer) for path in activity.paths]

    assert [response.url.path for response in responses if not response.is_success] == []


async def test_unpublished_attachment_is_deleted(
    factory, community, organizer, member, erase_account
):
    await factory.upload_file(community, name="Unsent.pdf", isAttachment=True)
    file = await factory.upload_file(community, name="Sent.pdf", isAttachment=True)
    await factory.create_announcement(community, attachmentIds=[file["id"]])

    await erase_account(organizer)

    assert (await factory.execute_statement(select(File.name))).all() == [("Sent.pdf",)]


@pytest.mark.parametrize("anonymous", [False, True])
class TestTally:
    @pytest.fixture
    async def path(self, factory, community, organizer, member, moderator, anonymous):
        poll = await factory.create_poll(
            community, "numeric_estimate", labels=(), anonymous=anonymous, quorumPercent=100
        )
        for voter, value in [(organizer, 10), (member, 20), (moderator, 90)]:
            await factory.cast_ballot(poll, voter, value=value)
        return f"/polls/{poll['id']}"

    async def test_closed_result_is_unchanged(
        self, factory, path, organizer, member, erase_account
    ):
        await factory.send_request("POST", f"{path}/close", organizer)
        original = await factory.get_json(f"{path}/results", organizer)

        await erase_account(member)

        assert await factory.get_json(f"{path}/results", organizer) == original

    async def test_ballot_counts_when_the_poll_closes_later(
        self, factory, path, organizer, member, erase_account
    ):
        await erase_account(member)

        await factory.send_request("POST", f"{path}/close", organizer)

        results = await factory.get_json(f"{path}/results", organizer)
        assert (results["ballotCount"], results["eligibleCount"]) == (3, 3)
        assert (results["quorumReached"], results["tally"]["median"]) == (True, 20)


async def test_named_ballot_remains_without_identity(
    factory, organizer, member, create_voted_poll, erase_account
):
    poll = await create_voted_poll("close")

    await erase_account(member)

    (vote,) = await factory.list_items(f"/polls/{poll['id']}/votes", organizer)
    assert (vote["voter"], vote["answer"]["text"]) == (None, "Withhold the rent")
