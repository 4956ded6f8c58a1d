"""An upload is unused until a post, an announcement, a cover or a profile claims it, once."""

from uuid import UUID

from sqlalchemy import JSON, ColumnElement, ScalarSelect, and_, func, literal_column, select, update
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from convoca.authorization.filters import select_subtree_ids
from convoca.core.errors import ErrorCode, InvalidInputError
from convoca.images.deletion import delete_images
from convoca.images.schemas import ImageSelection
from convoca.models.communities import Community
from convoca.models.images import Image, ImageUsage

# Image.post_id or Image.announcement_id.
OwnerColumn = InstrumentedAttribute[UUID | None]

IMAGE_RESPONSE_JSON = literal_column(
    "json_build_object('id', images.id, 'width', images.width, 'height', images.height,"
    " 'description', images.description)",
    JSON,
)


def select_inline_images(is_owned: ColumnElement[bool]) -> ScalarSelect[object]:
    """Select an owner's images as a JSON array of ImageResponse, or NULL if it has none."""
    images = func.json_agg(aggregate_order_by(IMAGE_RESPONSE_JSON, Image.sort_index), type_=JSON)
    return select(images).select_from(Image).where(is_owned).scalar_subquery()


def match_unused_uploads(uploader_id: UUID, community_id: UUID | None) -> ColumnElement[bool]:
    """A draft's audience can change after an upload, so this covers the community's whole tree."""
    is_unused = and_(Image.uploader_id == uploader_id, Image.usage == ImageUsage.UNUSED)
    if community_id is None:
        return is_unused & Image.community_id.is_(None)
    root_id = select(Community.root_id).filter_by(id=community_id).correlate(None)
    return is_unused & Image.community_id.in_(select_subtree_ids(root_id.scalar_subquery()))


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


async def set_inline_images(
    session: AsyncSession,
    owner_column: OwnerColumn,
    owner_id: UUID,
    selection: ImageSelection,
    *,
    uploader_id: UUID,
    community_id: UUID,
) -> bool:
    """Replace the images of a locked or new owner. Return whether a reader sees a change."""
    if selection.image_ids is None:
        return False
    owned_images = select(Image).where(owner_column == owner_id).order_by(Image.sort_index)
    previous_images = {image.id: image for image in await session.scalars(owned_images)}
    descriptions = {item.image_id: item.text for item in selection.image_descriptions}
    image_ids = list(dict.fromkeys(selection.image_ids))
    has_changed = image_ids != list(previous_images)

    for sort_index, image_id in enumerate(image_ids):
        image = previous_images.pop(image_id, None) or await claim_image(
            session, image_id, ImageUsage.INLINE, uploader_id=uploader_id, community_id=community_id
        )
        description = descriptions.get(image_id, image.description)
        has_changed |= description != image.description
        setattr(image, owner_column.key, owner_id)
        image.sort_index = sort_index
        image.description = description
    if previous_images:
        await delete_images(session, Image.id.in_(previous_images))
    return has_changed
