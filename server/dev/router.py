from urllib.parse import urlencode

from fastapi import APIRouter
from sqlalchemy import delete

from convoca.auth.schemas import CodeRequest
from convoca.auth.service import issue_code
from convoca.authorization.rate_limits import CODES_PER_EMAIL
from convoca.core.database import DatabaseSession
from convoca.core.text import normalize_email
from convoca.models.auth import RateLimitCounter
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

    @router.post("/sign-in-link")
    async def create_sign_in_link(session: DatabaseSession, request: CodeRequest) -> dict[str, str]:
        """Issue a real code without its rate limit, so that a test login always works."""
        await session.execute(
            delete(RateLimitCounter).filter_by(key_hash=CODES_PER_EMAIL.hash_key(request.email))
        )
        issued_code = await issue_code(session, request=request, ip_address=request.email)
        query = urlencode({"email": request.email, "code": issued_code.code})
        return {"code": issued_code.code, "link": f"convoca://sign-in?{query}"}

    @router.get("/pushes")
    async def list_pushes() -> list[RecordedPush]:
        return push_sender.pushes

    return router
