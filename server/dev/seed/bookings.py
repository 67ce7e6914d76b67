"""The showcase bookings, which reach each status through the ordinary services."""

from datetime import datetime, time, timedelta

from app.availability.windows import GRID_STEP_MIN
from app.bookings.enums import BookingStatus, PaymentMethod
from app.bookings.input_schemas import BookingInput, CancellationInput, RescheduleInput
from app.bookings.lifecycle.cancellation import cancel_booking
from app.bookings.lifecycle.locking import apply_request_deadline
from app.bookings.models import Booking
from app.bookings.money.pricing import calculate_total_satang
from app.bookings.requesting.answers import accept_booking, decline_booking
from app.bookings.requesting.requests import create_booking
from app.bookings.rescheduling.reschedules import propose_reschedule
from app.bookings.rules import ADVANCE_STATUSES, STATUS_SEQUENCES, calculate_refund_satang
from app.bookings.service import advance_booking
from app.database import generate_id
from app.integrations.protocols import BankTransfer
from app.learner_profiles.service import list_learner_profiles
from app.media.models import MediaPurpose
from app.notes.schemas import LessonNoteInput
from app.notes.service import save_lesson_note
from app.payments.service import open_booking_payment
from app.payments.transfers import receive_transfer
from app.reviews.schemas import ReviewInput
from app.reviews.service import save_review
from app.teachers.models import Subject
from app.users.models import User
from dev.data_files import Record, load_records
from dev.seed.availability import set_unrestricted_availability
from dev.seed.context import SeedContext
from dev.seed.lessons import (
    FEEDBACK_DELAY,
    REQUEST_LEAD_TIME,
    get_lesson_address,
    get_lesson_language,
    get_status_time,
)

SHOWCASE_KEY_PREFIX = "showcase-"
PROPOSAL_AGE = timedelta(hours=2)
PROPOSED_DELAY = timedelta(hours=1)


class NoteRecord(Record):
    covered_text: str
    practice_text: str
    attachments: list[str]


class BookingRecord(Record):
    learner: str
    teacher: str
    subject: Subject
    status: BookingStatus
    # Days from today and a Bangkok time, or minutes from the start of the current half hour.
    start: tuple[int, time] | int
    duration_min: int = 60
    learner_count: int = 1
    children: tuple[str, ...] = ()
    message: str = ""
    week_count: int = 1
    skipped_start_times: tuple[datetime, ...] = ()
    media_allowed: bool = False
    payment_method: PaymentMethod = PaymentMethod.QR
    apply_wallet_credit: bool = False
    requested_minutes_ago: int | None = None
    cancelled_by: str | None = None
    reason: str = ""
    reschedule_proposed_by: str | None = None
    review: ReviewInput | None = None
    note: NoteRecord | None = None
    # One for each lesson of a series that has been taught.
    series_notes: tuple[NoteRecord, ...] = ()


def get_start_time(context: SeedContext, record: BookingRecord) -> datetime:
    if isinstance(record.start, tuple):
        return context.get_instant(*record.start)
    now = context.seed_time
    grid_time = now.replace(minute=now.minute - now.minute % GRID_STEP_MIN, second=0, microsecond=0)
    return grid_time + timedelta(minutes=record.start)


def get_request_time(context: SeedContext, record: BookingRecord) -> datetime:
    if record.requested_minutes_ago is not None:
        return context.seed_time - timedelta(minutes=record.requested_minutes_ago)
    return min(get_start_time(context, record), context.seed_time) - REQUEST_LEAD_TIME


def request_booking(context: SeedContext, record: BookingRecord) -> Booking:
    learner = context.users[record.learner]
    profile = context.profiles[record.teacher]
    subject = context.subjects[record.teacher][record.subject]
    address = get_lesson_address(context, record.learner, record.teacher)
    lesson_total_satang = calculate_total_satang(
        subject.price_per_hour_satang, record.duration_min, record.learner_count
    )
    lesson_count = record.week_count - len(record.skipped_start_times)
    children = list_learner_profiles(context.transaction, learner.id)
    booking_input = BookingInput(
        teacher_id=profile.user_id,
        subject_id=subject.id,
        start_at=get_start_time(context, record),
        duration_min=record.duration_min,
        learner_count=record.learner_count,
        learner_profile_ids=[child.id for child in children if child.name in record.children],
        message=record.message,
        week_count=record.week_count,
        skipped_start_times=list(record.skipped_start_times),
        language=get_lesson_language(learner, profile),
        media_allowed=record.media_allowed,
        address=address.address,
        address_label=address.name,
        lat=address.lat,
        lng=address.lng,
        payment_method=record.payment_method,
        apply_wallet_credit=record.apply_wallet_credit,
        expected_total_satang=lesson_total_satang * lesson_count,
    )
    context.set_time(get_request_time(context, record))
    idempotency_key = SHOWCASE_KEY_PREFIX + generate_id()
    return create_booking(context.transaction, learner, booking_input, idempotency_key)


def list_statuses_after_request(record: BookingRecord) -> list[BookingStatus]:
    """Return the steps to `record.status`. A cancelled booking is confirmed first."""
    _, *statuses = STATUS_SEQUENCES[record.payment_method]
    if record.status in statuses:
        earlier_statuses = statuses[: statuses.index(record.status)]
    elif record.status == BookingStatus.CANCELLED:
        earlier_statuses = statuses[: statuses.index(BookingStatus.TRAVELLING)]
    else:
        earlier_statuses = []
    return [*earlier_statuses, record.status]


def apply_status(
    context: SeedContext, record: BookingRecord, booking: Booking, status: BookingStatus
) -> None:
    transaction = context.transaction
    teacher = context.users[record.teacher]
    context.set_time(get_status_time(booking, status))
    match status:
        case BookingStatus.ACCEPTED:
            accept_booking(transaction, teacher, booking.id)
        case BookingStatus.DECLINED:
            decline_booking(transaction, teacher, booking.id, record.reason)
        case BookingStatus.EXPIRED:
            apply_request_deadline(transaction, booking.request)
        case BookingStatus.PAID:
            payment = open_booking_payment(transaction, context.users[record.learner], booking.id)
            transfer = BankTransfer(payment.reference, payment.amount_satang)
            receive_transfer(transaction, payment.id, transfer)
        case BookingStatus.CANCELLED:
            user = context.users[record.cancelled_by or record.learner]
            party = booking.get_party(user.id)
            refund_satang = calculate_refund_satang([booking], party, transaction.now)
            cancel_booking(
                transaction,
                user,
                booking.id,
                CancellationInput(expected_refund_satang=refund_satang, reason=record.reason),
            )
        case _:
            advance_booking(transaction, teacher, booking.id, status)


def write_note(context: SeedContext, teacher: User, booking: Booking, note: NoteRecord) -> None:
    file_keys = [
        context.upload_asset(teacher, MediaPurpose.LESSON_NOTE, asset_path).key
        for asset_path in note.attachments
    ]
    note_input = LessonNoteInput(
        covered_text=note.covered_text, practice_text=note.practice_text, file_keys=file_keys
    )
    save_lesson_note(context.transaction, teacher, booking.id, note_input)


def teach_series_lessons(context: SeedContext, record: BookingRecord, booking: Booking) -> None:
    for lesson, note in zip(booking.request.lessons, record.series_notes, strict=False):
        for status in ADVANCE_STATUSES:
            apply_status(context, record, lesson, status)
        context.set_time(lesson.end_at + FEEDBACK_DELAY)
        write_note(context, context.users[record.teacher], lesson, note)


def create_showcase_booking(context: SeedContext, record: BookingRecord) -> None:
    transaction = context.transaction
    booking = request_booking(context, record)
    for status in list_statuses_after_request(record):
        # Acceptance alone makes a booking `paid` when wallet credit covers it.
        if booking.status != status:
            apply_status(context, record, booking, status)
    teach_series_lessons(context, record, booking)

    context.set_time(booking.end_at + FEEDBACK_DELAY)
    if record.note is not None:
        write_note(context, context.users[record.teacher], booking, record.note)
    if record.review is not None:
        save_review(transaction, context.users[record.learner], booking.id, record.review)
    if record.reschedule_proposed_by is not None:
        context.set_time(context.seed_time - PROPOSAL_AGE)
        proposer = context.users[record.reschedule_proposed_by]
        propose_reschedule(
            transaction,
            proposer,
            booking.id,
            RescheduleInput(new_start_at=booking.start_at + PROPOSED_DELAY),
        )


def seed_bookings(context: SeedContext) -> None:
    records = load_records("bookings/*.json", BookingRecord)
    # Today's lessons must be bookable at any hour. `seed_availability` sets the real hours later.
    for teacher_key in {record.teacher for record in records}:
        set_unrestricted_availability(context, teacher_key)
    for record in records:
        create_showcase_booking(context, record)
