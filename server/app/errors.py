"""The base API error, and the errors that belong to no single domain."""

from http import HTTPStatus
from typing import ClassVar


class ApiError(Exception):
    """A refusal. The app translates `code`; the message is for programmers."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[str]

    def __init__(
        self, message: str, *, retry_after_seconds: int | None = None, reason: str | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.retry_after_seconds = retry_after_seconds
        self.reason = reason


class UnauthenticatedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class IdempotencyKeyReusedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "idempotency_key_reused"


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_input"


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
