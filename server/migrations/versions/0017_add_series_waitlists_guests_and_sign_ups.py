"""Add series, waitlists, guests and sign-ups"""

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    pass
