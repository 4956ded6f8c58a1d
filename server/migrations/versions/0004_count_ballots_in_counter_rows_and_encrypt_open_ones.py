"""Count ballots in counter rows, encrypt open anonymous ones, and add poll addenda"""

import json
from math import ceil
from secrets import token_bytes
from typing import Any
from uuid import UUID

import sqlalchemy as sa
from alembic import context, op
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

from convoca.adapters.ballot_key_store import BallotKeyStore, DiskBallotKeyStore
from convoca.core.settings import BallotKeySettings, exit_on_invalid_settings

revision = "0004"
down_revision = "0003"

MAX_COMMENT_LENGTHS = {"open_text": 2000, "feature_feedback": 500}


def move_counts_to_counter_rows() -> None:
    op.create_table(
        "ballot_counters",
        sa.Column(
            "poll_id", sa.Uuid(), sa.ForeignKey("polls.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("shard_index", sa.Integer(), primary_key=True),
        sa.Column("ballot_count", sa.Integer(), nullable=False),
        sa.Column("submission_count", sa.Integer(), nullable=False),
    )
    op.execute(
        "INSERT INTO ballot_counters (poll_id, shard_index, ballot_count, submission_count)"
        " SELECT id, 0, ballot_count, submission_count FROM polls"
    )
    op.drop_column("polls", "ballot_count")
    op.drop_column("polls", "submission_count")
    # Release 0.1 also stored live results.
    op.execute(
        "DELETE FROM tally_snapshots USING polls WHERE polls.id = poll_id AND status <> 'closed'"
    )
    op.drop_column("tally_snapshots", "submission_count")


def create_addenda_table() -> None:
    op.create_table(
        "poll_addenda",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "poll_id",
            sa.Uuid(),
            sa.ForeignKey("polls.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("author_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL")),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def open_key_store() -> BallotKeyStore:
    key_store: BallotKeyStore | None = context.config.attributes.get("ballot_key_store")
    if key_store is not None:
        return key_store
    exit_on_invalid_settings(BallotKeySettings)
    return DiskBallotKeyStore(BallotKeySettings().ballot_key_directory)


def get_padded_size(kind: str, options: list[dict[str, Any]]) -> int:
    """A copy of `get_padded_size` in polls/ballot_cipher.py, as of this revision."""
    options_size = sum(len(option["id"]) + 36 for option in options)
    return 96 + options_size + max(1, len(options)) * MAX_COMMENT_LENGTHS.get(kind, 0) * 4


def encrypt_ballots(poll_id: UUID, padded_size: int) -> None:
    connection = op.get_bind()
    aes_gcm = AESGCM(open_key_store().create_key(poll_id))
    ballots = connection.execute(
        sa.text("SELECT id, answer FROM ballots WHERE poll_id = :poll_id"), {"poll_id": poll_id}
    )
    for ballot in ballots.all():
        plaintext = json.dumps(ballot.answer, ensure_ascii=False, separators=(",", ":")).encode()
        size = padded_size * ceil(len(plaintext) / padded_size)
        nonce = token_bytes(12)
        connection.execute(
            sa.text(
                "UPDATE ballots SET encrypted_answer = :value, answer = NULL, cast_at = NULL,"
                " updated_at = NULL WHERE id = :id"
            ),
            {"id": ballot.id, "value": nonce + aes_gcm.encrypt(nonce, plaintext.ljust(size), None)},
        )


def encrypt_open_anonymous_polls() -> None:
    op.alter_column("ballots", "answer", nullable=True)
    op.add_column("ballots", sa.Column("encrypted_answer", sa.LargeBinary()))
    op.create_check_constraint(
        "one_answer", "ballots", "num_nonnulls(answer, encrypted_answer) = 1"
    )
    polls = op.get_bind().execute(
        sa.text(
            "SELECT id, kind, options FROM polls WHERE anonymous AND status = 'open'"
            " AND id IN (SELECT poll_id FROM ballots)"
        )
    )
    for poll in polls.all():
        encrypt_ballots(poll.id, get_padded_size(poll.kind, poll.options))


def upgrade() -> None:
    move_counts_to_counter_rows()
    create_addenda_table()
    op.add_column(
        "polls",
        sa.Column("ended_by_operator", sa.Boolean(), nullable=False, server_default="false"),
    )
    encrypt_open_anonymous_polls()
