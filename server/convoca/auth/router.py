from http import HTTPStatus

from fastapi import APIRouter, Request

from convoca.auth import service
from convoca.auth.schemas import CodeRequest, CodeRequestResponse, CodeVerification, SignInResponse
from convoca.authorization.tokens import ClaimedSessionId, encode_session_token
from convoca.core.database import DatabaseSession, call_after_commit
from convoca.core.settings import AppSettings
from convoca.delivery.dispatcher import AppEmailDispatcher
from convoca.users.schemas import Profile

router = APIRouter(tags=["auth"])


@router.post("/auth/request-code")
async def request_code(
    session: DatabaseSession,
    email_dispatcher: AppEmailDispatcher,
    http_request: Request,
    request: CodeRequest,
) -> CodeRequestResponse:
    ip_address = http_request.client.host if http_request.client else ""
    await service.request_code(session, request=request, ip_address=ip_address)
    call_after_commit(session, email_dispatcher.request_refill)
    return CodeRequestResponse(expires_in_seconds=int(service.CODE_LIFETIME.total_seconds()))


@router.post("/auth/verify")
async def verify_code(
    session: DatabaseSession, settings: AppSettings, request: CodeVerification
) -> SignInResponse:
    user = await service.redeem_code(session, email=request.email, code=request.code)
    user_session = await service.create_user_session(session, user_id=user.id)
    return SignInResponse(
        token=encode_session_token(settings, user_session), user=Profile.model_validate(user)
    )


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(session: DatabaseSession, session_id: ClaimedSessionId) -> None:
    await service.revoke_session(session, session_id=session_id)
