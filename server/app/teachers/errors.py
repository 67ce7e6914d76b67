from http import HTTPStatus

from app.errors import ApiError


class PortfolioFullError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "portfolio_full"


class NoticeTooShortError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "notice_too_short"
