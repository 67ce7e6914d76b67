from http import HTTPStatus

from app.errors import ApiError


class SelfBookingError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "self_booking"


class SubjectUnavailableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "subject_unavailable"


class LanguageUnavailableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "language_unavailable"


class PaymentMethodUnavailableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "payment_method_unavailable"


class OutsideTravelRadiusError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "outside_travel_radius"


class OpenRequestLimitError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "open_request_limit"


class RequestRateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "request_rate_limited"


class SlotTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "slot_taken"


class SlotPassedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "slot_passed"


class SlotTooFarError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "slot_too_far"


class SlotOutsideHoursError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "slot_outside_hours"


class DuplicateRequestError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "duplicate_request"


class PriceChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "price_changed"


class RefundChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "refund_changed"


class InvalidTransitionError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "invalid_transition"


class BookingExpiredError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "booking_expired"


class AdvanceTooEarlyError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "advance_too_early"


class CashDebtLimitError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "cash_debt_limit"


class RescheduleUnavailableError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "reschedule_unavailable"


class ReschedulePendingError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "reschedule_pending"


class RescheduleClosedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "reschedule_closed"


class RescheduleChangedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "reschedule_changed"


class RescheduleSameTimeError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "reschedule_same_time"
