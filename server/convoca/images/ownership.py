"""An upload is unused until a post, an announcement, a cover or a profile claims it, once."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from convoca.authorization.filters import select_tree_ids
from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.images.deletion import delete_images
from convoca.images.schemas import ImageSelection
from convoca.models.images import Image, ImageUsage

# Image.post_id or Image.announcement_id.
OwnerColumn = InstrumentedAttribute[UUID | None]


def match_community_tree(community_id: UUID) -> ColumnElement[bool]:
    return Image.community_id.in_(select_tree_ids(community_id))


def match_unused_uploads(uploader_id: UUID, community_id: UUID | None) -> ColumnElement[bool]:
    """A draft's audience can change after an upload, so this covers the community's whole tree."""
    is_unused = and_(Image.uploader_id == uploader_id, Image.usage == ImageUsage.UNUSED)
    if community_id is None:
        return is_unused & Image.community_id.is_(None)
    return is_unused & match_community_tree(community_id)


async def claim_image(
    session: AsyncSession,
    image_id: UUID,
    usage: ImageUsage,
    *,
    uploader_id: UUID,
    community_id: UUID | None,
) -> Image:
    image = await session.scalar(
        update(Image)
        .where(Image.id == image_id, match_unused_uploads(uploader_id, community_id))
        .values(usage=usage, community_id=community_id)
        .returning(Image)
    )
    if image is None:
        raise InvalidInputError(
            ErrorCode.IMAGE_UNAVAILABLE,
            f"image_id={image_id} is not an unused upload of this user to this community",
        )
    return image


async def replace_image(
    session: AsyncSession,
    usage: ImageUsage,
    *,
    old_id: UUID | None,
    new_id: UUID | None,
    uploader_id: UUID,
    community_id: UUID | None,
) -> None:
    """Claim `new_id` and delete `old_id`, for a locked owner that has at most one image."""
    if new_id == old_id:
        return
    if new_id:
        await claim_image(
            session, new_id, usage, uploader_id=uploader_id, community_id=community_id
        )
    if old_id:
        await delete_images(session, Image.id == old_id)


async def set_inline_images(
    session: AsyncSession,
    owner_column: OwnerColumn,
    owner_id: UUID,
    selection: ImageSelection,
    *,
    uploader_id: UUID,
    community_id: UUID,
) -> None:
    """Replace the images of a locked or new owner."""
    if selection.image_ids is None:
        return
    owned_images = await session.scalars(
        select(Image).where(owner_column == owner_id, Image.usage == ImageUsage.INLINE)
    )
    previous_images = {image.id: image for image in owned_images}

    for sort_index, (image_id, description) in enumerate(selection.list_described_ids()):
        image = previous_images.pop(image_id, None) or await claim_image(
            session, image_id, ImageUsage.INLINE, uploader_id=uploader_id, community_id=community_id
        )
        setattr(image, owner_column.key, owner_id)
        image.sort_index = sort_index
        image.description = description
    for image in previous_images.values():
        image.usage = ImageUsage.REMOVED
