from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from convoca.adapters.email import EmailSender
from convoca.adapters.file_storage import FileStorage
from convoca.adapters.push import PushSender


@dataclass(frozen=True)
class Adapters:
    email_sender: EmailSender
    push_sender: PushSender
    file_storage: FileStorage


async def get_adapters(request: Request) -> Adapters:
    adapters: Adapters = request.app.state.adapters
    return adapters


AppAdapters = Annotated[Adapters, Depends(get_adapters)]
