from http import HTTPStatus

from app.errors import ApiError


class SuggestionTooSoonError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "suggestion_too_soon"
