from http import HTTPStatus

from app.errors import ApiError, UnauthenticatedError


class InvalidIdentifierError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_identifier"


class PhoneSignInUnavailableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "phone_sign_in_unavailable"


class PhoneCountryUnsupportedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "phone_country_unsupported"


class CodeRateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "code_rate_limited"


class CodeDeliveryError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "code_delivery_failed"


class IncorrectCodeError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "code_incorrect"


class ExpiredCodeError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "code_expired"


class AccountSuspendedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "account_suspended"


class SuspendedSessionError(UnauthenticatedError):
    code = AccountSuspendedError.code
