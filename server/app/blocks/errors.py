from http import HTTPStatus

from app.errors import ApiError


class UserBlockedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "user_blocked"
