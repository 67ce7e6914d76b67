from http import HTTPStatus

from app.errors import ApiError


class LearnerProfileLimitError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "learner_profile_limit"


class LearnerProfileUnavailableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "learner_profile_unavailable"
