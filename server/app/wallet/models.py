from enum import StrEnum

from sqlalchemy import Index
from sqlmodel import Field

from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    Entity,
    OptionalTextColumn,
    OptionalTimestampColumn,
    SatangColumn,
    TimestampColumn,
    create_enum_type,
)
from app.ledger.models import BANK_REFERENCE_MAX_LENGTH
from app.users.models import NAME_MAX_LENGTH

ACCOUNT_NUMBER_MIN_LENGTH = 10
ACCOUNT_NUMBER_MAX_LENGTH = 14
VISIBLE_DIGIT_COUNT = 4


class BankCode(StrEnum):
    """The Bank of Thailand's three-digit institution codes."""

    BANGKOK_BANK = "002"
    KASIKORNBANK = "004"
    KRUNG_THAI = "006"
    TTB = "011"
    SCB = "014"
    CIMB_THAI = "022"
    UOB = "024"
    KRUNGSRI = "025"
    GSB = "030"
    GHB = "033"
    BAAC = "034"
    ISLAMIC_BANK = "066"
    TISCO = "067"
    KIATNAKIN_PHATRA = "069"
    ICBC_THAI = "070"
    THAI_CREDIT = "071"
    LH_BANK = "073"


class WithdrawalState(StrEnum):
    REQUESTED = "requested"
    PAID = "paid"
    REJECTED = "rejected"


class Withdrawal(Entity, table=True):
    __tablename__ = "withdrawals"
    __table_args__ = (
        Index(None, "user_id", "state"),
        Index(None, "user_id", "created_at"),
        Index(None, "state", "created_at"),
        TABLE_OPTIONS,
    )

    user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    bank_code: BankCode = Field(sa_type=create_enum_type(BankCode))
    account_name: str = Field(max_length=NAME_MAX_LENGTH)
    account_number: str = Field(max_length=ACCOUNT_NUMBER_MAX_LENGTH)
    amount_satang: SatangColumn
    created_at: TimestampColumn

    # The admins have no foreign key: its check would lock them after the owner, out of id order.
    queued_by_id: str | None = Field(default=None, max_length=ID_LENGTH)
    assignee_id: str | None = Field(default=None, max_length=ID_LENGTH)
    assigned_at: OptionalTimestampColumn = None

    state: WithdrawalState = Field(
        default=WithdrawalState.REQUESTED, sa_type=create_enum_type(WithdrawalState)
    )
    bank_reference: str | None = Field(default=None, max_length=BANK_REFERENCE_MAX_LENGTH)
    # `bank_reference` without spaces and letter case, by which a second use is found.
    normalized_reference: str | None = Field(
        default=None, max_length=BANK_REFERENCE_MAX_LENGTH, index=True
    )
    reject_reason: OptionalTextColumn = None
    decided_at: OptionalTimestampColumn = None

    @property
    def account_last_digits(self) -> str:
        return self.account_number[-VISIBLE_DIGIT_COUNT:]
