from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from convoca.models.base import AttributedUserId, Base, Versioned


class Electorate(StrEnum):
    MEMBERS = auto()
    ROSTER = auto()
    HOUSEHOLDS = auto()


class VoterStatus(StrEnum):
    PENDING = auto()
    VOTED = auto()
    PAPER_ISSUED = auto()


class EligibleVoter(Base):
    """One right to vote in a poll, fixed at its opening. It outlives the account and the entry."""

    __tablename__ = "eligible_voters"
    __table_args__ = (
        UniqueConstraint("poll_id", "user_id"),
        Index(None, "caster_id", "poll_id"),
        Index(
            None,
            "roster_entry_id",
            "poll_id",
            unique=True,
            postgresql_where=text("roster_entry_id IS NOT NULL"),
        ),
        Index(None, "holder_entry_id", postgresql_where=text("holder_entry_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    poll_id: Mapped[UUID] = mapped_column(ForeignKey("polls.id", ondelete="CASCADE"))
    roster_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("roster_entries.id", ondelete="SET NULL")
    )
    # The voter's own account. It follows the roster entry's link only while `status` is pending.
    user_id: Mapped[AttributedUserId]
    # The only account that can cast and read the ballot: `user_id`, or the proxy holder's.
    caster_id: Mapped[AttributedUserId]
    has_proxy: Mapped[bool] = mapped_column(default=False)
    # The proxy holder's roster entry. `caster_id` follows its link while `status` is pending.
    holder_entry_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("roster_entries.id", ondelete="SET NULL")
    )
    status: Mapped[VoterStatus] = mapped_column(default=VoterStatus.PENDING)

    # Copied from a removed entry until the poll ends. A linked entry's name is not copied.
    removed_name: Mapped[str | None]
    removed_household: Mapped[str | None]
    removed_search_text: Mapped[str | None]
    removed_holder_name: Mapped[str | None]


class PaperCount(Versioned, Base):
    """The tellers' count of a poll's paper ballots."""

    __tablename__ = "paper_counts"

    poll_id: Mapped[UUID] = mapped_column(
        ForeignKey("polls.id", ondelete="CASCADE"), primary_key=True
    )
    # NULL after the confirmation, so that nobody can subtract the papers from the result.
    papers: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    is_complete: Mapped[bool] = mapped_column(default=False)
    entered_by_id: Mapped[AttributedUserId]
    confirmed_by_id: Mapped[AttributedUserId]
    confirmed_at: Mapped[datetime | None]
    is_self_confirmed: Mapped[bool] = mapped_column(default=False)
