"""Invites the people on a roster by e-mail. An import never does this."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.email import Email
from convoca.authorization.actor import Actor
from convoca.authorization.filters import match_ids
from convoca.authorization.rate_limits import INVITATIONS_PER_USER, consume_attempt
from convoca.communities.invite_codes import assign_invite_code
from convoca.core.clock import get_current_time
from convoca.core.settings import Settings
from convoca.delivery.handlers import EMAIL_RETRY_DELAYS, define_email_handler
from convoca.delivery.queue import enqueue_deliveries
from convoca.models.communities import Community
from convoca.models.deliveries import DeliveryKind
from convoca.models.roster import RosterEntry
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType
from convoca.rendering.localizer import Localizer
from convoca.roster.access import lock_roster
from convoca.roster.queries import match_invitable_entries
from convoca.roster.schemas import (
    INVITATION_BATCH_SIZE,
    RosterInvitationRequest,
    RosterInvitationResult,
)
from convoca.roster.service import publish_roster_change


async def renew_expired_invite_code(session: AsyncSession, community: Community) -> None:
    if community.invite_expires_at and community.invite_expires_at <= get_current_time():
        assign_invite_code(community)
        await publish_event(
            session, RealtimeEventType.COMMUNITY_UPDATED, community.id, community.id
        )


async def queue_invitations(
    session: AsyncSession, *, actor: Actor, community_id: UUID, request: RosterInvitationRequest
) -> RosterInvitationResult:
    community = await lock_roster(session, actor, community_id)
    statement = (
        select(RosterEntry.id)
        .where(RosterEntry.community_id == community_id, match_invitable_entries())
        .order_by(RosterEntry.invited_at.nulls_first(), RosterEntry.position)
        .limit(INVITATION_BATCH_SIZE)
    )
    if request.entry_ids is not None:
        statement = statement.where(match_ids(RosterEntry.id, request.entry_ids))
    entry_ids = list(await session.scalars(statement))
    await consume_attempt(session, INVITATIONS_PER_USER, actor.id, count=len(entry_ids))

    await renew_expired_invite_code(session, community)
    is_invited = match_ids(RosterEntry.id, entry_ids)
    await session.execute(
        update(RosterEntry).where(is_invited).values(invited_at=get_current_time())
    )
    await enqueue_deliveries(
        session, DeliveryKind.ROSTER_INVITATION, select(RosterEntry.id).where(is_invited)
    )
    await publish_roster_change(session, community_id)
    return RosterInvitationResult(invited_count=len(entry_ids))


async def build_invitation_email(
    session: AsyncSession, settings: Settings, entry_id: UUID
) -> Email | None:
    entry = await session.get(RosterEntry, entry_id)
    # Changing the address clears invited_at.
    if entry is None or entry.email is None or entry.invited_at is None or entry.user_id:
        return None
    community = await session.get_one(Community, entry.community_id)
    assert community.invite_expires_at is not None

    localizer = Localizer(entry.language or community.language)
    body = localizer.translate(
        "roster_invitation.body",
        name=entry.display_name,
        community=community.name,
        link=settings.build_public_url(f"/links/invite/{community.invite_code}"),
        code=community.invite_code,
        date=localizer.format_date(community.invite_expires_at),
    )
    subject = localizer.translate("roster_invitation.subject")
    return Email(recipient=entry.email, subject=subject, body=body)


INVITATION_HANDLER = define_email_handler(
    DeliveryKind.ROSTER_INVITATION, EMAIL_RETRY_DELAYS, build_invitation_email
)
