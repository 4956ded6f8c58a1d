from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from convoca.core.pagination import PageRequest
from convoca.core.schemas import ResponseModel


class SearchResultType(StrEnum):
    ANNOUNCEMENT = auto()
    POLL = auto()
    THREAD = auto()
    EVENT = auto()
    FILE = auto()
    DIRECTORY = auto()
    MINUTES = auto()


class SearchQuery(PageRequest):
    query: str = Field(min_length=1, max_length=100)


class ExcerptSegment(ResponseModel):
    text: str
    is_match: bool


class SearchResult(ResponseModel):
    type: SearchResultType
    id: UUID
    community_id: UUID
    title: str
    created_at: datetime
    excerpt: list[ExcerptSegment] = Field(description="The text around the first matching word.")
    post_id: UUID | None = Field(description="The first matching post of a thread.")
