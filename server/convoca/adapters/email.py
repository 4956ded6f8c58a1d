from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

import aiosmtplib
from email_validator import validate_email

from convoca.core.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class EmailDeliveryError(Exception):
    """Delivery failed. The message names the cause and never the recipient."""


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
            raise EmailDeliveryError(type(error).__name__) from None
