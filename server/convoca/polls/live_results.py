import asyncio
from collections import OrderedDict
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.models.polls import BallotCounter, Poll
from convoca.polls.ballot_storage import list_answers
from convoca.polls.schemas import PollResults
from convoca.polls.snapshots import build_results, build_snapshot

MAX_CACHED_POLL_COUNT = 100


@dataclass
class CacheEntry:
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)
    results: PollResults | None = None
    submission_count: int = 0


async def get_submission_count(session: AsyncSession, poll_id: UUID) -> int:
    statement = select(func.sum(BallotCounter.submission_count)).filter_by(poll_id=poll_id)
    return await session.scalar(statement) or 0


class LiveResultsCache:
    """One worker's latest counts of the open polls that were read most recently."""

    def __init__(self, key_store: BallotKeyStore) -> None:
        self.key_store = key_store
        self.entries: OrderedDict[tuple[UUID, datetime], CacheEntry] = OrderedDict()

    def get_or_create_entry(self, poll: Poll) -> CacheEntry:
        # created_at distinguishes the poll from a deleted one with the same id.
        cache_key = (poll.id, poll.created_at)
        entry = self.entries.setdefault(cache_key, CacheEntry())
        self.entries.move_to_end(cache_key)
        if len(self.entries) > MAX_CACHED_POLL_COUNT:
            self.entries.popitem(last=False)
        return entry

    async def load_results(self, session: AsyncSession, poll: Poll) -> PollResults:
        """Return results that count at least every ballot committed before this call."""
        min_submission_count = await get_submission_count(session, poll.id)
        entry = self.get_or_create_entry(poll)
        # Concurrent requests wait here for one recount and then reuse it.
        async with entry.lock:
            if entry.results is None or entry.submission_count < min_submission_count:
                # Read before the answers, so that it includes no ballot that they lack.
                submission_count = await get_submission_count(session, poll.id)
                answers = await list_answers(session, self.key_store, poll)
                # A lot drawn now would tell voters who wins a tie at the close.
                entry.results = build_results(poll, build_snapshot(poll, answers, lot_seed=None))
                entry.submission_count = submission_count
            return entry.results


async def get_live_results_cache(request: Request) -> LiveResultsCache:
    cache: LiveResultsCache = request.app.state.live_results_cache
    return cache


AppLiveResultsCache = Annotated[LiveResultsCache, Depends(get_live_results_cache)]
