"""Add erased roster checksums"""

import sqlalchemy as sa
from alembic import op

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.add_column("roster_entries", sa.Column("erased_checksums", sa.ARRAY(sa.SmallInteger())))
