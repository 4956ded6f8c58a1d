"""Finds one page of a poll's voters by name, without sorting the whole electorate."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, Text, func, literal, select, true, union_all
from sqlalchemy.sql.selectable import LateralFromClause

from convoca.authorization.filters import (
    match_membership,
    match_search_words,
    select_former_member_ids,
    select_root_id,
)
from convoca.core.pagination import limit_to_page
from convoca.models.communities import Membership
from convoca.models.polls import Poll
from convoca.models.roster import RosterEntry
from convoca.models.voters import Electorate, EligibleVoter
from convoca.polls.paper.schemas import VoterQuery

# The columns sort_key, tie_breaker and voter_id.
SortedVoters = Select[str, UUID, UUID]


def select_voter_id(poll: Poll, condition: ColumnElement[bool]) -> LateralFromClause:
    # The limit keeps this a lookup per person, so the people are read in the order of their index.
    voter_id = select(EligibleVoter.id.label("voter_id"))
    return voter_id.where(EligibleVoter.poll_id == poll.id, condition).limit(1).lateral()


def select_member_voters(poll: Poll, query: VoterQuery) -> SortedVoters:
    voter = select_voter_id(poll, EligibleVoter.user_id == Membership.user_id)
    return (
        select(Membership.search_name, Membership.user_id, voter.c.voter_id)
        .join_from(Membership, voter, true())
        .where(
            Membership.community_id == poll.community_id,
            Membership.ended_at.is_(None),
            match_search_words(Membership.search_name, query.query),
        )
    )


def select_roster_voters(poll: Poll, query: VoterQuery) -> SortedVoters:
    voter = select_voter_id(poll, EligibleVoter.roster_entry_id == RosterEntry.id)
    return (
        select(RosterEntry.sort_key, RosterEntry.id, voter.c.voter_id)
        .join_from(RosterEntry, voter, true())
        .where(
            RosterEntry.community_id == select_root_id(poll.community_id),
            match_search_words(RosterEntry.search_text, query.query),
        )
    )


def select_removed_voters(
    poll: Poll, query: VoterQuery, is_removed: ColumnElement[bool]
) -> SortedVoters:
    """Select the voters whose membership or roster entry is gone. They sort first."""
    search_name = select(Membership.search_name).where(
        match_membership(EligibleVoter.user_id, poll.community_id)
    )
    search_text = func.coalesce(search_name.scalar_subquery(), EligibleVoter.removed_search_text)
    return select(literal("", Text), EligibleVoter.id, EligibleVoter.id.label("voter_id")).where(
        EligibleVoter.poll_id == poll.id,
        is_removed,
        match_search_words(search_text, query.query),
    )


def select_page_candidates(poll: Poll, query: VoterQuery) -> Subquery:
    """Select up to two pages of `SortedVoters`, which include the requested page."""
    if poll.electorate is Electorate.MEMBERS:
        has_left = EligibleVoter.user_id.in_(select_former_member_ids(poll.community_id))
        groups = [
            select_member_voters(poll, query),
            select_removed_voters(poll, query, EligibleVoter.user_id.is_(None) | has_left),
        ]
    else:
        groups = [
            select_roster_voters(poll, query),
            select_removed_voters(poll, query, EligibleVoter.roster_entry_id.is_(None)),
        ]
    pages = [
        limit_to_page(group, query, list(group.selected_columns)[:2], descending=False)
        for group in groups
    ]
    return union_all(*pages).subquery()
