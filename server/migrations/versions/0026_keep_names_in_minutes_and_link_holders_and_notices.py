"""Keep names in minutes, and link holders and notices"""

import sqlalchemy as sa
from alembic import op

revision = "0026"
down_revision = "0025"


def create_minutes_names() -> None:
    op.create_table(
        "minutes_names",
        sa.Column("meeting_id", sa.Uuid, sa.ForeignKey("meetings.id", ondelete="CASCADE")),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE")),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.PrimaryKeyConstraint("meeting_id", "user_id"),
    )
    op.execute(
        """
        INSERT INTO minutes_names (meeting_id, user_id, display_name)
        SELECT id, chair_id, chair_name FROM meetings
        WHERE chair_id IS NOT NULL AND chair_name IS NOT NULL
        """
    )
    op.drop_column("meetings", "chair_name")


def upgrade() -> None:
    create_minutes_names()
    op.add_column("attendance_records", sa.Column("name_tag", sa.Text))

    meeting_key = sa.ForeignKey("meetings.id", ondelete="SET NULL")
    op.add_column("announcements", sa.Column("meeting_id", sa.Uuid, meeting_key))
    op.execute(
        """
        UPDATE announcements SET meeting_id = meetings.id
        FROM meetings WHERE meetings.notice_id = announcements.id
        """
    )

    entry_key = sa.ForeignKey("roster_entries.id", ondelete="SET NULL")
    op.add_column("eligible_voters", sa.Column("holder_entry_id", sa.Uuid, entry_key))
    op.create_index(
        None,
        "eligible_voters",
        ["holder_entry_id"],
        postgresql_where=sa.text("holder_entry_id IS NOT NULL"),
    )
