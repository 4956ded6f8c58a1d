"""Copy the locale to memberships"""

import sqlalchemy as sa
from alembic import op

revision = "0025"
down_revision = "0024"


def upgrade() -> None:
    op.add_column("memberships", sa.Column("locale", sa.String(40)))
    op.execute("UPDATE memberships SET locale = users.locale FROM users WHERE users.id = user_id")
    op.alter_column("memberships", "locale", nullable=False)
    op.create_index(
        "ix_memberships_community_id_ended_at_locale",
        "memberships",
        ["community_id", "ended_at", "locale"],
    )
