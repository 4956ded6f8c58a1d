from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from convoca.models.base import Base, CreationTime, OptionalImageId, PrimaryKey


class Language(StrEnum):
    EN = auto()
    ES = auto()
    AR = auto()
    FR = auto()
    RU = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    # A deletion request sets email and display_name to NULL. display_name is also NULL until
    # a new user has chosen one.
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    photo_id: Mapped[OptionalImageId]
    locale: Mapped[Language] = mapped_column(default=Language.EN)
    email_alerts_enabled: Mapped[bool] = mapped_column(server_default="true")
    deletion_requested_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
