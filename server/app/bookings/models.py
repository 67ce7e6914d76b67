from datetime import datetime, timedelta

from sqlalchemy import JSON, Index, UniqueConstraint
from sqlmodel import Field, Relationship, SQLModel

from app.addresses.models import ADDRESS_MAX_LENGTH, ADDRESS_NAME_MAX_LENGTH
from app.bookings.enums import (
    OPEN_STATUSES,
    PENDING_STATUS_BY_STATE,
    ActorRole,
    BookingStatus,
    BookingTab,
    Party,
    PaymentMethod,
    RequestState,
    RescheduleState,
)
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
from app.dependencies import IDEMPOTENCY_KEY_MAX_LENGTH
from app.digests import SHA256_HEX_LENGTH
from app.languages import Language
from app.learner_profiles.models import LearnerProfile
from app.teachers.models import Subject

REQUEST_MESSAGE_MAX_LENGTH = 500
CLOSING_REASON_MAX_LENGTH = 500


class BookingRequest(Entity, table=True):
    """What the lessons of one request share. A single lesson is a weekly series of one."""

    __tablename__ = "booking_requests"
    __table_args__ = (
        Index(None, "learner_id", "created_at"),
        Index(None, "learner_id", "expires_at"),
        Index(None, "teacher_id", "expires_at"),
        Index(None, "teacher_id", "created_at"),
        Index(None, "learner_id", "teacher_id", "accepted_at"),
        Index(None, "expires_at"),
        Index(None, "remind_at"),
        UniqueConstraint("learner_id", "idempotency_key"),
        TABLE_OPTIONS,
    )

    learner_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    teacher_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    idempotency_key: str = Field(max_length=IDEMPOTENCY_KEY_MAX_LENGTH)
    # None once the learner's account is deleted.
    input_hash: str | None = Field(default=None, max_length=SHA256_HEX_LENGTH)
    lesson_count: int = 1
    # The first new start of the latest move that changed the series' weekday or time.
    moved_weekly_start_at: OptionalTimestampColumn = None
    continuation_offered_at: OptionalTimestampColumn = None

    # Only request_states.py writes these five.
    state: RequestState = Field(
        default=RequestState.AWAITING_ANSWER, sa_type=create_enum_type(RequestState)
    )
    # When the state ends. None once the request is confirmed or closed.
    expires_at: OptionalTimestampColumn = None
    accepted_at: OptionalTimestampColumn = None
    remind_at: OptionalTimestampColumn = None
    is_reminded: bool = False

    # The subject and price are copied, because the teacher may edit or remove them.
    subject_id: str = Field(max_length=ID_LENGTH)
    subject: Subject = Field(sa_type=create_enum_type(Subject))
    price_per_hour_satang: SatangColumn
    learner_count: int
    language: Language = Field(sa_type=create_enum_type(Language))
    media_allowed: bool
    message: str | None = Field(default=None, max_length=REQUEST_MESSAGE_MAX_LENGTH)

    address: str = Field(max_length=ADDRESS_MAX_LENGTH)
    address_label: str | None = Field(default=None, max_length=ADDRESS_NAME_MAX_LENGTH)
    lat: CoordinateColumn
    lng: CoordinateColumn
    distance_km: int

    payment_method: PaymentMethod = Field(sa_type=create_enum_type(PaymentMethod))
    apply_wallet_credit: bool = False
    # Money that was transferred for this request and is in the learner's wallet instead.
    transfer_credit_satang: SatangColumn = 0
    # From the payments package: the payment that staff are checking, if any.
    claimed_payment_id: str | None = Field(default=None, max_length=ID_LENGTH)
    created_at: TimestampColumn

    lessons: list["Booking"] = Relationship(
        back_populates="request", sa_relationship_kwargs={"order_by": "Booking.series_position"}
    )
    learner_profiles: list[LearnerProfile] = Relationship(
        sa_relationship_kwargs={"secondary": "request_learners", "order_by": "LearnerProfile.id"}
    )

    @property
    def pending_lessons(self) -> list["Booking"]:
        return [lesson for lesson in self.lessons if lesson.is_pending]

    @property
    def first_lesson(self) -> "Booking":
        """The lesson that a link to the request opens: the first that was not dropped from it."""
        kept_lessons = (
            lesson for lesson in self.lessons if lesson.is_pending or lesson.confirmed_at
        )
        return next(kept_lessons, self.lessons[0])

    @property
    def due_satang(self) -> int:
        return sum(lesson.due_satang for lesson in self.pending_lessons)


class RequestLearner(SQLModel, table=True):
    """A learner profile that a request is for. Deleting the profile deletes the row."""

    __tablename__ = "request_learners"
    __table_args__ = (TABLE_OPTIONS,)

    request_id: str = Field(
        foreign_key="booking_requests.id", max_length=ID_LENGTH, primary_key=True
    )
    learner_profile_id: str = Field(
        foreign_key="learner_profiles.id",
        ondelete="CASCADE",
        max_length=ID_LENGTH,
        primary_key=True,
        index=True,
    )


class Booking(Entity, table=True):
    """One lesson. It repeats the parties of its request, so that one index serves each list."""

    __tablename__ = "bookings"
    __table_args__ = (
        Index(None, "teacher_id", "status", "start_at"),
        Index(None, "teacher_id", "tab", "start_at"),
        Index(None, "teacher_id", "start_at"),
        Index(None, "learner_id", "tab", "start_at"),
        Index(None, "learner_id", "start_at"),
        Index(None, "learner_id", "teacher_id", "tab", "start_at"),
        Index(None, "status", "start_at"),
        Index(None, "remind_at"),
        TABLE_OPTIONS,
    )

    request_id: str = Field(
        default=None, foreign_key="booking_requests.id", max_length=ID_LENGTH, index=True
    )
    series_position: int = 1
    learner_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    teacher_id: str = Field(foreign_key="users.id", max_length=ID_LENGTH)
    status: BookingStatus = Field(sa_type=create_enum_type(BookingStatus))
    # An index key that `update_tab` derives: a filter on several statuses could not read a page
    # in index order. No rule reads it.
    tab: BookingTab = Field(default=BookingTab.UPCOMING, sa_type=create_enum_type(BookingTab))
    # The request is the first transition.
    transition_count: int = 1
    # Its time was taken, and the request went on without it.
    is_slot_lost: bool = False

    start_at: TimestampColumn
    duration_min: int
    # None until the lesson is first moved.
    original_start_at: OptionalTimestampColumn = None

    total_satang: SatangColumn
    wallet_applied_satang: SatangColumn = 0
    qr_paid_satang: SatangColumn = 0

    # The settlement in force. A reversal posts these amounts, whatever the rates are by then.
    settled_at: OptionalTimestampColumn = None
    refund_satang: SatangColumn = 0
    earning_satang: SatangColumn = 0
    fee_satang: SatangColumn = 0
    cash_collected_satang: SatangColumn = 0

    remind_at: OptionalTimestampColumn = None
    pending_reschedule_id: str | None = Field(default=None, max_length=ID_LENGTH)
    # When a QR booking was paid or a cash booking was accepted.
    confirmed_at: OptionalTimestampColumn = None
    cancelled_by: Party | None = Field(default=None, sa_type=create_enum_type(Party))
    # What the party that cancelled or declined the lesson wrote.
    closing_reason: str | None = Field(default=None, max_length=CLOSING_REASON_MAX_LENGTH)
    closing_reason_author_id: str | None = Field(default=None, max_length=ID_LENGTH)
    created_at: TimestampColumn
    updated_at: TimestampColumn

    # Facts from the reviews and reports packages that decide the allowed actions.
    reviewed_at: OptionalTimestampColumn = None
    has_open_report: bool = False

    request: BookingRequest = Relationship(
        back_populates="lessons", sa_relationship_kwargs={"lazy": "joined"}
    )
    transitions: list["BookingTransition"] = Relationship(
        back_populates="booking",
        sa_relationship_kwargs={"order_by": "BookingTransition.sequence_number"},
    )

    @property
    def is_pending(self) -> bool:
        """Whether the lesson awaits the answer to its request, or the payment of it."""
        pending_status = PENDING_STATUS_BY_STATE.get(self.request.state)
        return self.status == pending_status and not self.is_slot_lost

    @property
    def is_final(self) -> bool:
        return self.status not in OPEN_STATUSES and not self.is_pending

    @property
    def requested_start_at(self) -> datetime:
        return self.original_start_at or self.start_at

    @property
    def end_at(self) -> datetime:
        return self.start_at + timedelta(minutes=self.duration_min)

    @property
    def prepaid_satang(self) -> int:
        return self.wallet_applied_satang + self.qr_paid_satang

    @property
    def due_satang(self) -> int:
        """What the learner has yet to pay, by QR or in cash."""
        return 0 if self.is_final else self.total_satang - self.prepaid_satang

    def set_closing_reason(self, reason: str, author_id: str) -> None:
        if reason:
            self.closing_reason = reason
            self.closing_reason_author_id = author_id

    def get_party(self, user_id: str) -> Party:
        return Party.LEARNER if user_id == self.learner_id else Party.TEACHER

    def get_other_user_id(self, user_id: str) -> str:
        return self.teacher_id if user_id == self.learner_id else self.learner_id


class BookingTransition(SQLModel, table=True):
    __tablename__ = "booking_transitions"
    __table_args__ = (TABLE_OPTIONS,)

    booking_id: str = Field(foreign_key="bookings.id", max_length=ID_LENGTH, primary_key=True)
    sequence_number: int = Field(primary_key=True)
    status: BookingStatus = Field(sa_type=create_enum_type(BookingStatus))
    actor_role: ActorRole = Field(sa_type=create_enum_type(ActorRole))
    # None for the system.
    actor_id: str | None = Field(default=None, max_length=ID_LENGTH)
    created_at: TimestampColumn

    booking: Booking = Relationship(back_populates="transitions")


class RescheduleRequest(Entity, table=True):
    __tablename__ = "reschedule_requests"
    __table_args__ = (Index(None, "state", "expires_at"), TABLE_OPTIONS)

    booking_id: str = Field(foreign_key="bookings.id", max_length=ID_LENGTH, index=True)
    proposed_by: str = Field(foreign_key="users.id", max_length=ID_LENGTH, index=True)
    new_start_at: TimestampColumn
    include_following: bool = Field(default=False, sa_column_kwargs={"server_default": "0"})
    # How many lessons the proposer saw moving, and why each of the others stays.
    lesson_count: int = Field(default=1, sa_column_kwargs={"server_default": "1"})
    obstacles_by_booking_id: dict[str, str] | None = Field(default=None, sa_type=JSON)
    state: RescheduleState = Field(sa_type=create_enum_type(RescheduleState))
    # The earlier of the current start and the proposed start.
    expires_at: TimestampColumn
    created_at: TimestampColumn
