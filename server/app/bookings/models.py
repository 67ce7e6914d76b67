from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy import Index
from sqlmodel import Field

from app.database import (
    ID_LENGTH,
    TABLE_OPTIONS,
    CoordinateColumn,
    Entity,
    OptionalTimestampColumn,
    SatangColumn,
    TimestampColumn,
    create_enum_type,
)
from app.languages import Language
from app.teachers.models import Subject

ADDRESS_MAX_LENGTH = 300


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    ACCEPTED = "accepted"
    PAID = "paid"
    TRAVELLING = "travelling"
    ARRIVED = "arrived"
    TEACHING = "teaching"
    COMPLETED = "completed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


SLOT_HOLDING_STATUSES = (
    BookingStatus.ACCEPTED,
    BookingStatus.PAID,
    BookingStatus.TRAVELLING,
    BookingStatus.ARRIVED,
    BookingStatus.TEACHING,
)


class PaymentMethod(StrEnum):
    QR = "qr"
    CASH = "cash"


class Party(StrEnum):
    LEARNER = "learner"
    TEACHER = "teacher"


class Booking(Entity, table=True):
    __tablename__ = "bookings"
    __table_args__ = (
        Index(None, "teacher_id", "status", "start_at"),
        Index(None, "learner_id", "status", "start_at"),
        Index(None, "learner_id", "teacher_id", "start_at"),
        Index(None, "expires_at"),
        TABLE_OPTIONS,
    )

    learner_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    teacher_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    status: BookingStatus = Field(sa_type=create_enum_type(BookingStatus))

    # The subject and price are copied at request, because the teacher may edit or remove them.
    subject_id: str = Field(max_length=ID_LENGTH)
    subject: Subject = Field(sa_type=create_enum_type(Subject))
    price_per_hour_satang: SatangColumn

    start_at: TimestampColumn
    duration_min: int
    learner_count: int
    language: Language = Field(sa_type=create_enum_type(Language))
    media_allowed: bool

    address: str = Field(max_length=ADDRESS_MAX_LENGTH)
    lat: CoordinateColumn
    lng: CoordinateColumn
    distance_km: int

    payment_method: PaymentMethod = Field(sa_type=create_enum_type(PaymentMethod))
    total_satang: SatangColumn
    wallet_applied_satang: SatangColumn = 0

    # The deadline of the reply or payment that the booking waits for; otherwise None.
    expires_at: OptionalTimestampColumn = None
    accepted_at: OptionalTimestampColumn = None
    cancelled_by: Party | None = Field(default=None, sa_type=create_enum_type(Party))
    created_at: TimestampColumn
    updated_at: TimestampColumn

    @property
    def end_at(self) -> datetime:
        return self.start_at + timedelta(minutes=self.duration_min)
