from enum import StrEnum, auto

from sqlalchemy.orm import Mapped

from convoca.models.base import OptionalImageId


class CoverScene(StrEnum):
    """The app draws these."""

    STREET = auto()
    GARDEN = auto()
    SCHOOL = auto()
    PITCH = auto()
    HALL = auto()
    LIBRARY = auto()
    MARKET = auto()
    HARBOR = auto()
    MOUNTAINS = auto()
    DINNER = auto()


class Covered:
    """At most one of these columns is set."""

    cover_scene: Mapped[CoverScene | None]
    cover_image_id: Mapped[OptionalImageId]
