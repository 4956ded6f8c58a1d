"""Dated additions to a poll's wording, which the first ballot has locked."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.actor import Actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.mutes import require_not_muted
from convoca.core.database import count_rows
from convoca.core.errors import ConflictError, ErrorCode
from convoca.models.notifications import NotificationKind
from convoca.models.polls import PollAddendum, PollStatus
from convoca.models.voters import EligibleVoter, VoterStatus
from convoca.notifications.service import create_notifications
from convoca.polls.schemas import AddendumCreate
from convoca.polls.service import lock_managed_poll
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType

MAX_ADDENDUM_COUNT = 20


async def is_already_published(
    session: AsyncSession, actor: Actor, poll_id: UUID, request: AddendumCreate
) -> bool:
    addendum = await find_earlier_creation(
        session, PollAddendum, request.id, author_id=actor.id, poll_id=poll_id
    )
    # Voters may have read the first text, so a retry must not replace it.
    if addendum is not None and addendum.text != request.text:
        raise ConflictError(
            ErrorCode.ADDENDUM_PUBLISHED, f"id={request.id} was published with a different text"
        )
    return addendum is not None


async def publish_addendum(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    poll_id: UUID,
    request: AddendumCreate,
) -> None:
    if await is_already_published(session, actor, poll_id, request):
        return
    poll = await lock_managed_poll(session, key_store, actor, poll_id, PollStatus.OPEN)
    await require_not_muted(session, actor, poll.community_id)
    addendum_ids = select(PollAddendum.id).filter_by(poll_id=poll_id)
    if await count_rows(session, addendum_ids) >= MAX_ADDENDUM_COUNT:
        raise ConflictError(
            ErrorCode.TOO_MANY_ADDENDA, f"a poll has at most {MAX_ADDENDUM_COUNT} addenda"
        )

    session.add(PollAddendum(id=request.id, poll_id=poll_id, author_id=actor.id, text=request.text))
    # A member who is about to vote gets no alert. Their ballot is refused until they have read it.
    poll.revision += 1
    await create_notifications(
        session,
        NotificationKind.POLL_ADDENDUM_PUBLISHED,
        poll.community_id,
        poll_id,
        actor_id=actor.id,
        recipient_ids=select(EligibleVoter.caster_id).where(
            EligibleVoter.poll_id == poll_id, EligibleVoter.status != VoterStatus.PENDING
        ),
    )
    await publish_event(session, RealtimeEventType.POLL_STATUS_CHANGED, poll.community_id, poll_id)
