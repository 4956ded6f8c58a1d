"""Keep one active mute, hide reasons and batched alerts"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.add_column(
        "notifications", sa.Column("item_count", sa.Integer(), nullable=False, server_default="1")
    )
