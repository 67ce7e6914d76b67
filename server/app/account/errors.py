from http import HTTPStatus

from app.errors import ApiError


class AccountHasOpenLessonError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "account_has_open_lesson"


class AccountHasOpenReportError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "account_has_open_report"


class AccountHasPendingWithdrawalError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "account_has_pending_withdrawal"


class AccountHasBalanceError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "account_has_balance"


class BalanceChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "balance_changed"


class AccountHasDebtError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "account_has_debt"


class ExportRateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "export_rate_limited"
