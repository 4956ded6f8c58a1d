from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from convoca.core.schemas import RequestModel, ResponseModel
from convoca.models.users import Language

MAX_COLUMN_COUNT = 100


class ImportField(StrEnum):
    DISPLAY_NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    HOUSEHOLD = auto()
    BUILDING = auto()
    EMAIL = auto()
    LANGUAGE = auto()
    SUB_COMMUNITY = auto()
    IS_VOTING = auto()
    IS_DESIGNATED_VOTER = auto()
    SKIP = auto()


class ImportOptions(RequestModel):
    columns: list[ImportField] = Field(
        default=[],
        max_length=MAX_COLUMN_COUNT,
        description="Each column's field, in the order of the preview's columns. "
        "Columns with the same field are joined. By default the headers decide.",
    )
    has_header: bool = Field(
        default=False, description="Whether the table has a header that is not recognized."
    )


class ImportColumn(ResponseModel):
    header: str
    samples: list[str]
    field: ImportField


class ImportProblemCode(StrEnum):
    """A row with a problem is not imported, except for unknown_language."""

    MISSING_NAME = auto()
    TOO_LONG = auto()
    INVALID_EMAIL = auto()
    INVALID_BOOLEAN = auto()
    UNKNOWN_LANGUAGE = auto()
    UNKNOWN_SUB_COMMUNITY = auto()
    DUPLICATE_ROW = auto()
    OTHER_HOUSEHOLD = auto()
    ERASED_ENTRY = auto()


class ImportProblem(ResponseModel):
    row_number: int = Field(description="As a spreadsheet program shows it, starting at 1.")
    code: ImportProblemCode
    value: str


class ImportEntry(ResponseModel):
    row_number: int
    display_name: str
    household: str | None
    email: str | None
    language: Language | None
    sub_community_id: UUID | None
    is_voting: bool
    is_new: bool


class ImportPreview(ResponseModel):
    columns: list[ImportColumn]
    is_header_recognized: bool
    has_name_column: bool
    entries: list[ImportEntry]
    problems: list[ImportProblem]


class ImportResult(ResponseModel):
    created_count: int
    existing_count: int
    updated_count: int = Field(description="Existing entries whose empty fields were filled.")
    problems: list[ImportProblem]
