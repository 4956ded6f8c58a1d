from typing import TypeVar
from uuid import UUID, uuid4

from pydantic import Field
from sqlalchemy.ext.asyncio import AsyncSession

from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.locks import LockScope, acquire_lock
from convoca.core.schemas import RequestModel
from convoca.models.base import Base


class IdempotentRequest(RequestModel):
    id: UUID = Field(
        default_factory=uuid4,
        description="Chosen by the client. Repeating a request with the same id creates nothing.",
    )


RowT = TypeVar("RowT", bound=Base)


async def find_earlier_creation(
    session: AsyncSession, model: type[RowT], row_id: UUID, **expected_values: UUID
) -> RowT | None:
    """Return the row that an earlier attempt of the same request created, if there is one.

    Raise ConflictError if `row_id` names a row whose columns differ from `expected_values`.
    """
    await acquire_lock(session, LockScope.CLIENT_ID, row_id)
    row = await session.get(model, row_id)
    if row and any(getattr(row, name) != value for name, value in expected_values.items()):
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={row_id} is already in use")
    return row
