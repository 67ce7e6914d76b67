from http import HTTPStatus

from app.errors import ApiError


class UnreviewedLessonsError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "unreviewed_lessons"


class TimeOffPassedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "time_off_passed"
