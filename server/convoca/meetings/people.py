"""Who can attend a meeting, and whose vote counts at this moment.

Everything is derived from the current members or roster, so a removal takes effect at once.
"""

from datetime import datetime
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Subquery,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    cast,
    false,
    null,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from convoca.core.errors import NotFoundError
from convoca.models.communities import Membership
from convoca.models.meetings import Meeting, Participant, ProxyStatus
from convoca.models.roster import RosterEntry
from convoca.models.users import User
from convoca.models.voters import Electorate
from convoca.roster.voters import match_roster_scope

Selection = Select[*tuple[Any, ...]]


class Person(NamedTuple):
    """The columns of `select_people`."""

    voter_id: UUID
    account_id: UUID | None
    roster_entry_id: UUID | None
    display_name: str | None
    household: str | None
    # Set only with electorate=households, and only for a voting entry.
    household_id: UUID | None
    sub_community_id: UUID | None
    is_voter: bool
    search_text: str
    sort_key: str
    participant_id: UUID | None
    is_present: bool
    presence_changed_at: datetime | None
    # None without a proxy, or if its holder has been removed.
    proxy_status: ProxyStatus | None
    # The holder's `participant_id`.
    holder_id: UUID | None
    holder_account_id: UUID | None
    holder_entry_id: UUID | None
    holder_name: str | None
    holder_household: str | None
    is_represented: bool

    @property
    def has_valid_proxy(self) -> bool:
        return self.proxy_status in (ProxyStatus.ACCEPTED, ProxyStatus.SIGNED)


def select_members(community_id: UUID) -> Selection:
    return (
        select(
            Membership.user_id.label("voter_id"),
            Membership.user_id.label("account_id"),
            cast(null(), Uuid).label("roster_entry_id"),
            User.display_name,
            cast(null(), Text).label("household"),
            cast(null(), Uuid).label("household_id"),
            cast(null(), Uuid).label("sub_community_id"),
            true().label("is_voter"),
            Membership.search_name.label("search_text"),
            Membership.search_name.label("sort_key"),
        )
        .outerjoin_from(Membership, User, User.id == Membership.user_id)
        .where(Membership.community_id == community_id, Membership.ended_at.is_(None))
    )


def match_household_voters(meeting_id: UUID) -> ColumnElement[bool]:
    entry, participant = aliased(RosterEntry), aliased(Participant)
    substitutes = (
        select(entry.id)
        .join(participant, participant.roster_entry_id == entry.id)
        .where(
            participant.meeting_id == meeting_id,
            participant.household_id.is_not(None),
            participant.household_id == entry.household_id,
            participant.is_present | (participant.proxy_status != ProxyStatus.REQUESTED),
            entry.is_voting,
        )
    )
    return RosterEntry.id.in_(substitutes) | and_(
        RosterEntry.is_designated_voter,
        RosterEntry.household_id.not_in(substitutes.with_only_columns(entry.household_id)),
    )


def select_entries(meeting_id: UUID, community_id: UUID, *, by_household: bool) -> Selection:
    is_voter = match_household_voters(meeting_id) if by_household else RosterEntry.is_voting
    can_vote_for_household = RosterEntry.is_voting if by_household else false()
    return select(
        RosterEntry.id.label("voter_id"),
        RosterEntry.user_id.label("account_id"),
        RosterEntry.id.label("roster_entry_id"),
        RosterEntry.display_name,
        RosterEntry.household,
        case((can_vote_for_household, RosterEntry.household_id)).label("household_id"),
        RosterEntry.sub_community_id,
        is_voter.label("is_voter"),
        RosterEntry.search_text,
        RosterEntry.sort_key,
    ).where(match_roster_scope(community_id))


# Building these statements costs more than running them. They depend only on the arguments.
@lru_cache(maxsize=100)
def build_invitee_subquery(
    meeting_id: UUID, community_id: UUID, electorate: Electorate
) -> Subquery:
    if electorate is Electorate.MEMBERS:
        return select_members(community_id).subquery()
    by_household = electorate is Electorate.HOUSEHOLDS
    return select_entries(meeting_id, community_id, by_household=by_household).subquery()


@lru_cache(maxsize=100)
def build_people_subquery(meeting_id: UUID, person: Subquery) -> Subquery:
    holder, holder_participant = select(person).subquery(), aliased(Participant)
    has_holder = holder.c.voter_id.is_not(None)
    is_represented = and_(
        has_holder,
        Participant.proxy_status != ProxyStatus.REQUESTED,
        holder_participant.is_present,
        ~Participant.is_present,
        person.c.is_voter,
    )
    return (
        select(
            person,
            Participant.id.label("participant_id"),
            Participant.is_present.is_(True).label("is_present"),
            Participant.presence_changed_at,
            case((has_holder, Participant.proxy_status)).label("proxy_status"),
            Participant.holder_id,
            holder.c.account_id.label("holder_account_id"),
            holder.c.roster_entry_id.label("holder_entry_id"),
            holder.c.display_name.label("holder_name"),
            holder.c.household.label("holder_household"),
            is_represented.label("is_represented"),
        )
        .select_from(person)
        .outerjoin(
            Participant,
            and_(Participant.meeting_id == meeting_id, Participant.voter_id == person.c.voter_id),
        )
        .outerjoin(holder_participant, holder_participant.id == Participant.holder_id)
        .outerjoin(holder, holder.c.voter_id == holder_participant.voter_id)
        .subquery()
    )


@lru_cache(maxsize=100)
def select_matching_people(people: Subquery, *column_names: str) -> Selection:
    return select(people).where(*(people.c[name] == bindparam(name) for name in column_names))


def select_invitees(meeting: Meeting) -> Subquery:
    """Select the members, or the roster's entries."""
    return build_invitee_subquery(meeting.id, meeting.community_id, meeting.electorate)


def select_people(meeting: Meeting) -> Subquery:
    """Select the invitees, each with their presence and proxy."""
    return build_people_subquery(meeting.id, select_invitees(meeting))


async def list_people(session: AsyncSession, meeting: Meeting, **values: UUID) -> list[Person]:
    rows = await session.execute(select_matching_people(select_people(meeting), *values), values)
    return [Person(*row) for row in rows]


async def find_person(session: AsyncSession, meeting: Meeting, **values: UUID) -> Person | None:
    return next(iter(await list_people(session, meeting, **values)), None)


async def get_person(session: AsyncSession, meeting: Meeting, voter_id: UUID) -> Person:
    person = await find_person(session, meeting, voter_id=voter_id)
    if person is None:
        raise NotFoundError
    return person


async def list_givers(session: AsyncSession, meeting: Meeting, holder: Person) -> list[Person]:
    if meeting.max_proxies_per_holder is None or holder.participant_id is None:
        return []
    return await list_people(session, meeting, holder_id=holder.participant_id)


async def list_household(session: AsyncSession, meeting: Meeting, person: Person) -> list[Person]:
    """List `person` and those who share a vote with them."""
    if person.household_id is None:
        return [person]
    return await list_people(session, meeting, household_id=person.household_id)
