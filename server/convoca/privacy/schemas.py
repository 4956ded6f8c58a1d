from uuid import UUID

from pydantic import Field

from convoca.core.schemas import RequestModel, ResponseModel
from convoca.users.schemas import UserSummary


class DeletionRequest(RequestModel):
    successor_ids: dict[UUID, UUID] = Field(
        default_factory=dict, description="The user id of the new organizer, by community id."
    )


class Succession(ResponseModel):
    """A root community whose last organizer is the user."""

    community_id: UUID
    community_name: str
    default_successor: UserSummary | None = Field(
        description="Null if the user is the last member, so that the community will be deleted."
    )


class DeletionPreview(ResponseModel):
    successions: list[Succession]
