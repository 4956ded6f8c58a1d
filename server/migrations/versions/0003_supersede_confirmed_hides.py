"""Supersede the automatic hides that a moderator has confirmed"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# Of two active hides of one target, the later one stays in force and takes over a pending appeal.
SUPERSEDE_EARLIER_HIDES = """
    WITH superseded AS (
        UPDATE moderation_actions AS earlier
        SET is_superseded = true
        FROM moderation_actions AS later
        WHERE (earlier.community_id, earlier.target_type, earlier.target_id)
                = (later.community_id, later.target_type, later.target_id)
            AND earlier.action = 'hide' AND earlier.reversed_at IS NULL
            AND later.action = 'hide' AND later.reversed_at IS NULL
            AND earlier.created_at < later.created_at
        RETURNING earlier.id AS earlier_id, later.id AS later_id
    )
    UPDATE appeals
    SET action_id = later_id
    FROM superseded
    WHERE action_id = earlier_id
        AND status = 'pending'
        AND later_id NOT IN (SELECT action_id FROM appeals)
"""


def upgrade() -> None:
    op.add_column(
        "moderation_actions",
        sa.Column("is_superseded", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.alter_column("moderation_actions", "is_superseded", server_default=None)
    op.execute(SUPERSEDE_EARLIER_HIDES)
