from datetime import datetime
from enum import StrEnum, auto
from functools import cached_property
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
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
from convoca.models.covers import Covered
from convoca.models.users import Language


class Role(StrEnum):
    """Roles in ascending order. Each role has the permissions of the roles before it."""

    MEMBER = auto()
    MODERATOR = auto()
    ORGANIZER = auto()

    @cached_property
    def rank(self) -> int:
        return list(Role).index(self)

    def includes(self, other: "Role") -> bool:
        return self.rank >= other.rank


class Community(Covered, Versioned, Base):
    __tablename__ = "communities"

    id: Mapped[PrimaryKey]
    parent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("communities.id", ondelete="CASCADE"), index=True
    )
    # Equal to id in a root community.
    root_id: Mapped[CommunityId] = mapped_column(index=True)
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    language: Mapped[Language] = mapped_column(default=Language.EN)
    member_count: Mapped[int] = mapped_column(default=0)
    members_can_upload: Mapped[bool] = mapped_column(default=False)
    calendar_feed_enabled: Mapped[bool] = mapped_column(default=False)
    email_includes_text: Mapped[bool] = mapped_column(server_default="false")
    created_by: Mapped[AttributedUserId]
    created_at: Mapped[CreationTime]

    # Root communities only.
    invite_code: Mapped[str | None] = mapped_column(unique=True)
    invite_expires_at: Mapped[datetime | None]
    requires_approval: Mapped[bool] = mapped_column(default=False)
    join_question: Mapped[str] = mapped_column(default="")
    # True until the creator dismisses the setup checklist.
    has_checklist: Mapped[bool] = mapped_column(server_default="false")

    # Sub-communities only: members of the parent can join without an organizer.
    is_open: Mapped[bool] = mapped_column(default=False)
    # calendar_feed_enabled follows the parent's until an organizer changes it here.
    inherits_calendar_feed: Mapped[bool] = mapped_column(default=True)
    # Equal in the communities that were archived together.
    archived_at: Mapped[datetime | None]

    @property
    def is_archived(self) -> bool:
        return self.archived_at is not None

    @property
    def lineage_ids(self) -> set[UUID]:
        """Ids of this community and its ancestors. The tree has at most three levels."""
        return {self.id, self.parent_id or self.id, self.root_id}


class Membership(Base):
    """One period of membership. A user who leaves and rejoins has two rows."""

    __tablename__ = "memberships"
    __table_args__ = (
        Index(
            None, "user_id", "community_id", unique=True, postgresql_where=text("ended_at IS NULL")
        ),
        Index(None, "community_id", "search_name", "user_id"),
        Index(None, "community_id", "role"),
        Index(None, "community_id", "ended_at", "locale"),
    )

    id: Mapped[PrimaryKey]
    community_id: Mapped[CommunityId]
    user_id: Mapped[UserId] = mapped_column(index=True)
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    # The user's normalized display name, copied here so that one index sorts a directory.
    search_name: Mapped[str]
    # The user's, copied here so that one index counts the members' languages.
    locale: Mapped[Language] = mapped_column(default=Language.EN)
    is_hidden: Mapped[bool] = mapped_column(default=False)
    joined_at: Mapped[CreationTime]
    ended_at: Mapped[datetime | None]
    was_removed: Mapped[bool] = mapped_column(default=False)


class JoinRequest(Base):
    """A pending request to join a root community. Deciding it deletes the row."""

    __tablename__ = "join_requests"
    __table_args__ = (Index(None, "community_id", "created_at", "user_id"),)

    community_id: Mapped[CommunityId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    # The community's join_question at the time of the request.
    question: Mapped[str] = mapped_column(default="")
    answer: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]
