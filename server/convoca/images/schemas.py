from uuid import UUID

from pydantic import Field

from convoca.authorization.idempotency import IdempotentRequest
from convoca.core.schemas import RequestModel, ResponseModel, SingleLine
from convoca.models.images import InlineImages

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

    def list_described_ids(self) -> list[tuple[UUID, str]]:
        texts = {item.image_id: item.text for item in self.image_descriptions}
        unique_ids = dict.fromkeys(self.image_ids or [])
        return [(image_id, texts.get(image_id, "")) for image_id in unique_ids]

    def changes_images(self, images: InlineImages) -> bool:
        described_ids = [(image.id, image.description) for image in parse_images(images)]
        return self.image_ids is not None and self.list_described_ids() != described_ids


class ImageResponse(ResponseModel):
    id: UUID
    width: int
    height: int
    description: str


def parse_images(images: InlineImages) -> list[ImageResponse]:
    return [ImageResponse.model_validate(image) for image in images or []]
