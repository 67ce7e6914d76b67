"""Receives a multipart upload into a temporary file, within a size limit."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from app.body_limits import limit_body_size
from app.errors import InvalidInputError
from app.media.errors import CorruptFileError, FileTooLargeError
from app.media.formats import BYTES_PER_MEGABYTE

FILE_FIELD_NAME = "file"
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
# Text fields are ignored, but the parser holds them in memory.
MAX_TEXT_FIELDS = 4

# Declared by hand, because FastAPI reads an `UploadFile` parameter before it authenticates.
OPENAPI_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": [FILE_FIELD_NAME],
                "properties": {FILE_FIELD_NAME: {"type": "string", "format": "binary"}},
            }
        }
    },
}


def limit_request_body(request: Request, max_megabytes: int) -> Request:
    max_bytes = max_megabytes * BYTES_PER_MEGABYTE + MAX_MULTIPART_OVERHEAD_BYTES
    error = FileTooLargeError(f"request body exceeds {max_megabytes} MB")
    return Request(request.scope, limit_body_size(request, max_bytes, error))


@asynccontextmanager
async def receive_file(request: Request, max_megabytes: int) -> AsyncIterator[UploadFile]:
    limited_request = limit_request_body(request, max_megabytes)
    try:
        async with limited_request.form(max_files=1, max_fields=MAX_TEXT_FIELDS) as form:
            upload = form.get(FILE_FIELD_NAME)
            if not isinstance(upload, UploadFile):
                raise InvalidInputError(f"body has no multipart file field {FILE_FIELD_NAME!r}")
            yield upload
    except ClientDisconnect as error:
        raise CorruptFileError("client disconnected before the end of the body") from error
