"""A new table fails here until each export reads it, or this file gives the reason not to."""

import re

from convoca.models.base import Base
from convoca.models.users import User
from tests.polls.elections.support import ElectionDriver
from tests.support.database import record_statements

CREDENTIAL_TABLES = {"calendar_feeds", "user_sessions"}
READING_STATE_TABLES = {"file_views", "notifications", "recent_events", "thread_read_markers"}
# A post's exported body has the names.
MENTION_TABLES = {"mentions"}
UNEXPORTED_USER_TABLES = CREDENTIAL_TABLES | READING_STATE_TABLES | MENTION_TABLES

INTERNAL_TABLES = {
    "deleted_account_sessions",
    "deliveries",
    "device_tokens",
    "pending_email_alerts",
    "rate_limit_counters",
    "sign_in_codes",
    "storage_deletions",
}
# Members' own settings and requests, and cases that can be about the exporting organizer.
PERSONAL_EXPORT_ONLY_TABLES = {
    "appeals",
    "join_requests",
    "moderation_actions",
    "notification_preferences",
    "quiet_hours",
    "reports",
    "roster_rejections",
    "thread_subscriptions",
    "user_blocks",
}
# These name the user only as the one who acted for the community.
COMMUNITY_EXPORT_ONLY_TABLES = {"deleted_announcements", "directories", "paper_counts"}


async def find_unread_tables(app, factory, path, account):
    with record_statements(app) as statements:
        await factory.get_json(path, account)
    _authentication_statement, *export_statements = statements
    read_names = re.findall(r"(?:FROM|JOIN) (\w+)", " ".join(export_statements))
    return [table for table in Base.metadata.sorted_tables if table.name not in read_names]


def refers_to_users(table):
    return any(key.references(User.__table__) for key in table.foreign_keys)


async def test_personal_export_reads_every_table_that_refers_to_users(app, factory, member):
    tables = await find_unread_tables(app, factory, "/me/export", member)

    names = {table.name for table in tables if refers_to_users(table)}
    assert names == UNEXPORTED_USER_TABLES | COMMUNITY_EXPORT_ONLY_TABLES


async def test_community_export_reads_every_table(app, factory, community, organizer):
    poll = await factory.create_poll(community, paperBallots=True)
    election = ElectionDriver(factory, organizer, poll)
    await election.issue_papers("Dana")
    await election.end_poll()
    await election.send_count({"spoiledCount": 1})
    await election.send_confirmation()

    path = f"/communities/{community.id}/export"
    tables = await find_unread_tables(app, factory, path, organizer)

    names = {table.name for table in tables}
    assert names == UNEXPORTED_USER_TABLES | INTERNAL_TABLES | PERSONAL_EXPORT_ONLY_TABLES
