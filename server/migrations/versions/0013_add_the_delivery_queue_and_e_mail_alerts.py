"""Add the delivery queue and e-mail alerts"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def move_pending_pushes_to_queue() -> None:
    op.create_table(
        "deliveries",
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("ref_id", "kind", name=op.f("pk_deliveries")),
    )
    op.create_index(op.f("ix_deliveries_kind_due_at"), "deliveries", ["kind", "due_at"])
    op.execute(
        """
        INSERT INTO deliveries (ref_id, kind, due_at, attempt_count)
        SELECT id, 'push', push_due_at, push_attempt_count
        FROM notifications WHERE push_due_at IS NOT NULL
        """
    )
    op.drop_column("notifications", "push_due_at")
    op.drop_column("notifications", "push_attempt_count")


def allow_pending_sign_in_codes() -> None:
    op.add_column(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), server_default=sa.func.gen_random_uuid(), nullable=False),
    )
    op.alter_column("sign_in_codes", "id", server_default=None)
    op.drop_constraint(op.f("pk_sign_in_codes"), "sign_in_codes")
    op.create_primary_key(op.f("pk_sign_in_codes"), "sign_in_codes", ["id"])
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"])
    op.alter_column("sign_in_codes", "code_hash", nullable=True)


def add_email_alerts() -> None:
    op.create_table(
        "pending_email_alerts",
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_pending_email_alerts_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("notification_id", name=op.f("pk_pending_email_alerts")),
    )
    op.add_column(
        "users",
        sa.Column("email_alerts_enabled", sa.Boolean(), server_default="true", nullable=False),
    )
    op.add_column(
        "communities",
        sa.Column("email_includes_text", sa.Boolean(), server_default="false", nullable=False),
    )


def upgrade() -> None:
    move_pending_pushes_to_queue()
    allow_pending_sign_in_codes()
    add_email_alerts()
