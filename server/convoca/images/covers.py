from typing import Self
from uuid import UUID

from pydantic import model_validator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.authorization.actor import Actor
from convoca.core.locks import add_deletion_lock
from convoca.core.schemas import RequestModel, ResponseModel
from convoca.images.access import match_readable_event_cover
from convoca.images.ownership import claim_image, match_community_tree
from convoca.models.covers import Covered, CoverScene
from convoca.models.images import Image, ImageUsage


class CoverRequest(RequestModel):
    """A scene or an uploaded image. With neither, the cover is removed."""

    scene: CoverScene | None = None
    image_id: UUID | None = None

    @model_validator(mode="after")
    def reject_two_sources(self) -> Self:
        if self.scene and self.image_id:
            raise ValueError("scene and imageId exclude each other")
        return self


class Cover(ResponseModel):
    """Exactly one field is set."""

    scene: CoverScene | None = None
    image_id: UUID | None = None


def apply_cover(owner: Covered, request: CoverRequest) -> None:
    owner.cover_scene, owner.cover_image_id = request.scene, request.image_id


def read_cover(owner: Covered) -> Cover | None:
    if owner.cover_scene is None and owner.cover_image_id is None:
        return None
    return Cover(scene=owner.cover_scene, image_id=owner.cover_image_id)


async def claim_event_cover(
    session: AsyncSession, actor: Actor, community_id: UUID, request: CoverRequest | None
) -> None:
    """Accept a new upload, or the cover of an event that the actor sees in the same tree."""
    if request is None or request.image_id is None:
        return
    existing_cover = select(Image.id).where(
        Image.id == request.image_id,
        match_community_tree(community_id),
        match_readable_event_cover(actor, request.image_id),
    )
    if await session.scalar(add_deletion_lock(existing_cover, Image)):
        return
    await claim_image(
        session,
        request.image_id,
        ImageUsage.EVENT_COVER,
        uploader_id=actor.id,
        community_id=community_id,
    )
