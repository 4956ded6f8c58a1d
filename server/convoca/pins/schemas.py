from enum import StrEnum, auto
from uuid import UUID

from convoca.core.schemas import ResponseModel


class PinType(StrEnum):
    ANNOUNCEMENT = auto()
    THREAD = auto()
    FILE = auto()


class Pin(ResponseModel):
    type: PinType
    id: UUID
    title: str
