import logging
from http import HTTPStatus

from asyncpg import CannotConnectNowError, TooManyConnectionsError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from convoca.core.errors import ApiError, ErrorCode
from convoca.core.logs import get_sqlstate, log_error_without_message
from convoca.core.schemas import ResponseModel
from convoca.core.transaction_queue import ServerBusyError

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.UNAUTHORIZED: ErrorCode.UNAUTHENTICATED,
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
}
MAX_REPORTED_VALIDATION_ERRORS = 5
BUSY_RETRY_SECONDS = 5
# SQLSTATE classes: connection exception, transaction rollback, insufficient resources, shutdown.
RETRYABLE_SQLSTATE_CLASSES = ("08", "40", "53", "57")
CONNECTION_ERRORS = (
    ConnectionError,
    CannotConnectNowError,
    TooManyConnectionsError,
    PoolTimeoutError,
)


class ErrorResponse(ResponseModel):
    code: ErrorCode
    detail: str


def build_error_response(status_code: int, code: ErrorCode, detail: str) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, detail=detail).model_dump(), status_code)


async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
    return build_error_response(error.status_code, error.code, error.detail)


async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
    code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_INPUT)
    response = build_error_response(error.status_code, code, error.detail)
    response.headers.update(error.headers or {})
    return response


async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    # The rejected input is left out because it can be a ballot or a sign-in code.
    detail = "; ".join(
        f"{'.'.join(map(str, field_error['loc']))}: {field_error['msg']}"
        for field_error in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    )
    return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.INVALID_INPUT, detail)


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    return build_error_response(
        HTTPStatus.INTERNAL_SERVER_ERROR, ErrorCode.INTERNAL_ERROR, "unexpected server error"
    )


async def handle_client_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
    return build_error_response(
        HTTPStatus.BAD_REQUEST, ErrorCode.INVALID_INPUT, "the request body is incomplete"
    )


async def handle_unavailable_database(_: Request, error: Exception) -> JSONResponse:
    logger.warning("Database unavailable: %s", type(error).__name__)
    return build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, "database unavailable"
    )


async def handle_busy_server(_request: Request, _error: ServerBusyError) -> JSONResponse:
    response = build_error_response(
        HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, "too many queued requests"
    )
    response.headers["Retry-After"] = str(BUSY_RETRY_SECONDS)
    return response


async def handle_database_error(request: Request, error: DBAPIError) -> JSONResponse:
    sqlstate = get_sqlstate(error)
    if error.connection_invalidated or sqlstate.startswith(RETRYABLE_SQLSTATE_CLASSES):
        return await handle_unavailable_database(request, error)

    log_error_without_message("Request", error)
    return await handle_unexpected_error(request, error)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(handle_api_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(ClientDisconnect)(handle_client_disconnect)
    app.exception_handler(ServerBusyError)(handle_busy_server)
    app.exception_handler(DBAPIError)(handle_database_error)
    for error_class in CONNECTION_ERRORS:
        app.exception_handler(error_class)(handle_unavailable_database)
    app.exception_handler(Exception)(handle_unexpected_error)
