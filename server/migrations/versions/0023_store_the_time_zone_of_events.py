"""Store the time zone of events"""

import sqlalchemy as sa
from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.add_column(
        "events", sa.Column("time_zone", sa.Text, nullable=False, server_default="Etc/GMT+12")
    )
