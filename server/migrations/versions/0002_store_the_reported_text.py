"""Store the reported text"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # Existing reports keep NULL, because the text that their reporters saw is unknown.
    op.add_column("reports", sa.Column("reported_title", sa.Text(), nullable=True))
    op.add_column("reports", sa.Column("reported_body", sa.Text(), nullable=True))
