import asyncio
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.auth.schemas import CodeRequest
from convoca.authorization.rate_limits import CODES_PER_EMAIL, CODES_PER_IP_ADDRESS, consume_attempt
from convoca.core.clock import get_current_time
from convoca.core.errors import ErrorCode, UnauthenticatedError
from convoca.models.auth import SignInCode, UserSession
from convoca.models.base import build_upsert
from convoca.models.users import Language, User

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
SESSION_LIFETIME = timedelta(days=180)
INVALID_CODE_DETAIL = "code is wrong, expired or already used"


@dataclass(frozen=True)
class IssuedCode:
    email: str
    code: str
    language: Language


async def issue_code(session: AsyncSession, *, request: CodeRequest, ip_address: str) -> IssuedCode:
    await consume_attempt(session, CODES_PER_EMAIL, request.email)
    await consume_attempt(session, CODES_PER_IP_ADDRESS, ip_address)
    # Releases the counter that a whole network shares before the slow hash starts.
    await session.commit()

    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    code_hash = await asyncio.to_thread(pbkdf2_sha256.hash, code)
    account_language = await session.scalar(select(User.locale).where(User.email == request.email))
    language = request.locale or account_language or Language.EN
    await session.execute(
        build_upsert(
            SignInCode,
            email=request.email,
            code_hash=code_hash,
            locale=language,
            failed_attempt_count=0,
            expires_at=get_current_time() + CODE_LIFETIME,
        )
    )
    return IssuedCode(email=request.email, code=code, language=language)


async def redeem_code(session: AsyncSession, *, email: str, code: str) -> User:
    """Consume a valid code and return its user, creating the account on first sign-in."""
    sign_in_code = await session.get(SignInCode, email, with_for_update=True)
    if (
        sign_in_code is None
        or sign_in_code.expires_at <= get_current_time()
        or sign_in_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise UnauthenticatedError(ErrorCode.INVALID_CODE, INVALID_CODE_DETAIL)
    if not await asyncio.to_thread(pbkdf2_sha256.verify, code, sign_in_code.code_hash):
        sign_in_code.failed_attempt_count += 1
        # Raising rolls the transaction back, so the failed attempt is committed first.
        await session.commit()
        raise UnauthenticatedError(ErrorCode.INVALID_CODE, INVALID_CODE_DETAIL)

    await session.delete(sign_in_code)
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
    await session.execute(delete(UserSession).where(UserSession.user_id == user.id))


async def delete_expired_credentials(session: AsyncSession) -> None:
    now = get_current_time()
    await session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    await session.execute(delete(UserSession).where(UserSession.expires_at <= now))
