"""Keep one active mute, hide reasons and batched alerts"""

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    pass
