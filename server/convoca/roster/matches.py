"""Finds the entries that have a user's verified address. Only that user learns of a match."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from convoca.models.roster import RosterEntry, RosterRejection
from convoca.models.users import User
from convoca.roster.schemas import RosterMatch

# Rejecting a match makes room for the next one.
MAX_MATCH_COUNT = 10


def select_matching_entries(user_id: UUID) -> Select[RosterEntry]:
    own_entry = aliased(RosterEntry)
    return select(RosterEntry).where(
        RosterEntry.email == select(User.email).where(User.id == user_id).scalar_subquery(),
        RosterEntry.user_id.is_(None),
        ~exists().where(
            own_entry.user_id == user_id, own_entry.community_id == RosterEntry.community_id
        ),
        ~exists().where(
            RosterRejection.entry_id == RosterEntry.id, RosterRejection.user_id == user_id
        ),
    )


async def list_matches(
    session: AsyncSession, user_id: UUID, scope: ColumnElement[bool]
) -> list[RosterMatch]:
    rows = await session.execute(
        select_matching_entries(user_id)
        .with_only_columns(
            RosterEntry.id.label("entry_id"),
            RosterEntry.community_id,
            RosterEntry.display_name,
            RosterEntry.household,
        )
        .where(scope)
        .order_by(RosterEntry.position)
        .limit(MAX_MATCH_COUNT)
    )
    return [RosterMatch.model_validate(row) for row in rows]


async def record_rejection(session: AsyncSession, entry_id: UUID, user_id: UUID) -> None:
    await session.execute(
        insert(RosterRejection).values(entry_id=entry_id, user_id=user_id).on_conflict_do_nothing()
    )
