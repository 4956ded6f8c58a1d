from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from convoca.adapters.email import Email
from convoca.auth.service import generate_code, select_usable_codes
from convoca.core.settings import Settings
from convoca.core.translations import get_translation
from convoca.delivery.handlers import define_email_handler
from convoca.models.deliveries import DeliveryKind

RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (1, 2, 5, 10, 15, *[30] * 18)]


async def issue_sign_in_email(
    session: AsyncSession, settings: Settings, code_id: UUID
) -> Email | None:
    sign_in_code = await session.scalar(
        select_usable_codes().filter_by(id=code_id).with_for_update()
    )
    if sign_in_code is None:
        return None

    code = await generate_code(sign_in_code)
    # A browser does not send the fragment, so the code stays out of proxy logs.
    fragment = urlencode({"email": sign_in_code.email, "code": code})
    link = settings.build_public_url(f"/links/sign-in#{fragment}")
    body_template = get_translation(sign_in_code.locale, "sign_in_email", "body")
    return Email(
        recipient=sign_in_code.email,
        subject=get_translation(sign_in_code.locale, "sign_in_email", "subject"),
        body=body_template.format(code=code, link=link),
    )


SIGN_IN_CODE_HANDLER = define_email_handler(
    DeliveryKind.SIGN_IN_CODE, RETRY_DELAYS, issue_sign_in_email
)
