"""Remember the sessions of deleted accounts"""

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    pass
