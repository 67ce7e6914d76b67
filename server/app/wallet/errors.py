from http import HTTPStatus

from app.errors import ApiError


class WithdrawalBelowMinimumError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "withdrawal_below_minimum"


class WithdrawalsHeldError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "withdrawals_held"


class InsufficientBalanceError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "insufficient_balance"


class WithdrawalAlreadyDecidedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "withdrawal_already_decided"


class AccountNotSuspendedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "account_not_suspended"


class WithdrawalTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "withdrawal_taken"


class WithdrawalNotTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "withdrawal_not_taken"


class WithdrawalReferenceUsedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "withdrawal_reference_used"


class SecondApprovalRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "second_approval_required"
