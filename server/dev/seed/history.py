"""Completed lessons and their reviews, written in bulk without the services' locks and checks."""

from dataclasses import dataclass
from datetime import datetime, time
from random import Random

from app.bookings.enums import BookingStatus, PaymentMethod, RequestState
from app.bookings.lifecycle.actors import get_party_actor
from app.bookings.lifecycle.confirmation import confirm_request
from app.bookings.lifecycle.request_states import change_request_state
from app.bookings.lifecycle.transitions import change_status, record_transition
from app.bookings.models import Booking, BookingRequest
from app.bookings.money.escrow import apply_transfer
from app.bookings.money.pricing import calculate_total_satang
from app.bookings.rules import IN_PROGRESS_STATUSES
from app.bookings.service import complete_lesson
from app.database import generate_id
from app.geo import calculate_distance_km
from app.ledger.models import ReceivedTransfer
from app.ledger.receipts import Receipt
from app.payments.models import PaymentState
from app.payments.service import create_payment
from app.reviews.schemas import ReviewInput
from app.reviews.service import create_review
from app.teachers.models import Subject
from dev.data_files import load_records
from dev.seed.context import SeedContext
from dev.seed.lessons import (
    FEEDBACK_DELAY,
    REQUEST_LEAD_TIME,
    get_lesson_address,
    get_lesson_language,
    get_status_time,
)
from dev.seed.teachers import TeacherRecord, load_teacher_records

START_TIMES = [time(10), time(13, 30), time(17)]
DURATIONS_MIN = [60, 60, 60, 90, 120]
HISTORY_DAY_COUNT = 170
# Yesterday and today are left to the showcase bookings.
MIN_DAYS_AGO = 2


class ReviewRecord(ReviewInput):
    author: str
    subject: Subject | None = None


@dataclass(frozen=True)
class PastLesson:
    booking: Booking
    review: ReviewRecord | None


def choose_reviews(
    random_source: Random, teacher: TeacherRecord, reviews: list[ReviewRecord]
) -> list[ReviewRecord]:
    subjects = (None, *teacher.prices_baht)
    chosen_reviews = []
    for stars, review_count in teacher.review_count_by_stars.items():
        candidates = [row for row in reviews if row.stars == stars and row.subject in subjects]
        chosen_reviews += random_source.sample(candidates, review_count)
    return chosen_reviews


def get_past_start(context: SeedContext, lesson_index: int, lesson_count: int) -> datetime:
    """Space the lessons quadratically, so that recent days are the busiest."""
    position = (lesson_index + 1) / (lesson_count + 1)
    days_ago = MIN_DAYS_AGO + int(HISTORY_DAY_COUNT * position**2)
    return context.get_instant(-days_ago, START_TIMES[lesson_index % len(START_TIMES)])


def build_booking(
    context: SeedContext,
    random_source: Random,
    teacher: TeacherRecord,
    review: ReviewRecord,
    start_at: datetime,
) -> Booking:
    """Return a request by the author of `review`, for the subject that its text names."""
    learner = context.users[review.author]
    profile = context.profiles[teacher.key]
    subject = context.subjects[teacher.key][review.subject or next(iter(teacher.prices_baht))]
    address = get_lesson_address(context, review.author, teacher.key)
    duration_min = random_source.choice(DURATIONS_MIN)
    request = BookingRequest(
        learner_id=learner.id,
        teacher_id=profile.user_id,
        idempotency_key=generate_id(),
        subject_id=subject.id,
        subject=subject.subject,
        price_per_hour_satang=subject.price_per_hour_satang,
        learner_count=1,
        language=get_lesson_language(learner, profile),
        media_allowed=True,
        address=address.address,
        lat=address.lat,
        lng=address.lng,
        distance_km=round(calculate_distance_km(profile.location, address)),
        payment_method=PaymentMethod.QR if profile.accepts_qr else PaymentMethod.CASH,
        created_at=start_at - REQUEST_LEAD_TIME,
    )
    return Booking(
        request=request,
        learner_id=learner.id,
        teacher_id=profile.user_id,
        status=BookingStatus.REQUESTED,
        start_at=start_at,
        duration_min=duration_min,
        total_satang=calculate_total_satang(
            subject.price_per_hour_satang, duration_min, learner_count=1
        ),
        created_at=start_at - REQUEST_LEAD_TIME,
        updated_at=start_at - REQUEST_LEAD_TIME,
    )


def build_past_lessons(
    context: SeedContext, teacher: TeacherRecord, reviews: list[ReviewRecord]
) -> list[PastLesson]:
    random_source = Random(teacher.key)
    chosen_reviews = choose_reviews(random_source, teacher, reviews)
    # A returning learner repeats a lesson, and reviews only the latest one.
    lesson_reviews = chosen_reviews + random_source.choices(
        chosen_reviews, k=teacher.repeat_lesson_count
    )
    random_source.shuffle(lesson_reviews)

    lessons = []
    for index, review in enumerate(lesson_reviews):
        start_at = get_past_start(context, index, len(lesson_reviews))
        booking = build_booking(context, random_source, teacher, review, start_at)
        # A lower index is a more recent lesson.
        is_latest = lesson_reviews.index(review) == index
        lessons.append(PastLesson(booking, review if is_latest else None))
    return lessons


def record_payment(context: SeedContext, booking: Booking) -> None:
    transaction = context.transaction
    context.set_time(get_status_time(booking, BookingStatus.PAID))
    payment = create_payment(transaction, booking.learner_id, booking.request, booking.total_satang)
    payment.state = PaymentState.SUCCEEDED
    transaction.session.add(
        ReceivedTransfer(
            bank_reference=payment.reference,
            payment_id=payment.id,
            amount_satang=payment.amount_satang,
            created_at=transaction.now,
        )
    )
    transaction.session.add(
        Receipt(
            payer_id=payment.payer_id,
            payment_id=payment.id,
            amount_satang=payment.amount_satang,
            created_at=transaction.now,
        )
    )
    apply_transfer(transaction, booking.request, payment.amount_satang)


def record_lesson(context: SeedContext, booking: Booking) -> None:
    """Write the timeline and the ledger rows from the request to the completion."""
    transaction = context.transaction
    learner = get_party_actor(booking, booking.learner_id)
    teacher = get_party_actor(booking, booking.teacher_id)
    record_transition(transaction, booking, learner, booking.created_at)

    context.set_time(get_status_time(booking, BookingStatus.ACCEPTED))
    change_status(transaction, booking, BookingStatus.ACCEPTED, teacher)
    if booking.request.payment_method == PaymentMethod.QR:
        change_request_state(transaction, booking.request, RequestState.AWAITING_PAYMENT)
        record_payment(context, booking)
    confirm_request(transaction, booking.request, [booking])
    record_teaching(context, booking)


def record_teaching(context: SeedContext, booking: Booking) -> None:
    """Take a confirmed lesson to its completion."""
    transaction = context.transaction
    teacher = get_party_actor(booking, booking.teacher_id)
    for status in IN_PROGRESS_STATUSES:
        change_status(transaction, booking, status, teacher, get_status_time(booking, status))
    context.set_time(booking.end_at)
    complete_lesson(transaction, booking, teacher)


def seed_history(context: SeedContext) -> None:
    session = context.transaction.session
    reviews = load_records("reviews.json", ReviewRecord)
    lessons = []
    for teacher in load_teacher_records():
        lessons += build_past_lessons(context, teacher, reviews)
    session.add_all(lesson.booking for lesson in lessons)
    session.flush()

    # Without autoflush, the rows of each table are inserted in one statement.
    with session.no_autoflush:
        for lesson in lessons:
            record_lesson(context, lesson.booking)
    for lesson in lessons:
        if lesson.review is not None:
            context.set_time(lesson.booking.end_at + FEEDBACK_DELAY)
            create_review(context.transaction, lesson.booking, lesson.review)
