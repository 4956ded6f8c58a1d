from typing import Annotated
from uuid import UUID

from pydantic import Field, field_validator

from convoca.core.schemas import RequestModel, ResponseModel, SingleLine
from convoca.core.text import normalize_search_text
from convoca.models.users import Language, User

NameTag = Annotated[
    str | None,
    Field(
        description="Tells apart namesakes in lists of people, on posts and on files.",
        exclude_if=lambda name_tag: name_tag is None,
    ),
]
PhotoId = Annotated[UUID | None, Field(exclude_if=lambda photo_id: photo_id is None)]


class UserSummary(ResponseModel):
    """What other members see of a user. It never includes the e-mail address."""

    id: UUID
    display_name: str
    name_tag: NameTag = None
    photo_id: PhotoId = None


class Profile(ResponseModel):
    id: UUID
    email: str
    display_name: str | None
    photo_id: PhotoId = None
    locale: Language


class ProfilePhotoRequest(RequestModel):
    image_id: UUID | None = Field(description="An upload without a community. Null removes it.")


class ProfileUpdate(RequestModel):
    display_name: SingleLine | None = Field(default=None, min_length=2, max_length=40)
    locale: Language | None = None

    @field_validator("display_name")
    @classmethod
    def require_visible_character(cls, display_name: str | None) -> str | None:
        if display_name is not None and not normalize_search_text(display_name):
            raise ValueError("must contain a visible character")
        return display_name


def summarize_member(user: User) -> UserSummary:
    return UserSummary(id=user.id, display_name=user.display_name or "", photo_id=user.photo_id)


def summarize_user(user: User | None) -> UserSummary | None:
    """Return None for a deleted account, which the app shows as "Deleted member"."""
    if user is None or user.deletion_requested_at is not None:
        return None
    return summarize_member(user)
