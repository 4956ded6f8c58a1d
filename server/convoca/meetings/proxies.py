from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.permissions import require_role
from convoca.authorization.rate_limits import PROXY_REQUESTS_PER_USER, consume_attempt
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.meetings.access import ACTIVE_STATUSES, lock_meeting, publish_attendance_change
from convoca.meetings.attendance_schemas import ProxyRequest
from convoca.meetings.participants import save_participant
from convoca.meetings.people import Person, find_person, get_person, list_givers
from convoca.models.communities import Role
from convoca.models.meetings import Meeting, ProxyStatus
from convoca.models.notifications import NotificationKind
from convoca.notifications.service import create_notifications


async def notify_parties(
    session: AsyncSession,
    actor: Actor,
    meeting: Meeting,
    kind: NotificationKind,
    *account_ids: UUID | None,
) -> None:
    await create_notifications(
        session,
        kind,
        meeting.community_id,
        meeting.event_id,
        actor_id=actor.id,
        recipient_ids=list(filter(None, account_ids)),
    )
    await publish_attendance_change(session, meeting, account_ids)


async def get_holder(session: AsyncSession, meeting: Meeting, request: ProxyRequest) -> Person:
    if request.holder_id:
        return await get_person(session, meeting, request.holder_id)
    assert request.holder_user_id is not None
    holder = await find_person(session, meeting, account_id=request.holder_user_id)
    if holder is None:
        raise ConflictError(ErrorCode.INVALID_PROXY, "holderUserId cannot attend this meeting")
    return holder


async def require_valid_proxy(
    session: AsyncSession, meeting: Meeting, *, giver: Person, holder: Person
) -> None:
    limit = meeting.max_proxies_per_holder
    if limit is None:
        raise ConflictError(ErrorCode.PROXIES_OFF, "the meeting has no maxProxiesPerHolder")
    if not giver.is_voter or giver.voter_id == holder.voter_id:
        raise ConflictError(ErrorCode.INVALID_PROXY, "a proxy goes from a voter to another person")

    held_by_giver = await list_givers(session, meeting, giver)
    if any(person.has_valid_proxy for person in (holder, *held_by_giver)):
        raise ConflictError(
            ErrorCode.PROXY_NOT_TRANSFERABLE, "nobody can both give and hold a proxy"
        )
    other_proxy_count = sum(
        person.has_valid_proxy and person.voter_id != giver.voter_id
        for person in await list_givers(session, meeting, holder)
    )
    if other_proxy_count >= limit:
        raise ConflictError(ErrorCode.PROXY_LIMIT_REACHED, f"maxProxiesPerHolder={limit}")


async def assign_proxy(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, voter_id: UUID, request: ProxyRequest
) -> None:
    meeting = await lock_meeting(session, actor, meeting_id, *ACTIVE_STATUSES, role=Role.MEMBER)
    giver = await get_person(session, meeting, voter_id)
    if giver.account_id != actor.id:
        require_role(actor, meeting.community_id, Role.ORGANIZER)
    holder = await get_holder(session, meeting, request)
    await require_valid_proxy(session, meeting, giver=giver, holder=holder)

    is_signed = request.holder_id and actor.has_role(meeting.community_id, Role.ORGANIZER)
    has_same_holder = giver.proxy_status and giver.holder_id == holder.participant_id
    if has_same_holder and (giver.has_valid_proxy or not is_signed):
        return
    if not is_signed:
        await consume_attempt(session, PROXY_REQUESTS_PER_USER, actor.id)
    if giver.proxy_status and not has_same_holder:
        kind = NotificationKind.PROXY_ENDED
        await notify_parties(session, actor, meeting, kind, giver.holder_account_id)

    await save_participant(
        session,
        meeting,
        giver,
        holder_id=await save_participant(session, meeting, holder),
        proxy_status=ProxyStatus.SIGNED if is_signed else ProxyStatus.REQUESTED,
    )
    kind = NotificationKind.PROXY_CONFIRMED if is_signed else NotificationKind.PROXY_REQUESTED
    await notify_parties(session, actor, meeting, kind, giver.account_id, holder.account_id)


async def accept_proxy(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, voter_id: UUID
) -> None:
    meeting = await lock_meeting(session, actor, meeting_id, *ACTIVE_STATUSES, role=Role.MEMBER)
    giver = await get_person(session, meeting, voter_id)
    holder = await find_person(session, meeting, account_id=actor.id)
    if holder is None or giver.holder_account_id != actor.id:
        raise NotFoundError
    if giver.has_valid_proxy:
        return
    await require_valid_proxy(session, meeting, giver=giver, holder=holder)

    await save_participant(session, meeting, giver, proxy_status=ProxyStatus.ACCEPTED)
    kind = NotificationKind.PROXY_CONFIRMED
    await notify_parties(session, actor, meeting, kind, giver.account_id, actor.id)


async def revoke_proxy(
    session: AsyncSession, *, actor: Actor, meeting_id: UUID, voter_id: UUID
) -> None:
    """End a proxy as its giver, its holder or an organizer. An open vote keeps its voters."""
    meeting = await lock_meeting(session, actor, meeting_id, *ACTIVE_STATUSES, role=Role.MEMBER)
    giver = await get_person(session, meeting, voter_id)
    party_ids = (giver.account_id, giver.holder_account_id)
    if actor.id not in party_ids:
        require_role(actor, meeting.community_id, Role.ORGANIZER)
    if giver.holder_id is None:
        return

    await save_participant(session, meeting, giver, holder_id=None, proxy_status=None)
    await notify_parties(session, actor, meeting, NotificationKind.PROXY_ENDED, *party_ids)
