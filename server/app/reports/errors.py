from http import HTTPStatus

from app.errors import ApiError


class BookingNotReportableError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "booking_not_reportable"


class ReportPeriodOverError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "report_period_over"


class AlreadyReportedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "already_reported"


class TooManyOpenReportsError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "too_many_open_reports"


class ReportAlreadyResolvedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "report_already_resolved"


class ResolutionNotAllowedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "resolution_not_allowed"
