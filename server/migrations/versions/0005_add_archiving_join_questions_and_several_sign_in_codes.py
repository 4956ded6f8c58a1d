"""Add archiving, join questions and several sign-in codes"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

# A sub-community whose setting differs keeps it, so that the upgrade publishes no event.
KEEP_OWN_CALENDAR_FEED_SETTINGS = """
UPDATE communities AS child
SET inherits_calendar_feed = false
FROM communities AS parent
WHERE parent.id = child.parent_id AND parent.calendar_feed_enabled != child.calendar_feed_enabled
"""


def add_text_column(table_name: str, column_name: str) -> None:
    op.add_column(table_name, sa.Column(column_name, sa.Text(), nullable=False, server_default=""))
    op.alter_column(table_name, column_name, server_default=None)


def upgrade() -> None:
    op.add_column("communities", sa.Column("archived_at", sa.DateTime(timezone=True)))
    op.add_column(
        "communities",
        sa.Column("inherits_calendar_feed", sa.Boolean(), nullable=False, server_default="true"),
    )
    op.alter_column("communities", "inherits_calendar_feed", server_default=None)
    op.execute(KEEP_OWN_CALENDAR_FEED_SETTINGS)

    add_text_column("communities", "join_question")
    add_text_column("join_requests", "question")
    add_text_column("join_requests", "answer")
    op.add_column("notifications", sa.Column("community_name", sa.Text()))

    op.drop_constraint("pk_sign_in_codes", "sign_in_codes")
    op.create_primary_key("pk_sign_in_codes", "sign_in_codes", ["email", "code_hash"])
