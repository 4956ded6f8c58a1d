import asyncio
import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from passlib.hash import pbkdf2_sha256
from sqlalchemy import Select, delete, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.auth.schemas import CodeRequest
from convoca.authorization.rate_limits import CODES_PER_EMAIL, CODES_PER_IP_ADDRESS, consume_attempt
from convoca.core.clock import get_current_time
from convoca.core.errors import ErrorCode, UnauthenticatedError
from convoca.delivery.queue import enqueue_deliveries
from convoca.models.auth import DeletedAccountSession, SignInCode, UserSession
from convoca.models.deliveries import DeliveryKind
from convoca.models.users import Language, User

CODE_LENGTH = 8
# The app's useSignInProgress repeats these two limits.
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
SESSION_LIFETIME = timedelta(days=180)
INVALID_CODE_DETAIL = "code is wrong, expired or already used"


def select_usable_codes() -> Select[SignInCode]:
    return select(SignInCode).where(
        SignInCode.expires_at > get_current_time(),
        SignInCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
    )


async def lock_usable_codes(session: AsyncSession, email: str) -> Sequence[SignInCode]:
    sign_in_codes = await session.scalars(
        select_usable_codes().filter_by(email=email).order_by(SignInCode.id).with_for_update()
    )
    return sign_in_codes.all()


async def find_matching_code(sign_in_codes: Sequence[SignInCode], code: str) -> SignInCode | None:
    for sign_in_code in sign_in_codes:
        if sign_in_code.code_hash is None:
            continue
        if await asyncio.to_thread(pbkdf2_sha256.verify, code, sign_in_code.code_hash):
            return sign_in_code
    return None


async def create_pending_code(session: AsyncSession, request: CodeRequest) -> SignInCode:
    account_language = await session.scalar(select(User.locale).where(User.email == request.email))
    # Earlier codes stay valid, because their e-mail can arrive late. All share one attempt limit.
    earlier_codes = await lock_usable_codes(session, request.email)
    sign_in_code = SignInCode(
        email=request.email,
        locale=request.locale or account_language or Language.EN,
        failed_attempt_count=earlier_codes[0].failed_attempt_count if earlier_codes else 0,
        expires_at=get_current_time() + CODE_LIFETIME,
    )
    session.add(sign_in_code)
    await session.flush()
    return sign_in_code


async def request_code(session: AsyncSession, *, request: CodeRequest, ip_address: str) -> None:
    await consume_attempt(session, CODES_PER_EMAIL, request.email)
    sign_in_code = await create_pending_code(session, request)
    await enqueue_deliveries(session, DeliveryKind.SIGN_IN_CODE, select(literal(sign_in_code.id)))
    # Last, because a whole network shares this counter and it stays locked until the commit.
    await consume_attempt(session, CODES_PER_IP_ADDRESS, ip_address)


async def generate_code(sign_in_code: SignInCode) -> str:
    """Return a new code and store its hash, which replaces that of an earlier delivery attempt."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    sign_in_code.code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    sign_in_code.expires_at = get_current_time() + CODE_LIFETIME
    return code


async def redeem_code(session: AsyncSession, *, email: str, code: str) -> User:
    """Consume all codes of `email` and return its user, creating the account on first sign-in."""
    usable_codes = await lock_usable_codes(session, email)
    sign_in_code = await find_matching_code(usable_codes, code)
    if sign_in_code is None:
        for usable_code in usable_codes:
            usable_code.failed_attempt_count += 1
        # Raising rolls the transaction back, so the failed attempt is committed first.
        await session.commit()
        raise UnauthenticatedError(ErrorCode.INVALID_CODE, INVALID_CODE_DETAIL)

    await session.execute(delete(SignInCode).where(SignInCode.email == email))
    user = await session.scalar(select(User).where(User.email == email))
    if user is None:
        user = User(email=email, locale=sign_in_code.locale)
        session.add(user)
        await session.flush()
    return user


async def create_user_session(session: AsyncSession, *, user_id: UUID) -> UserSession:
    user_session = UserSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(user_session)
    await session.flush()
    return user_session


async def revoke_session(session: AsyncSession, *, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


async def revoke_all_credentials(session: AsyncSession, *, user: User) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    rows = await session.execute(
        delete(UserSession)
        .where(UserSession.user_id == user.id)
        .returning(UserSession.id, UserSession.expires_at)
    )
    session.add_all(DeletedAccountSession(id=row.id, expires_at=row.expires_at) for row in rows)


async def delete_expired_credentials(session: AsyncSession) -> None:
    now = get_current_time()
    await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    await session.execute(delete(UserSession).where(UserSession.expires_at <= now))
    await session.execute(
        delete(DeletedAccountSession).where(DeletedAccountSession.expires_at <= now)
    )
