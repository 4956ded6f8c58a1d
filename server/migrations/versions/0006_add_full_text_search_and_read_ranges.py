"""Add full text search and read ranges"""

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    pass
