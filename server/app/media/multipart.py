"""Receives a multipart upload into a temporary file, within a size limit."""

import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from fastapi.routing import APIRoute
from starlette.datastructures import UploadFile
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.requests import ClientDisconnect
from starlette.types import Message, Receive, Scope, Send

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


class UploadRoute(APIRoute):
    """Lifts the application's body limit, whose 413 is plain text. `receive_file` replaces it."""

    async def handle(self, scope: Scope, receive: Receive, send: Send) -> None:
        await RequestBodyLimitMiddleware(super().handle, sys.maxsize)(scope, receive, send)


def limit_request_body(request: Request, max_megabytes: int) -> Request:
    received_bytes = 0

    def validate_size(size_bytes: int) -> None:
        if size_bytes > max_megabytes * BYTES_PER_MEGABYTE + MAX_MULTIPART_OVERHEAD_BYTES:
            raise FileTooLargeError(f"request body exceeds {max_megabytes} MB")

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        message = await request.receive()
        received_bytes += len(message.get("body", b""))
        validate_size(received_bytes)
        return message

    validate_size(int(request.headers.get("Content-Length", 0)))
    return Request(request.scope, receive_within_limit)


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
