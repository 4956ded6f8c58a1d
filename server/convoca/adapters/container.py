from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from convoca.adapters.ballot_key_store import BallotKeyStore
from convoca.adapters.email import EmailSender
from convoca.adapters.file_storage import FileStorage
from convoca.adapters.push import PushSender


@dataclass(frozen=True)
class Adapters:
    email_sender: EmailSender
    push_sender: PushSender
    file_storage: FileStorage
    ballot_key_store: BallotKeyStore


async def get_adapters(request: Request) -> Adapters:
    adapters: Adapters = request.app.state.adapters
    return adapters


AppAdapters = Annotated[Adapters, Depends(get_adapters)]


async def get_ballot_key_store(adapters: AppAdapters) -> BallotKeyStore:
    return adapters.ballot_key_store


AppBallotKeyStore = Annotated[BallotKeyStore, Depends(get_ballot_key_store)]
