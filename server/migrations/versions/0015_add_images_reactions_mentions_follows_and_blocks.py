"""Add images, reactions, mentions, follows and blocks"""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"

CREATE_RENDER_MENTIONS = """
CREATE FUNCTION render_mentions(body text, deleted_name text) RETURNS text
LANGUAGE plpgsql STABLE STRICT PARALLEL SAFE AS $$
DECLARE
    mention record;
BEGIN
    IF strpos(body, '<@') = 0 THEN
        RETURN body;
    END IF;
    FOR mention IN
        SELECT mentions.id, coalesce(users.display_name, deleted_name) AS name
        FROM regexp_matches(body, '<@([0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})>', 'g') AS token
        JOIN mentions ON mentions.id = CAST(token[1] AS uuid)
        LEFT JOIN users ON users.id = mentions.user_id
    LOOP
        body := replace(body, '<@' || mention.id || '>', '@' || mention.name);
    END LOOP;
    RETURN body;
END
$$
"""


def build_reference(
    name: str, table_name: str, ondelete: str = "CASCADE", *, index: bool = True
) -> sa.Column[UUID]:
    foreign_key = sa.ForeignKey(f"{table_name}.id", ondelete=ondelete)
    return sa.Column(name, sa.Uuid(), foreign_key, nullable=ondelete == "SET NULL", index=index)


def upgrade() -> None:
    op.create_table(
        "images",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "community_id",
            sa.Uuid(),
            sa.ForeignKey("communities.id", ondelete="CASCADE"),
            index=True,
        ),
        build_reference("uploader_id", "users", "SET NULL"),
        sa.Column("usage", sa.String(40), nullable=False),
        build_reference("post_id", "posts", "SET NULL"),
        build_reference("announcement_id", "announcements", "SET NULL"),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("thumbnail_storage_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_images_usage_created_at", "images", ["usage", "created_at"])
    op.create_index(
        "ix_images_orphaned",
        "images",
        ["id"],
        postgresql_where="usage = 'inline' AND post_id IS NULL AND announcement_id IS NULL",
    )
    op.create_table(
        "reactions",
        build_reference("post_id", "posts", index=False),
        sa.Column("kind", sa.String(40), nullable=False),
        build_reference("user_id", "users"),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("post_id", "kind", "user_id"),
    )
    op.create_table(
        "mentions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        build_reference("post_id", "posts", index=False),
        build_reference("user_id", "users", "SET NULL"),
        sa.Column("indexed_name", sa.Text()),
        sa.UniqueConstraint("post_id", "user_id"),
    )
    op.execute(CREATE_RENDER_MENTIONS)
    op.create_table(
        "thread_subscriptions",
        build_reference("thread_id", "threads", index=False),
        build_reference("user_id", "users"),
        sa.Column("state", sa.String(40), nullable=False),
        sa.PrimaryKeyConstraint("thread_id", "user_id"),
    )
    op.create_table(
        "user_blocks",
        build_reference("blocker_id", "users", index=False),
        build_reference("blocked_id", "users"),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id"),
    )
    op.create_index(
        "ix_notifications_ref_id_user_id",
        "notifications",
        ["ref_id", "user_id"],
        postgresql_where="post_id IS NOT NULL AND read_at IS NULL",
    )
