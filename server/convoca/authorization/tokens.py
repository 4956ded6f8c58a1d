from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from convoca.core.errors import ErrorCode, UnauthenticatedError
from convoca.core.settings import AppSettings, Settings
from convoca.models.auth import UserSession

JWT_ALGORITHM = "HS256"


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), JWT_ALGORITHM)


def encode_session_token(settings: Settings, user_session: UserSession) -> str:
    claims = {"sid": str(user_session.id), "exp": user_session.expires_at}
    return jwt.encode(claims, load_signing_key(settings), JWT_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(token, load_signing_key(settings), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(ErrorCode.UNAUTHENTICATED, "invalid or expired token") from error
    return UUID(claims["sid"])


async def get_session_id(
    settings: AppSettings, bearer: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]
) -> UUID:
    return decode_session_id(settings, bearer.credentials)


# The id named by a correctly signed token. The session itself may have been revoked.
ClaimedSessionId = Annotated[UUID, Depends(get_session_id)]
