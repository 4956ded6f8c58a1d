import logging
import traceback

from sqlalchemy.exc import DBAPIError

logger = logging.getLogger(__name__)


def get_sqlstate(error: Exception) -> str:
    driver_error = error.orig if isinstance(error, DBAPIError) else error
    return getattr(driver_error, "sqlstate", None) or ""


def log_error_without_message(operation: str, error: Exception) -> None:
    """Log the type and the stack only: PostgreSQL and Pydantic quote values in their messages."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    logger.error(
        "%s failed with %s, sqlstate=%r\n%s",
        operation,
        type(error).__name__,
        get_sqlstate(error),
        stack,
    )
