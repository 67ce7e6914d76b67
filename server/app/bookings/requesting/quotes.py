"""The dates and price of a request, for the form and for the request itself."""

from collections.abc import Collection
from datetime import datetime, timedelta

from sqlmodel import and_, col, select

from app.blocks.service import ensure_not_blocked
from app.bookings.enums import PaymentMethod
from app.bookings.errors import SelfBookingError, SubjectUnavailableError
from app.bookings.input_schemas import QuoteInput
from app.bookings.lifecycle.locking import apply_user_deadlines
from app.bookings.money.pricing import calculate_total_satang
from app.bookings.presentation.summaries import build_booking_summaries
from app.bookings.scheduling.overlaps import find_duplicate_request, list_overlapping_lessons
from app.bookings.scheduling.slot_obstacles import load_obstacles
from app.bookings.schemas import BookingQuote, QuotedLesson
from app.errors import NotFoundError
from app.ledger.balances import get_spendable_satang
from app.teachers.models import TeacherProfile, TeacherSubject
from app.teachers.service import IS_BOOKABLE
from app.transaction import Transaction
from app.users.models import User


def quote_booking(transaction: Transaction, learner: User, body: QuoteInput) -> BookingQuote:
    apply_user_deadlines(transaction, learner.id)
    profile, subject = get_offer(transaction, learner, body)
    lessons = list_quoted_lessons(transaction, profile, body)
    start_times = [lesson.start_at for lesson in lessons if lesson.is_included]
    series_lessons = lessons if body.week_count > 1 else []
    lesson_count = len(start_times) if series_lessons else body.week_count
    overlaps = list_overlapping_lessons(transaction, learner.id, start_times, body.duration_min)
    duplicate = find_duplicate_request(overlaps, body, start_times)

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
        lessons=series_lessons,
        start_obstacle=lessons[0].obstacle if lessons else None,
        overlaps=[] if duplicate else build_booking_summaries(transaction, overlaps),
        duplicate_booking_id=duplicate.id if duplicate else None,
    )


def get_offer(
    transaction: Transaction, learner: User, body: QuoteInput
) -> tuple[TeacherProfile, TeacherSubject]:
    is_requested_subject = and_(
        TeacherSubject.id == body.subject_id, TeacherSubject.teacher_id == TeacherProfile.user_id
    )
    offer = transaction.session.exec(
        select(TeacherProfile, TeacherSubject)
        .join(User, col(User.id) == TeacherProfile.user_id)
        .outerjoin(TeacherSubject, is_requested_subject)
        .where(TeacherProfile.user_id == body.teacher_id, IS_BOOKABLE)
    ).first()
    if offer is None:
        raise NotFoundError(f"teacher_id={body.teacher_id!r} is not an approved, active teacher")
    profile, subject = offer
    if profile.user_id == learner.id:
        raise SelfBookingError(f"teacher_id={profile.user_id} is the caller")
    ensure_not_blocked(transaction, learner.id, profile.user_id)
    if subject is None:
        raise SubjectUnavailableError(
            f"subject_id={body.subject_id!r} is not a subject of teacher_id={profile.user_id}"
        )
    return profile, subject


def calculate_lesson_total_satang(subject: TeacherSubject, body: QuoteInput) -> int:
    return calculate_total_satang(
        subject.price_per_hour_satang, body.duration_min, body.learner_count
    )


def list_quoted_lessons(
    transaction: Transaction, profile: TeacherProfile, body: QuoteInput
) -> list[QuotedLesson]:
    if body.start_at is None:
        return []
    return quote_weekly_lessons(
        transaction,
        profile,
        body.start_at,
        week_count=body.week_count,
        duration_min=body.duration_min,
        skipped_start_times=body.skipped_start_times,
    )


def quote_weekly_lessons(
    transaction: Transaction,
    profile: TeacherProfile,
    first_start_at: datetime,
    *,
    week_count: int,
    duration_min: int,
    skipped_start_times: Collection[datetime] = (),
) -> list[QuotedLesson]:
    start_times = [first_start_at + timedelta(weeks=index) for index in range(week_count)]
    obstacles = load_obstacles(
        transaction, profile.user_id, start_times, duration_min, profile.min_notice_hours
    )
    return [
        QuotedLesson(
            start_at=start_at,
            is_free=obstacle is None,
            is_included=obstacle is None and start_at not in skipped_start_times,
            obstacle=obstacle,
        )
        for start_at, obstacle in obstacles.items()
    ]


def list_payment_methods(transaction: Transaction, profile: TeacherProfile) -> list[PaymentMethod]:
    methods = []
    if profile.accepts_qr and transaction.runtime.integrations.payment_provider is not None:
        methods.append(PaymentMethod.QR)
    if profile.accepts_cash:
        methods.append(PaymentMethod.CASH)
    return methods
