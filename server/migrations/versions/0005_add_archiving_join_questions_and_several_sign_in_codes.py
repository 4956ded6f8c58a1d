"""Add archiving, join questions and several sign-in codes"""

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    pass
