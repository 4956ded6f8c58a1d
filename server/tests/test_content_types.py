"""A new content model fails here until search, alerts, moderation and erasure cover it."""

from convoca.models.base import Base
from convoca.moderation.targets import TARGET_QUERIES
from convoca.notifications.visibility import build_target_title
from tests.support.database import record_statements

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
    ("erasure", "threads"): "Its author is that of its first post.",
}


def list_erased_columns():
    return [
        f" {key.parent}"
        for table in CONTENT_TABLES
        for key in table.foreign_keys
        if key.target_fullname == "users.id" and key.ondelete == "SET NULL"
    ]


async def test_every_feature_covers_every_content_type(app, factory, community, organizer):
    with record_statements(app) as search_statements:
        await factory.get_json(f"/communities/{community.id}/search", organizer, query="roof")
    sql_by_feature = {
        "search": " ".join(search_statements),
        "alerts": str(build_target_title(language=None)),
        "moderation": " ".join(map(str, TARGET_QUERIES.values())),
        "erasure": "".join(list_erased_columns()),
    }

    omissions = {
        (feature, table.name)
        for feature, sql in sql_by_feature.items()
        for table in CONTENT_TABLES
        if f" {table.name}." not in sql
    }

    assert omissions == set(EXEMPTIONS)
