from http import HTTPStatus

from app.auth.errors import ExpiredCodeError, IncorrectCodeError
from app.errors import ApiError


# These two are not 401 as at sign-in, because a client ends its session on that status.
class IncorrectChangeCodeError(IncorrectCodeError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class ExpiredChangeCodeError(ExpiredCodeError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class IdentifierInUseError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "identifier_in_use"


class IdentifierRequiredError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "identifier_required"


class IdentifierChangeRateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "identifier_change_rate_limited"
