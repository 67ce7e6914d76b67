from http import HTTPStatus

from app.errors import ApiError


class DateExceptionLimitError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "date_exception_limit"
