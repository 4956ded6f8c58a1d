from dataclasses import dataclass
from email.message import EmailMessage
from email.policy import Policy
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib
from email_validator import validate_email

from convoca.adapters.errors import DeliveryError
from convoca.core.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str
    unsubscribe_url: str | None = None


class ListUnsubscribeHeader(str):
    """Stays on one line. Folding encodes a long URL (RFC 2047), and mail apps then ignore it."""

    name = "List-Unsubscribe"

    def fold(self, *, policy: Policy) -> str:
        return f"{self.name}: {self}{policy.linesep}"


class EmailSender(Protocol):
    async def send(self, email: Email) -> None: ...


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def build_message(self, email: Email) -> EmailMessage:
        _, sender_address = parseaddr(self.settings.from_address)
        recipient = validate_email(email.recipient, check_deliverability=False)
        message = EmailMessage()
        message["From"] = self.settings.from_address
        # The ASCII form of an internationalized domain also passes relays without SMTPUTF8.
        message["To"] = recipient.ascii_email or recipient.normalized
        message["Subject"] = email.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        if email.unsubscribe_url:
            message["List-Unsubscribe"] = ListUnsubscribeHeader(f"<{email.unsubscribe_url}>")
            message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
        message.set_content(email.body)
        return message

    async def send(self, email: Email) -> None:
        password = self.settings.password
        try:
            await aiosmtplib.send(
                self.build_message(email),
                hostname=self.settings.host,
                port=self.settings.port,
                username=self.settings.username,
                password=password.get_secret_value() if password else None,
                use_tls=self.settings.security == "tls",
                start_tls=self.settings.security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The relay's reply can quote the recipient, so only the cause holds it.
            raise DeliveryError(type(error).__name__) from error
