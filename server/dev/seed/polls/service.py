from collections import Counter
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.core.clock import get_current_time
from convoca.models.polls import Poll
from convoca.polls.ballots import cast_ballot
from convoca.polls.lifecycle import sync_poll_status
from convoca.polls.outcomes import publish_outcome
from convoca.polls.reminders import select_poll_ids_due_for_reminder, send_poll_reminder
from convoca.polls.schemas import BallotRequest, OutcomeRequest
from convoca.polls.service import cancel_poll, create_poll
from dev.seed.clock import backdate_clock
from dev.seed.polls.definition import PollSeed, build_answer_fields
from dev.seed.polls.ended_polls import CANCELLED_POLL, CLOSED_POLLS
from dev.seed.polls.open_polls import OPEN_POLLS, UPCOMING_POLL


async def seed_ballots(
    session: AsyncSession, key_store: BallotKeyStore, seed: PollSeed, poll: Poll
) -> None:
    votes = list(Counter(seed.vote_counts).elements())
    voters = seed.community.sample_members(
        len(votes), seed=seed.question, with_test_logins=seed.have_test_logins_voted
    )
    for voter, vote in zip(voters, votes, strict=True):
        answer = {"kind": seed.kind, **build_answer_fields(seed.kind, poll.option_ids, vote)}
        request = BallotRequest.model_validate({"answer": answer})
        await cast_ballot(
            session, key_store=key_store, actor=voter, poll_id=poll.id, request=request
        )


async def seed_poll(session: AsyncSession, key_store: BallotKeyStore, seed: PollSeed) -> Poll:
    request = seed.build_request()
    with backdate_clock(days=seed.age_days):
        await create_poll(
            session,
            key_store=key_store,
            actor=seed.community.organizer,
            community_id=seed.community.id,
            request=request,
        )
        poll = await session.get_one(Poll, request.id)
        await seed_ballots(session, key_store, seed, poll)
    return poll


async def seed_closed_poll(
    session: AsyncSession, key_store: BallotKeyStore, seed: PollSeed
) -> None:
    poll = await seed_poll(session, key_store, seed)
    with backdate_clock(days=(get_current_time() - seed.closes_at) / timedelta(days=1)):
        await sync_poll_status(session, poll.id, key_store=key_store)
        if seed.outcome:
            await publish_outcome(
                session,
                key_store=key_store,
                actor=seed.community.organizer,
                poll_id=poll.id,
                request=OutcomeRequest(text=seed.outcome),
            )


async def seed_polls(session: AsyncSession, key_store: BallotKeyStore) -> None:
    for seed in CLOSED_POLLS:
        await seed_closed_poll(session, key_store, seed)

    poll = await seed_poll(session, key_store, CANCELLED_POLL)
    with backdate_clock(days=13):
        await cancel_poll(
            session, key_store=key_store, actor=CANCELLED_POLL.community.organizer, poll_id=poll.id
        )

    for seed in (*OPEN_POLLS, UPCOMING_POLL):
        await seed_poll(session, key_store, seed)
    with backdate_clock(hours=2.5):
        for poll_id in await session.scalars(select_poll_ids_due_for_reminder()):
            await send_poll_reminder(session, poll_id)
