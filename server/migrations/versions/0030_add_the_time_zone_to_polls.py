"""Add the time zone to polls"""

import sqlalchemy as sa
from alembic import op

revision = "0030"
down_revision = "0029"


def upgrade() -> None:
    op.add_column("polls", sa.Column("time_zone", sa.Text, nullable=False, server_default="UTC"))
