"""Count ballots in counter rows and encrypt open ones"""

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    pass
