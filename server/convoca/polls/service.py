from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.actor import Actor
from convoca.authorization.idempotency import find_earlier_creation
from convoca.authorization.mutes import require_not_muted
from convoca.authorization.permissions import get_content, require_role
from convoca.authorization.rate_limits import CREATIONS_PER_USER, consume_attempt
from convoca.authorization.versions import increment_version
from convoca.core.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from convoca.discussions.subject_threads import copy_titles_to_thread, create_subject_thread
from convoca.models.communities import Role
from convoca.models.discussions import SubjectType
from convoca.models.polls import Poll, PollStatus
from convoca.polls.lifecycle import (
    cancel_locked_poll,
    close_locked_poll,
    lock_poll,
    publish_poll_change,
    record_early_end,
    require_status,
    sync_poll_status,
)
from convoca.polls.meeting_terms import (
    apply_meeting_terms,
    require_changeable_kind,
    require_unrecorded_wording,
)
from convoca.polls.omitted_terms import restore_omitted_terms
from convoca.polls.runoffs import lock_poll_without_runoff
from convoca.polls.schemas import PollCreate, PollUpdate
from convoca.polls.terms import (
    apply_description_and_schedule,
    apply_terms,
    has_same_terms,
    require_same_voting_rights,
)
from convoca.polls.translations import (
    has_new_wording,
    restore_original_wording,
    update_translations,
)
from convoca.texts.editing import apply_translations


class AgendaLink(NamedTuple):
    meeting_id: UUID
    item_id: UUID
    motion_id: UUID | None


async def create_poll(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    community_id: UUID,
    request: PollCreate,
    agenda_link: AgendaLink | None = None,
) -> None:
    require_role(actor, community_id, Role.ORGANIZER)
    if await find_earlier_creation(
        session, Poll, request.id, author_id=actor.id, community_id=community_id
    ):
        return
    await require_not_muted(session, actor, community_id)
    await consume_attempt(session, CREATIONS_PER_USER, actor.id)
    if request.tied_poll_id:
        await lock_poll_without_runoff(
            session, poll_id=request.tied_poll_id, community_id=community_id
        )

    poll = Poll(
        id=request.id,
        community_id=community_id,
        author_id=actor.id,
        status=PollStatus.DRAFT,
        tied_poll_id=request.tied_poll_id,
        time_zone=request.time_zone,
    )
    if agenda_link:
        poll.meeting_id, poll.agenda_item_id, poll.motion_id = agenda_link
    apply_terms(poll, request)
    apply_description_and_schedule(poll, request)
    apply_translations(poll, request, is_original_changed=True)
    poll.thread_id = await create_subject_thread(
        session, SubjectType.POLL, poll.id, community_id=community_id, title=poll.question
    )
    session.add(poll)
    await copy_titles_to_thread(session, poll)
    await publish_poll_change(session, poll)
    await sync_poll_status(session, poll.id, key_store=key_store)


async def lock_managed_poll(
    session: AsyncSession,
    key_store: BallotKeyStore,
    actor: Actor,
    poll_id: UUID,
    *allowed_statuses: PollStatus,
) -> Poll:
    poll = await get_content(session, actor, Poll, poll_id)
    require_role(actor, poll.community_id, Role.ORGANIZER)
    if await lock_poll(session, poll_id) is None:
        raise NotFoundError
    await sync_poll_status(session, poll.id, key_store=key_store)
    require_status(poll, *allowed_statuses)
    return poll


async def update_poll(
    session: AsyncSession,
    *,
    key_store: BallotKeyStore,
    actor: Actor,
    poll_id: UUID,
    request: PollUpdate,
) -> None:
    poll = await lock_managed_poll(
        session, key_store, actor, poll_id, PollStatus.DRAFT, PollStatus.OPEN
    )
    await require_not_muted(session, actor, poll.community_id)

    increment_version(poll, request.expected_version)
    restore_original_wording(poll, request, actor.language)
    restore_omitted_terms(poll, request)
    if poll.meeting_id:
        await require_unrecorded_wording(session, poll)
        await require_changeable_kind(session, poll, request.kind)
        request = apply_meeting_terms(request, poll.electorate)
    require_same_voting_rights(poll, request)
    is_original_changed = has_new_wording(poll, request)
    has_new_terms = not has_same_terms(poll, request)
    if has_new_terms or is_original_changed:
        if poll.has_ballots:
            raise ConflictError(
                ErrorCode.POLL_LOCKED, "after the first ballot, only closesAt can change"
            )
        poll.revision += 1
    if has_new_terms:
        apply_terms(poll, request)
    apply_description_and_schedule(poll, request)
    update_translations(poll, request, is_original_changed=is_original_changed)
    await copy_titles_to_thread(session, poll)
    await publish_poll_change(session, poll)
    await sync_poll_status(session, poll.id, key_store=key_store)


async def close_poll(
    session: AsyncSession, *, key_store: BallotKeyStore, actor: Actor, poll_id: UUID
) -> None:
    poll = await lock_managed_poll(session, key_store, actor, poll_id, PollStatus.OPEN)
    record_early_end(poll, actor.id)
    await close_locked_poll(session, key_store, poll)


async def cancel_poll(
    session: AsyncSession, *, key_store: BallotKeyStore, actor: Actor, poll_id: UUID
) -> None:
    poll = await lock_managed_poll(
        session, key_store, actor, poll_id, PollStatus.DRAFT, PollStatus.OPEN
    )
    record_early_end(poll, actor.id)
    await cancel_locked_poll(session, key_store, poll)


async def cancel_poll_as_operator(
    session: AsyncSession, *, key_store: BallotKeyStore, poll_id: UUID
) -> None:
    """Unlike `cancel_poll`, also cancel a poll that is past its closing time but cannot close."""
    poll = await lock_poll(session, poll_id)
    if poll is None:
        raise InvalidInputError(ErrorCode.NOT_FOUND, f"poll_id={poll_id} does not exist")
    require_status(poll, PollStatus.DRAFT, PollStatus.OPEN)

    record_early_end(poll, ended_by_id=None)
    poll.ended_by_operator = True
    await cancel_locked_poll(session, key_store, poll)
