from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from convoca.models.base import Base, CreationTime, PrimaryKey, UserId
from convoca.models.users import Language


class SignInCode(Base):
    """One e-mailed code. The usable codes of an address have the same `failed_attempt_count`."""

    __tablename__ = "sign_in_codes"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(index=True)
    # NULL until the first delivery attempt generates the code.
    code_hash: Mapped[str | None]
    locale: Mapped[Language]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class DeletedAccountSession(Base):
    """Tells the holder of a token that its account is deleted. It does not name the account."""

    __tablename__ = "deleted_account_sessions"

    id: Mapped[PrimaryKey]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
