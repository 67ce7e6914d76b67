from http import HTTPStatus

from app.errors import ApiError


class SelfDecisionError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "self_decision"
