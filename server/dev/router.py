from urllib.parse import urlencode

from fastapi import APIRouter

from convoca.auth.schemas import CodeRequest
from convoca.auth.service import create_pending_code, generate_code
from convoca.core.database import DatabaseSession
from convoca.core.text import normalize_email
from convoca.delivery.dispatcher import AppEmailDispatcher
from dev.fakes import FakeEmailSender, FakePushSender, RecordedPush, extract_sign_in_code


def create_dev_router(email_sender: FakeEmailSender, push_sender: FakePushSender) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/sign-in-code")
    async def get_sign_in_code(
        email_dispatcher: AppEmailDispatcher, email: str | None = None
    ) -> dict[str, str | None]:
        """Return the latest code sent to `email`, or to anyone if it is omitted."""
        await email_dispatcher.drain_queue()
        for sent_email in reversed(email_sender.emails):
            code = extract_sign_in_code(sent_email)
            if code and (email is None or sent_email.recipient == normalize_email(email)):
                return {"code": code}
        return {"code": None}

    @router.post("/sign-in-link")
    async def create_sign_in_link(session: DatabaseSession, request: CodeRequest) -> dict[str, str]:
        """Issue a real code without its rate limit, so that a test login always works."""
        code = await generate_code(await create_pending_code(session, request))
        query = urlencode({"email": request.email, "code": code})
        return {"code": code, "link": f"convoca://sign-in?{query}"}

    @router.get("/pushes")
    async def list_pushes() -> list[RecordedPush]:
        return push_sender.pushes

    return router
