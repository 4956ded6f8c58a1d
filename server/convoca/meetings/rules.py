"""Adds a meeting to an event, and changes its electorate, quorum and proxy limit."""

import secrets
from string import digits
from uuid import UUID

from sqlalchemy import exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.authorization.versions import increment_version
from convoca.core.errors import ConflictError, ErrorCode
from convoca.events.access import get_managed_event, require_not_ended
from convoca.events.alerts import publish_event_change
from convoca.events.queries import require_scheduled
from convoca.meetings.access import ACTIVE_STATUSES, lock_meeting, publish_meeting_event
from convoca.meetings.people import select_people
from convoca.meetings.schemas import MeetingRules
from convoca.models.events import Event
from convoca.models.meetings import Meeting, Participant, ProxyStatus
from convoca.models.polls import Poll
from convoca.polls.meeting_votes import copy_electorate_to_polls
from convoca.realtime.schemas import RealtimeEventType

CHECK_IN_CODE_LENGTH = 8


def apply_rules(meeting: Meeting, rules: MeetingRules) -> None:
    meeting.electorate = rules.electorate
    meeting.quorum_count = rules.quorum_count
    meeting.max_proxies_per_holder = rules.max_proxies_per_holder or None


def has_same_rules(meeting: Meeting, rules: MeetingRules) -> bool:
    return (
        meeting.electorate is rules.electorate
        and meeting.quorum_count == rules.quorum_count
        and meeting.max_proxies_per_holder == (rules.max_proxies_per_holder or None)
    )


async def create_meeting(session: AsyncSession, event: Event, rules: MeetingRules) -> Meeting:
    require_scheduled(event)
    require_not_ended(event)
    meeting = Meeting(
        community_id=event.community_id,
        event_id=event.id,
        check_in_code="".join(secrets.choice(digits) for _ in range(CHECK_IN_CODE_LENGTH)),
        search_text="",
    )
    apply_rules(meeting, rules)
    session.add(meeting)
    await session.flush()
    await publish_event_change(session, event)
    return meeting


async def require_no_opened_vote(session: AsyncSession, meeting: Meeting) -> None:
    has_opened_vote = exists().where(Poll.meeting_id == meeting.id, Poll.eligible_count > 0)
    if await session.scalar(select(has_opened_vote)):
        raise ConflictError(
            ErrorCode.MEETING_RULES_LOCKED, "the rules cannot change after a vote has opened"
        )


async def require_unused_electorate(session: AsyncSession, meeting: Meeting) -> None:
    people = select_people(meeting)
    has_participant = exists().where(people.c.is_present | people.c.proxy_status.is_not(None))
    if meeting.peak_voter_count > 0 or await session.scalar(select(has_participant)):
        raise ConflictError(
            ErrorCode.MEETING_ELECTORATE_LOCKED,
            "electorate cannot change after a check-in or a proxy",
        )


async def require_proxies_within(session: AsyncSession, meeting: Meeting, limit: int) -> None:
    people = select_people(meeting)
    exceeding_holder_id = await session.scalar(
        select(people.c.holder_id)
        .where(people.c.proxy_status != ProxyStatus.REQUESTED)
        .group_by(people.c.holder_id)
        .having(func.count() > limit)
    )
    if exceeding_holder_id:
        raise ConflictError(
            ErrorCode.PROXY_LIMIT_TOO_LOW, f"a holder has more than maxProxiesPerHolder={limit}"
        )


async def update_rules(session: AsyncSession, meeting: Meeting, rules: MeetingRules) -> None:
    increment_version(meeting, rules.expected_version)
    await require_no_opened_vote(session, meeting)
    if rules.electorate is not meeting.electorate:
        await require_unused_electorate(session, meeting)
    await require_proxies_within(session, meeting, rules.max_proxies_per_holder or 0)

    apply_rules(meeting, rules)
    if meeting.max_proxies_per_holder is None:
        await session.execute(
            update(Participant)
            .filter_by(meeting_id=meeting.id)
            .values(holder_id=None, proxy_status=None)
        )
    await copy_electorate_to_polls(session, meeting)
    await publish_meeting_event(session, meeting, RealtimeEventType.MEETING_UPDATED)


async def save_meeting(
    session: AsyncSession, *, actor: Actor, event_id: UUID, rules: MeetingRules
) -> Meeting:
    event = await get_managed_event(session, actor, event_id, for_update=True)
    meeting_id = await session.scalar(select(Meeting.id).filter_by(event_id=event_id))
    if meeting_id is None:
        return await create_meeting(session, event, rules)
    meeting = await lock_meeting(session, actor, meeting_id, *ACTIVE_STATUSES)
    is_repeated_creation = rules.expected_version == 0 and has_same_rules(meeting, rules)
    if not is_repeated_creation:
        await update_rules(session, meeting, rules)
    return meeting
