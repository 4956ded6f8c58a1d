"""Add meetings"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0018"
down_revision = "0017"

TIME = sa.DateTime(timezone=True)


def build_parent_column(name: str, table_name: str, *, index: bool = False) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=False, index=index)


def build_reference_column(
    name: str, table_name: str, *, ondelete: str = "SET NULL", index: bool = False
) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(f"{table_name}.id", ondelete=ondelete)
    return sa.Column(name, sa.Uuid(), foreign_key, index=index)


def create_meetings() -> None:
    op.create_table(
        "meetings",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_parent_column("community_id", "communities"),
        build_parent_column("event_id", "events"),
        build_reference_column("notice_id", "announcements"),
        build_reference_column("chair_id", "users"),
        sa.Column("chair_name", sa.Text()),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("electorate", sa.String(40), nullable=False),
        sa.Column("quorum_count", sa.Integer()),
        sa.Column("max_proxies_per_holder", sa.Integer()),
        sa.Column("check_in_code", sa.Text(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("started_at", TIME),
        sa.Column("ended_at", TIME),
        sa.Column("finalized_at", TIME),
        sa.Column("peak_voter_count", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("eligible_count", sa.Integer(), nullable=False),
        sa.Column("present_count", sa.Integer(), nullable=False),
        sa.Column("proxy_count", sa.Integer(), nullable=False),
        sa.Column("minutes_text", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("build_search_vector(search_text)", persisted=True),
            nullable=False,
        ),
        sa.UniqueConstraint("event_id"),
    )
    op.create_index(None, "meetings", ["community_id", "status", "started_at", "id"])
    op.create_table(
        "minutes_corrections",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_parent_column("meeting_id", "meetings", index=True),
        build_reference_column("author_id", "users"),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", TIME, nullable=False),
    )


def create_agenda() -> None:
    op.create_table(
        "agenda_items",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_parent_column("meeting_id", "meetings", index=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
    )
    op.create_table(
        "agenda_notes",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_parent_column("item_id", "agenda_items", index=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", TIME, nullable=False),
    )
    op.add_column("meetings", build_reference_column("current_item_id", "agenda_items"))
    for table_name, column_name, parent_name in (
        ("files", "agenda_item_id", "agenda_items"),
        ("polls", "meeting_id", "meetings"),
        ("polls", "agenda_item_id", "agenda_items"),
        ("polls", "motion_id", "polls"),
    ):
        column = build_reference_column(column_name, parent_name, ondelete="CASCADE", index=True)
        op.add_column(table_name, column)
    op.add_column("polls", sa.Column("previous_wording", postgresql.JSONB()))
    op.add_column(
        "polls", sa.Column("proxy_count", sa.Integer(), nullable=False, server_default="0")
    )
    op.add_column(
        "polls", sa.Column("is_show_of_hands", sa.Boolean(), nullable=False, server_default="false")
    )


def create_attendance() -> None:
    op.create_table(
        "meeting_participants",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_parent_column("meeting_id", "meetings"),
        build_reference_column("user_id", "users"),
        build_reference_column("roster_entry_id", "roster_entries", index=True),
        build_reference_column("holder_id", "meeting_participants", index=True),
        sa.Column(
            "voter_id", sa.Uuid(), sa.Computed("coalesce(roster_entry_id, user_id)", persisted=True)
        ),
        sa.Column("is_present", sa.Boolean(), nullable=False),
        sa.Column("presence_changed_at", TIME),
        sa.Column("household_id", sa.Uuid()),
        sa.Column("proxy_status", sa.String(40)),
        sa.UniqueConstraint("meeting_id", "voter_id"),
    )
    op.create_index(
        "uq_meeting_participants_household_voter",
        "meeting_participants",
        ["meeting_id", "household_id"],
        unique=True,
        postgresql_where=sa.text("household_id IS NOT NULL"),
    )
    op.create_table(
        "attendance_records",
        build_parent_column("participant_id", "meeting_participants"),
        build_parent_column("meeting_id", "meetings", index=True),
        build_reference_column("account_id", "users"),
        sa.Column("role", sa.String(40), nullable=False),
        sa.Column("vote_key", sa.Uuid(), nullable=False),
        sa.Column("holder_id", sa.Uuid()),
        sa.Column("display_name", sa.Text()),
        sa.Column("household", sa.Text()),
        sa.PrimaryKeyConstraint("participant_id"),
    )


def upgrade() -> None:
    create_meetings()
    create_agenda()
    create_attendance()
