import re
from dataclasses import dataclass, field

from convoca.adapters.email import Email
from convoca.adapters.push import PushPayload, PushToken


def extract_sign_in_code(email: Email) -> str:
    return str(re.findall(r"^\d{8}$", email.body, re.MULTILINE)[0])


@dataclass
class FakeEmailSender:
    emails: list[Email] = field(default_factory=list)

    async def send(self, email: Email) -> None:
        self.emails.append(email)


@dataclass(frozen=True)
class RecordedPush:
    token: PushToken
    payload: PushPayload


@dataclass
class FakePushSender:
    pushes: list[RecordedPush] = field(default_factory=list)

    async def send(self, token: PushToken, payload: PushPayload) -> None:
        self.pushes.append(RecordedPush(token, payload))
