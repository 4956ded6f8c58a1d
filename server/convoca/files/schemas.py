from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from convoca.authorization.idempotency import IdempotentRequest
from convoca.core.pagination import PageRequest
from convoca.core.schemas import RequestModel, ResponseModel
from convoca.files.paths import ROOT_PATH, normalize_directory_path, sanitize_file_name
from convoca.users.schemas import UserSummary

DirectoryPath = Annotated[str, Field(max_length=1000), AfterValidator(normalize_directory_path)]
FileName = Annotated[str, Field(min_length=1, max_length=255), AfterValidator(sanitize_file_name)]


def reject_root_path(path: str) -> str:
    if path == ROOT_PATH:
        raise ValueError("must not be the root directory")
    return path


class UploadQuery(IdempotentRequest):
    community_id: UUID
    directory_path: DirectoryPath = ROOT_PATH
    directory_id: UUID | None = Field(
        default=None, description="Overrides directoryPath while this directory exists."
    )
    is_attachment: bool = Field(
        default=False, description="Keep the file out of the tree, for an announcement to attach."
    )


class FileListQuery(PageRequest):
    directory_path: DirectoryPath = ROOT_PATH


class FileUpdate(RequestModel):
    name: FileName | None = None
    directory_path: DirectoryPath | None = None


class SeenFiles(RequestModel):
    file_ids: list[UUID] = Field(max_length=100)


class DirectoryRequest(RequestModel):
    path: Annotated[DirectoryPath, AfterValidator(reject_root_path)]


class FileMetadata(ResponseModel):
    id: UUID
    community_id: UUID
    directory_path: str | None = Field(description="Null for an attachment.")
    name: str
    mime: str
    size_bytes: int
    uploader: UserSummary | None
    created_at: datetime
    is_hidden: bool
    is_own: bool
    can_manage: bool


class DirectoryResponse(ResponseModel):
    id: UUID
    path: str
    parent_path: str
    name: str
    file_count: int = Field(description="The files that the viewer sees, in subdirectories too.")
    can_manage: bool


class FileStore(ResponseModel):
    directories: list[DirectoryResponse]
    minutes_count: int = 0
    used_bytes: int
    quota_bytes: int
