from http import HTTPStatus

from app.errors import ApiError


class NothingDueError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "nothing_due"


class BankReferenceUsedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "bank_reference_used"


class InvalidSignatureError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_signature"


class PaymentClaimLimitError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "payment_claim_limit"


class PaymentClaimClosedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "payment_claim_closed"
