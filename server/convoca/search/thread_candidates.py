"""The index of posts is quick for rare words. For frequent ones, the newest threads fill a page."""

from uuid import UUID

from sqlalchemy import func, select, tablesample
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.models.discussions import Post, Thread
from convoca.search.words import SearchTerms, match_vector

SAMPLE_PERCENTAGE = 1
FREQUENT_MATCH_COUNT = 2000


async def estimate_matching_post_count(session: AsyncSession, terms: SearchTerms) -> int:
    sample = tablesample(Post, SAMPLE_PERCENTAGE)
    result = await session.execute(
        select(func.count()).where(match_vector(sample.c.search_vector, terms.every_word))
    )
    return result.scalar_one() * 100 // SAMPLE_PERCENTAGE


async def find_candidate_thread_ids(session: AsyncSession, terms: SearchTerms) -> set[UUID] | None:
    """Return the threads that can match, or None if posts with every word are frequent."""
    if await estimate_matching_post_count(session, terms) >= FREQUENT_MATCH_COUNT:
        return None
    by_post = select(Post.thread_id).where(match_vector(Post.search_vector, terms.every_word))
    by_title = select(Thread.id).where(match_vector(Thread.search_vector, terms.any_word))
    return set(await session.scalars(by_post.union(by_title)))
