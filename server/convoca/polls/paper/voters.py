"""The tellers' list of voters, and the paper ballots that they hand out."""

from uuid import UUID

from sqlalchemy import Nullable, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.authorization.actor import Actor
from convoca.core.database import get_deletable_row
from convoca.core.errors import ConflictError, ErrorCode, NotFoundError
from convoca.core.locks import add_row_lock
from convoca.core.pagination import Page, fetch_page
from convoca.models.communities import Community
from convoca.models.polls import Poll, PollStatus
from convoca.models.roster import RosterEntry
from convoca.models.users import User
from convoca.models.voters import Electorate, EligibleVoter, VoterStatus
from convoca.polls.access import lock_and_reload_poll, sync_and_get_poll
from convoca.polls.lifecycle import require_status
from convoca.polls.paper.schemas import Voter, VoterName, VoterQuery
from convoca.polls.paper.tellers import require_teller
from convoca.polls.paper.voter_order import select_page_candidates
from convoca.polls.voter_accounts import lock_voter_accounts, sync_voter_accounts
from convoca.realtime.publisher import publish_event
from convoca.realtime.schemas import RealtimeEventType
from convoca.users.display_names import assign_name_tags
from convoca.users.schemas import UserSummary, summarize_user


def build_voter_name(
    entry: RosterEntry | None,
    account: UserSummary | None,
    removed_name: str | None,
    removed_household: str | None = None,
) -> VoterName:
    person = entry or account
    return VoterName(
        display_name=person.display_name if person else removed_name,
        name_tag=account.name_tag if account else None,
        household=entry.household if entry else removed_household,
    )


async def get_holders_by_voter_id(
    session: AsyncSession, poll: Poll, voter_ids: list[UUID]
) -> dict[UUID, VoterName]:
    if poll.proxy_count == 0:
        return {}
    result = await session.execute(
        select(EligibleVoter, Nullable(RosterEntry), Nullable(User))
        .select_from(EligibleVoter)
        .outerjoin(RosterEntry, RosterEntry.id == EligibleVoter.holder_entry_id)
        .outerjoin(User, User.id == EligibleVoter.caster_id)
        .where(EligibleVoter.id.in_(voter_ids), EligibleVoter.has_proxy)
    )
    rows = result.all()
    accounts = {voter.id: summarize_user(user) for voter, _, user in rows}
    await assign_name_tags(session, poll.community_id, list(filter(None, accounts.values())))
    return {
        voter.id: build_voter_name(entry, accounts[voter.id], voter.removed_holder_name)
        for voter, entry, _ in rows
    }


async def list_voters(
    session: AsyncSession, *, actor: Actor, poll: Poll, query: VoterQuery
) -> Page[Voter]:
    require_teller(actor, poll)
    require_status(poll, PollStatus.OPEN, PollStatus.COUNTING)

    sort_key, tie_breaker, voter_id = select_page_candidates(poll, query).columns
    statement = (
        select(EligibleVoter, Nullable(RosterEntry), Nullable(User), Nullable(Community.name))
        .select_from(EligibleVoter)
        .outerjoin(RosterEntry, RosterEntry.id == EligibleVoter.roster_entry_id)
        .outerjoin(Community, Community.id == RosterEntry.sub_community_id)
        .outerjoin(User, User.id == EligibleVoter.user_id)
        .where(EligibleVoter.id == voter_id)
    )
    page = await fetch_page(session, statement, query, sort_keys=[sort_key, tie_breaker])
    accounts = {voter.id: summarize_user(user) for voter, _, user, _ in page.rows}
    await assign_name_tags(session, poll.community_id, list(filter(None, accounts.values())))
    holders = await get_holders_by_voter_id(session, poll, list(accounts))
    items = [
        Voter(
            **build_voter_name(
                entry, accounts[voter.id], voter.removed_name, voter.removed_household
            ).model_dump(),
            id=voter.id,
            sub_community_name=sub_community_name,
            is_entry_removed=entry is None and poll.electorate is not Electorate.MEMBERS,
            holder=holders.get(voter.id),
            status=voter.status,
        )
        for voter, entry, _, sub_community_name in page.rows
    ]
    return Page(items=items, next_cursor=page.next_cursor)


async def lock_open_poll(
    session: AsyncSession, key_store: BallotKeyStore, actor: Actor, poll_id: UUID
) -> Poll:
    await sync_and_get_poll(session, key_store, actor, poll_id)
    poll, _ = await lock_and_reload_poll(session, actor, poll_id)
    require_teller(actor, poll)
    require_status(poll, PollStatus.OPEN)
    return poll


async def lock_voter(session: AsyncSession, poll: Poll, voter_id: UUID) -> EligibleVoter:
    """An app ballot updates the same row, so only one of the two can find it pending."""
    statement = select(EligibleVoter).filter_by(id=voter_id, poll_id=poll.id)
    voter = await session.scalar(add_row_lock(statement, EligibleVoter))
    if voter is None:
        raise NotFoundError
    return voter


async def add_to_issued_count(session: AsyncSession, poll: Poll, difference: int) -> None:
    await session.execute(
        update(Poll)
        .filter_by(id=poll.id)
        .values(issued_paper_count=Poll.issued_paper_count + difference)
    )
    await publish_event(session, RealtimeEventType.POLL_UPDATED, poll.community_id, poll.id)


async def publish_to_caster(session: AsyncSession, poll: Poll, voter: EligibleVoter) -> None:
    # A revocation can have moved the ballot to another account.
    await session.refresh(voter, ["caster_id"])
    if voter.caster_id:
        event_type = RealtimeEventType.BALLOT_CHANGED
        await publish_event(
            session, event_type, poll.community_id, poll.id, user_id=voter.caster_id
        )


async def issue_paper_ballot(
    session: AsyncSession, *, key_store: BallotKeyStore, actor: Actor, poll_id: UUID, voter_id: UUID
) -> None:
    poll = await lock_open_poll(session, key_store, actor, poll_id)
    voter = await lock_voter(session, poll, voter_id)
    if voter.status is VoterStatus.VOTED:
        raise ConflictError(ErrorCode.ALREADY_VOTED, f"voter_id={voter_id} has voted in the app")
    # A success would tell a second teller to hand out a second paper.
    if voter.status is VoterStatus.PAPER_ISSUED:
        raise ConflictError(ErrorCode.PAPER_ISSUED, f"voter_id={voter_id} has a paper ballot")

    voter.status = VoterStatus.PAPER_ISSUED
    await add_to_issued_count(session, poll, 1)
    await publish_to_caster(session, poll, voter)


async def revoke_paper_ballot(
    session: AsyncSession, *, key_store: BallotKeyStore, actor: Actor, poll_id: UUID, voter_id: UUID
) -> None:
    poll = await lock_open_poll(session, key_store, actor, poll_id)
    community = await get_deletable_row(session, Community, poll.community_id)
    await lock_voter_accounts(session, community.root_id)
    voter = await lock_voter(session, poll, voter_id)
    if voter.status is not VoterStatus.PAPER_ISSUED:
        return

    voter.status = VoterStatus.PENDING
    await sync_voter_accounts(session, community.root_id)
    await add_to_issued_count(session, poll, -1)
    await publish_to_caster(session, poll, voter)
