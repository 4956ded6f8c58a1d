from datetime import datetime
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    SmallInteger,
    Text,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from convoca.models.base import (
    AttributedUserId,
    Base,
    CommunityId,
    CreationTime,
    PrimaryKey,
    UserId,
    Versioned,
)
from convoca.models.users import Language


class RosterEntry(Versioned, Base):
    """A person on a root community's roster, with or without an account."""

    __tablename__ = "roster_entries"
    __table_args__ = (
        Index(None, "community_id", "sort_key", "position"),
        Index(None, "user_id", "community_id", unique=True),
        Index(
            "uq_roster_entries_designated_voter",
            "household_id",
            unique=True,
            postgresql_where=text("is_designated_voter"),
        ),
        CheckConstraint(
            "NOT is_designated_voter OR (is_voting AND household_id IS NOT NULL)",
            name="designated_voter",
        ),
    )

    id: Mapped[PrimaryKey]
    community_id: Mapped[CommunityId]
    # The order of creation, which is the file order within an import.
    position: Mapped[int] = mapped_column(BigInteger, Identity())
    # Deleting the linked account sets display_name and email to NULL.
    display_name: Mapped[str | None]
    email: Mapped[str | None] = mapped_column(index=True)
    language: Mapped[Language | None]
    sub_community_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("communities.id", ondelete="CASCADE"), index=True
    )
    # Remains when the user leaves the community, so it does not imply a current membership.
    user_id: Mapped[AttributedUserId]
    is_voting: Mapped[bool] = mapped_column(default=True)

    # The household's label.
    household: Mapped[str | None]
    # Derived from the label and the sub-community, so unit 4 of two buildings has two ids.
    household_id: Mapped[UUID | None] = mapped_column(index=True)
    # True for exactly one entry of each household that has a voting entry.
    is_designated_voter: Mapped[bool] = mapped_column(default=False)

    # A hash of the imported name and household, by which a later import finds an edited entry.
    import_key: Mapped[UUID | None]
    # Set by the erasure, so that an import can hold back the rows that may be this person.
    erased_checksums: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    invited_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
    search_text: Mapped[str] = mapped_column(deferred=True)
    # Equal within a household.
    sort_key: Mapped[str] = mapped_column(Text(collation="C"), deferred=True)


class RosterRejection(Base):
    """Records that a user is not an entry's person, although their addresses may match."""

    __tablename__ = "roster_rejections"

    entry_id: Mapped[UUID] = mapped_column(
        ForeignKey("roster_entries.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
