from fastapi import APIRouter
from sqlalchemy import select

from convoca.auth.schemas import CodeRequest, SignInResponse
from convoca.auth.service import create_user_session
from convoca.authorization.tokens import encode_session_token
from convoca.core.database import DatabaseSession
from convoca.core.errors import NotFoundError
from convoca.core.settings import AppSettings
from convoca.core.text import normalize_email
from convoca.models.users import User
from convoca.users.schemas import Profile
from dev.fakes import FakeEmailSender, FakePushSender, RecordedPush, extract_sign_in_code


def create_dev_router(email_sender: FakeEmailSender, push_sender: FakePushSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/sign-in-code")
    async def get_sign_in_code(email: str | None = None) -> dict[str, str | None]:
        """Return the latest code sent to `email`, or to anyone if it is omitted."""
        for sent_email in reversed(email_sender.emails):
            if email is None or sent_email.recipient == normalize_email(email):
                return {"code": extract_sign_in_code(sent_email)}
        return {"code": None}

    @router.post("/sign-in")
    async def sign_in_without_code(
        session: DatabaseSession, settings: AppSettings, request: CodeRequest
    ) -> SignInResponse:
        user = await session.scalar(select(User).where(User.email == request.email))
        if user is None:
            raise NotFoundError
        user_session = await create_user_session(session, user_id=user.id)
        return SignInResponse(
            token=encode_session_token(settings, user_session), user=Profile.model_validate(user)
        )

    @router.get("/pushes")
    async def list_pushes() -> list[RecordedPush]:
        return push_sender.pushes

    return router
