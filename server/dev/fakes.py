import re
from dataclasses import dataclass, field
from pathlib import Path

from convoca.adapters.ballot_key_store import DiskBallotKeyStore
from convoca.adapters.container import Adapters
from convoca.adapters.email import Email
from convoca.adapters.file_storage import DiskFileStorage
from convoca.adapters.push import PushPayload, PushToken


def extract_sign_in_code(email: Email) -> str | None:
    match = re.search(r"/links/sign-in#\S*code=(\d{8})$", email.body, re.MULTILINE)
    return match[1] if match else None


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
    is_enabled: bool = True
    pushes: list[RecordedPush] = field(default_factory=list)

    async def send(self, token: PushToken, payload: PushPayload) -> None:
        self.pushes.append(RecordedPush(token, payload))

    async def aclose(self) -> None:
        pass


def create_fake_adapters(directory: Path) -> Adapters:
    return Adapters(
        email_sender=FakeEmailSender(),
        push_sender=FakePushSender(),
        file_storage=DiskFileStorage(directory / "files"),
        ballot_key_store=DiskBallotKeyStore(directory / "ballot-keys"),
    )
