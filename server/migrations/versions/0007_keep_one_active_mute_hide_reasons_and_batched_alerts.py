"""Keep one active mute, and add hide reasons, comment targets and batched alerts"""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"

# The mute that ends last was the one in force, so the upgrade shortens nobody's mute.
REPLACED_MUTES = """
    SELECT superseded_id, kept_id
    FROM (
        SELECT id AS superseded_id, first_value(id) OVER (
            PARTITION BY community_id, affected_user_id ORDER BY until DESC, id
        ) AS kept_id
        FROM moderation_actions
        WHERE action = 'mute' AND reversed_at IS NULL AND until > now()
            AND affected_user_id IS NOT NULL
    ) AS mutes
    WHERE superseded_id <> kept_id
"""
# An action has one appeal, so the pending texts are joined, and await a decision together.
MOVE_PENDING_APPEALS = f"""
    WITH moved AS (
        DELETE FROM appeals USING ({REPLACED_MUTES}) AS pairs
        WHERE action_id = superseded_id AND status = 'pending'
        RETURNING id, kept_id, user_id, text, created_at
    )
    INSERT INTO appeals (id, action_id, user_id, text, status, created_at)
    SELECT (array_agg(id))[1], kept_id, user_id, string_agg(text, chr(10) ORDER BY created_at),
        'pending', min(created_at)
    FROM moved
    GROUP BY kept_id, user_id
    ON CONFLICT (action_id) DO UPDATE SET
        text = concat_ws(chr(10), appeals.text, excluded.text),
        status = 'pending', decided_by = NULL, decided_at = NULL
"""
SUPERSEDE_MUTES = f"""
    UPDATE moderation_actions SET is_superseded = true
    FROM ({REPLACED_MUTES}) AS pairs
    WHERE id = superseded_id
"""
COPY_REPORT_REASONS = """
    UPDATE moderation_actions AS hide SET reason = (
        SELECT mode() WITHIN GROUP (ORDER BY report.reason)
        FROM reports AS report
        WHERE (report.community_id, report.target_type, report.target_id)
            = (hide.community_id, hide.target_type, hide.target_id)
            AND report.created_at <= hide.created_at AND report.status <> 'dismissed'
    )
    WHERE hide.action = 'hide'
"""


def upgrade() -> None:
    op.add_column(
        "notifications", sa.Column("item_count", sa.Integer(), nullable=False, server_default="1")
    )
    op.add_column("moderation_actions", sa.Column("reason", sa.String(length=40), nullable=True))
    op.create_index("ix_moderation_actions_target_id", "moderation_actions", ["target_id"])
    op.create_table(
        "comment_targets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("poll_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["poll_id"], ["polls.id"], name="fk_comment_targets_poll_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name="pk_comment_targets"),
    )
    op.create_index("ix_comment_targets_poll_id", "comment_targets", ["poll_id"])
    op.execute(COPY_REPORT_REASONS)
    op.execute(MOVE_PENDING_APPEALS)
    op.execute(SUPERSEDE_MUTES)
