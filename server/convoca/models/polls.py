import secrets
from datetime import datetime
from enum import StrEnum, auto
from fractions import Fraction
from math import ceil
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, func, select, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from convoca.core.formatted_text import convert_to_plain_text
from convoca.models.base import (
    AttributedUserId,
    Base,
    CreationTime,
    PrimaryKey,
)
from convoca.models.discussions import ThreadSubject
from convoca.models.users import Language
from convoca.models.voters import Electorate

# Text answers are sorted by this prefix, which keeps index entries and cursors short.
SORT_PREFIX_LENGTH = 100

# The `model_dump()` of a validated answer.
StoredAnswer = dict[str, Any]


class PollKind(StrEnum):
    SINGLE_CHOICE = auto()
    YES_NO = auto()
    YES_NO_ABSTAIN = auto()
    MULTIPLE_CHOICE = auto()
    APPROVAL = auto()
    RANKED = auto()
    SCORING = auto()
    LIKERT = auto()
    DATE = auto()
    BUDGET = auto()
    FEATURE_FEEDBACK = auto()
    OPEN_TEXT = auto()
    NUMERIC_ESTIMATE = auto()


class PollStatus(StrEnum):
    DRAFT = auto()
    OPEN = auto()
    # Voting has ended, and the result waits for the paper ballots.
    COUNTING = auto()
    CLOSED = auto()
    CANCELLED = auto()


class BallotCounter(Base):
    """One shard of a poll's turnout. With a single row, concurrent ballots would wait for it."""

    __tablename__ = "ballot_counters"

    poll_id: Mapped[UUID] = mapped_column(
        ForeignKey("polls.id", ondelete="CASCADE"), primary_key=True
    )
    shard_index: Mapped[int] = mapped_column(primary_key=True)
    ballot_count: Mapped[int]
    # Counts first and changed ballots. Cached live results with a lower sum are stale.
    submission_count: Mapped[int]


class PollText(NamedTuple):
    question: str
    description: str
    # The stored options, each with its one id and the label in the reader's language.
    options: list[dict[str, Any]]

    @property
    def option_texts(self) -> list[str]:
        names = ("label", "description")
        return [option[name] for option in self.options for name in names if option.get(name)]


class Poll(ThreadSubject, Base):
    __tablename__ = "polls"
    __table_args__ = (
        Index(None, "community_id", "status", "closes_at", "id"),
        Index(None, "status", "closes_at"),
    )

    kind: Mapped[PollKind]
    question: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    options: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    config: Mapped[dict[str, Any]] = mapped_column(JSONB)
    electorate: Mapped[Electorate] = mapped_column(default=Electorate.MEMBERS)
    quorum_percent: Mapped[int | None]
    quorum_count: Mapped[int | None]
    paper_ballots: Mapped[bool] = mapped_column(default=False)
    anonymous: Mapped[bool]
    live_results: Mapped[bool]
    status: Mapped[PollStatus] = mapped_column(default=PollStatus.DRAFT)
    opens_at: Mapped[datetime]
    # An early close or a cancellation sets closes_at to the time of that action.
    closes_at: Mapped[datetime]
    # The creator's. Blank paper ballots show their dates and times in this zone.
    time_zone: Mapped[str] = mapped_column(default="UTC", server_default="UTC")
    ended_early: Mapped[bool] = mapped_column(default=False)
    ended_by_id: Mapped[AttributedUserId]
    ended_by_operator: Mapped[bool] = mapped_column(default=False)
    # NULL after the reminder has been sent.
    remind_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    # Incremented when an edit or addendum changes what voters are asked or promised.
    revision: Mapped[int] = mapped_column(default=1)
    # By language, the ISO time at which a translation was added after the first ballot.
    late_translation_times: Mapped[dict[str, str]] = mapped_column(
        JSONB, default=dict, server_default="{}"
    )
    lot_seed: Mapped[str] = mapped_column(default=lambda: secrets.token_hex(16))
    eligible_count: Mapped[int] = mapped_column(default=0)
    issued_paper_count: Mapped[int] = mapped_column(default=0)
    # Set in a runoff.
    tied_poll_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("polls.id", ondelete="SET NULL"), index=True
    )

    # A meeting's poll is opened by its chair. Its quorum is measured against `eligible_count`.
    meeting_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("meetings.id", ondelete="CASCADE", use_alter=True), index=True
    )
    agenda_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("agenda_items.id", ondelete="CASCADE", use_alter=True), index=True
    )
    # Set in an amendment.
    motion_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("polls.id", ondelete="CASCADE"), index=True
    )
    # An amended motion's first wording, or the wording that an opened amendment would replace.
    previous_wording: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    proxy_count: Mapped[int] = mapped_column(default=0, server_default="0")
    is_show_of_hands: Mapped[bool] = mapped_column(default=False, server_default="false")

    outcome_text: Mapped[str | None]
    outcome_author_id: Mapped[AttributedUserId]
    outcome_published_at: Mapped[datetime | None]

    @declared_attr
    @classmethod
    def ballot_count(cls) -> Mapped[int]:
        total = select(func.coalesce(func.sum(BallotCounter.ballot_count), 0)).where(
            BallotCounter.poll_id == cls.id
        )
        return column_property(
            total.correlate_except(BallotCounter).scalar_subquery(), expire_on_flush=False
        )

    @property
    def has_ballots(self) -> bool:
        return self.ballot_count > 0 or self.issued_paper_count > 0

    @property
    def required_ballot_count(self) -> int | None:
        """The turnout that reaches the quorum. For a percentage, it is known from the opening."""
        if self.meeting_id:
            return None
        if self.quorum_percent is None or self.status is PollStatus.DRAFT:
            return self.quorum_count
        return max(1, ceil(Fraction(self.quorum_percent * self.eligible_count, 100)))

    def get_text(self, language: Language | None) -> PollText:
        translated_options = self.get_translation(language).get("options") or self.options
        return PollText(
            question=self.translate_field("question", language),
            description=self.translate_field("description", language),
            options=[
                option | {name: value for name, value in translated.items() if value}
                for option, translated in zip(self.options, translated_options, strict=True)
            ],
        )

    def list_plain_texts(
        self, language: Language | None, *, include_urls: bool = False
    ) -> list[str]:
        poll_text = self.get_text(language)
        description = convert_to_plain_text(
            poll_text.description, self.text_format, include_urls=include_urls
        )
        return [poll_text.question, description, *poll_text.option_texts]

    @property
    def has_encrypted_ballots(self) -> bool:
        return self.anonymous and self.status is PollStatus.OPEN

    @property
    def option_ids(self) -> list[str]:
        return [option["id"] for option in self.options]


class PollAddendum(Base):
    """A dated addition to a poll's locked wording. It cannot be edited or deleted."""

    __tablename__ = "poll_addenda"

    id: Mapped[PrimaryKey]
    poll_id: Mapped[UUID] = mapped_column(ForeignKey("polls.id", ondelete="CASCADE"), index=True)
    author_id: Mapped[AttributedUserId]
    text: Mapped[str]
    created_at: Mapped[CreationTime]


class TallySnapshot(Base):
    """The counts of a closed poll, without names. They never change."""

    __tablename__ = "tally_snapshots"

    poll_id: Mapped[UUID] = mapped_column(
        ForeignKey("polls.id", ondelete="CASCADE"), primary_key=True
    )
    # Includes paper_count, but not spoiled_count.
    ballot_count: Mapped[int]
    paper_count: Mapped[int] = mapped_column(default=0)
    spoiled_count: Mapped[int] = mapped_column(default=0)
    tally: Mapped[dict[str, Any]] = mapped_column(JSONB)


class Ballot(Base):
    __tablename__ = "ballots"
    __table_args__ = (
        UniqueConstraint("voter_id"),
        CheckConstraint("num_nonnulls(answer, encrypted_answer) = 1", name="one_answer"),
        Index(None, "poll_id", "cast_at", "id"),
        Index(
            "ix_ballots_poll_id_text_prefix",
            "poll_id",
            text(f"\"left\"(answer ->> 'text', {SORT_PREFIX_LENGTH})"),
            postgresql_where=text("answer ->> 'text' IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    poll_id: Mapped[UUID] = mapped_column(ForeignKey("polls.id", ondelete="CASCADE"))
    answer: Mapped[StoredAnswer | None] = mapped_column(JSONB(none_as_null=True))
    # Replaces `answer` while an anonymous poll is open.
    encrypted_answer: Mapped[bytes | None]
    # Both ids are NULL after an anonymous poll has ended.
    voter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("eligible_voters.id", ondelete="CASCADE")
    )
    caster_id: Mapped[AttributedUserId]
    # Both times are NULL in an anonymous poll.
    cast_at: Mapped[datetime | None]
    updated_at: Mapped[datetime | None]
