"""Supersede the automatic hides that a moderator has confirmed"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# A target has at most two active hides. An upheld one stays in force, or else the later one.
HIDE_PAIRS = """
    SELECT ids[1] AS kept_id, ids[2] AS superseded_id
    FROM (
        SELECT array_agg(
            hide.id ORDER BY (appeal.status = 'upheld') IS TRUE DESC, hide.created_at DESC
        ) AS ids
        FROM moderation_actions AS hide
        LEFT JOIN appeals AS appeal ON appeal.action_id = hide.id
        WHERE hide.action = 'hide' AND hide.reversed_at IS NULL
        GROUP BY hide.community_id, hide.target_type, hide.target_id
    ) AS targets
"""
# An action has one appeal, so the text of a second, pending one is appended to it.
MOVE_PENDING_APPEALS = f"""
    WITH moved AS (
        DELETE FROM appeals USING ({HIDE_PAIRS}) AS pairs
        WHERE action_id = superseded_id AND status = 'pending'
        RETURNING id, kept_id, user_id, text, status, created_at
    )
    INSERT INTO appeals (id, action_id, user_id, text, status, created_at)
    SELECT * FROM moved
    ON CONFLICT (action_id) DO UPDATE SET text = concat_ws(chr(10), appeals.text, excluded.text)
"""
SUPERSEDE_HIDES = f"""
    UPDATE moderation_actions SET is_superseded = true
    FROM ({HIDE_PAIRS}) AS pairs
    WHERE id = superseded_id
"""


def upgrade() -> None:
    op.add_column(
        "moderation_actions",
        sa.Column("is_superseded", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.alter_column("moderation_actions", "is_superseded", server_default=None)
    op.execute(MOVE_PENDING_APPEALS)
    op.execute(SUPERSEDE_HIDES)
