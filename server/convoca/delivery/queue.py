"""The durable queue that e-mails and pushes share. Delivery is at least once."""

from collections.abc import Collection, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, delete, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.filters import match_ids
from convoca.core.clock import get_current_time
from convoca.core.locks import add_row_lock
from convoca.models.deliveries import Delivery, DeliveryKind

LEASE_DURATION = timedelta(seconds=30)


def match_deliveries(kind: DeliveryKind, ref_ids: Collection[UUID]) -> ColumnElement[bool]:
    return and_(Delivery.kind == kind, match_ids(Delivery.ref_id, ref_ids))


async def enqueue_deliveries(
    session: AsyncSession, kind: DeliveryKind, ref_ids: Select[UUID]
) -> None:
    """Queue a delivery for each selected id that has none of this `kind`."""
    rows = ref_ids.add_columns(
        literal(kind.value).label("delivery_kind"), literal(get_current_time()).label("due_at")
    )
    await session.execute(
        insert(Delivery).from_select(["ref_id", "kind", "due_at"], rows).on_conflict_do_nothing()
    )


async def claim_deliveries(
    session: AsyncSession, kind: DeliveryKind, *, limit: int
) -> Sequence[Delivery]:
    """Lease the oldest due deliveries. They become due again if their worker is killed."""
    now = get_current_time()
    due_ids = (
        select(Delivery.ref_id)
        .where(Delivery.kind == kind, Delivery.due_at <= now)
        .order_by(Delivery.due_at)
        .limit(limit)
    )
    ref_ids = list(await session.scalars(add_row_lock(due_ids, Delivery, skip_locked=True)))
    if not ref_ids:
        return []
    deliveries = await session.scalars(
        update(Delivery)
        .where(match_deliveries(kind, ref_ids))
        .values(due_at=now + LEASE_DURATION, attempt_count=Delivery.attempt_count + 1)
        .returning(Delivery)
    )
    return deliveries.all()


async def reschedule_delivery(
    session: AsyncSession, delivery: Delivery, *, delay: timedelta, attempt_count: int
) -> None:
    await session.execute(
        update(Delivery)
        .filter_by(kind=delivery.kind, ref_id=delivery.ref_id)
        .values(due_at=get_current_time() + delay, attempt_count=attempt_count)
    )


async def delete_deliveries(
    session: AsyncSession, kind: DeliveryKind, ref_ids: Collection[UUID]
) -> None:
    await session.execute(delete(Delivery).where(match_deliveries(kind, ref_ids)))
