from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    """Machine-readable cause of a refusal. The app translates each value."""

    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()
    UNAUTHENTICATED = auto()
    ACCOUNT_DELETED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    INVALID_INPUT = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    ID_CONFLICT = auto()
    VERSION_CONFLICT = auto()
    INVALID_CODE = auto()

    LAST_ORGANIZER = auto()
    ROLE_INHERITED = auto()
    NESTING_TOO_DEEP = auto()
    NOT_PARENT_MEMBER = auto()
    APPROVAL_REQUIRED = auto()
    ALREADY_HANDLED = auto()
    RESERVED_NAME = auto()
    COMMUNITY_NAME_TAKEN = auto()
    COMMUNITY_CREATION_RESTRICTED = auto()
    TOO_MANY_COMMUNITIES = auto()
    COMMUNITY_NOT_EMPTY = auto()
    COMMUNITY_ARCHIVED = auto()
    UNFINISHED_POLLS = auto()

    ROSTER_TOO_LARGE = auto()
    SPREADSHEET_TOO_LARGE = auto()
    SPREADSHEET_NOT_UTF8 = auto()
    SPREADSHEET_UNREADABLE = auto()
    ALREADY_LINKED = auto()
    CANNOT_VOTE_FOR_HOUSEHOLD = auto()

    ACKNOWLEDGEMENT_NOT_REQUIRED = auto()
    REMINDER_TOO_SOON = auto()

    POLL_NOT_OPEN = auto()
    POLL_CLOSED = auto()
    POLL_CANCELLED = auto()
    POLL_NOT_CLOSED = auto()
    POLL_HAS_EVENT = auto()
    POLL_HAS_RUNOFF = auto()
    POLL_LOCKED = auto()
    POLL_CHANGED = auto()
    NOT_ELIGIBLE = auto()
    INVALID_ANSWER = auto()
    INVALID_SCHEDULE = auto()
    RESULTS_HIDDEN = auto()
    BALLOT_KEY_MISSING = auto()
    ADDENDUM_PUBLISHED = auto()
    TOO_MANY_ADDENDA = auto()
    ELECTORATE_FROZEN = auto()
    POLL_COUNTING = auto()
    NO_PAPER_BALLOTS = auto()
    PAPER_ISSUED = auto()
    ALREADY_VOTED = auto()
    TOO_MANY_PAPERS = auto()
    COUNT_INCOMPLETE = auto()
    SECOND_TELLER_REQUIRED = auto()

    MUTED = auto()
    CONTENT_UNAVAILABLE = auto()
    OWN_CONTENT = auto()
    ALREADY_REPORTED = auto()
    OWN_CASE = auto()
    CANNOT_MUTE_ORGANIZER = auto()
    ALREADY_APPEALED = auto()

    EVENT_FULL = auto()
    EVENT_CANCELLED = auto()
    EVENT_ENDED = auto()
    EVENT_STARTED = auto()
    EVENT_IN_USE = auto()
    TOO_MANY_GUESTS = auto()
    TOO_MANY_OCCURRENCES = auto()
    NO_OCCURRENCES = auto()
    RECURRENCE_CONFLICT = auto()
    SERIES_LIMIT_EXCEEDED = auto()
    TASK_FULL = auto()
    CALENDAR_FEED_DISABLED = auto()

    MEETING_NOT_STARTED = auto()
    MEETING_IN_PROGRESS = auto()
    MEETING_ENDED = auto()
    MINUTES_FINAL = auto()
    MEETING_RULES_LOCKED = auto()
    MEETING_ELECTORATE_LOCKED = auto()
    MEETING_LIMIT_REACHED = auto()
    AGENDA_ITEM_IN_USE = auto()
    VOTE_IN_USE = auto()
    WRONG_CHECK_IN_CODE = auto()
    NOT_ON_ROSTER = auto()
    PROXIES_OFF = auto()
    INVALID_PROXY = auto()
    PROXY_LIMIT_REACHED = auto()
    PROXY_LIMIT_TOO_LOW = auto()
    PROXY_NOT_TRANSFERABLE = auto()
    NO_QUORUM = auto()
    NO_VOTERS_PRESENT = auto()
    AMENDMENT_PENDING = auto()
    MOTION_NOT_AMENDABLE = auto()
    WORDING_ON_RECORD = auto()
    VOTE_STILL_OPEN = auto()
    TOO_MANY_HANDS = auto()
    SHOW_OF_HANDS_UNAVAILABLE = auto()

    FILE_TOO_LARGE = auto()
    EXECUTABLE_FILE = auto()
    QUOTA_EXCEEDED = auto()
    SERVER_STORAGE_FULL = auto()
    STORAGE_UNAVAILABLE = auto()
    ATTACHMENT_UNAVAILABLE = auto()
    IMAGE_TOO_LARGE = auto()
    INVALID_IMAGE = auto()
    IMAGE_UNAVAILABLE = auto()
    PIN_LIMIT_REACHED = auto()
    NAME_TAKEN = auto()
    DIRECTORY_NOT_EMPTY = auto()


class ApiError(Exception):
    """A refusal that becomes an HTTP response with the body `{code, detail}`."""

    status_code: HTTPStatus

    def __init__(self, code: ErrorCode, detail: str) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail


class UnauthenticatedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, code: ErrorCode = ErrorCode.NOT_FOUND) -> None:
        # One detail for every 404, so that a response does not reveal whether an id exists.
        super().__init__(code, "the resource does not exist or is not visible to this user")


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidInputError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class InsufficientStorageError(ApiError):
    status_code = HTTPStatus.INSUFFICIENT_STORAGE
