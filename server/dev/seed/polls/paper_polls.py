"""The co-op's household votes with paper ballots: open, being counted, and closed."""

from collections import Counter

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.models.polls import Poll, PollKind
from convoca.models.voters import Electorate, EligibleVoter, PaperCount
from convoca.polls.ballots import cast_ballot
from convoca.polls.lifecycle import sync_poll_status
from convoca.polls.paper.counts import confirm_papers, enter_papers
from convoca.polls.paper.schemas import PaperCountUpdate, Papers, PaperTotals
from convoca.polls.paper.voters import issue_paper_ballot
from convoca.polls.schemas import BallotRequest
from convoca.polls.service import create_poll
from dev.seed import users
from dev.seed.clock import backdate_clock, get_local_time
from dev.seed.cooperative import MAPLE_COURT, RESIDENTS
from dev.seed.polls.definition import PollSeed, build_answer_fields, build_options

ISSUED_PAPER_COUNT = 9
RULES = {"electorate": Electorate.HOUSEHOLDS, "quorum_count": 40, "paper_ballots": True}

OPEN_MOTION = PollSeed(
    PollKind.YES_NO_ABSTAIN,
    "Spend up to $90,000 on the roof",
    age_days=2,
    closes_at=get_local_time(5, 20),
    vote_counts={"yes": 17, "no": 8, "abstain": 1},
    config={"threshold": "two_thirds"},
    anonymous=True,
    community=MAPLE_COURT,
)
UNCOUNTED_POLL = PollSeed(
    PollKind.APPROVAL,
    "Who should audit the accounts?",
    age_days=9,
    closes_at=get_local_time(-3, 20),
    options=build_options("Ruth Mansour", "Omar Chen", "Lena Okoro"),
    vote_counts={(0,): 14, (0, 2): 9, (1,): 10},
    anonymous=True,
    community=MAPLE_COURT,
)
CLOSED_MOTION = PollSeed(
    PollKind.YES_NO,
    "Allow bicycles in the courtyard",
    age_days=40,
    closes_at=get_local_time(-32, 20),
    vote_counts={"yes": 27, "no": 12},
    anonymous=True,
    community=MAPLE_COURT,
)
CLOSED_MOTION_PAPERS = Papers(
    totals=PaperTotals(paper_count=8, mark_counts={"yes": 3, "no": 5}), spoiled_count=1
)


async def seed_app_ballots(
    session: AsyncSession, key_store: BallotKeyStore, seed: PollSeed, poll: Poll
) -> None:
    voters = (
        MAPLE_COURT.get_actor(resident.name) for resident in RESIDENTS if resident.has_account
    )
    for voter, vote in zip(voters, Counter(seed.vote_counts).elements(), strict=False):
        answer = {"kind": seed.kind, **build_answer_fields(seed.kind, poll.option_ids, vote)}
        request = BallotRequest.model_validate({"answer": answer})
        await cast_ballot(
            session, key_store=key_store, actor=voter, poll_id=poll.id, request=request
        )


async def seed_open_poll(session: AsyncSession, key_store: BallotKeyStore, seed: PollSeed) -> Poll:
    actor = MAPLE_COURT.organizer
    request = seed.build_request().model_copy(update=RULES)
    with backdate_clock(days=seed.age_days):
        await create_poll(
            session, key_store=key_store, actor=actor, community_id=MAPLE_COURT.id, request=request
        )
        poll = await session.get_one(Poll, request.id)
        await seed_app_ballots(session, key_store, seed, poll)
        voters_without_account = select(EligibleVoter.id).filter_by(poll_id=poll.id, user_id=None)
        for voter_id in await session.scalars(voters_without_account.limit(ISSUED_PAPER_COUNT)):
            await issue_paper_ballot(
                session, key_store=key_store, actor=actor, poll_id=poll.id, voter_id=voter_id
            )
    return poll


async def seed_paper_count(
    session: AsyncSession, key_store: BallotKeyStore, poll: Poll, papers: Papers
) -> None:
    request = PaperCountUpdate(papers=papers)
    await enter_papers(
        session, key_store=key_store, actor=MAPLE_COURT.organizer, poll_id=poll.id, request=request
    )
    count = await session.get_one(PaperCount, poll.id)
    await confirm_papers(
        session,
        key_store=key_store,
        actor=MAPLE_COURT.get_actor(users.LUC),
        poll_id=poll.id,
        expected_version=count.version,
    )


async def seed_paper_polls(session: AsyncSession, key_store: BallotKeyStore) -> None:
    closed_motion = await seed_open_poll(session, key_store, CLOSED_MOTION)
    with backdate_clock(days=31):
        await seed_paper_count(session, key_store, closed_motion, CLOSED_MOTION_PAPERS)
    uncounted_poll = await seed_open_poll(session, key_store, UNCOUNTED_POLL)
    with backdate_clock(days=2):
        await sync_poll_status(session, uncounted_poll.id, key_store=key_store)
    await seed_open_poll(session, key_store, OPEN_MOTION)
