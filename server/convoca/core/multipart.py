"""Receives a file after authorization. FastAPI would read an UploadFile parameter before it."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.exceptions import HTTPException

from convoca.core.errors import ErrorCode, InvalidInputError

FILE_FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
# The `openapi_extra` of a route that calls `open_uploaded_file`.
FILE_REQUEST_BODY = {
    "requestBody": {"content": {"multipart/form-data": {"schema": FILE_FORM_SCHEMA}}}
}


@asynccontextmanager
async def open_uploaded_file(request: Request) -> AsyncIterator[UploadFile]:
    try:
        async with request.form(max_files=1, max_fields=0) as form:
            upload = form.get("file")
            if not isinstance(upload, UploadFile):
                raise InvalidInputError(
                    ErrorCode.INVALID_INPUT, "multipart field 'file' is missing or incomplete"
                )
            yield upload
    except HTTPException as error:
        if error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            raise
        raise InvalidInputError(ErrorCode.INVALID_INPUT, f"body: {error.detail}") from error
