from uuid import UUID

from pydantic import Field

from convoca.authorization.idempotency import IdempotentRequest
from convoca.core.schemas import RequestModel, ResponseModel, SingleLine

MAX_IMAGE_COUNT = 4


class ImageUploadQuery(IdempotentRequest):
    community_id: UUID | None = Field(default=None, description="Omitted for a profile photo.")


class ImageDescription(RequestModel):
    image_id: UUID
    text: SingleLine = Field(max_length=500)


class ImageSelection(RequestModel):
    image_ids: list[UUID] | None = Field(
        default=None,
        max_length=MAX_IMAGE_COUNT,
        description="All images, in display order. An edit without it changes none.",
    )
    image_descriptions: list[ImageDescription] = Field(
        default_factory=list, max_length=MAX_IMAGE_COUNT, description="For screen readers."
    )


class ImageResponse(ResponseModel):
    id: UUID
    width: int
    height: int
    description: str
