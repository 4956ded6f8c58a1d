"""Add electorates and paper ballots"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0014"
down_revision = "0013"


def add_poll_columns() -> None:
    op.add_column(
        "polls", sa.Column("electorate", sa.String(40), nullable=False, server_default="members")
    )
    op.add_column("polls", sa.Column("quorum_count", sa.Integer()))
    op.add_column(
        "polls", sa.Column("paper_ballots", sa.Boolean(), nullable=False, server_default="false")
    )
    for table_name, column_name in (
        ("polls", "issued_paper_count"),
        ("tally_snapshots", "paper_count"),
        ("tally_snapshots", "spoiled_count"),
    ):
        op.add_column(
            table_name, sa.Column(column_name, sa.Integer(), nullable=False, server_default="0")
        )


def separate_voters_from_accounts() -> None:
    table_name = "eligible_voters"
    op.drop_constraint("pk_eligible_voters", table_name)
    op.drop_constraint("fk_eligible_voters_user_id", table_name)
    op.alter_column(table_name, "user_id", nullable=True)
    op.add_column(
        table_name,
        sa.Column("id", sa.Uuid(), nullable=False, server_default=sa.func.gen_random_uuid()),
    )
    op.add_column(
        table_name,
        sa.Column(
            "roster_entry_id", sa.Uuid(), sa.ForeignKey("roster_entries.id", ondelete="SET NULL")
        ),
    )
    op.add_column(table_name, sa.Column("caster_id", sa.Uuid()))
    op.add_column(
        table_name, sa.Column("has_proxy", sa.Boolean(), nullable=False, server_default="false")
    )
    op.add_column(
        table_name, sa.Column("status", sa.String(40), nullable=False, server_default="pending")
    )
    op.execute(
        "UPDATE eligible_voters"
        " SET caster_id = user_id, status = CASE WHEN has_voted THEN 'voted' ELSE 'pending' END"
    )
    op.drop_column(table_name, "has_voted")

    op.create_primary_key(None, table_name, ["id"])
    for column_name in ("user_id", "caster_id"):
        op.create_foreign_key(None, table_name, "users", [column_name], ["id"], ondelete="SET NULL")
    op.create_unique_constraint(None, table_name, ["poll_id", "user_id"])
    op.create_index(None, table_name, ["caster_id", "poll_id"])
    op.create_index(
        None,
        table_name,
        ["roster_entry_id", "poll_id"],
        unique=True,
        postgresql_where=sa.text("roster_entry_id IS NOT NULL"),
    )


def link_ballots_to_voters() -> None:
    op.drop_constraint("fk_ballots_voter_id", "ballots")
    op.drop_constraint("uq_ballots_poll_id_voter_id", "ballots")
    op.alter_column("ballots", "voter_id", new_column_name="caster_id")
    op.add_column("ballots", sa.Column("voter_id", sa.Uuid()))
    op.execute(
        "UPDATE ballots SET voter_id = voter.id FROM eligible_voters voter"
        " WHERE voter.poll_id = ballots.poll_id AND voter.user_id = ballots.caster_id"
    )
    op.create_unique_constraint(None, "ballots", ["voter_id"])
    op.create_foreign_key(None, "ballots", "users", ["caster_id"], ["id"], ondelete="SET NULL")
    op.create_foreign_key(
        None, "ballots", "eligible_voters", ["voter_id"], ["id"], ondelete="CASCADE"
    )


def create_paper_counts_table() -> None:
    op.create_table(
        "paper_counts",
        sa.Column(
            "poll_id", sa.Uuid(), sa.ForeignKey("polls.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("papers", postgresql.JSONB()),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.Column("entered_by_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("confirmed_by_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("confirmed_at", sa.DateTime(timezone=True)),
        sa.Column("is_self_confirmed", sa.Boolean(), nullable=False),
    )


def upgrade() -> None:
    add_poll_columns()
    separate_voters_from_accounts()
    link_ballots_to_voters()
    create_paper_counts_table()
