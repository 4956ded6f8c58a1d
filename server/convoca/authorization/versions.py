"""Optimistic concurrency control: a request can name the version on which it is based."""

from pydantic import Field

from convoca.core.errors import ConflictError, ErrorCode
from convoca.core.schemas import RequestModel
from convoca.models.base import Versioned


class VersionedRequest(RequestModel):
    expected_version: int | None = Field(
        default=None, description="The version that the user saw. Any other refuses the request."
    )


def require_version(row: Versioned, expected_version: int | None) -> None:
    """The caller holds a lock that excludes edits of `row`."""
    if expected_version not in (None, row.version):
        raise ConflictError(
            ErrorCode.VERSION_CONFLICT,
            f"expectedVersion={expected_version} differs from version={row.version}",
        )


def increment_version(row: Versioned, expected_version: int | None) -> None:
    """An edit that changes no value counts too, so that a delayed request cannot undo it."""
    require_version(row, expected_version)
    row.version += 1
