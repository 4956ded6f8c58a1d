"""Add versions and keep acknowledged announcement texts"""

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    pass
