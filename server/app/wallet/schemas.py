import re
from datetime import date, datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from app.digits import extract_digits
from app.ledger.models import BANK_REFERENCE_MAX_LENGTH, WalletTxnReason, WalletTxnType
from app.schemas import ApiModel, EntityId
from app.teachers.models import Subject
from app.translation.schemas import NO_TRANSLATION, TextTranslation
from app.users.models import NAME_MAX_LENGTH
from app.users.schemas import UserSummary
from app.wallet.models import (
    ACCOUNT_NUMBER_MAX_LENGTH,
    ACCOUNT_NUMBER_MIN_LENGTH,
    BankCode,
    WithdrawalState,
)

TYPED_ACCOUNT_NUMBER_MAX_LENGTH = 40
TYPED_ACCOUNT_NUMBER_PATTERN = re.compile(r"[\d\s.\-–]+")


def normalize_account_number(typed_number: str) -> str:
    if not TYPED_ACCOUNT_NUMBER_PATTERN.fullmatch(typed_number):
        raise ValueError("account_number has characters other than digits and separators")
    digits = extract_digits(typed_number)
    if not ACCOUNT_NUMBER_MIN_LENGTH <= len(digits) <= ACCOUNT_NUMBER_MAX_LENGTH:
        raise ValueError(
            f"account_number has {len(digits)} digits, "
            f"expected {ACCOUNT_NUMBER_MIN_LENGTH} to {ACCOUNT_NUMBER_MAX_LENGTH}"
        )
    return digits


AccountNumber = Annotated[
    str, Field(max_length=TYPED_ACCOUNT_NUMBER_MAX_LENGTH), AfterValidator(normalize_account_number)
]


class WithdrawalInput(ApiModel):
    bank_code: BankCode
    account_name: str = Field(min_length=1, max_length=NAME_MAX_LENGTH)
    account_number: AccountNumber
    amount_satang: int = Field(gt=0)


class WithdrawalTakeInput(ApiModel):
    expected_assignee_id: EntityId | None = Field(
        default=None, description="The colleague from whom the caller takes it over."
    )


class WithdrawalApprovalInput(ApiModel):
    bank_reference: str = Field(min_length=1, max_length=BANK_REFERENCE_MAX_LENGTH)
    allow_used_reference: bool = Field(
        default=False, description="Confirms that one transfer paid several withdrawals."
    )


class BankAccount(ApiModel):
    bank_code: BankCode
    account_name: str
    account_number: str


class WithdrawalSummary(ApiModel):
    id: str
    bank_code: BankCode
    account_last_digits: str
    amount_satang: int
    state: WithdrawalState
    bank_reference: str | None
    reject_reason: str | None
    reason_translation: TextTranslation = NO_TRANSLATION
    created_at: datetime
    decided_at: datetime | None


class StaffWithdrawal(WithdrawalSummary):
    account_name: str
    account_number: str | None = Field(description="Null unless the caller is the assignee.")
    user: UserSummary
    approved_name: str | None = Field(description="The user's name when approved as a teacher.")
    is_user_suspended: bool
    user_debt_satang: int
    held_until: datetime | None = Field(description="Set while the user's withdrawals are held.")
    assignee: UserSummary | None = Field(description="The admin who has taken it.")
    assigned_at: datetime | None
    queued_by: UserSummary | None = Field(description="Null if the user requested it.")
    needs_other_approver: bool = Field(description="The caller queued it, and has a colleague.")


class PendingEarning(ApiModel):
    booking_id: str
    amount_satang: int
    available_at: datetime | None = Field(description="Null while a report on it is open.")


class WalletSummary(ApiModel):
    balance_satang: int
    spendable_satang: int
    pending_satang: int = Field(description="The part of the balance that is not yet spendable.")
    pending_earnings: list[PendingEarning]
    withdrawals_in_review_satang: int
    debt_satang: int
    max_cash_debt_satang: int
    is_cash_blocked: bool = Field(description="The debt prevents accepting cash bookings.")
    min_withdrawal_satang: int
    withdrawals_held_until: datetime | None = Field(
        description="Set for 72 hours after a change of e-mail address or phone number."
    )
    last_bank_account: BankAccount | None


class WalletTxnBooking(ApiModel):
    id: str
    subject: Subject
    start_at: datetime
    other_user: UserSummary


class WalletTxnItem(ApiModel):
    id: str
    type: WalletTxnType
    reason: WalletTxnReason
    amount_satang: int
    cash_satang: int = Field(
        description="On an earning, the cash collected. A `payout` row debits the same amount."
    )
    created_at: datetime
    booking_id: str | None
    booking: WalletTxnBooking | None = None
    withdrawal: WithdrawalSummary | None = None


class LedgerTotals(ApiModel):
    qr_received_satang: int
    withdrawals_paid_satang: int
    wallet_balances_satang: int
    wallet_txns_satang: int = Field(description="The sum of the rows behind the wallet balances.")
    escrow_satang: int
    withdrawals_pending_satang: int
    platform_fees_satang: int


class LedgerReconciliation(LedgerTotals):
    net_received_satang: int = Field(description="QR received less withdrawals paid.")
    allocated_satang: int = Field(description="Balances, escrow, pending withdrawals and fees.")
    is_balanced: bool


class SalesMonth(ApiModel):
    start_date: date
    lesson_count: int
    sales_satang: int = Field(description="What learners paid and were not refunded, with cash.")
    fee_satang: int


class LedgerReport(LedgerReconciliation):
    checked_at: datetime
    months: list[SalesMonth] = Field(description="The last 24 months with sales, newest first.")
