"""Converts exceptions to `{code, message}` responses."""

from collections.abc import Mapping, Sequence
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from pydantic.config import JsonDict
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from app.errors import (
    ApiError,
    InternalError,
    InvalidInputError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from app.logs import REQUEST_ID_HEADER, get_request_id
from app.schemas import ApiModel

logger = structlog.get_logger()

MAX_REPORTED_VALIDATION_ERRORS = 5
CODE_BY_HTTP_STATUS: dict[int, str] = {
    NotFoundError.status: NotFoundError.code,
    PayloadTooLargeError.status: PayloadTooLargeError.code,
}


def add_error_code_enum(schema: JsonDict) -> None:
    """List every error code in the OpenAPI file, so that the app can check its translations."""
    schema["enum"] = [*sorted(error_class.code for error_class in ApiError.__subclasses__())]


class ErrorResponse(ApiModel):
    code: str = Field(json_schema_extra=add_error_code_enum)
    message: str
    reason: str | None = Field(default=None, description="What staff wrote for the user to read.")


def format_validation_errors(errors: Sequence[ErrorDetails]) -> str:
    """Name each invalid field and its rule. The input is omitted because it may be private."""
    descriptions = []
    for error in errors[:MAX_REPORTED_VALIDATION_ERRORS]:
        field_path = ".".join(str(segment) for segment in error["loc"])
        descriptions.append(f"{field_path}: {error['msg']}")
    return "; ".join(descriptions)


def build_error_response(
    status: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(
        ErrorResponse(code=code, message=message).model_dump(exclude_none=True), status, headers
    )


def build_api_error_response(error: ApiError) -> JSONResponse:
    headers = {}
    if error.retry_after_seconds is not None:
        headers["Retry-After"] = str(error.retry_after_seconds)
    body = ErrorResponse(code=error.code, message=error.message, reason=error.reason)
    return JSONResponse(body.model_dump(exclude_none=True), error.status, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_api_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        message = format_validation_errors(error.errors())
        return await handle_api_error(request, InvalidInputError(message))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_HTTP_STATUS.get(error.status_code, InvalidInputError.code)
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_outage(request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_unavailable", cause=str(error.orig))
        return await handle_api_error(request, ServiceUnavailableError("database is unavailable"))

    # Starlette re-raises the exception after this response, and uvicorn logs it.
    @app.exception_handler(HTTPStatus.INTERNAL_SERVER_ERROR)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        response = await handle_api_error(request, InternalError("unexpected server error"))
        # This handler runs outside the middleware that adds the header to every other response.
        response.headers[REQUEST_ID_HEADER] = get_request_id()
        return response
