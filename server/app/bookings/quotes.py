"""The dates and price of a request, for the form and for the request itself."""

from datetime import datetime, timedelta

from app.bookings.errors import SelfBookingError, SubjectUnavailableError
from app.bookings.input_schemas import QuoteInput
from app.bookings.locking import apply_user_deadlines
from app.bookings.models import PaymentMethod
from app.bookings.pricing import calculate_total_satang
from app.bookings.schemas import BookingQuote, QuotedLesson
from app.bookings.slots import filter_free_starts
from app.ledger.balances import get_spendable_satang
from app.runtime import Transaction
from app.teachers.models import TeacherProfile, TeacherSubject
from app.teachers.service import get_bookable_teacher
from app.users.models import User


def quote_booking(transaction: Transaction, learner: User, body: QuoteInput) -> BookingQuote:
    apply_user_deadlines(transaction, learner.id)
    profile, subject = get_offer(transaction, learner, body)
    lessons = []
    lesson_count = body.week_count
    if body.week_count > 1 and body.start_at is not None:
        lessons = list_quoted_lessons(transaction, body, body.start_at)
        lesson_count = sum(lesson.is_included for lesson in lessons)

    lesson_total_satang = calculate_lesson_total_satang(subject, body)
    total_satang = lesson_total_satang * lesson_count
    spendable_satang = get_spendable_satang(transaction, learner.id)
    wallet_applied_satang = min(spendable_satang, total_satang) if body.apply_wallet_credit else 0
    return BookingQuote(
        price_per_hour_satang=subject.price_per_hour_satang,
        lesson_total_satang=lesson_total_satang,
        lesson_count=lesson_count,
        total_satang=total_satang,
        wallet_spendable_satang=spendable_satang,
        wallet_applied_satang=wallet_applied_satang,
        due_satang=total_satang - wallet_applied_satang,
        payment_methods=list_payment_methods(transaction, profile),
        lessons=lessons,
    )


def get_offer(
    transaction: Transaction, learner: User, body: QuoteInput
) -> tuple[TeacherProfile, TeacherSubject]:
    profile = get_bookable_teacher(transaction, body.teacher_id)
    if profile.user_id == learner.id:
        raise SelfBookingError(f"teacher_id={profile.user_id} is the caller")
    subject = transaction.session.get(TeacherSubject, body.subject_id)
    if subject is None or subject.teacher_id != profile.user_id:
        raise SubjectUnavailableError(
            f"subject_id={body.subject_id!r} is not a subject of teacher_id={profile.user_id}"
        )
    return profile, subject


def calculate_lesson_total_satang(subject: TeacherSubject, body: QuoteInput) -> int:
    return calculate_total_satang(
        subject.price_per_hour_satang, body.duration_min, body.learner_count
    )


def list_quoted_lessons(
    transaction: Transaction, body: QuoteInput, first_start_at: datetime
) -> list[QuotedLesson]:
    start_times = [first_start_at + timedelta(weeks=index) for index in range(body.week_count)]
    free_starts = filter_free_starts(transaction, body.teacher_id, start_times, body.duration_min)
    return [
        QuotedLesson(
            start_at=start_at,
            is_free=start_at in free_starts,
            is_included=start_at in free_starts and start_at not in body.skipped_start_times,
        )
        for start_at in start_times
    ]


def list_payment_methods(transaction: Transaction, profile: TeacherProfile) -> list[PaymentMethod]:
    methods = []
    if profile.accepts_qr and transaction.runtime.integrations.payment_provider is not None:
        methods.append(PaymentMethod.QR)
    if profile.accepts_cash:
        methods.append(PaymentMethod.CASH)
    return methods
