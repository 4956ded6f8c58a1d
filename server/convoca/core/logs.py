import logging
import traceback

from sqlalchemy.exc import DBAPIError

logger = logging.getLogger(__name__)


def get_sqlstate(error: BaseException) -> str:
    driver_error = error.orig if isinstance(error, DBAPIError) else error
    return getattr(driver_error, "sqlstate", None) or ""


def format_error_without_message(error: BaseException) -> str:
    """Return the type and the stack only: PostgreSQL and Pydantic quote values in messages."""
    stack = "".join(traceback.format_tb(error.__traceback__))
    return f"{type(error).__name__}, sqlstate={get_sqlstate(error)!r}\n{stack}"


def log_error_without_message(operation: str, error: Exception) -> None:
    logger.error("%s failed with %s", operation, format_error_without_message(error))


class RedactingFormatter(logging.Formatter):
    """Omit the messages of exceptions that libraries log, such as uvicorn's unhandled errors."""

    def format(self, record: logging.LogRecord) -> str:
        if record.exc_info and (error := record.exc_info[1]):
            record.exc_text = format_error_without_message(error)
        return super().format(record)


LOG_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "()": RedactingFormatter,
            "fmt": "%(asctime)s %(levelname)s %(name)s: %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # APScheduler warns when a job outlasts its interval, which is normal after a publication.
    "loggers": {"apscheduler.scheduler": {"level": "ERROR"}},
    "root": {"handlers": ["stderr"]},
}
