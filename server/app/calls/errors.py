from http import HTTPStatus

from app.errors import ApiError


class CallNotAllowedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "call_not_allowed"


class AlreadyInCallError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "already_in_call"
