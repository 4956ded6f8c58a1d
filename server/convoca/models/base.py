import enum
from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    DateTime,
    Enum,
    ForeignKey,
    Index,
    MetaData,
    Text,
    literal_column,
    text,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column, registry

from convoca.core.clock import get_current_time

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def list_enum_values(enum_class: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            # Enums are stored as text, so that a new member needs no migration.
            enum.StrEnum: Enum(
                enum.StrEnum, native_enum=False, length=40, values_callable=list_enum_values
            ),
        },
    )


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
# Attribution that erasing the account clears, while the row itself remains.
AttributedUserId = Annotated[
    UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
]
CommunityId = Annotated[UUID, mapped_column(ForeignKey("communities.id", ondelete="CASCADE"))]
# use_alter breaks the cycle with the foreign keys of the images table.
OptionalImageId = Annotated[
    UUID | None,
    mapped_column(ForeignKey("images.id", ondelete="SET NULL", use_alter=True), index=True),
]


class Pinnable:
    """A row that organizers can pin to its community's home. It needs `define_pin_index`."""

    pinned_at: Mapped[datetime | None]


def define_pin_index() -> Index:
    return Index(None, "community_id", "pinned_at", postgresql_where=text("pinned_at IS NOT NULL"))


class Versioned:
    """A row that several organizers can edit. Only an edit raises `version`."""

    version: Mapped[int] = mapped_column(default=1)


def inline_enum(member: enum.StrEnum) -> ColumnElement[str]:
    """Render `member` into the SQL, so that a cached plan knows how many rows have this value."""
    return literal_column(f"'{member.value}'")


def inline_integer(value: int) -> ColumnElement[int]:
    """Render `value` into the SQL. A cached plan for `LIMIT $1` expects a tenth of all rows."""
    return literal_column(f"{value:d}")


def build_upsert(model: type[Base], **values: object) -> Insert:
    """Return an INSERT that overwrites the row with the same primary key, if there is one."""
    key_names = [column.name for column in model.__mapper__.primary_key]
    changes = {name: value for name, value in values.items() if name not in key_names}
    return (
        insert(model).values(values).on_conflict_do_update(index_elements=key_names, set_=changes)
    )
