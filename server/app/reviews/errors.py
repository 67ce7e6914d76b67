from http import HTTPStatus

from app.errors import ApiError


class LessonNotCompletedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "lesson_not_completed"


class ReviewEditPeriodEndedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "review_edit_period_ended"


class ReviewHiddenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "review_hidden"
