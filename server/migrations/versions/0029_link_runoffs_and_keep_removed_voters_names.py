"""Link runoffs, and keep removed voters' names"""

import sqlalchemy as sa
from alembic import op

revision = "0029"
down_revision = "0028"


def upgrade() -> None:
    poll_key = sa.ForeignKey("polls.id", ondelete="SET NULL")
    op.add_column("polls", sa.Column("tied_poll_id", sa.Uuid, poll_key))
    op.create_index(None, "polls", ["tied_poll_id"])

    op.add_column("eligible_voters", sa.Column("removed_name", sa.Text))
    op.add_column("eligible_voters", sa.Column("removed_household", sa.Text))
    op.add_column("eligible_voters", sa.Column("removed_search_text", sa.Text))
    op.add_column("eligible_voters", sa.Column("removed_holder_name", sa.Text))
