"""Pending announcements, in groups with a limit each, so that no group displaces another."""

from collections import Counter
from dataclasses import dataclass
from enum import IntEnum
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.announcements.queries import (
    IS_PUBLISHED,
    build_summary,
    match_receipt,
    select_announcements_with_receipt,
)
from convoca.announcements.schemas import AnnouncementSummary
from convoca.authorization.actor import Actor
from convoca.authorization.filters import (
    COMMUNITY_IDS_PARAMETER,
    VIEWER_ID_PARAMETER,
    IdExpression,
    IdsExpression,
    match_ids,
)
from convoca.models.announcements import Announcement, AnnouncementReceipt


class Group(IntEnum):
    UNACKNOWLEDGED = 1
    # Needs no acknowledgement.
    UNSEEN = 2
    # Unacknowledged, and published before the viewer joined.
    EARLIER = 3


IS_PENDING = case(
    (Announcement.requires_ack, AnnouncementReceipt.acknowledged_at.is_(None)),
    else_=~AnnouncementReceipt.is_seen,
)
GROUP = case(
    (~Announcement.requires_ack, Group.UNSEEN.value),
    (AnnouncementReceipt.is_recipient, Group.UNACKNOWLEDGED.value),
    else_=Group.EARLIER.value,
)


@dataclass(frozen=True)
class PendingAnnouncements:
    items: list[AnnouncementSummary]
    earlier_ids: list[UUID]
    # Includes the announcements beyond the limit.
    counts: Counter[Group]


def select_pending_ids(
    user_id: IdExpression, community_ids: IdsExpression
) -> Select[UUID, int, int, int]:
    return (
        select(
            Announcement.id,
            GROUP.label("group"),
            func.count().over(partition_by=GROUP).label("group_size"),
            func.row_number()
            .over(partition_by=GROUP, order_by=Announcement.published_at.desc())
            .label("rank"),
        )
        .outerjoin(AnnouncementReceipt, match_receipt(user_id))
        .where(match_ids(Announcement.community_id, community_ids), IS_PUBLISHED, IS_PENDING)
    )


# Prebuilt, because the dashboard exceeds its budget when each request builds it.
@cache
def select_pending_announcements(limit: int) -> Select[*tuple[Any, ...]]:
    pending = select_pending_ids(VIEWER_ID_PARAMETER, COMMUNITY_IDS_PARAMETER).subquery()
    return (
        select_announcements_with_receipt(VIEWER_ID_PARAMETER)
        .add_columns(pending.c.group, pending.c.group_size)
        .join(pending, pending.c.id == Announcement.id)
        .where(pending.c.rank <= limit)
        .order_by(pending.c.group, pending.c.rank)
    )


async def load_pending_announcements(
    session: AsyncSession, *, actor: Actor, community_ids: list[UUID], limit: int
) -> PendingAnnouncements:
    result = await session.execute(
        select_pending_announcements(limit), {"viewer_id": actor.id, "community_ids": community_ids}
    )
    rows = result.all()
    return PendingAnnouncements(
        items=[
            build_summary(actor, row.Announcement, row.is_seen, row.acknowledged_at) for row in rows
        ],
        earlier_ids=[row.Announcement.id for row in rows if row.group == Group.EARLIER],
        counts=Counter({Group(row.group): row.group_size for row in rows}),
    )
