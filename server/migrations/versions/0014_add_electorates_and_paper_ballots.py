"""Add electorates and paper ballots"""

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    pass
