"""A new content model fails here until search, alerts, moderation, exports and erasure cover it."""

import pytest
from sqlalchemy import event

from convoca.models.base import Base
from convoca.moderation.targets import TARGET_QUERIES
from convoca.notifications.visibility import TITLE_QUERIES

CONTENT_TABLES = [table for table in Base.metadata.sorted_tables if "search_text" in table.columns]
EXEMPTIONS = {
    ("search", "roster_entries"): "Organizers search it on its own screen.",
    ("alerts", "roster_entries"): "It causes no alerts.",
    ("moderation", "roster_entries"): "Only organizers write it.",
    ("alerts", "directories"): "Only its files cause alerts.",
    ("moderation", "directories"): "Organizers rename or delete it.",
    ("moderation", "events"): "Only organizers write it, and any of them can cancel it.",
    ("alerts", "meetings"): "Its alerts name its event.",
    ("moderation", "meetings"): "Only organizers write it.",
    ("personal export", "directories"): "It is the community's structure.",
    ("erasure", "threads"): "Its author is that of its first post.",
}


@pytest.fixture
def record_sql(app, factory, organizer):
    async def record_sql_of_request(path, **params):
        statements = []

        def append_statement(statement, **_arguments):
            statements.append(statement)

        listener = (app.state.engine.sync_engine, "before_cursor_execute", append_statement)
        event.listen(*listener, named=True)
        await factory.get_json(path, organizer, **params)
        event.remove(*listener)
        return " ".join(statements)

    return record_sql_of_request


def list_erased_columns():
    return [
        f" {key.parent}"
        for table in CONTENT_TABLES
        for key in table.foreign_keys
        if key.target_fullname == "users.id" and key.ondelete == "SET NULL"
    ]


async def test_every_feature_covers_every_content_type(community, record_sql):
    sql_by_feature = {
        "search": await record_sql(f"/communities/{community.id}/search", query="roof"),
        "alerts": " ".join(map(str, TITLE_QUERIES.values())),
        "moderation": " ".join(map(str, TARGET_QUERIES.values())),
        "community export": await record_sql(f"/communities/{community.id}/export"),
        "personal export": await record_sql("/me/export"),
        "erasure": "".join(list_erased_columns()),
    }

    omissions = {
        (feature, table.name)
        for feature, sql in sql_by_feature.items()
        for table in CONTENT_TABLES
        if f" {table.name}." not in sql
    }

    assert omissions == set(EXEMPTIONS)
