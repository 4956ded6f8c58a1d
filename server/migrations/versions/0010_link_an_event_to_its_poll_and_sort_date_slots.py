"""Link an event to its poll and sort date slots"""

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    pass
