from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.actor import Actor
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.versions import increment_version
from convoca.core.clock import get_current_time
from convoca.models.notifications import NotificationKind
from convoca.models.polls import PollStatus
from convoca.polls.lifecycle import (
    notify_poll_change,
    publish_poll_change,
)
from convoca.polls.schemas import OutcomeRequest
from convoca.polls.service import lock_managed_poll


async def publish_outcome(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    poll_id: UUID,
    request: OutcomeRequest,
) -> None:
    poll = await lock_managed_poll(session, key_store, actor, poll_id, PollStatus.CLOSED)
    await require_not_muted(session, actor, poll.community_id)
    increment_version(poll, request.expected_version)
    if request.text == poll.outcome_text:
        return

    is_first_outcome = poll.outcome_text is None
    poll.outcome_text = request.text
    poll.outcome_author_id = actor.id
    poll.outcome_published_at = get_current_time()
    if is_first_outcome or request.notify_again:
        await notify_poll_change(
            session, poll, NotificationKind.POLL_OUTCOME_PUBLISHED, actor_id=actor.id
        )
    else:
        await publish_poll_change(session, poll)
