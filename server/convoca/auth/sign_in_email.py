import asyncio
import logging
from urllib.parse import urlencode

from convoca.adapters.email import Email, EmailDeliveryError, EmailSender
from convoca.auth.service import IssuedCode
from convoca.core.settings import Settings
from convoca.core.translations import get_translation

logger = logging.getLogger(__name__)

ATTEMPT_DELAYS_SECONDS = [0, 2, 10, 30]


def build_sign_in_email(settings: Settings, issued_code: IssuedCode) -> Email:
    query = urlencode({"email": issued_code.email, "code": issued_code.code})
    link = settings.build_public_url(f"/links/sign-in?{query}")
    body_template = get_translation(issued_code.language, "sign_in_email", "body")
    return Email(
        recipient=issued_code.email,
        subject=get_translation(issued_code.language, "sign_in_email", "subject"),
        body=body_template.format(code=issued_code.code, link=link),
    )


async def send_with_retries(sender: EmailSender, email: Email) -> None:
    for attempt_number, delay_seconds in enumerate(ATTEMPT_DELAYS_SECONDS, start=1):
        await asyncio.sleep(delay_seconds)
        try:
            await sender.send(email)
        except EmailDeliveryError as error:
            logger.error("Sign-in e-mail attempt %d failed: %s", attempt_number, error)
        else:
            return
