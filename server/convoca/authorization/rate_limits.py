from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from hashlib import sha256
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, case, delete, literal, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.sql.dml import ReturningInsert

from convoca.authorization.filters import NOW_PARAMETER
from convoca.core.clock import get_current_time
from convoca.core.errors import ErrorCode, RateLimitedError
from convoca.models.auth import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def hash_key(self, subject: str | UUID) -> str:
        return sha256(f"{self.name}:{subject}".encode()).hexdigest()


CODES_PER_EMAIL = RateLimit("codes_per_email", 5, timedelta(minutes=15))
# Allows 500 people behind one router to request 5 codes each.
CODES_PER_IP_ADDRESS = RateLimit("codes_per_ip_address", 2500, timedelta(minutes=15))
WRONG_INVITE_CODES_PER_USER = RateLimit("wrong_invite_codes_per_user", 20, timedelta(hours=1))
WRONG_CHECK_IN_CODES_PER_USER = RateLimit(
    "wrong_check_in_codes_per_user", 10, timedelta(minutes=15)
)
PROXY_REQUESTS_PER_USER = RateLimit("proxy_requests_per_user", 10, timedelta(hours=1))
JOINS_PER_USER = RateLimit("joins_per_user", 30, timedelta(hours=1))
POSTS_PER_USER = RateLimit("posts_per_user", 120, timedelta(minutes=1))
REACTIONS_PER_USER = RateLimit("reactions_per_user", 120, timedelta(minutes=1))
REPORTS_PER_USER = RateLimit("reports_per_user", 60, timedelta(hours=1))
# Communities, announcements, polls, threads, events, directories and uploads together.
CREATIONS_PER_USER = RateLimit("creations_per_user", 600, timedelta(hours=1))
ROSTER_UPLOADS_PER_USER = RateLimit("roster_uploads_per_user", 120, timedelta(hours=1))
INVITATIONS_PER_USER = RateLimit("invitations_per_user", 2000, timedelta(days=1))
# A first ballot or RSVP needs no limit, because a member has only one per poll or event.
CHANGES_PER_BALLOT = RateLimit("changes_per_ballot", 30, timedelta(minutes=1))
RSVP_CHANGES_PER_USER = RateLimit("rsvp_changes_per_user", 60, timedelta(minutes=1))


# Prebuilt, because a check-in exceeds its budget when each request builds it.
@cache
def build_counter_upsert() -> ReturningInsert[int]:
    statement = insert(RateLimitCounter)
    stored, new = RateLimitCounter, statement.excluded
    is_current = stored.expires_at > NOW_PARAMETER
    earlier_count = case((is_current, stored.attempt_count), else_=0)
    return (
        statement.on_conflict_do_update(
            index_elements=[stored.key_hash],
            set_={
                "attempt_count": earlier_count + new.attempt_count,
                "expires_at": case((is_current, stored.expires_at), else_=new.expires_at),
            },
        )
        .returning(stored.attempt_count)
        .execution_options(dml_strategy="raw")
    )


async def add_attempts(
    session: AsyncSession, limit: RateLimit, subject: str | UUID, count: int
) -> int:
    """Return the window's total. The counter row stays locked until the transaction ends."""
    row = {
        "key_hash": limit.hash_key(subject),
        "attempt_count": count,
        "expires_at": get_current_time() + limit.window,
    }
    return (await session.execute(build_counter_upsert(), row)).scalar_one()


def require_within_limit(limit: RateLimit, attempt_count: int) -> None:
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(
            ErrorCode.RATE_LIMITED, f"{limit.name} allows {limit.max_attempts} in {limit.window}"
        )


async def consume_attempt(
    session: AsyncSession, limit: RateLimit, subject: str | UUID, *, count: int = 1
) -> None:
    require_within_limit(limit, await add_attempts(session, limit, subject, count))


async def require_remaining_attempt(
    session: AsyncSession, limit: RateLimit, subject: str | UUID
) -> None:
    """Refuse whenever `consume_attempt` would, but record no attempt."""
    require_within_limit(limit, await add_attempts(session, limit, subject, 0) + 1)


async def decrement_attempt_count(
    session: AsyncSession, limit: RateLimit, subject: str | UUID
) -> None:
    await session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == limit.hash_key(subject))
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


async def delete_counters(session: AsyncSession, limit: RateLimit, subjects: Iterable[str]) -> None:
    key_hashes = literal([limit.hash_key(subject) for subject in subjects], ARRAY(Text))
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.key_hash == any_(key_hashes))
    )


async def delete_expired_counters(session: AsyncSession) -> None:
    await session.execute(
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
    )
