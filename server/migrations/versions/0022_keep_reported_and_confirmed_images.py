"""Keep reported and confirmed images"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0022"
down_revision = "0021"


def upgrade() -> None:
    op.add_column("reports", sa.Column("reported_images", JSONB))
    op.add_column("announcement_versions", sa.Column("images", JSONB))
    op.add_column("announcements", sa.Column("wording_version", sa.Integer))
    op.execute("UPDATE announcements SET wording_version = coalesce(text_version, version)")
    op.alter_column("announcements", "wording_version", nullable=False)
