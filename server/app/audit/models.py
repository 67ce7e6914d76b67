from enum import StrEnum

from sqlalchemy import Index
from sqlmodel import Field

from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    Entity,
    OptionalTextColumn,
    TimestampColumn,
    create_enum_type,
)
from app.users.models import NAME_MAX_LENGTH


class StaffActionKind(StrEnum):
    APPROVE_APPLICATION = "approve_application"
    REJECT_APPLICATION = "reject_application"
    APPROVE_NAME_CHANGE = "approve_name_change"
    REJECT_NAME_CHANGE = "reject_name_change"
    TAKE_WITHDRAWAL = "take_withdrawal"
    TAKE_OVER_WITHDRAWAL = "take_over_withdrawal"
    APPROVE_WITHDRAWAL = "approve_withdrawal"
    REJECT_WITHDRAWAL = "reject_withdrawal"
    PAY_OUT_BALANCE = "pay_out_balance"
    CONFIRM_PAYMENT = "confirm_payment"
    REJECT_PAYMENT_CLAIM = "reject_payment_claim"
    RESOLVE_REPORT = "resolve_report"
    HIDE_REVIEW = "hide_review"
    SUSPEND_USER = "suspend_user"
    RESTORE_USER = "restore_user"
    REPLACE_IDENTIFIER = "replace_identifier"


class StaffAction(Entity, table=True):
    __tablename__ = "staff_actions"
    __table_args__ = (
        Index(None, "created_at"),
        Index(None, "affected_user_id", "created_at"),
        TABLE_OPTIONS,
    )

    # No foreign key: its check would lock the admin after the affected users, out of id order.
    actor_id: str = Field(max_length=ID_LENGTH)
    affected_user_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    # The names at the time of the action, which a later change or deletion leaves as they are.
    actor_name: str = Field(max_length=NAME_MAX_LENGTH)
    affected_user_name: str = Field(max_length=NAME_MAX_LENGTH)
    kind: StaffActionKind = Field(sa_type=create_enum_type(StaffActionKind))
    # The id of the application, withdrawal, payment, report, review or user; `kind` says which.
    target_id: str = Field(max_length=ID_LENGTH)
    reason: OptionalTextColumn = None
    created_at: TimestampColumn
