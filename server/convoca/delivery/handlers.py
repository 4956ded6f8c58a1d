from collections.abc import Awaitable, Callable, Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.container import Adapters
from convoca.adapters.email import Email
from convoca.core.database import SessionFactory
from convoca.core.settings import Settings
from convoca.models.deliveries import Delivery, DeliveryKind

EMAIL_RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 5, 15, 60, 60, 120)]


@dataclass(frozen=True)
class DeliveryContext:
    settings: Settings
    session_factory: SessionFactory
    adapters: Adapters


@dataclass(frozen=True)
class NextAttempt:
    delay: timedelta
    failed_attempt_count: int = 0


# Returns None if the delivery is finished. An exception causes a retry.
Attempt = Callable[[], Awaitable[NextAttempt | None]]
# Returns None if the e-mail is obsolete. Its changes are committed before the e-mail is sent.
EmailBuilder = Callable[[AsyncSession, Settings, UUID], Awaitable[Email | None]]


@dataclass(frozen=True)
class DeliveryHandler:
    kind: DeliveryKind
    retry_delays: Sequence[timedelta]
    # Returns the attempts by ref_id. A delivery without one is obsolete, and is deleted.
    prepare_attempts: Callable[
        [DeliveryContext, Sequence[Delivery]], Awaitable[Mapping[UUID, Attempt]]
    ]


def define_item_handler(
    kind: DeliveryKind,
    retry_delays: Sequence[timedelta],
    deliver_item: Callable[[DeliveryContext, UUID], Awaitable[NextAttempt | None]],
) -> DeliveryHandler:
    """Define a handler in which each attempt loads its own data."""

    async def prepare_attempts(
        context: DeliveryContext, deliveries: Sequence[Delivery]
    ) -> dict[UUID, Attempt]:
        return {
            delivery.ref_id: partial(deliver_item, context, delivery.ref_id)
            for delivery in deliveries
        }

    return DeliveryHandler(kind, retry_delays, prepare_attempts)


def define_email_handler(
    kind: DeliveryKind, retry_delays: Sequence[timedelta], build_email: EmailBuilder
) -> DeliveryHandler:
    async def deliver_email(context: DeliveryContext, ref_id: UUID) -> None:
        async with context.session_factory.begin() as session:
            email = await build_email(session, context.settings, ref_id)
        if email:
            await context.adapters.email_sender.send(email)

    return define_item_handler(kind, retry_delays, deliver_email)
